import { createFakeAuthenticator } from '../fakes/createFakeAuthenticator.js';
import { createFakeMicrophone } from '../fakes/createFakeMicrophone.js';
import { createFakeNotifier } from '../fakes/createFakeNotifier.js';
import { createFakeReportService } from '../fakes/createFakeReportService.js';
import { createFakeTranscriber } from '../fakes/createFakeTranscriber.js';

export const DEFAULT_MODE = 'default';

/** Without a microphone, starting a recording rejects. */
function createMenuTranscriber({ mode }) {
  if (mode !== 'no microphone') return createFakeTranscriber({ mode });
  return {
    ...createFakeTranscriber(),
    start: () => Promise.reject(new Error(`Cannot start recording in mode "${mode}"`)),
  };
}

/** One row of the dev menu for each key of `createServices()`'s result that has a fake. */
export const SWITCHABLE_SERVICES = {
  reportService: {
    label: 'Report service',
    fakeModes: ['fixed', 'slow', 'unreachable', 'malformed'],
    createFake: createFakeReportService,
  },
  transcriber: {
    label: 'Transcriber',
    fakeModes: ['working', 'failing', 'silent', 'no microphone'],
    createFake: createMenuTranscriber,
  },
  microphone: { label: 'Microphone', fakeModes: ['denied'], createFake: createFakeMicrophone },
  notifier: { label: 'Notifications', fakeModes: ['denied'], createFake: createFakeNotifier },
  authenticator: {
    label: 'App lock check',
    fakeModes: ['rejecting', 'no passcode'],
    createFake: createFakeAuthenticator,
  },
};
