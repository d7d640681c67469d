import { createLoadedStore, seedActiveShift } from '../../../test/createTestStore.js';
import { buildPatient } from '../../../test/factories.js';
import { addNote, revertNoteToDraft } from './noteThunks.js';
import { endShift } from './pastShiftThunks.js';
import { deletePatient } from './patientThunks.js';

const patient = buildPatient();

test.each([
  ['its patient is deleted', deletePatient(patient)],
  ['its shift has ended', endShift()],
])('undoing a note after %s stores no draft', async (description, thunk) => {
  const store = await createLoadedStore();
  seedActiveShift(store);
  const { note } = store.dispatch(addNote({ patientId: patient.id, text: 'Awake' }));
  await store.dispatch(thunk);
  store.dispatch(revertNoteToDraft(note));
  expect(store.getState().activeShift.noteDrafts).toEqual({});
});
