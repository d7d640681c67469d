import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { Screen } from './Screen.js';

/** Replaces a screen whose patient or shift was deleted, and closes it. */
export function DeletedRecordScreen() {
  const navigation = useNavigation();
  useFocusEffect(useCallback(() => navigation.goBack(), [navigation]));
  return <Screen />;
}
