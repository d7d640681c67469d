import groupBy from 'lodash/groupBy.js';

/**
 * Returns one `{ dueAt, kind, count }` for each minute of `dueItems`, in their order. `kind` is
 * `medication`, `task` or `mixed`. A reminder holds no patient data, not even an id.
 */
export function listReminders(dueItems) {
  return Object.entries(groupBy(dueItems, 'dueAt')).map(([dueAt, items]) => ({
    dueAt,
    kind: items.every(({ kind }) => kind === items[0].kind) ? items[0].kind : 'mixed',
    count: items.length,
  }));
}
