import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectActiveNote, selectDictation } from '../store/selectors/dictationSelectors.js';
import {
  startDictation,
  stopDictation,
  stopNoteDictation,
} from '../store/thunks/dictationThunks.js';
import { useAppStateChange } from './useAppStateChange.js';
import { useServices } from './useServices.js';

const LEVEL_HISTORY_LENGTH = 40;
const INITIAL_PROGRESS = { elapsedMs: 0, levels: new Array(LEVEL_HISTORY_LENGTH).fill(0) };

/** Null until the permission request is answered. A denial is checked again on return from Settings. */
function useMicrophonePermission() {
  const { microphone } = useServices();
  const [isGranted, setIsGranted] = useState(null);

  useEffect(() => {
    microphone.requestPermission().then(setIsGranted, () => setIsGranted(false));
  }, [microphone]);

  useAppStateChange((appState) => {
    if (appState === 'active' && isGranted === false) microphone.hasPermission().then(setIsGranted);
  });

  return isGranted;
}

function getPhase({ isGranted, noteId, dictation }) {
  if (isGranted === false) return 'denied';
  if (dictation.noteId !== noteId) return dictation.isRecording ? 'duplicate' : 'starting';
  if (dictation.hasFailed) return 'unavailable';
  return dictation.isRecording ? 'recording' : 'draft';
}

/**
 * Records one voice note for the patient, from mount until `isEnabled` turns false, the app goes
 * to the background or `stopDictation` is dispatched. `phase` is `duplicate` while another
 * caller is recording.
 */
export function useDictation({ patientId, isEnabled }) {
  const dispatch = useDispatch();
  const [noteId] = useState(useServices().createId);
  // Progress stays out of the store, so a level tick re-renders only this hook's component.
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const isGranted = useMicrophonePermission();
  const note = useSelector((state) => selectActiveNote(state, noteId));
  const dictation = useSelector(selectDictation);

  useEffect(() => {
    if (!isEnabled || !isGranted) return undefined;
    function onProgress({ elapsedMs, level }) {
      setProgress(({ levels }) => ({ elapsedMs, levels: [...levels.slice(1), level] }));
    }
    dispatch(startDictation({ patientId, noteId, onProgress }));
    return () => {
      dispatch(stopNoteDictation(noteId));
    };
  }, [dispatch, isEnabled, isGranted, noteId, patientId]);

  useAppStateChange((appState) => {
    if (appState === 'background') dispatch(stopDictation('background'));
  });

  return {
    phase: getPhase({ isGranted, noteId, dictation }),
    note,
    isBehind: dictation.noteId === noteId && dictation.isBehind,
    progress,
  };
}
