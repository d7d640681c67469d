import { millisecondsInDay } from 'date-fns/constants';
import { useSelector } from 'react-redux';

import { Banner } from '../../components/Banner.js';
import { useShiftActions } from '../../components/shifts/useShiftActions.js';
import { useNow } from '../../hooks/useNow.js';
import { t } from '../../i18n/index.js';
import { selectIsShiftFull } from '../../store/selectors/storageSelectors.js';

/** Shown when the active shift is full, or has been open for over 24 hours. */
export function EndShiftSuggestion({ shift }) {
  const { endAction } = useShiftActions(shift);
  const isFull = useSelector(selectIsShiftFull);
  const isOverlong = useNow() - new Date(shift.startedAt) > millisecondsInDay;
  if (!isFull && !isOverlong) return null;
  return (
    <Banner
      tone="warning"
      icon={isFull ? 'database-alert-outline' : 'clock-alert-outline'}
      actionLabel={endAction.title}
      onPress={endAction.onPress}
    >
      {t(isFull ? 'storage.shiftFull' : 'shifts.overlong')}
    </Banner>
  );
}
