import { useSelector } from 'react-redux';

import { isCriticalReading } from '../domain/vitals/measures.js';
import { selectTempUnit } from '../store/selectors/settingsSelectors.js';
import { Chip } from './Chip.js';
import { formatDisplayReading } from './displayText.js';

export function ReadingChip({ reading }) {
  const label = formatDisplayReading(reading, useSelector(selectTempUnit));
  return isCriticalReading(reading) ? (
    <Chip label={label} tone="urgent" icon="alert" />
  ) : (
    <Chip label={label} tone="action" />
  );
}
