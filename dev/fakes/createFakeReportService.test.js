import {
  createFakeReportService,
  FIXED_SECTIONS,
  SLOW_DELAY_MS,
} from './createFakeReportService.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the slow mode resolves after its delay', async () => {
  const response = createFakeReportService({ mode: 'slow' }).generate({});

  jest.advanceTimersByTime(SLOW_DELAY_MS);

  await expect(response).resolves.toEqual(FIXED_SECTIONS);
});

test('the slow mode rejects when the signal aborts', async () => {
  const abortController = new AbortController();
  const response = createFakeReportService({ mode: 'slow' }).generate(
    {},
    { signal: abortController.signal },
  );

  abortController.abort();

  await expect(response).rejects.toMatchObject({ code: 'UNREACHABLE' });
});

test('an unknown mode throws an error that names it', () => {
  expect(() => createFakeReportService({ mode: 'fast' })).toThrow('received "fast"');
});
