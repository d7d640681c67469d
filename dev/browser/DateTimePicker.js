import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Stands in for the native picker, which renders nothing in a browser. */
export function DateTimePicker({ mode, value, maximumDate, accessibilityLabel, onChange }) {
  const inputValues = {
    date: format(value, INPUT_FORMATS.date),
    time: format(value, INPUT_FORMATS.time),
  };

  function handleChange({ target }) {
    const { date, time } = { ...inputValues, [mode]: target.value };
    const nextValue = parse(
      `${date} ${time}`,
      `${INPUT_FORMATS.date} ${INPUT_FORMATS.time}`,
      value,
    );
    if (target.validity.valid && isValid(nextValue)) onChange(nextValue);
  }

  return (
    <input
      className="date-time-input"
      type={mode}
      aria-label={accessibilityLabel}
      value={inputValues[mode]}
      max={mode === 'date' && maximumDate ? format(maximumDate, INPUT_FORMATS.date) : undefined}
      autoFocus
      onChange={handleChange}
    />
  );
}
