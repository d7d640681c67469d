import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ListCard } from '../../components/Card.js';
import { SegmentedControl } from '../../components/fields/SegmentedControl.js';
import { Icon } from '../../components/Icon.js';
import { ListRow } from '../../components/ListRow.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { SPACING } from '../../constants/tokens.js';
import { t } from '../../i18n/index.js';
import { selectSettings } from '../../store/selectors/settingsSelectors.js';
import { settingsChanged } from '../../store/slices/settingsSlice.js';
import { ChoiceRow } from './ChoiceRow.js';

const TEMP_UNIT_OPTIONS = ['C', 'F'].map((value) => ({ value, label: `°${value}` }));
const APPEARANCE_OPTIONS = ['system', 'light', 'dark'].map((value) => ({
  value,
  label: t(`settings.appearances.${value}`),
}));

export function GeneralSettings() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const settings = useSelector(selectSettings);
  return (
    <>
      <SectionHeader title={t('settings.general')} />
      <ListCard>
        <ListRow
          leading={<Icon name="thermometer" />}
          title={t('settings.temperature')}
          style={styles.temperatureRow}
          trailing={
            <SegmentedControl
              label={t('settings.temperature')}
              options={TEMP_UNIT_OPTIONS}
              value={settings.tempUnit}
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
        <ListRow
          hasChevron
          leading={<Icon name="alert-outline" />}
          title={t('settings.thresholds')}
          subtitle={t('settings.thresholdsSubtitle')}
          onPress={() => navigation.navigate('Thresholds')}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  temperatureRow: { paddingVertical: SPACING.sm },
});
