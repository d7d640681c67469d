import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectLoadStatus } from '../store/selectors/storageSelectors.js';
import { flushStoredData, loadStoredData } from '../store/thunks/storageThunks.js';
import { useAppStateChange } from './useAppStateChange.js';

const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

/** Loads fonts and stored data behind the splash screen. Returns `loading`, `loaded` or `failed`. */
export function useStartup() {
  const dispatch = useDispatch();
  const loadStatus = useSelector(selectLoadStatus);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isSettled =
    Boolean(areFontsLoaded || fontError) && ['loaded', 'failed'].includes(loadStatus);

  useEffect(() => {
    dispatch(loadStoredData());
  }, [dispatch]);

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  useAppStateChange((appState) => {
    if (appState !== 'active') dispatch(flushStoredData());
  });

  return isSettled ? loadStatus : 'loading';
}
