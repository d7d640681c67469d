import { ApiError } from '../errors.js';
import { assertUpstreamSuccess, createUpstreamClient } from './createUpstreamClient.js';

// The protocol has no common code: llama.cpp says "context size", vLLM and OpenAI "context length".
const CONTEXT_OVERFLOW_PATTERN = /context[ _](size|length|window)|maximum model length/i;

function isContextOverflow({ status, data }) {
  return status === 413 || (status === 400 && CONTEXT_OVERFLOW_PATTERN.test(JSON.stringify(data)));
}

function readCompletion(responseBody) {
  const choice = responseBody?.choices?.[0];
  const usage = responseBody?.usage;
  return {
    content: choice?.message?.content,
    finishReason: choice?.finish_reason,
    isRefusal: Boolean(choice?.message?.refusal),
    usage: {
      promptTokenCount: usage?.prompt_tokens ?? 0,
      cachedTokenCount: usage?.prompt_tokens_details?.cached_tokens ?? 0,
      outputTokenCount: usage?.completion_tokens ?? 0,
    },
  };
}

/**
 * Returns a client for an OpenAI-compatible chat endpoint. `createCompletion` resolves with
 * `{ content, finishReason, isRefusal, usage }`; a token count that the upstream omits is 0.
 */
export function createLanguageModel(config) {
  const client = createUpstreamClient({ baseUrl: config.LLM_BASE_URL, apiKey: config.LLM_API_KEY });

  async function createCompletion({ messages, outputSchema, maxOutputTokens, signal }) {
    const requestBody = {
      model: config.LLM_MODEL,
      messages,
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'report', strict: true, schema: outputSchema },
      },
      // Some reasoning models reject `max_tokens` and any `temperature`. Ollama ignores
      // `max_completion_tokens`, so there the deadline bounds the output.
      max_completion_tokens: maxOutputTokens,
      temperature: config.LLM_TEMPERATURE,
      store: false,
    };
    const response = await client.post('/chat/completions', requestBody, { signal });
    if (isContextOverflow(response)) {
      throw new ApiError('RECORD_TOO_LONG', "Prompt exceeds the model server's context");
    }
    assertUpstreamSuccess(response.status);
    return readCompletion(response.data);
  }

  return { createCompletion };
}
