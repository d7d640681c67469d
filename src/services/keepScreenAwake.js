import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import noop from 'lodash/noop.js';

const LOCK_TAG = 'dictation';

/** Keeps the screen on until the returned function is called. A refusal does not stop recording. */
export function keepScreenAwake() {
  const activation = activateKeepAwakeAsync(LOCK_TAG).catch(noop);
  return () => {
    activation.then(() => deactivateKeepAwake(LOCK_TAG)).catch(noop);
  };
}
