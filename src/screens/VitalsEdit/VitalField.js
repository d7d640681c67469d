import findKey from 'lodash/findKey.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { Chip } from '../../components/Chip.js';
import { getMeasureLabel, getMeasureUnit } from '../../components/displayText.js';
import { FormTextField } from '../../components/fields/TextField.js';
import { FONT_FAMILIES, SPACING } from '../../constants/tokens.js';
import { getCriticalDirection, MEASURES } from '../../domain/vitals/measures.js';
import { isPartialInput, parseVitalInput } from '../../domain/vitals/parseVitalInput.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { t } from '../../i18n/index.js';
import { selectTempUnit } from '../../store/selectors/settingsSelectors.js';
import { getRequiredError, getValueError } from './vitalsForm.js';

/** The number field for the VitalEntry field `name`, checked on each keystroke. */
export function VitalField({ name, nextFieldName }) {
  const { tones } = useTheme();
  const tempUnit = useSelector(selectTempUnit);
  const values = useWatch();
  const [isTyping, setIsTyping] = useState(false);

  const measure = findKey(MEASURES, ({ fields }) => name in fields);
  const { value } = parseVitalInput(name, values[name], tempUnit);
  const isComplete = !isTyping || !isPartialInput(name, values[name], tempUnit);
  const error = isComplete && getValueError(name, values, tempUnit);
  const direction = isComplete && !error && getCriticalDirection(name, value);
  const criticalLabel = direction && t(`vitals.critical.${direction}`);
  useAnnouncement(criticalLabel);

  const rules = {
    validate: (_, formValues) =>
      getValueError(name, formValues, tempUnit) ?? getRequiredError(name, formValues),
    onChange: () => setIsTyping(true),
    onBlur: () => setIsTyping(false),
  };

  return (
    <View>
      <FormTextField
        name={name}
        rules={rules}
        label={name === measure ? getMeasureLabel(measure) : t(`vitals.fields.${name}`)}
        suffix={getMeasureUnit(measure, tempUnit)}
        inputMode={name === 'tempC' ? 'decimal' : 'numeric'}
        // iOS number pads have no Return key; React Native adds one for 'next' and 'done'.
        returnKeyType={nextFieldName ? 'next' : 'done'}
        nextFieldName={nextFieldName}
        inputStyle={direction && [styles.criticalInput, { color: tones.urgent.accent }]}
        {...(error && { error })}
      />
      {direction && (
        <Chip
          tone="urgent"
          icon={direction === 'high' ? 'arrow-up' : 'arrow-down'}
          label={criticalLabel}
          style={styles.criticalChip}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  criticalInput: { fontFamily: FONT_FAMILIES.semibold },
  criticalChip: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
