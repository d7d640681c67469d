import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { parse } from 'date-fns/parse';
import escapeRegExp from 'lodash/escapeRegExp.js';
import { Platform } from 'react-native';

// Longer than a sheet's or a screen's transition.
const TRANSITION_MS = 600;

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role, name) {
  const control = screen.getByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
  await advanceTime(TRANSITION_MS);
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  const field = screen.getByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function sendQuickNote(text) {
  await fillField('Quick note', text);
  await pressButton('Save note');
}

/** Chooses `date` in the native picker that the field `label` has open. */
export async function pickDate(label, date) {
  if (Platform.OS === 'android') {
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
    return;
  }
  const nativeEvent = { timestamp: date.getTime() };
  fireEvent(screen.getByLabelText(`${label} picker`), 'change', { nativeEvent });
  await pressButton('Done');
}

export function openTab(name) {
  return pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);
}

/** Opens the time field `label` and picks `clockTime`, such as "23:50". */
export async function pickClockTime(label, clockTime) {
  await pressButton(new RegExp(`^${escapeRegExp(label)}: `));
  await pickDate(label, parse(clockTime, 'HH:mm', new Date()));
}
