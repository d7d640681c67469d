import { StyleSheet, useColorScheme, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { DARK_THEME, LIGHT_THEME } from '../../src/constants/themes.js';
import { DevMenu } from './DevMenu.js';

/**
 * Lays the dev menu out below the app. The app's own SafeAreaProvider measures its insets against
 * the area that remains, so the bottom inset is applied once.
 */
export function DevLayout({ store, onServiceModeChange, children }) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <SafeAreaProvider>
      <View testID="app-area" style={styles.app}>
        {children}
      </View>
      <Provider store={store}>
        <ThemeProvider theme={theme}>
          <DevMenu onServiceModeChange={onServiceModeChange} />
        </ThemeProvider>
      </Provider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: 'hidden' },
});
