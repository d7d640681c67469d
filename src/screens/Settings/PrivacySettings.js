import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { ListCard } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { ListRow } from '../../components/ListRow.js';
import { useConfirmation } from '../../components/overlays/ConfirmationDialog.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { useDataDeletion } from '../../components/useDataDeletion.js';
import { listExpiredShifts } from '../../domain/shifts/listExpiredShifts.js';
import { useServices } from '../../hooks/useServices.js';
import { useToast } from '../../hooks/useToast.js';
import { t } from '../../i18n/index.js';
import { selectSettings } from '../../store/selectors/settingsSelectors.js';
import { selectPastShifts } from '../../store/selectors/shiftSelectors.js';
import { settingsChanged } from '../../store/slices/settingsSlice.js';
import { ChoiceRow } from './ChoiceRow.js';
import { SwitchRow } from './SwitchRow.js';

const RETENTION_OPTIONS = [null, 30, 7, 1].map((value) => ({
  value,
  label: value ? t('settings.dayCount', { count: value }) : t('settings.keepForever'),
}));

function AppLockRow() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { authenticator } = useServices();
  const { isAppLockEnabled } = useSelector(selectSettings);

  // The check must succeed once before the app depends on it.
  async function verifyScreenLock() {
    if (await authenticator.hasScreenLock())
      return authenticator.authenticateUser(t('settings.appLockPrompt'));
    showToast(t('settings.noPasscode'));
    return false;
  }

  async function changeAppLock(isEnabled) {
    if (!isEnabled || (await verifyScreenLock()))
      dispatch(settingsChanged({ isAppLockEnabled: isEnabled }));
  }

  return (
    <SwitchRow
      icon="lock-outline"
      title={t('settings.appLock')}
      subtitle={t('settings.appLockSubtitle')}
      value={isAppLockEnabled}
      onChange={changeAppLock}
    />
  );
}

function RetentionRow() {
  const dispatch = useDispatch();
  const confirmAction = useConfirmation();
  const pastShifts = useSelector(selectPastShifts);
  const settings = useSelector(selectSettings);

  function confirmExpiry(count) {
    return confirmAction({
      title: t('settings.expiryTitle', { count }),
      message: t('settings.expiryMessage'),
      confirmLabel: t('common.delete'),
    });
  }

  async function changeRetention(retentionDays) {
    const expiredCount = listExpiredShifts(pastShifts, retentionDays, new Date()).length;
    if (expiredCount === 0 || (await confirmExpiry(expiredCount)))
      dispatch(settingsChanged({ retentionDays }));
  }

  return (
    <ChoiceRow
      icon="history"
      title={t('settings.retention')}
      options={RETENTION_OPTIONS}
      value={settings.retentionDays}
      onChange={changeRetention}
    />
  );
}

export function PrivacySettings() {
  const navigation = useNavigation();
  const confirmDataDeletion = useDataDeletion();
  return (
    <>
      <SectionHeader title={t('settings.privacy')} />
      <ListCard>
        <ListRow
          hasChevron
          leading={<Icon name="shield-check-outline" />}
          title={t('privacy.title')}
          subtitle={t('settings.privacySubtitle')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <AppLockRow />
        <RetentionRow />
      </ListCard>
      <ListCard>
        <ListRow
          leading={<Icon name="trash-can-outline" tone="urgent" />}
          title={t('settings.deleteAll')}
          tone="urgent"
          onPress={confirmDataDeletion}
        />
      </ListCard>
    </>
  );
}
