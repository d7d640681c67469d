import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen, useContentStyle } from '../../components/Screen.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/tokens.js';
import { useOpenOverlay } from '../../hooks/useOverlay.js';
import { t } from '../../i18n/index.js';
import { selectActiveShift, selectPastShifts } from '../../store/selectors/shiftSelectors.js';
import { ActiveShiftCard } from './ActiveShiftCard.js';
import { DueNext } from './DueNext.js';
import { EndShiftSuggestion } from './EndShiftSuggestion.js';
import { PastShiftRow } from './PastShiftRow.js';
import { ShiftsHeader } from './ShiftsHeader.js';
import { StartShiftSheet } from './StartShiftSheet.js';
import { SwipeableShift } from './SwipeableShift.js';

function StartShiftButton() {
  const openOverlay = useOpenOverlay();
  return (
    <Button
      icon="plus"
      label={t('shifts.start')}
      onPress={() => openOverlay(<StartShiftSheet />)}
    />
  );
}

function CurrentShift({ shift }) {
  if (shift) {
    return (
      <>
        <EndShiftSuggestion shift={shift} />
        <SwipeableShift shift={shift}>
          {(onPress) => <ActiveShiftCard shift={shift} onPress={onPress} />}
        </SwipeableShift>
        <DueNext />
      </>
    );
  }
  return (
    <Card style={styles.offShiftCard}>
      <View>
        <Text variant="titleLarge">{t('shifts.offShiftTitle')}</Text>
        <Text tone="neutral">{t('shifts.offShiftMessage')}</Text>
      </View>
      <StartShiftButton />
    </Card>
  );
}

export function ShiftsScreen() {
  const activeShift = useSelector(selectActiveShift);
  const pastShifts = useSelector(selectPastShifts);
  const contentStyle = useContentStyle();

  function renderPastShift({ item, index }) {
    return (
      <PastShiftRow shift={item} isFirst={index === 0} isLast={index === pastShifts.length - 1} />
    );
  }

  return (
    <Screen>
      <ShiftsHeader />
      {activeShift || pastShifts.length > 0 ? (
        <FlatList
          data={pastShifts}
          renderItem={renderPastShift}
          windowSize={5}
          contentContainerStyle={[contentStyle, styles.list]}
          ListHeaderComponent={
            <View style={styles.header}>
              <CurrentShift shift={activeShift} />
              {pastShifts.length > 0 && <SectionHeader title={t('shifts.past')} />}
            </View>
          }
        />
      ) : (
        <EmptyState
          icon="clipboard-pulse-outline"
          title={t('shifts.emptyTitle')}
          message={t('shifts.emptyMessage')}
        >
          <StartShiftButton />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  offShiftCard: { gap: SPACING.lg, padding: 20 },
});
