import AsyncStorage from '@react-native-async-storage/async-storage';
import { Share } from 'react-native';
import uuid from 'react-native-uuid';

import { createBackendClient } from './createBackendClient.js';
import { createReportService } from './createReportService.js';
import { DateTimeWheel } from './DateTimeWheel.js';
import { screenReader } from './screenReader.js';

/** Builds the phone's real services. */
export function createServices({ apiUrl }) {
  const backendClient = createBackendClient(apiUrl);
  return {
    storage: AsyncStorage,
    createId: () => uuid.v4(),
    reportService: createReportService(backendClient),
    screenReader,
    shareText: (message) => Share.share({ message }),
    DateTimePicker: DateTimeWheel,
  };
}
