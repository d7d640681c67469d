import * as LocalAuthentication from 'expo-local-authentication';

import { authenticator } from './authenticator.js';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
  cancelAuthenticate: jest.fn(),
}));

const { authenticateAsync, cancelAuthenticate, getEnrolledLevelAsync, SecurityLevel } =
  LocalAuthentication;

test.each([
  ['NONE', false],
  ['SECRET', true],
])('hasScreenLock at security level %s is %s', async (levelName, expectedResult) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[levelName]);
  expect(await authenticator.hasScreenLock()).toBe(expectedResult);
});

test('an unreadable security level counts as a screen lock', async () => {
  getEnrolledLevelAsync.mockRejectedValue(new Error('ReactContextLost'));
  expect(await authenticator.hasScreenLock()).toBe(true);
});

test('a rejected prompt does not authenticate', async () => {
  authenticateAsync.mockRejectedValue(new Error('MissingActivity'));
  expect(await authenticator.authenticateUser('Unlock')).toBe(false);
});

test('an unsettled Android prompt does not block the next one', async () => {
  authenticateAsync.mockResolvedValue({ success: false, error: 'app_cancel' });
  cancelAuthenticate.mockImplementationOnce(async () => {
    authenticateAsync.mockResolvedValue({ success: true });
  });
  expect(await authenticator.authenticateUser('Unlock')).toBe(true);
});
