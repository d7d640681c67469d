import { TextSpan } from '../../components/Text.js';
import { formatReadingValue } from '../../domain/vitals/formatReading.js';
import { listCriticalDirections } from './vitalsDisplay.js';

const ARROWS = { low: '↓', high: '↑' };

/** A run inside a Text: the reading's value, in red with an arrow when it is critical. */
export function ReadingValue({ reading, tempUnit }) {
  const valueText = formatReadingValue(reading, tempUnit);
  const arrows = listCriticalDirections(reading).map((direction) => ARROWS[direction]);
  if (arrows.length === 0) return valueText;
  return (
    <TextSpan tone="urgent" weight="semibold">
      {arrows.join('') + valueText}
    </TextSpan>
  );
}
