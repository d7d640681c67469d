import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { useAppLock } from '../../hooks/useAppLock.js';
import { t } from '../../i18n/index.js';

function leaveApp() {
  BackHandler.exitApp();
  return true;
}

function UnlockPrompt({ onUnlock }) {
  const promptOnMount = useEffectEvent(onUnlock);

  useEffect(() => {
    Keyboard.dismiss();
    promptOnMount();
    // Android back must not reach the screens and forms under the lock.
    const subscription = BackHandler.addEventListener('hardwareBackPress', leaveApp);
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
