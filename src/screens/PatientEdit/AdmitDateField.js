import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useController } from 'react-hook-form';

import { PickerField } from '../../components/fields/PickerField.js';
import { useNow } from '../../hooks/useNow.js';
import { t } from '../../i18n/index.js';

/** Holds a local calendar date as "yyyy-MM-dd", or an empty string. */
export function AdmitDateField() {
  const now = useNow();
  const { value, onChange } = useController({ name: 'admitDate' }).field;
  const date = value ? parseISO(value) : null;
  return (
    <PickerField
      label={t('patients.form.admitDate')}
      text={date && format(date, 'EEE, MMM d')}
      mode="date"
      pickerValue={date ?? now}
      maximumDate={endOfDay(now)}
      onPick={(pickedDate) => onChange(format(pickedDate, 'yyyy-MM-dd'))}
      onClear={() => onChange('')}
    />
  );
}
