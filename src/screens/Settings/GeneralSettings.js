import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Banner } from '../../components/Banner.js';
import { ListCard } from '../../components/Card.js';
import { RemindersBlockedCard } from '../../components/due/RemindersBlockedCard.js';
import { SegmentedControl } from '../../components/fields/SegmentedControl.js';
import { Icon } from '../../components/Icon.js';
import { ListRow } from '../../components/ListRow.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { SPACING } from '../../constants/tokens.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useReminderSetting } from '../../hooks/useReminderSetting.js';
import { t } from '../../i18n/index.js';
import { selectSettings } from '../../store/selectors/settingsSelectors.js';
import { settingsChanged } from '../../store/slices/settingsSlice.js';
import { ChoiceRow } from './ChoiceRow.js';
import { SwitchRow } from './SwitchRow.js';

const TEMP_UNIT_OPTIONS = ['C', 'F'].map((value) => ({ value, label: `°${value}` }));
const APPEARANCE_OPTIONS = ['system', 'light', 'dark'].map((value) => ({
  value,
  label: t(`settings.appearances.${value}`),
}));

export function GeneralSettings() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const settings = useSelector(selectSettings);
  const { isActive, isBlocked, setRemindersEnabled } = useReminderSetting();
  useAnnouncement(isBlocked && t('due.blockedTitle'));
  return (
    <>
      <SectionHeader title={t('settings.general')} />
      <ListCard>
        <ListRow
          leading={<Icon name="thermometer" />}
          title={t('settings.temperature')}
          style={styles.temperatureRow}
          status={
            <SegmentedControl
              label={t('settings.temperature')}
              options={TEMP_UNIT_OPTIONS}
              value={settings.tempUnit}
              style={styles.unitControl}
              onChange={(tempUnit) => dispatch(settingsChanged({ tempUnit }))}
            />
          }
        />
        <ChoiceRow
          icon="theme-light-dark"
          title={t('settings.appearance')}
          options={APPEARANCE_OPTIONS}
          value={settings.appearance}
          onChange={(appearance) => dispatch(settingsChanged({ appearance }))}
        />
        <SwitchRow
          icon="bell-outline"
          title={t('settings.reminders')}
          subtitle={t('settings.remindersSubtitle')}
          value={isActive}
          onChange={setRemindersEnabled}
        />
        <ListRow
          hasChevron
          leading={<Icon name="alert-outline" />}
          title={t('settings.thresholds')}
          subtitle={t('settings.thresholdsSubtitle')}
          onPress={() => navigation.navigate('Thresholds')}
        />
      </ListCard>
      {isActive && (
        <Banner tone="action" icon="information-outline">
          {t('settings.remindersNotice')}
        </Banner>
      )}
      {isBlocked && <RemindersBlockedCard onDisable={() => setRemindersEnabled(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // Without a width, native Yoga stretches a row of growing children to fill its parent.
  unitControl: { minWidth: 124 },
  temperatureRow: { paddingVertical: SPACING.sm },
});
