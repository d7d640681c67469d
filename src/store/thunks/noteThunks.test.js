import { createLoadedStore, seedActiveShift } from '../../../test/createTestStore.js';
import { buildPatient } from '../../../test/factories.js';
import { EMPTY_NOTE_DRAFT } from '../../domain/notes/noteDraft.js';
import { selectActiveNote } from '../selectors/dictationSelectors.js';
import { selectNoteDraft } from '../selectors/patientSelectors.js';
import { noteDraftChanged } from '../slices/noteDraftsSlice.js';
import { addNote, revertNoteEdit, revertNoteToDraft, updateNote } from './noteThunks.js';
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

describe('undo', () => {
  const noteFields = {
    text: 'fall, HR 88',
    excludedReadingKeys: ['HR 88 #1'],
    dismissedReasons: ['Fall'],
  };
  let store, note;

  beforeEach(async () => {
    store = await createLoadedStore();
    seedActiveShift(store);
    ({ note } = store.dispatch(addNote({ patientId: patient.id, ...noteFields })));
  });

  test("of a send keeps the nurse's choices beside newer text", () => {
    const draft = { ...EMPTY_NOTE_DRAFT, text: 'Awake' };
    store.dispatch(noteDraftChanged({ patientId: patient.id, draft }));
    store.dispatch(revertNoteToDraft(note));
    expect(selectNoteDraft(store.getState(), patient.id)).toMatchObject({
      ...noteFields,
      text: 'fall, HR 88\nAwake',
    });
  });

  test('of an edit keeps text that arrived afterwards', () => {
    const { note: editedNote } = store.dispatch(updateNote(note, { text: 'Awake' }));
    store.dispatch(updateNote(note, { text: 'Awake. Temp 39' }));
    store.dispatch(revertNoteEdit(editedNote, note));
    expect(selectActiveNote(store.getState(), note.id).text).toBe('Awake. Temp 39');
  });
});
