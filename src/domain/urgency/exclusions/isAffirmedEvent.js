import { isAboutOtherPerson } from './isAboutOtherPerson.js';
import { isHistory } from './isHistory.js';
import { isHypothetical } from './isHypothetical.js';
import { isNegated } from './isNegated.js';
import { isPrecaution } from './isPrecaution.js';
import { isReaffirmed } from './isReaffirmed.js';
import { isRoutine } from './isRoutine.js';

// Each is `({ tokens, contexts }, { tag, start, end, scopes }) → boolean`.
const EXCLUSIONS = [
  isNegated,
  isHistory,
  isHypothetical,
  isPrecaution,
  isRoutine,
  isAboutOtherPerson,
];

/** True unless an exclusion applies to a part of `event`. `analyzedText` is `{ tokens, contexts }`. */
export function isAffirmedEvent(analyzedText, event) {
  const parts = event.parts ?? [event];
  // A cue inside a part belongs to the event ("doesn't want to live") and cancels nothing.
  const isOuterScope = (scope) =>
    !parts.some(({ start, end }) => scope.start >= start && scope.start < end);
  return parts.every(({ start, end }) => {
    const scopes = analyzedText.contexts[start].scopes.filter(isOuterScope);
    const mention = { tag: event.tag, start, end, scopes };
    return (
      !EXCLUSIONS.some((isExcluded) => isExcluded(analyzedText, mention)) ||
      isReaffirmed(analyzedText, mention)
    );
  });
}
