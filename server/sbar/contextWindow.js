import { ApiError } from '../errors.js';

// English prose has about 4 bytes per token; shorthand, numbers and JSON have fewer.
const ESTIMATED_BYTES_PER_TOKEN = 3;
const MIN_BYTES_PER_TOKEN = 2;
const MIN_CONTEXT_TOKENS = 2000;
// Operators write "8k" as either 8192 or 8000.
const COMMON_CONTEXT_SIZES = [2, 4, 6, 8, 10, 12, 16, 20, 24, 32, 40, 48, 64, 96, 128].flatMap(
  (size) => [size * 1024, size * 1000],
);
// Tokenizers spend at least one token on each word, number and run of punctuation.
const TOKEN_BOUNDARY_PATTERN = /[^\s\p{L}\p{N}]?[\p{L}\p{M}']+|\p{N}+|[^\s\p{L}\p{N}]+/gu;

function countBytes(messages) {
  return Buffer.byteLength(messages.map(({ content }) => content).join(''));
}

function estimateTokenCount(messages) {
  return Math.ceil(countBytes(messages) / ESTIMATED_BYTES_PER_TOKEN);
}

function countMinimumTokens(text) {
  return text.match(TOKEN_BOUNDARY_PATTERN).length;
}

/** Ollama 0.24 truncates a prompt to exactly its context size. */
function isContextSize(tokenCount, messages) {
  const maxTokenCount = countBytes(messages) / MIN_BYTES_PER_TOKEN;
  return COMMON_CONTEXT_SIZES.includes(tokenCount) && maxTokenCount > tokenCount;
}

/** Later Ollama versions truncate to half of the context plus 2 or 3 tokens, such as 2050. */
function isHalfContextSize(tokenCount, messages) {
  const hasMatchingSize = tokenCount > 1024 && [2, 3].includes(tokenCount % 1024);
  return hasMatchingSize && estimateTokenCount(messages) > 1.5 * tokenCount;
}

function isPromptTruncated({ messages, contextTokens, usage }) {
  const { promptTokenCount, cachedTokenCount, outputTokenCount } = usage;
  if (isHalfContextSize(promptTokenCount, messages)) {
    return true;
  }
  // A count below any real context is absent, a placeholder, or the remainder after a cache hit.
  if (promptTokenCount < MIN_CONTEXT_TOKENS) {
    return false;
  }
  // The system message is excluded, because some upstreams omit a cached prefix from the count.
  const minimumTokenCount = countMinimumTokens(messages.at(-1).content);
  return (
    isContextSize(promptTokenCount, messages) ||
    promptTokenCount + cachedTokenCount < minimumTokenCount ||
    promptTokenCount + outputTokenCount > contextTokens
  );
}

/** Throws RECORD_TOO_LONG unless the context holds both `messages` and the longest output. */
export function assertPromptFits({ messages, contextTokens, maxOutputTokens }) {
  const estimatedTokenCount = estimateTokenCount(messages);
  const availableTokenCount = contextTokens - maxOutputTokens;
  if (estimatedTokenCount > availableTokenCount) {
    throw new ApiError(
      'RECORD_TOO_LONG',
      `Prompt needs about ${estimatedTokenCount} tokens; ` +
        `LLM_CONTEXT_TOKENS leaves ${availableTokenCount}`,
    );
  }
}

/**
 * Throws RECORD_TOO_LONG if `usage` shows that the model read only part of `messages`. Ollama
 * truncates a prompt to its own context, which may be less than `contextTokens`, and responds 200.
 */
export function assertPromptNotTruncated({ messages, contextTokens, usage }) {
  if (isPromptTruncated({ messages, contextTokens, usage })) {
    throw new ApiError(
      'RECORD_TOO_LONG',
      `Model server's token counts indicate a truncated prompt; ` +
        `LLM_CONTEXT_TOKENS (${contextTokens}) must equal its context size`,
    );
  }
}
