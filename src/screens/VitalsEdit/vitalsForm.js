import isNil from 'lodash/isNil.js';
import mapValues from 'lodash/mapValues.js';

import { getMeasureUnit } from '../../components/displayText.js';
import { formatReadingValue } from '../../domain/vitals/formatReading.js';
import { VITAL_FIELDS } from '../../domain/vitals/measures.js';
import { getInputRange, parseVitalInput } from '../../domain/vitals/parseVitalInput.js';
import { t } from '../../i18n/index.js';

function formatFieldValue(entry, fieldName, tempUnit) {
  const value = entry?.[fieldName];
  if (isNil(value)) return '';
  if (fieldName !== 'tempC') return String(value);
  return formatReadingValue(
    { measure: 'tempC', value, enteredTempF: entry.enteredTempF },
    tempUnit,
  );
}

/** The form's `tempC` field holds text in `tempUnit`. `entry` is undefined for a new entry. */
export function buildFormValues(entry, tempUnit) {
  return {
    ...mapValues(VITAL_FIELDS, (_, fieldName) => formatFieldValue(entry, fieldName, tempUnit)),
    oxygenSupport: entry?.oxygenSupport ?? '',
    recordedAt: entry?.recordedAt ?? new Date().toISOString(),
  };
}

/** Returns the VitalEntry fields for valid form `values`. */
export function parseFormValues(values, entry, tempUnit) {
  const inputs = mapValues(VITAL_FIELDS, (_, name) =>
    parseVitalInput(name, values[name], tempUnit),
  );
  // Unit conversion is lossy, so an unchanged temperature keeps its stored values.
  const isTempUnchanged = entry && values.tempC === formatFieldValue(entry, 'tempC', tempUnit);
  return {
    ...mapValues(inputs, 'value'),
    enteredTempF: inputs.tempC.enteredTempF,
    ...(isTempUnchanged && { tempC: entry.tempC, enteredTempF: entry.enteredTempF }),
    // Lower case, as the note parser stores them: "SpO2 95% on room air".
    oxygenSupport: values.oxygenSupport
      .trim()
      .replace(/^(room air|mask)$/i, (text) => text.toLowerCase()),
    recordedAt: values.recordedAt,
  };
}

/** Returns the message for an invalid value in the number field `fieldName`, or undefined. */
export function getValueError(fieldName, values, tempUnit) {
  const { value, errorCode } = parseVitalInput(fieldName, values[fieldName], tempUnit);
  if (errorCode) {
    return t(`vitals.errors.${errorCode}`, {
      ...getInputRange(fieldName, tempUnit),
      unit: getMeasureUnit('tempC', tempUnit),
      otherUnit: getMeasureUnit('tempC', tempUnit === 'F' ? 'C' : 'F'),
    });
  }
  if (fieldName !== 'diastolic' || value === null) return undefined;
  const systolic = parseVitalInput('systolic', values.systolic, tempUnit).value;
  return systolic !== null && value >= systolic ? t('vitals.errors.diastolicTooHigh') : undefined;
}

/** Returns the message for a blank number field that blocks saving, or undefined. */
export function getRequiredError(fieldName, values) {
  const isBlank = (name) => values[name].trim() === '';
  if (!isBlank('oxygenSupport')) {
    // Oxygen support is stored only as a qualifier of SpO2.
    return fieldName === 'spo2' && isBlank('spo2') ? t('vitals.errors.spo2Required') : undefined;
  }
  const fieldNames = Object.keys(VITAL_FIELDS);
  const isFirstField = fieldName === fieldNames[0];
  return isFirstField && fieldNames.every(isBlank) ? t('vitals.errors.empty') : undefined;
}
