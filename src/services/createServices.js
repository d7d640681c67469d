import AsyncStorage from '@react-native-async-storage/async-storage';
import { Share } from 'react-native';
import uuid from 'react-native-uuid';

import { audioFileSystem } from './audio/audioFileSystem.js';
import { createAudioPlayer } from './audio/createAudioPlayer.js';
import { createAudioStore } from './audio/createAudioStore.js';
import { createTranscriber } from './audio/createTranscriber.js';
import { microphone } from './audio/microphone.js';
import { playAudioFile } from './audio/playAudioFile.js';
import { createBackendClient } from './createBackendClient.js';
import { createReportService } from './createReportService.js';
import { DateTimeWheel } from './DateTimeWheel.js';
import { keepScreenAwake } from './keepScreenAwake.js';
import { screenReader } from './screenReader.js';

/** Builds the phone's real services. */
export function createServices({ apiUrl }) {
  const backendClient = createBackendClient(apiUrl);
  const audioStore = createAudioStore(audioFileSystem);
  return {
    storage: AsyncStorage,
    createId: () => uuid.v4(),
    reportService: createReportService(backendClient),
    microphone,
    audioStore,
    audioPlayer: createAudioPlayer({ audioStore, playAudioFile }),
    transcriber: createTranscriber({ microphone, audioStore, backendClient }),
    keepScreenAwake,
    screenReader,
    shareText: (message) => Share.share({ message }),
    DateTimePicker: DateTimeWheel,
  };
}
