import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACING } from '../constants/tokens.js';
import { t } from '../i18n/index.js';
import { selectHasWriteFailure } from '../store/selectors/storageSelectors.js';
import { Banner } from './Banner.js';
import { TextSpan } from './Text.js';

export function WriteFailureBanner() {
  if (!useSelector(selectHasWriteFailure)) return null;
  return (
    <View style={styles.container}>
      <Banner isPinned accessible role="alert" tone="warning" icon="content-save-alert-outline">
        <TextSpan weight="semibold">{t('storage.unsavedTitle')}</TextSpan>{' '}
        {t('storage.unsavedMessage')}
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
