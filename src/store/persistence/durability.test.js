import fc from 'fast-check';
import omit from 'lodash/omit.js';
import range from 'lodash/range.js';

import { buildPatient } from '../../../test/factories.js';
import { createTestDevice } from '../../../test/fixtures/createTestDevice.js';
import fixture from '../../../test/fixtures/storageVersion1.json';
import { listAudioUris } from '../../domain/notes/voiceNotes.js';
import {
  selectActiveShift,
  selectPastShifts,
  selectShiftRecords,
} from '../selectors/shiftSelectors.js';
import { selectLoadStatus } from '../selectors/storageSelectors.js';
import { addNote } from '../thunks/noteThunks.js';
import { endShift, openShift } from '../thunks/pastShiftThunks.js';
import { addPatient, deletePatient } from '../thunks/patientThunks.js';
import { deleteShift, startShift } from '../thunks/shiftThunks.js';
import { deleteAllData, flushStoredData } from '../thunks/storageThunks.js';

function listShifts(state) {
  return [selectActiveShift(state), ...selectPastShifts(state)].filter(Boolean);
}

function pickShift(state, index) {
  const shifts = listShifts(state);
  return shifts[index % shifts.length];
}

const COMMANDS = {
  addEntry({ dispatch }, index) {
    dispatch(startShift({ startedAt: new Date().toISOString() }));
    const patient = dispatch(addPatient(buildPatient()));
    dispatch(addNote({ patientId: patient.id, text: `HR ${80 + index}` }));
  },
  endShift: ({ dispatch }) => dispatch(endShift()),
  async deleteShift({ dispatch, getState }, index) {
    const shift = pickShift(getState(), index);
    if (shift) await dispatch(deleteShift(shift));
  },
  async deletePatient({ dispatch, getState }, index) {
    const shift = pickShift(getState(), index);
    if (!shift) return;
    await dispatch(openShift(shift.id));
    const [patient] = Object.values(selectShiftRecords(getState(), shift.id).patients);
    if (patient) await dispatch(deletePatient(patient));
  },
  deleteAllData: ({ dispatch }) => dispatch(deleteAllData()),
};

/** Resolves to the records and audio durations of every shift. */
async function readShifts({ dispatch, getState, services }) {
  const shifts = [];
  for (const { id } of listShifts(getState())) {
    await dispatch(openShift(id));
    const records = selectShiftRecords(getState(), id);
    const audioUris = listAudioUris(Object.values(records.notes).flat());
    const durationsMs = await Promise.all(audioUris.map(services.audioStore.getDurationMs));
    shifts.push({ id, durationsMs, ...omit(records, '_persist') });
  }
  return shifts;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['addEntry', 0],
  ['endShift', 0],
  ['deleteShift', 0],
  ['deleteShift', 1],
  ['deletePatient', 0],
  ['deletePatient', 1],
  ['deleteAllData', 0],
])(
  'a stop at any write of %s on shift %i leaves the state before or after',
  async (name, index) => {
    for (let offset = 0, hasStopped = true; hasStopped; offset += 1) {
      const device = await createTestDevice(fixture);
      const app = await device.startApp();
      const shiftsBefore = await readShifts(app);

      app.faults.stopAtWrite(offset);
      await COMMANDS[name](app, index);
      const shiftsAfter = await readShifts(app);
      await jest.advanceTimersByTimeAsync(1000);
      hasStopped = app.faults.hasStopped();

      const expectedResults = hasStopped ? [shiftsBefore, shiftsAfter] : [shiftsAfter];
      expect(expectedResults).toContainEqual(await readShifts(await device.startApp()));
    }
  },
);

const stepArbitrary = fc.record({
  name: fc.oneof(
    fc.constantFrom('addEntry', 'endShift'),
    fc.constantFrom(...Object.keys(COMMANDS)),
  ),
  index: fc.nat(3),
  fault: fc.constantFrom(null, null, 'failWrite', 'stopAtWrite'),
  faultOffset: fc.nat(4),
  delayMs: fc.constantFrom(0, 3, 250, 2500),
  shouldFlush: fc.boolean(),
});

/** Resolves to each result of `readShifts` since the last one that was reported as stored. */
async function runSteps(app, steps) {
  let snapshots = [await readShifts(app)];
  for (const { name, index, fault, faultOffset, delayMs, shouldFlush } of steps) {
    if (selectLoadStatus(app.getState()) === 'failed') break;
    if (fault) app.faults[fault](faultOffset);
    await COMMANDS[name](app, index);
    snapshots.push(await readShifts(app));
    await jest.advanceTimersByTimeAsync(delayMs);
    if (shouldFlush && (await app.dispatch(flushStoredData()))) snapshots = snapshots.slice(-1);
  }
  return snapshots;
}

// One test for each seed keeps every test far below the timeout on a loaded machine.
const SEEDS = range(1, 11);

test.each(SEEDS)('random failures lose nothing reported as stored (seed %i)', async (seed) => {
  const runsArbitrary = fc.array(fc.array(stepArbitrary, { minLength: 1 }), {
    minLength: 1,
    maxLength: 3,
  });
  const property = fc.asyncProperty(runsArbitrary, async (runs) => {
    const device = await createTestDevice(fixture);
    let app = await device.startApp();
    for (const steps of runs) {
      const snapshots = await runSteps(app, steps);
      jest.clearAllTimers();
      app = await device.startApp();

      expect(selectLoadStatus(app.getState())).toBe('loaded');
      const restoredShifts = await readShifts(app);
      for (const shiftId of new Set([restoredShifts, ...snapshots].flat().map(({ id }) => id))) {
        const filterById = (shifts) => shifts.filter(({ id }) => id === shiftId);
        expect(snapshots.map(filterById)).toContainEqual(filterById(restoredShifts));
      }
    }
  });
  await fc.assert(property, { seed, numRuns: 20 });
});
