import { useMemo } from 'react';

import { Chip, ChipRow } from '../../components/Chip.js';
import { getReadingChipProps, getRejectedChipProps } from '../../components/notes/noteDisplay.js';
import { formatEventTime } from '../../domain/time/formatTime.js';
import { parseVitals } from '../../domain/vitals/parseVitals.js';
import { getEntryReadings } from '../../domain/vitals/vitalEntries.js';

function listReadingChips({ time, vitals }, { now, tempUnit }) {
  return vitals.flatMap((entry) => {
    const timeText = entry.recordedAt === time ? null : formatEventTime(entry.recordedAt, now);
    return getEntryReadings(entry).map((reading) =>
      getReadingChipProps(reading, { tempUnit, timeText }),
    );
  });
}

/** An item's stored readings, then the values in its note that were not stored. */
export function TimelineReadings({ item, options }) {
  const text = item.note?.text ?? '';
  const rejectedChips = useMemo(
    () => parseVitals(text).rejectedReadings.map(getRejectedChipProps),
    [text],
  );
  const chips = [...listReadingChips(item, options), ...rejectedChips];
  if (chips.length === 0) return null;
  return (
    <ChipRow>
      {chips.map((chipProps, chipIndex) => (
        <Chip key={chipIndex} {...chipProps} />
      ))}
    </ChipRow>
  );
}
