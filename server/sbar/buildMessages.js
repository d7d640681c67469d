import { readFileSync } from 'node:fs';

const SYSTEM_PROMPT = readFileSync(new URL('./prompt.txt', import.meta.url), 'utf8');

// Model servers read text such as <|im_end|> or [INST] as a control token that ends the message.
const CONTROL_TOKEN_START_PATTERN = /<(?!=?\d)(?=[^\s<>"]+>)|\[(?=\/?[A-Z_]+\])/g;

function escapeJsonCharacter(character) {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** Returns `[systemMessage, recordMessage]`. The record is JSON, so its text stays data. */
export function buildMessages({ currentTime, ...otherFields }) {
  // `currentTime` comes first so that an upstream prefix cache ends before the notes, which
  // `assertPromptNotTruncated` relies on.
  const recordJson = JSON.stringify({ currentTime, ...otherFields });
  return [
    { role: 'system', content: SYSTEM_PROMPT },
    { role: 'user', content: recordJson.replace(CONTROL_TOKEN_START_PATTERN, escapeJsonCharacter) },
  ];
}
