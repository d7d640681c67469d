import { ServiceError } from '../../src/services/ServiceError.js';

// The text holds no clinical value, so it is never wrong for the patient that it is shown for.
export const FIXED_SECTIONS = {
  situation: 'Stand-in situation from the fake report service.',
  background: 'Stand-in background from the fake report service.',
  assessment: 'Stand-in assessment from the fake report service.',
  recommendation: 'Stand-in recommendation from the fake report service.',
};

export const SLOW_DELAY_MS = 12000;

const RESPONDERS = {
  fixed: async () => FIXED_SECTIONS,
  slow: async (signal) => {
    await waitForDelay(SLOW_DELAY_MS, signal);
    return FIXED_SECTIONS;
  },
  unreachable: async () => {
    throw new ServiceError('UNREACHABLE');
  },
  malformed: async () => ({ situation: FIXED_SECTIONS.situation }),
};

/** Returns a ReportService whose `mode` is "fixed", "slow", "unreachable" or "malformed". */
export function createFakeReportService({ mode = 'fixed' } = {}) {
  const respond = RESPONDERS[mode];
  if (!respond) {
    throw new Error(
      `mode must be one of ${Object.keys(RESPONDERS).join(', ')}; received "${mode}"`,
    );
  }

  return {
    async generate(payload, { signal } = {}) {
      if (signal?.aborted) throw new ServiceError('UNREACHABLE');
      return respond(signal);
    },
  };
}

function waitForDelay(delayMs, signal) {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timeoutId);
      reject(new ServiceError('UNREACHABLE'));
    });
  });
}
