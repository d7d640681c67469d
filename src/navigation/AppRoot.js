import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { OverlayProvider } from '../components/overlays/OverlayProvider.js';
import { ToastProvider } from '../components/overlays/ToastProvider.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useReminderSync } from '../hooks/useReminderSync.js';
import { useRetention } from '../hooks/useRetention.js';
import { useServices } from '../hooks/useServices.js';
import { useStartup } from '../hooks/useStartup.js';
import { t } from '../i18n/index.js';
import { AppLockGate } from '../screens/Lock/AppLockGate.js';
import { RecoveryScreen } from '../screens/Recovery/RecoveryScreen.js';
import { selectHasWriteFailure } from '../store/selectors/storageSelectors.js';
import { RootStack } from './RootStack.js';
import { useReminderTaps } from './useReminderTaps.js';

function useNavigationTheme() {
  const { colors, dark } = useTheme();
  return useMemo(() => {
    const { primary, background, surface } = colors;
    return {
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, primary, background, card: surface },
    };
  }, [colors, dark]);
}

function ScreenProviders({ children }) {
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <ToastProvider>
        <OverlayProvider>{children}</OverlayProvider>
      </ToastProvider>
    </NavigationContainer>
  );
}

/** A component of its own, so that what these hooks subscribe to re-renders no screen. */
function BackgroundEffects() {
  useRetention();
  useReminderSync();
  useReminderTaps();
  useAnnouncement(useSelector(selectHasWriteFailure) && t('storage.unsavedTitle'));
  return null;
}

/** Shows the screens once the stored data has loaded. */
export function AppRoot() {
  const loadStatus = useStartup();
  const { hideFromAppSwitcher } = useServices();

  useEffect(() => {
    hideFromAppSwitcher();
  }, [hideFromAppSwitcher]);

  if (loadStatus === 'loading') return null;
  if (loadStatus === 'failed') {
    return (
      <ScreenProviders>
        <RecoveryScreen />
      </ScreenProviders>
    );
  }
  return (
    <AppLockGate>
      <ScreenProviders>
        <RootStack />
        <BackgroundEffects />
      </ScreenProviders>
    </AppLockGate>
  );
}
