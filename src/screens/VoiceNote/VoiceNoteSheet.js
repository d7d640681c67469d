import { useEffect } from 'react';

import { formatPatientTitle } from '../../components/displayText.js';
import { Sheet } from '../../components/overlays/Sheet.js';
import { getDraftSheetProps } from '../../components/voice/VoiceDraftSheet.js';
import { useDictation } from '../../hooks/useDictation.js';
import { useCurrentOverlay } from '../../hooks/useOverlay.js';
import { usePatient } from '../../hooks/usePatientRecord.js';
import { t } from '../../i18n/index.js';
import { LiveTranscript } from './LiveTranscript.js';
import { MicrophoneProblem, MicrophoneProblemActions } from './MicrophoneProblem.js';
import { RecordingControls } from './RecordingControls.js';

function getSheetProps({ phase, note, isBehind, progress }, patient) {
  if (phase === 'draft') return getDraftSheetProps(note, patient);
  if (phase === 'denied' || phase === 'unavailable') {
    return {
      children: <MicrophoneProblem problem={phase} />,
      footer: <MicrophoneProblemActions problem={phase} />,
    };
  }
  return {
    followsContentEnd: true,
    children: <LiveTranscript text={note?.text ?? ''} />,
    footer: (
      <RecordingControls isRecording={phase === 'recording'} isBehind={isBehind} {...progress} />
    ),
  };
}

/** Records as soon as it opens, then shows the draft. It resolves to true for "Type instead". */
export function VoiceNoteSheet({ patientId }) {
  const patient = usePatient(patientId);
  const { isOpen, closeOverlay } = useCurrentOverlay();
  const dictation = useDictation({ patientId, isEnabled: isOpen });

  // A double tap on the microphone can open two sheets.
  useEffect(() => {
    if (dictation.phase === 'duplicate') closeOverlay();
  }, [dictation.phase, closeOverlay]);

  return (
    <Sheet
      title={t('voice.title')}
      subtitle={formatPatientTitle(patient)}
      {...getSheetProps(dictation, patient)}
    />
  );
}
