import { ApiError } from '../errors.js';
import { SECTION_NAMES } from './schemas.js';

const THINK_BLOCK_PATTERN = /^\s*<think>.*?<\/think>/s;
const CODE_FENCE_PATTERN = /^```(?:json)?|```$/g;

function parseJsonContent(content) {
  const json = content.replace(THINK_BLOCK_PATTERN, '').trim().replace(CODE_FENCE_PATTERN, '');
  try {
    return JSON.parse(json);
  } catch {
    throw new ApiError('INVALID_MODEL_OUTPUT', 'Model output is not valid JSON');
  }
}

function readSection(output, sectionName) {
  const text = output?.[sectionName];
  if (typeof text !== 'string' || text.trim() === '') {
    throw new ApiError('INVALID_MODEL_OUTPUT', `Model output has no text for "${sectionName}"`);
  }
  return text.trim();
}

/** Returns the four non-empty sections of a completion, or throws INVALID_MODEL_OUTPUT. */
export function parseSections({ content, finishReason, isRefusal }) {
  if (isRefusal) {
    throw new ApiError('INVALID_MODEL_OUTPUT', 'Model refused the request');
  }
  if (finishReason === 'length') {
    throw new ApiError(
      'INVALID_MODEL_OUTPUT',
      'Model output was truncated at LLM_MAX_OUTPUT_TOKENS or at the end of the context',
    );
  }
  if (finishReason !== 'stop' || typeof content !== 'string') {
    throw new ApiError(
      'INVALID_MODEL_OUTPUT',
      'Model output lacks content or finish_reason "stop"',
    );
  }
  const output = parseJsonContent(content);
  return Object.fromEntries(SECTION_NAMES.map((name) => [name, readSection(output, name)]));
}
