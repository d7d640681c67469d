import { ApiError } from '../errors.js';
import { createCallLimiter } from '../upstream/createCallLimiter.js';
import { runWithDeadline } from '../upstream/runWithDeadline.js';
import { buildMessages } from './buildMessages.js';
import { assertPromptFits, assertPromptNotTruncated } from './contextWindow.js';
import { parseSections } from './parseSections.js';
import { SBAR_REQUEST_SCHEMA, SECTIONS_SCHEMA } from './schemas.js';

function assertRecordHasEntries({ notes, vitals }) {
  if (notes.length === 0 && vitals.length === 0) {
    throw new ApiError('INVALID_REQUEST', 'body/notes or body/vitals must have at least 1 item');
  }
}

/** Fastify plugin for `POST /sbar`. */
export async function registerSbarRoute(server, { config, languageModel }) {
  const contextTokens = config.LLM_CONTEXT_TOKENS;
  const maxOutputTokens = config.LLM_MAX_OUTPUT_TOKENS;
  const runWithinLimits = createCallLimiter({
    maxConcurrentCalls: config.SBAR_MAX_CONCURRENT_CALLS,
    maxDailyCalls: config.SBAR_MAX_DAILY_CALLS,
  });
  const routeOptions = {
    bodyLimit: config.SBAR_BODY_LIMIT_BYTES,
    config: { rateLimit: { max: config.SBAR_RATE_LIMIT_PER_MINUTE } },
    schema: { body: SBAR_REQUEST_SCHEMA, response: { 200: SECTIONS_SCHEMA } },
  };

  function requestCompletion(messages, reply) {
    const parameters = { messages, outputSchema: SECTIONS_SCHEMA, maxOutputTokens };
    return runWithDeadline({ reply, timeoutMs: config.SBAR_TIMEOUT_MS }, (signal) =>
      languageModel.createCompletion({ ...parameters, signal }),
    );
  }

  server.post('/sbar', routeOptions, async (request, reply) => {
    assertRecordHasEntries(request.body);
    const messages = buildMessages(request.body);
    assertPromptFits({ messages, contextTokens, maxOutputTokens });

    const completion = await runWithinLimits(() => requestCompletion(messages, reply));

    assertPromptNotTruncated({ messages, contextTokens, usage: completion.usage });
    return parseSections(completion);
  });
}
