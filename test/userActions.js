import { act, fireEvent, screen } from '@testing-library/react-native';

// Longer than a sheet's or a screen's transition.
const TRANSITION_MS = 600;

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role, name) {
  const control = screen.getByRole(role, { name });
  await act(async () => fireEvent.press(control));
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
