import { t } from '../../i18n/index.js';

/**
 * react-hook-form rules for a text field. Overlong text gets a message, because an input's
 * `maxLength` would cut pasted text silently.
 */
export function createTextRules({ maxLength, requiredMessage }) {
  return {
    validate(text) {
      const { length } = text.trim();
      if (requiredMessage && length === 0) return requiredMessage;
      return length <= maxLength || t('common.tooLong', { maxLength });
    },
  };
}
