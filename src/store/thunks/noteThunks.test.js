import { createLoadedStore, seedActiveShift } from '../../../test/createTestStore.js';
import { buildPatient } from '../../../test/factories.js';
import { addNote, revertNoteToDraft, updateNote } from './noteThunks.js';
import { endShift } from './pastShiftThunks.js';
import { deletePatient } from './patientThunks.js';

const patient = buildPatient();

describe.each([
  ['its patient is deleted', deletePatient(patient)],
  ['its shift has ended', endShift()],
])('a note after %s', (description, thunk) => {
  let store, note;

  beforeEach(async () => {
    store = await createLoadedStore();
    seedActiveShift(store);
    ({ note } = store.dispatch(addNote({ patientId: patient.id, text: 'Awake' })));
    await store.dispatch(thunk);
  });

  test('is not reverted to a draft', () => {
    store.dispatch(revertNoteToDraft(note));
    expect(store.getState().activeShift.noteDrafts).toEqual({});
  });

  test('is not stored by an update', () => {
    store.dispatch(updateNote(note, { text: 'Asleep' }));
    expect(store.getState().activeShift.notes).toEqual({});
  });
});
