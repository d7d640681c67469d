import { FIXED_SECTIONS } from '../../../dev/fakes/createFakeReportService.js';
import {
  createLoadedStore,
  createTestServices,
  seedActiveShift,
} from '../../../test/createTestStore.js';
import { buildNote, buildPatient } from '../../../test/factories.js';
import { ServiceError } from '../../services/ServiceError.js';
import { selectReports } from '../selectors/patientSelectors.js';
import { selectIsReportOutdated, selectReportRequest } from '../selectors/reportSelectors.js';
import { patientDeleted } from '../slices/patientsSlice.js';
import { addNote } from './noteThunks.js';
import { endShift } from './pastShiftThunks.js';
import { addOfflineReport, cancelReportRequest, generateReport } from './reportThunks.js';

const patientId = buildPatient().id;

let store;
let calls;

function generate(payload, { signal }) {
  return new Promise((resolve, reject) => {
    calls.push({ payload, signal, resolve, reject });
    signal.addEventListener('abort', () => reject(new ServiceError('UNREACHABLE')));
  });
}

async function settleLastCall(outcome) {
  const { resolve, reject } = calls.at(-1);
  (outcome instanceof Error ? reject : resolve)(outcome);
  await jest.advanceTimersByTimeAsync(0);
}

async function requestReport() {
  store.dispatch(generateReport(patientId));
  await jest.advanceTimersByTimeAsync(0);
}

const getReports = () => selectReports(store.getState(), patientId);
const getRequest = () => selectReportRequest(store.getState(), patientId);

beforeEach(async () => {
  jest.useFakeTimers();
  calls = [];
  store = await createLoadedStore(createTestServices({ reportService: { generate } }));
  seedActiveShift(store, { notes: [buildNote()] });
  await requestReport();
});

afterEach(() => jest.useRealTimers());

test('a second request for an unchanged record sends nothing', async () => {
  await requestReport();
  expect(calls).toHaveLength(1);
});

test('a request for a changed record replaces the pending one', async () => {
  store.dispatch(addNote({ patientId, text: 'Awake' }));
  await requestReport();
  expect(calls.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test('a request is pending before it is sent', async () => {
  await settleLastCall(FIXED_SECTIONS);
  store.dispatch(generateReport(patientId));
  expect(getRequest().status).toBe('pending');
  expect(calls).toHaveLength(1);
});

test('a request cancelled in the same task is never sent', async () => {
  await settleLastCall(FIXED_SECTIONS);
  store.dispatch(generateReport(patientId));
  store.dispatch(cancelReportRequest(patientId));
  await jest.advanceTimersByTimeAsync(0);
  expect(calls).toHaveLength(1);
});

test('the request fails at 30 s', async () => {
  await jest.advanceTimersByTimeAsync(29_999);
  expect(getRequest().status).toBe('pending');
  await jest.advanceTimersByTimeAsync(1);
  expect(getRequest()).toEqual({ status: 'failed', errorCode: 'UNREACHABLE' });
});

test.each([
  ['a body without four sections', { ...FIXED_SECTIONS, assessment: ' ' }],
  ['INVALID_MODEL_OUTPUT', new ServiceError('INVALID_MODEL_OUTPUT')],
])('%s is retried', async (description, outcome) => {
  await settleLastCall(outcome);
  await settleLastCall(FIXED_SECTIONS);
  expect(getReports()).toMatchObject([{ origin: 'ai' }]);
});

test('malformed output is retried only once', async () => {
  await settleLastCall({});
  await settleLastCall({});
  expect(calls).toHaveLength(2);
  expect(getRequest().errorCode).toBe('INVALID_MODEL_OUTPUT');
});

test('the retry shares the 30 s of the first attempt', async () => {
  await jest.advanceTimersByTimeAsync(20_000);
  await settleLastCall({});
  await jest.advanceTimersByTimeAsync(10_000);
  expect(getRequest().status).toBe('failed');
});

test('a refusal is not retried', async () => {
  await settleLastCall(new ServiceError('RATE_LIMITED'));
  expect(calls).toHaveLength(1);
});

test('cancelling aborts the call and leaves no failure', async () => {
  store.dispatch(cancelReportRequest(patientId));
  await jest.advanceTimersByTimeAsync(0);
  expect(calls[0].signal.aborted).toBe(true);
  expect(getRequest()).toBeUndefined();
});

test('an offline draft replaces the pending request', async () => {
  store.dispatch(addOfflineReport(patientId));
  await settleLastCall(FIXED_SECTIONS);
  expect(getReports()).toMatchObject([{ origin: 'offline' }]);
});

test('a reply for a deleted patient is dropped', async () => {
  store.dispatch(patientDeleted(patientId));
  await settleLastCall(FIXED_SECTIONS);
  expect(getReports()).toEqual([]);
});

test('an urgent note logged during the request is in the report', async () => {
  store.dispatch(addNote({ patientId, text: 'Found unresponsive' }));
  await settleLastCall(FIXED_SECTIONS);
  expect(getReports()[0].situation).toMatch(/^URGENT: .*Found unresponsive/m);
});

test('a report whose record changed during the request is outdated', async () => {
  store.dispatch(addNote({ patientId, text: 'Awake' }));
  await settleLastCall(FIXED_SECTIONS);
  expect(selectIsReportOutdated(store.getState(), getReports()[0])).toBe(true);
});

test('a reply for an ended shift is dropped', async () => {
  await store.dispatch(endShift());
  await settleLastCall(FIXED_SECTIONS);
  expect(JSON.stringify(store.getState())).not.toContain(FIXED_SECTIONS.situation);
});
