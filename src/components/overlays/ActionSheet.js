import { useCurrentOverlay } from '../../hooks/useOverlay.js';
import { ListCard } from '../Card.js';
import { Icon } from '../Icon.js';
import { ListRow } from '../ListRow.js';
import { Sheet } from './Sheet.js';

/**
 * A menu that closes when an action is chosen. Each action holds ListRow props, with `icon` as a
 * shorthand for `leading`. Falsy actions are skipped.
 */
export function ActionSheet({ title, subtitle, actions }) {
  const { closeOverlay } = useCurrentOverlay();
  return (
    <Sheet title={title} subtitle={subtitle}>
      <ListCard>
        {actions.filter(Boolean).map(({ icon, onPress, ...rowProps }, actionIndex) => (
          <ListRow
            key={actionIndex}
            leading={icon && <Icon name={icon} tone={rowProps.tone} />}
            onPress={() => {
              closeOverlay();
              onPress();
            }}
            {...rowProps}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
