import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';

import { BottomBar } from '../../components/BottomBar.js';
import { Button } from '../../components/Button.js';
import { formatShiftCounts } from '../../components/displayText.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen, useContentStyle } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { usePatientSummaries } from '../../hooks/usePatientSummaries.js';
import { t } from '../../i18n/index.js';
import { selectActiveShift } from '../../store/selectors/shiftSelectors.js';
import { PatientRow } from './PatientRow.js';

function buildSectionItems(title, summaries) {
  if (summaries.length === 0) return [];
  return [
    { key: title, title },
    ...summaries.map((summary) => ({ key: summary.patient.id, summary })),
  ];
}

function buildListItems(summaries) {
  const [urgentSummaries, otherSummaries] = partition(summaries, 'urgentCount');
  const otherTitle = t(
    urgentSummaries.length > 0 ? 'patients.otherSection' : 'patients.allSection',
  );
  return [
    ...buildSectionItems(t('patients.urgentSection'), urgentSummaries),
    ...buildSectionItems(otherTitle, otherSummaries),
  ];
}

function renderItem({ item }) {
  return item.summary ? (
    <PatientRow summary={item.summary} />
  ) : (
    <SectionHeader title={item.title} />
  );
}

export function PatientListScreen({ navigation }) {
  const shift = useSelector(selectActiveShift);
  const summaries = usePatientSummaries();
  const contentStyle = useContentStyle();
  const counts = { patientCount: summaries.length, urgentCount: sumBy(summaries, 'urgentCount') };
  const addButton = (
    <Button
      icon="plus"
      label={t('patients.add')}
      onPress={() => navigation.navigate('PatientEdit')}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={shift.label} subtitle={formatShiftCounts(counts)} />
      {summaries.length === 0 ? (
        <EmptyState
          icon="bed-outline"
          title={t('patients.emptyTitle')}
          message={t('patients.emptyMessage')}
        >
          {addButton}
        </EmptyState>
      ) : (
        <>
          <FlatList
            data={buildListItems(summaries)}
            renderItem={renderItem}
            contentContainerStyle={contentStyle}
          />
          <BottomBar>{addButton}</BottomBar>
        </>
      )}
    </Screen>
  );
}
