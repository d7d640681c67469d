import * as SplashScreen from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary } from './components/ErrorBoundary.js';
import { ThemeProvider } from './components/ThemeProvider.js';
import { ServicesContext } from './hooks/useServices.js';
import { AppRoot } from './navigation/AppRoot.js';
import { createStore } from './store/createStore.js';

/** Returns the root component. `services` is the app's only seam for stand-ins. */
export function createApp(services, store = createStore(services)) {
  SplashScreen.preventAutoHideAsync();

  return function App() {
    return (
      <GestureHandlerRootView>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ThemeProvider>
                  <ErrorBoundary>
                    <AppRoot />
                  </ErrorBoundary>
                </ThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </StoreProvider>
        </ServicesContext>
      </GestureHandlerRootView>
    );
  };
}
