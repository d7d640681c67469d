import partition from 'lodash/partition.js';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { ListCardItem } from '../../components/Card.js';
import { DueRow } from '../../components/due/DueRow.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen, useContentStyle } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { SPACING } from '../../constants/tokens.js';
import { isItemOverdue } from '../../domain/due/listDueItems.js';
import { useNow } from '../../hooks/useNow.js';
import { useUndoScope } from '../../hooks/useToast.js';
import { t } from '../../i18n/index.js';
import { selectDueItems, selectUntimedMedications } from '../../store/selectors/dueSelectors.js';
import { selectActiveShift } from '../../store/selectors/shiftSelectors.js';
import { UntimedMedicationRow } from './UntimedMedicationRow.js';

function buildSections(items, untimedMedications, now) {
  const [overdueItems, upcomingItems] = partition(items, (item) => isItemOverdue(item, now));
  return [
    { key: 'overdue', tone: 'warning', data: overdueItems },
    { key: 'upcoming', tone: 'neutral', data: upcomingItems },
    { key: 'untimed', tone: 'neutral', data: untimedMedications },
  ].filter(({ data }) => data.length > 0);
}

function renderSectionHeader({ section: { key, tone, data } }) {
  return (
    <View style={styles.sectionHeader}>
      <SectionHeader title={t(`due.sections.${key}`, { count: data.length })} tone={tone} />
    </View>
  );
}

export function DueScreen() {
  const now = useNow();
  const shift = useSelector(selectActiveShift);
  const dueItems = useSelector(selectDueItems);
  const untimedMedications = useSelector(selectUntimedMedications);
  const sections = buildSections(dueItems, untimedMedications, now);
  const contentStyle = useContentStyle();
  useUndoScope();

  function renderItem({ item, index, section }) {
    return (
      <ListCardItem isFirst={index === 0} isLast={index === section.data.length - 1}>
        {section.key === 'untimed' ? (
          <UntimedMedicationRow medication={item} />
        ) : (
          <DueRow item={item} now={now} />
        )}
      </ListCardItem>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('due.title')} subtitle={shift?.label} />
      {sections.length > 0 ? (
        <SectionList
          sections={sections}
          renderItem={renderItem}
          renderSectionHeader={renderSectionHeader}
          stickySectionHeadersEnabled={false}
          contentContainerStyle={[contentStyle, styles.list]}
        />
      ) : (
        <EmptyState
          icon="clock-check-outline"
          title={t('due.emptyTitle')}
          message={t('due.emptyMessage')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0, paddingTop: 0 },
  sectionHeader: { paddingVertical: SPACING.md },
});
