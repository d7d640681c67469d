import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition.js';
import { FlatList } from 'react-native';

import { BottomBar } from '../../components/BottomBar.js';
import { Button } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { EmptyState } from '../../components/EmptyState.js';
import { useContentStyle } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { t } from '../../i18n/index.js';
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

export function PatientList({ shift, summaries }) {
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const isActive = shift.status === 'active';
  const addButtonProps = {
    icon: 'plus',
    label: t('patients.add'),
    onPress: () => navigation.navigate('PatientEdit'),
  };

  if (summaries.length === 0) {
    return isActive ? (
      <EmptyState
        icon="bed-outline"
        title={t('patients.emptyTitle')}
        message={t('patients.emptyMessage')}
      >
        <Button {...addButtonProps} />
      </EmptyState>
    ) : (
      <EmptyState icon="bed-outline" title={t('patients.emptyEndedTitle')} />
    );
  }
  return (
    <>
      <FlatList
        data={buildListItems(summaries)}
        renderItem={renderItem}
        windowSize={7}
        contentContainerStyle={contentStyle}
      />
      {isActive && (
        <BottomBar>
          <ButtonRow>
            <Button variant="tonal" {...addButtonProps} />
            <Button
              icon="swap-horizontal"
              label={t('handoff.title')}
              onPress={() => navigation.navigate('Handoff')}
            />
          </ButtonRow>
        </BottomBar>
      )}
    </>
  );
}
