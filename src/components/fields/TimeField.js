import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { endOfDay } from 'date-fns/endOfDay';
import { set } from 'date-fns/set';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens.js';
import { formatDayAndTime, formatDuration } from '../../domain/time/formatTime.js';
import { resolveEnteredTime } from '../../domain/time/resolveClockTime.js';
import { truncateToMinute } from '../../domain/time/truncateToMinute.js';
import { useNow } from '../../hooks/useNow.js';
import { t } from '../../i18n/index.js';
import { ChipButton, ChipRow } from '../Chip.js';
import { PickerField } from './PickerField.js';

const QUICK_OFFSETS_MINUTES = {
  past: [0, -15, -30, -60],
  future: [0, 30, 60, 120, 240],
  nearest: [0, -15, -60, 60],
};

function formatOffset(offsetMinutes) {
  if (offsetMinutes === 0) return t('time.now');
  const duration = formatDuration(Math.abs(offsetMinutes) * millisecondsInMinute);
  return t(offsetMinutes < 0 ? 'time.ago' : 'time.in', { duration });
}

function getClockTime(date) {
  return { hours: date.getHours(), minutes: date.getMinutes() };
}

function combineDayAndTime(day, time) {
  return truncateToMinute(set(day, getClockTime(time)));
}

function validatePastTime(value) {
  return !value || new Date(value) <= new Date() || t('time.futureError');
}

/**
 * The app's one time field, bound to the enclosing FormProvider. Its value is an ISO string, or
 * null when `isOptional`. A picked clock time falls on the day that `direction` implies (`past`,
 * `future` or `nearest`) until the nurse picks a day. A `past` field refuses a future time.
 */
export function TimeField({ name, label, direction, earliestTime, isOptional }) {
  const now = useNow();
  const rules = direction === 'past' ? { validate: validatePastTime } : undefined;
  const { field, fieldState } = useController({ name, rules });
  const { value, onChange } = field;
  const time = value ? new Date(value) : now;
  const resolveDay = (date) => resolveEnteredTime(getClockTime(date), now, direction, earliestTime);
  const [isDayFixed, setIsDayFixed] = useState(() => Math.abs(time - now) >= millisecondsInDay);

  function handlePick(date, pickerMode) {
    if (pickerMode === 'date') {
      setIsDayFixed(true);
      onChange(combineDayAndTime(date, time).toISOString());
    } else {
      onChange((isDayFixed ? combineDayAndTime(time, date) : resolveDay(date)).toISOString());
    }
  }

  function selectOffset(offsetMinutes) {
    setIsDayFixed(false);
    onChange(addMinutes(new Date(), offsetMinutes).toISOString());
  }

  return (
    <View style={styles.field}>
      <PickerField
        label={label}
        text={value && formatDayAndTime(value, now)}
        mode="time"
        pickerValue={time}
        maximumDate={direction === 'past' ? endOfDay(now) : undefined}
        error={fieldState.error?.message}
        onPick={handlePick}
        onClear={isOptional ? () => onChange(null) : undefined}
      />
      <ChipRow>
        {QUICK_OFFSETS_MINUTES[direction].map((offsetMinutes) => (
          <ChipButton
            key={offsetMinutes}
            label={formatOffset(offsetMinutes)}
            aria-label={t('time.setTo', { label, choice: formatOffset(offsetMinutes) })}
            onPress={() => selectOffset(offsetMinutes)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
