import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';

/**
 * A patient tab with no entries. `message` and `action` (Button props) say how to add one, so they
 * show only when `isEditable`.
 */
export function EmptyTab({ icon, title, message, action, isEditable }) {
  return (
    <EmptyState isCompact icon={icon} title={title} message={isEditable && message}>
      {isEditable && action && <Button variant="tonal" {...action} />}
    </EmptyState>
  );
}
