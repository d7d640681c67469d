import { isAnyOf } from '@reduxjs/toolkit';

/** Wraps `reducer` so that each of `actionCreators` returns it to its initial state. */
export function resetOnActions(reducer, actionCreators) {
  const isResetAction = isAnyOf(...actionCreators);
  return (state, action) => reducer(isResetAction(action) ? undefined : state, action);
}
