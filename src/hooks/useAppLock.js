import { millisecondsInMinute } from 'date-fns/constants';
import inRange from 'lodash/inRange.js';
import { useState } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';

import { t } from '../i18n/index.js';
import { selectSettings } from '../store/selectors/settingsSelectors.js';
import { useAppStateChange } from './useAppStateChange.js';
import { useServices } from './useServices.js';

const LOCK_TIMEOUT_MS = millisecondsInMinute;

/**
 * `lockStatus` is `unlocked`, `locked` or `backgrounded`. `backgrounded` hides patient data until
 * the app is active again and the time in the background is compared with `LOCK_TIMEOUT_MS`.
 */
export function useAppLock() {
  const { authenticator } = useServices();
  const { isAppLockEnabled } = useSelector(selectSettings);
  const [lock, setLock] = useState({ status: isAppLockEnabled ? 'locked' : 'unlocked' });

  useAppStateChange((appState) => {
    const timestamp = Date.now();
    setLock((current) => {
      if (appState === 'background' && current.status === 'unlocked' && isAppLockEnabled) {
        return { status: 'backgrounded', timestamp };
      }
      if (appState === 'active' && current.status === 'backgrounded') {
        // A negative duration means that the clock was set back.
        return {
          status: inRange(timestamp - current.timestamp, LOCK_TIMEOUT_MS) ? 'unlocked' : 'locked',
        };
      }
      return current;
    });
  });

  async function unlockApp() {
    const hasScreenLock = await authenticator.hasScreenLock();
    if (hasScreenLock && !(await authenticator.authenticateUser(t('privacy.unlockPrompt')))) return;
    // The result can arrive after the `background` event, and the timeout must still start.
    const isInBackground = AppState.currentState === 'background';
    setLock(
      isInBackground ? { status: 'backgrounded', timestamp: Date.now() } : { status: 'unlocked' },
    );
  }

  return { lockStatus: lock.status, unlockApp };
}
