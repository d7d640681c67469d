import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';

import { t } from '../../i18n/index.js';
import { selectPatientRecords } from '../../store/selectors/patientSelectors.js';
import { parseBed } from './patientForm.js';

function getBedKey(bed) {
  return parseBed(bed).replace(/\s/g, '').toUpperCase();
}

/** Names another patient who is in the form's bed, if there is one. */
export function useBedWarning(control, patientId) {
  const bedKey = getBedKey(useWatch({ control, name: 'bed' }));
  const occupant = useSelector((state) =>
    selectPatientRecords(state)
      .map(({ patient }) => patient)
      .find(({ id, bed }) => id !== patientId && getBedKey(bed) === bedKey),
  );
  return occupant && t('patients.form.bedInUse', { alias: occupant.alias });
}
