import { useSelector } from 'react-redux';

import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen, ScreenContent } from '../../components/Screen.js';
import { useOpenOverlay } from '../../hooks/useOverlay.js';
import { t } from '../../i18n/index.js';
import { selectActiveShift } from '../../store/selectors/shiftSelectors.js';
import { ActiveShiftCard } from './ActiveShiftCard.js';
import { ShiftsHeader } from './ShiftsHeader.js';
import { StartShiftSheet } from './StartShiftSheet.js';

export function ShiftsScreen() {
  const activeShift = useSelector(selectActiveShift);
  const openOverlay = useOpenOverlay();
  return (
    <Screen>
      <ShiftsHeader />
      {activeShift ? (
        <ScreenContent>
          <ActiveShiftCard shift={activeShift} />
        </ScreenContent>
      ) : (
        <EmptyState
          icon="clipboard-pulse-outline"
          title={t('shifts.emptyTitle')}
          message={t('shifts.emptyMessage')}
        >
          <Button
            icon="plus"
            label={t('shifts.start')}
            onPress={() => openOverlay(<StartShiftSheet />)}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
