import { useOpenOverlay } from '../../hooks/useOverlay.js';
import { VoiceDraftSheet } from '../voice/VoiceDraftSheet.js';
import { NoteEditSheet } from './NoteEditSheet.js';

/** Returns `openNoteEditor(note)`, which opens the sheet for a voice draft or a confirmed note. */
export function useNoteEditor() {
  const openOverlay = useOpenOverlay();
  return (note) => {
    if (note.isDraft) openOverlay(<VoiceDraftSheet patientId={note.patientId} noteId={note.id} />);
    else openOverlay(<NoteEditSheet note={note} />);
  };
}
