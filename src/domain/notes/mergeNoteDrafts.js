import difference from 'lodash/difference.js';
import union from 'lodash/union.js';

import { analyzeNote } from './analyzeNote.js';

/** Joins two drafts. A finding stays dismissed only if neither draft is flagged for it. */
export function mergeNoteDrafts(first, second) {
  return {
    text: `${first.text}\n${second.text}`.trim(),
    excludedReadingKeys: union(first.excludedReadingKeys, second.excludedReadingKeys),
    isMarkedUrgent: first.isMarkedUrgent || second.isMarkedUrgent,
    dismissedReasons: difference(
      union(first.dismissedReasons, second.dismissedReasons),
      [first, second].flatMap((draft) => analyzeNote(draft).activeReasons),
    ),
  };
}
