import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { t } from '../../i18n/index.js';
import { joinParts } from '../displayText.js';
import { Text } from '../Text.js';
import { FIELD_PADDING, FieldFrame } from './FieldFrame.js';
import { TextInput } from './TextInput.js';

function buildWrappingProps(onChangeText) {
  return {
    multiline: true,
    scrollEnabled: false,
    onChangeText: (text) => onChangeText(text.replace(/[\r\n]+/g, ' ')),
  };
}

/** With `wrapsText` a one-line value wraps instead of scrolling sideways, so all of it shows. */
export function TextField({
  label,
  isRequired,
  error,
  warning,
  hint,
  suffix,
  wrapsText,
  inputStyle,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame
      label={isRequired ? `${label} *` : label}
      error={error}
      warning={warning}
      hint={hint}
      isActive={isFocused}
    >
      <TextInput
        aria-label={label}
        accessibilityHint={joinParts(
          isRequired && t('common.required'),
          error || warning || hint,
          suffix,
        )}
        onBlur={handleBlur}
        onFocus={() => setIsFocused(true)}
        style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
        submitBehavior={wrapsText ? 'blurAndSubmit' : undefined}
        {...inputProps}
        {...(wrapsText && buildWrappingProps(inputProps.onChangeText))}
      />
      {Boolean(suffix) && (
        <Text variant="bodySmall" tone="neutral" style={styles.suffix}>
          {suffix}
        </Text>
      )}
    </FieldFrame>
  );
}

/** A TextField bound to the enclosing FormProvider. Return moves to the field `nextFieldName`. */
export function FormTextField({ name, rules, nextFieldName, ...textFieldProps }) {
  const { setFocus } = useFormContext();
  const { field, fieldState } = useController({ name, rules });
  const { ref, value, onChange, onBlur } = field;
  const nextFieldProps = nextFieldName && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextFieldName),
  };
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={onChange}
      {...nextFieldProps}
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, paddingHorizontal: FIELD_PADDING },
  multiline: { minHeight: 92 },
  suffix: { paddingRight: FIELD_PADDING },
});
