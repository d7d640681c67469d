import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { EmptyTab } from '../../components/EmptyTab.js';
import { useContentStyle } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { SPACING } from '../../constants/tokens.js';
import { sortNewestFirst } from '../../domain/time/sortByTime.js';
import { useDisplayOptions } from '../../hooks/useDisplayOptions.js';
import { useHeaderCollapse } from '../../hooks/useHeaderCollapse.js';
import { useIsPatientEditable } from '../../hooks/usePatientRecord.js';
import { t } from '../../i18n/index.js';
import { selectVitals } from '../../store/selectors/patientSelectors.js';
import { TrendGrid } from './TrendGrid.js';
import { VitalsTableHeader, VitalsTableRow } from './VitalsTable.js';

export function VitalsTab({ patientId }) {
  const navigation = useNavigation();
  const entries = useSelector((state) => selectVitals(state, patientId));
  const sortedEntries = useMemo(() => sortNewestFirst(entries, 'recordedAt'), [entries]);
  const isEditable = useIsPatientEditable(patientId);
  const options = useDisplayOptions();
  const contentStyle = useContentStyle();
  const scrollProps = useHeaderCollapse();
  const addAction = isEditable && {
    icon: 'plus',
    label: t('vitals.add'),
    onPress: () => navigation.navigate('VitalsEdit', { patientId }),
  };

  if (entries.length === 0) {
    return (
      <EmptyTab
        icon="heart-pulse"
        title={t(isEditable ? 'vitals.emptyTitle' : 'vitals.noneRecorded')}
        message={t('vitals.emptyMessage')}
        action={addAction}
        isEditable={isEditable}
      />
    );
  }
  return (
    <FlatList
      data={sortedEntries}
      renderItem={({ item, index }) => (
        <VitalsTableRow
          entry={item}
          options={options}
          isEditable={isEditable}
          isLast={index === entries.length - 1}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <SectionHeader title={t('vitals.thisShift')} action={addAction} />
          <TrendGrid entries={entries} options={options} />
          <VitalsTableHeader />
        </View>
      }
      initialNumToRender={8}
      windowSize={7}
      contentContainerStyle={[contentStyle, styles.content]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { gap: SPACING.md },
});
