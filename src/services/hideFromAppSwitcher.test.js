import { preventScreenCaptureAsync } from 'expo-screen-capture';

import { hideFromAppSwitcher } from './hideFromAppSwitcher.js';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-screen-capture', () => ({ preventScreenCaptureAsync: jest.fn() }));

test('a recreated Android activity is protected under a new key', () => {
  hideFromAppSwitcher();
  hideFromAppSwitcher();
  const [[firstKey], [secondKey]] = preventScreenCaptureAsync.mock.calls;
  expect(secondKey).not.toBe(firstKey);
});
