import { memo } from 'react';
import { useTheme } from 'react-native-paper';

import { ListCardItem } from '../../components/Card.js';
import { formatShiftCounts, joinParts } from '../../components/displayText.js';
import { IconTile } from '../../components/IconTile.js';
import { ListRow } from '../../components/ListRow.js';
import { isNightShift } from '../../domain/shifts/shiftLabel.js';
import { formatCalendarDate, formatClockTime } from '../../domain/time/formatTime.js';
import { SwipeableShift } from './SwipeableShift.js';

function formatSummary(shift) {
  const date = formatCalendarDate(shift.startedAt);
  return joinParts(
    !shift.label.includes(date) && date,
    `${formatClockTime(shift.startedAt)} – ${formatClockTime(shift.endedAt)}`,
    formatShiftCounts(shift),
  );
}

export const PastShiftRow = memo(function PastShiftRow({ shift, isFirst, isLast }) {
  const { colors } = useTheme();
  return (
    <ListCardItem isFirst={isFirst} isLast={isLast}>
      <SwipeableShift shift={shift}>
        {(onPress) => (
          <ListRow
            hasChevron
            leading={
              <IconTile
                icon={isNightShift(shift.startedAt) ? 'weather-night' : 'white-balance-sunny'}
              />
            }
            title={shift.label}
            subtitle={formatSummary(shift)}
            onPress={onPress}
            style={{ backgroundColor: colors.surface }}
          />
        )}
      </SwipeableShift>
    </ListCardItem>
  );
});
