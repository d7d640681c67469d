import xor from 'lodash/xor.js';
import { useDeferredValue, useMemo } from 'react';
import { useSelector } from 'react-redux';

import { analyzeNote, getUrgencyToggleChanges } from '../../domain/notes/analyzeNote.js';
import { isNoteTooLong } from '../../domain/notes/noteDraft.js';
import { t } from '../../i18n/index.js';
import { selectTempUnit } from '../../store/selectors/settingsSelectors.js';
import { Banner } from '../Banner.js';
import { Chip, ChipButton, ChipRow } from '../Chip.js';
import {
  formatTooLongMessage,
  formatUrgentLabel,
  getReadingChipProps,
  getRejectedChipProps,
} from './noteDisplay.js';

const EXCLUDED_CHIP_PROPS = { tone: 'neutral', icon: 'close', isStruckThrough: true };

function formatClockFields({ hours, minutes }) {
  return [hours, minutes].map((field) => String(field).padStart(2, '0')).join(':');
}

function getUrgencyChipProps({ isUrgent, urgentReason, detectedReasons }) {
  if (isUrgent) return { tone: 'urgent', icon: 'flag', label: formatUrgentLabel(urgentReason) };
  if (detectedReasons.length === 0) return { icon: 'flag-outline', label: t('notes.markUrgent') };
  const label = t('notes.unmarked', { reasons: detectedReasons.join(', ') });
  return { tone: 'warning', icon: 'flag-off-outline', label };
}

function ReadingToggle({ reading, onPress }) {
  const tempUnit = useSelector(selectTempUnit);
  const timeText = reading.clockTime && formatClockFields(reading.clockTime);
  const chipProps = getReadingChipProps(reading, { tempUnit, timeText });
  const description =
    chipProps.tone === 'urgent'
      ? t('notes.criticalReading', { reading: chipProps.label })
      : chipProps.label;
  return (
    <ChipButton
      {...chipProps}
      {...(reading.isExcluded && EXCLUDED_CHIP_PROPS)}
      role="checkbox"
      aria-checked={!reading.isExcluded}
      aria-label={t('notes.saveReading', { reading: description })}
      onPress={onPress}
    />
  );
}

function AnalysisChips({ draft, onChange }) {
  // Deferred, so that parsing a long note never delays the typed character.
  const deferredDraft = useDeferredValue(draft);
  const analysis = useMemo(() => analyzeNote(deferredDraft), [deferredDraft]);

  function toggleReading({ key }) {
    onChange({ ...draft, excludedReadingKeys: xor(draft.excludedReadingKeys, [key]) });
  }

  return (
    <ChipRow>
      <ChipButton
        {...getUrgencyChipProps(analysis)}
        role="switch"
        aria-checked={analysis.isUrgent}
        onPress={() => onChange({ ...draft, ...getUrgencyToggleChanges(analysis) })}
      />
      {analysis.parsedReadings.map((reading) => (
        <ReadingToggle key={reading.key} reading={reading} onPress={() => toggleReading(reading)} />
      ))}
      {analysis.rejectedReadings.map((reading, readingIndex) => (
        <Chip key={readingIndex} {...getRejectedChipProps(reading)} />
      ))}
    </ChipRow>
  );
}

/**
 * Shows what saving `draft` (the fields of EMPTY_NOTE_DRAFT) will store.
 * Tapping a chip calls `onChange` with the changed draft.
 */
export function NotePreview({ draft, onChange }) {
  if (!isNoteTooLong(draft.text)) return <AnalysisChips draft={draft} onChange={onChange} />;
  return (
    <Banner accessible role="alert" tone="warning" icon="alert-circle-outline">
      {formatTooLongMessage(draft.text)}
    </Banner>
  );
}
