import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

import { OverlayProvider } from '../components/overlays/OverlayProvider.js';
import { ToastProvider } from '../components/overlays/ToastProvider.js';
import { useStartup } from '../hooks/useStartup.js';
import { RecoveryScreen } from '../screens/Recovery/RecoveryScreen.js';
import { RootStack } from './RootStack.js';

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

/** Shows the screens once the stored data has loaded. */
export function AppRoot() {
  const loadStatus = useStartup();
  const navigationTheme = useNavigationTheme();

  if (loadStatus === 'loading') return null;
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <ToastProvider>
        <OverlayProvider>
          {loadStatus === 'loaded' ? <RootStack /> : <RecoveryScreen />}
        </OverlayProvider>
      </ToastProvider>
    </NavigationContainer>
  );
}
