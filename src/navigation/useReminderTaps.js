import { StackActions, useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual.js';
import uniqWith from 'lodash/uniqWith.js';
import { useCallback, useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';

import { getItemRoute } from '../components/due/getItemRoute.js';
import { MOTION_DURATION_MS } from '../constants/tokens.js';
import { useIsOverlayOpen } from '../hooks/useOverlay.js';
import { useServices } from '../hooks/useServices.js';
import { useToast } from '../hooks/useToast.js';
import { t } from '../i18n/index.js';
import { selectDueItems } from '../store/selectors/dueSelectors.js';
import { selectActiveShift } from '../store/selectors/shiftSelectors.js';

const FORM_ROUTE_NAMES = ['PatientEdit', 'VitalsEdit', 'MedicationEdit'];

function getTopRoute(navigation) {
  return navigation.isReady() ? navigation.getRootState().routes.at(-1) : undefined;
}

function useIsFormOpen() {
  const navigation = useNavigation();
  return useSyncExternalStore(
    useCallback((onChange) => navigation.addListener('state', onChange), [navigation]),
    () => FORM_ROUTE_NAMES.includes(getTopRoute(navigation)?.name),
  );
}

function openRoute(navigation, { name, params }) {
  Keyboard.dismiss();
  // `navigate` reuses the top screen, which must never pass from one patient to another.
  const isSamePatient = getTopRoute(navigation).params?.patientId === params?.patientId;
  if (isSamePatient) navigation.navigate(name, params);
  else navigation.dispatch(StackActions.push(name, params));
}

/**
 * Opens what is due in a tapped reminder's minute: the tab that holds all of it, or else the Due
 * list. While a form, sheet or recording is open, the tap waits. Call it outside the navigator.
 */
export function useReminderTaps() {
  const navigation = useNavigation();
  const { notifier } = useServices();
  const showToast = useToast();
  const dueItems = useSelector(selectDueItems);
  const activeShift = useSelector(selectActiveShift);
  const isOverlayOpen = useIsOverlayOpen();
  const isEditing = useIsFormOpen() || isOverlayOpen;
  const [tappedDueAt, setTappedDueAt] = useState(null);

  const handleTap = useEffectEvent((dueAt) => {
    if (isEditing) showToast(t('due.tapDeferred'));
    setTappedDueAt(dueAt);
  });

  const openTappedItems = useEffectEvent(() => {
    setTappedDueAt(null);
    const items = dueItems.filter(({ dueAt }) => dueAt === tappedDueAt);
    const routes = uniqWith(items.map(getItemRoute), isEqual);
    if (items.length === 0) showToast(t('due.noLongerDue'));
    if (activeShift) openRoute(navigation, routes.length === 1 ? routes[0] : { name: 'Due' });
  });

  useEffect(() => notifier.subscribeToTaps((id) => handleTap(id)), [notifier]);

  useEffect(() => {
    if (!tappedDueAt || isEditing) return undefined;
    // A closing sheet may open another sheet or a form, which cancels this timeout.
    const timeoutId = setTimeout(() => openTappedItems(), MOTION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isEditing, tappedDueAt]);
}
