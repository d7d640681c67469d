import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

export function installFakeAppState() {
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    if (eventName === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export function changeAppState(appState) {
  return act(async () => [...listeners].forEach((listener) => listener(appState)));
}
