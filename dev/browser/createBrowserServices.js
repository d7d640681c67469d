import noop from 'lodash/noop.js';

import { createAudioStore } from '../../src/services/audio/createAudioStore.js';
import { cipher } from '../../src/services/encryption/cipher.js';
import { createEncryption } from '../../src/services/encryption/createEncryption.js';
import { createNotificationSync } from '../../src/services/reminders/createNotificationSync.js';
import { createFakeAudioPlayer } from '../fakes/createFakeAudioPlayer.js';
import { createFakeAuthenticator } from '../fakes/createFakeAuthenticator.js';
import { createFakeMicrophone } from '../fakes/createFakeMicrophone.js';
import { createFakeNotifier } from '../fakes/createFakeNotifier.js';
import { createFakeTranscriber } from '../fakes/createFakeTranscriber.js';
import { createMemoryFileSystem } from '../fakes/createMemoryFileSystem.js';
import { localStorageKeyStore } from '../fakes/localStorageKeyStore.js';
import { DateTimePicker } from './DateTimePicker.js';
import { screenReader } from './screenReader.js';
import { shareText } from './shareText.js';

/** Stand-ins for the services that do not work in a browser. */
export function createBrowserServices() {
  const notifier = createFakeNotifier();
  return {
    DateTimePicker,
    screenReader,
    shareText,
    encryption: createEncryption({ cipher, keyStore: localStorageKeyStore }),
    authenticator: createFakeAuthenticator(),
    notifier,
    syncNotifications: createNotificationSync(notifier),
    setNativeColorScheme: noop,
    hideFromAppSwitcher: noop,
    microphone: createFakeMicrophone(),
    transcriber: createFakeTranscriber(),
    audioStore: createAudioStore(createMemoryFileSystem()),
    audioPlayer: createFakeAudioPlayer(),
  };
}
