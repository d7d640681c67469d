import * as Clipboard from 'expo-clipboard';

import { t } from '../i18n/index.js';
import { useServices } from './useServices.js';
import { useToast } from './useToast.js';

/** Returns `{ copyText, shareText }`, which report their outcome in a toast. */
export function useTextExport() {
  const services = useServices();
  const showToast = useToast();

  async function copyText(text, successMessage = t('common.copied')) {
    const isCopied = await Clipboard.setStringAsync(text).catch(() => false);
    showToast(isCopied ? successMessage : t('common.copyFailed'));
  }

  async function shareText(text) {
    try {
      await services.shareText(text);
    } catch {
      showToast(t('common.shareFailed'));
    }
  }

  return { copyText, shareText };
}
