import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState, BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { useAppLock } from '../../hooks/useAppLock.js';
import { useAppStateChange } from '../../hooks/useAppStateChange.js';
import { t } from '../../i18n/index.js';

function exitApp() {
  BackHandler.exitApp();
  return true;
}

function UnlockPrompt({ onUnlock }) {
  const hasPromptedRef = useRef(false);

  // The system shows no prompt unless the app is active. The prompt itself changes `appState`, so
  // prompting on every change would reopen it after each Cancel.
  function promptOnce(appState) {
    if (hasPromptedRef.current || ['background', 'inactive'].includes(appState)) return;
    hasPromptedRef.current = true;
    onUnlock();
  }

  const promptOnMount = useEffectEvent(() => promptOnce(AppState.currentState));
  useAppStateChange(promptOnce);

  useEffect(() => {
    Keyboard.dismiss();
    promptOnMount();
    // Android back must not reach the screens and forms under the lock.
    const subscription = BackHandler.addEventListener('hardwareBackPress', exitApp);
    return () => subscription.remove();
  }, []);

  return (
    <EmptyState
      icon="lock-outline"
      title={t('privacy.lockedTitle')}
      message={t('privacy.lockedMessage')}
    >
      <Button icon="lock-open-outline" label={t('privacy.unlock')} onPress={onUnlock} />
    </EmptyState>
  );
}

/** Covers `children` while locked. They stay mounted, so no form or recording is lost. */
export function AppLockGate({ children }) {
  const { lockStatus, unlockApp } = useAppLock();
  const isCovered = lockStatus !== 'unlocked';
  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={styles.app}>
        {children}
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          <Screen>{lockStatus === 'locked' && <UnlockPrompt onUnlock={unlockApp} />}</Screen>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
