import { createAudioStore } from '../../src/services/audio/createAudioStore.js';
import { createFakeAudioPlayer } from '../fakes/createFakeAudioPlayer.js';
import { createFakeMicrophone } from '../fakes/createFakeMicrophone.js';
import { createFakeTranscriber } from '../fakes/createFakeTranscriber.js';
import { createMemoryFileSystem } from '../fakes/createMemoryFileSystem.js';
import { DateTimePicker } from './DateTimePicker.js';
import { screenReader } from './screenReader.js';
import { shareText } from './shareText.js';

/** Stand-ins for the services that do not work in a browser. */
export function createBrowserServices() {
  return {
    DateTimePicker,
    screenReader,
    shareText,
    microphone: createFakeMicrophone(),
    transcriber: createFakeTranscriber(),
    audioStore: createAudioStore(createMemoryFileSystem()),
    audioPlayer: createFakeAudioPlayer(),
  };
}
