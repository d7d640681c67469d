import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { DARK_THEME, LIGHT_THEME } from '../constants/themes.js';
import { selectSettings } from '../store/selectors/settingsSelectors.js';

export function ThemeProvider({ children }) {
  const { appearance } = useSelector(selectSettings);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <PaperProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
