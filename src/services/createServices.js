import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance, Share } from 'react-native';
import uuid from 'react-native-uuid';

import { audioFileSystem } from './audio/audioFileSystem.js';
import { createAudioPlayer } from './audio/createAudioPlayer.js';
import { createAudioStore } from './audio/createAudioStore.js';
import { createTranscriber } from './audio/createTranscriber.js';
import { microphone } from './audio/microphone.js';
import { playAudioFile } from './audio/playAudioFile.js';
import { authenticator } from './authenticator.js';
import { createBackendClient } from './createBackendClient.js';
import { createReportService } from './createReportService.js';
import { DateTimeWheel } from './DateTimeWheel.js';
import { cipher } from './encryption/cipher.js';
import { createEncryptedFileSystem } from './encryption/createEncryptedFileSystem.js';
import { createEncryption } from './encryption/createEncryption.js';
import { keyStore } from './encryption/keyStore.js';
import { hideFromAppSwitcher } from './hideFromAppSwitcher.js';
import { keepScreenAwake } from './keepScreenAwake.js';
import { createNotificationSync } from './reminders/createNotificationSync.js';
import { notifier } from './reminders/notifier.js';
import { screenReader } from './screenReader.js';

/** Builds the phone's real services. */
export function createServices({ apiUrl }) {
  const backendClient = createBackendClient(apiUrl);
  const encryption = createEncryption({ cipher, keyStore });
  const audioStore = createAudioStore(createEncryptedFileSystem(audioFileSystem, encryption));
  return {
    storage: AsyncStorage,
    encryption,
    createId: () => uuid.v4(),
    reportService: createReportService(backendClient),
    microphone,
    audioStore,
    audioPlayer: createAudioPlayer({ audioStore, playAudioFile }),
    transcriber: createTranscriber({ microphone, audioStore, backendClient }),
    authenticator,
    notifier,
    syncNotifications: createNotificationSync(notifier),
    hideFromAppSwitcher,
    keepScreenAwake,
    screenReader,
    setNativeColorScheme: Appearance.setColorScheme,
    shareText: (message) => Share.share({ message }),
    DateTimePicker: DateTimeWheel,
  };
}
