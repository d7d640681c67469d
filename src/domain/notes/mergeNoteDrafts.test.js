import { analyzeNote } from './analyzeNote.js';
import { mergeNoteDrafts } from './mergeNoteDrafts.js';
import { EMPTY_NOTE_DRAFT } from './noteDraft.js';

test('a dismissed finding does not hide the same finding in the other draft', () => {
  const draft = mergeNoteDrafts(
    { ...EMPTY_NOTE_DRAFT, text: 'minimal bleeding', dismissedReasons: ['Bleeding'] },
    { ...EMPTY_NOTE_DRAFT, text: 'now bleeding heavily' },
  );
  expect(analyzeNote(draft).urgentReason).toBe('Bleeding');
});
