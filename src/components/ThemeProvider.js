import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { DARK_THEME, LIGHT_THEME } from '../constants/themes.js';
import { useServices } from '../hooks/useServices.js';
import { selectSettings } from '../store/selectors/settingsSelectors.js';

export function ThemeProvider({ children }) {
  const { appearance } = useSelector(selectSettings);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const { setNativeColorScheme } = useServices();

  // Native pickers and share sheets follow this, not the theme.
  useEffect(() => {
    setNativeColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance, setNativeColorScheme]);

  return (
    <PaperProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
