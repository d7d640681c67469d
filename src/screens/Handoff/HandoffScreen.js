import { FlatList, StyleSheet } from 'react-native';
import { useSelector, useStore } from 'react-redux';

import { BottomBar } from '../../components/BottomBar.js';
import { Button } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { ListCardItem } from '../../components/Card.js';
import { DeletedRecordScreen } from '../../components/DeletedRecordScreen.js';
import { Screen, useContentStyle } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useShiftActions } from '../../components/shifts/useShiftActions.js';
import { SPACING } from '../../constants/tokens.js';
import { usePatientSummaries } from '../../hooks/usePatientSummaries.js';
import { useTextExport } from '../../hooks/useTextExport.js';
import { t } from '../../i18n/index.js';
import { selectHandoffText } from '../../store/selectors/handoffSelectors.js';
import { selectReport } from '../../store/selectors/reportSelectors.js';
import { selectActiveShift } from '../../store/selectors/shiftSelectors.js';
import { HandoffProgress } from './HandoffProgress.js';
import { HandoffRow } from './HandoffRow.js';

function EndShiftButton({ shift }) {
  const { icon, title, onPress } = useShiftActions(shift).endAction;
  return (
    <Button variant="text" icon={icon} label={title} onPress={onPress} style={styles.endButton} />
  );
}

export function HandoffScreen() {
  const store = useStore();
  const shift = useSelector(selectActiveShift);
  const summaries = usePatientSummaries();
  const contentStyle = useContentStyle();
  const { copyText, shareText } = useTextExport();
  if (!shift || summaries.length === 0) return <DeletedRecordScreen />;

  function getHandoffText() {
    return selectHandoffText(
      store.getState(),
      summaries.map(({ patient }) => patient.id),
    );
  }

  function copyAllReports() {
    const missingCount = summaries.filter(
      ({ patient }) => !selectReport(store.getState(), patient.id),
    ).length;
    copyText(getHandoffText(), t('handoff.copied', { count: missingCount }));
  }

  function renderRow({ item, index }) {
    return (
      <ListCardItem isFirst={index === 0} isLast={index === summaries.length - 1}>
        <HandoffRow patient={item.patient} urgentCount={item.urgentCount} />
      </ListCardItem>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('handoff.title')} subtitle={shift.label} />
      <FlatList
        data={summaries}
        keyExtractor={({ patient }) => patient.id}
        renderItem={renderRow}
        contentContainerStyle={[contentStyle, styles.list]}
        ListHeaderComponent={<HandoffProgress summaries={summaries} />}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={<EndShiftButton shift={shift} />}
      />
      <BottomBar>
        <ButtonRow>
          <Button
            variant="tonal"
            icon="share-variant-outline"
            label={t('handoff.shareAll')}
            onPress={() => shareText(getHandoffText())}
          />
          <Button
            variant="tonal"
            icon="content-copy"
            label={t('handoff.copyAll')}
            onPress={copyAllReports}
          />
        </ButtonRow>
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  header: { marginBottom: SPACING.md },
  endButton: { alignSelf: 'center', marginTop: SPACING.md },
});
