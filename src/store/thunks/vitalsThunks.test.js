import { createLoadedStore, seedActiveShift } from '../../../test/createTestStore.js';
import { buildNote, buildPatient } from '../../../test/factories.js';
import { selectNotes, selectVitals } from '../selectors/patientSelectors.js';
import { saveNote, updateNote } from './noteThunks.js';
import { deleteVitalEntry } from './vitalsThunks.js';

const PATIENT_ID = buildPatient().id;

async function createStoreWithNote(text) {
  const store = await createLoadedStore();
  seedActiveShift(store);
  store.dispatch(saveNote(buildNote({ text })));
  return { ...store, getEntries: () => selectVitals(store.getState(), PATIENT_ID) };
}

test('a deleted entry stays deleted when its note is saved again', async () => {
  const { dispatch, getState, getEntries } = await createStoreWithNote(
    'BP 120/80, temp 101F, sats 95 on 2L',
  );
  dispatch(deleteVitalEntry(getEntries()[0]));
  dispatch(saveNote(selectNotes(getState(), PATIENT_ID)[0]));
  expect(getEntries()).toEqual([]);
});

test.each([
  [0, 1],
  [1, 0],
])(
  'of two equal readings in a note, deleting entry %i keeps entry %i',
  async (deletedIndex, keptIndex) => {
    const { dispatch, getEntries } = await createStoreWithNote('HR 80 at 0200, HR 80 at 0400');
    const entries = getEntries();
    dispatch(deleteVitalEntry(entries[deletedIndex]));
    expect(getEntries()).toMatchObject([{ recordedAt: entries[keptIndex].recordedAt }]);
  },
);

test('undoing a deletion keeps text that the note received since', async () => {
  const { dispatch, getEntries } = await createStoreWithNote('HR 80.');
  const [entry] = getEntries();
  const undoAction = dispatch(deleteVitalEntry(entry));
  dispatch(updateNote({ id: entry.noteId }, { text: 'HR 80. BP 82/50.' }));
  dispatch(undoAction);
  expect(getEntries()).toMatchObject([{ heartRate: 80, systolic: 82 }]);
});
