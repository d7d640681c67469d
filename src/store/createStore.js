import { configureStore } from '@reduxjs/toolkit';

import { audioCleanupMiddleware } from './audioCleanupMiddleware.js';
import { createPersistence } from './persistence/createPersistence.js';
import { activeShiftReducer } from './slices/activeShiftReducer.js';
import { dictationSlice } from './slices/dictationSlice.js';
import { reportRequestsSlice } from './slices/reportRequestsSlice.js';
import { settingsSlice } from './slices/settingsSlice.js';
import { storageSlice } from './slices/storageSlice.js';

/** Creates an empty store. Dispatch `loadStoredData` to fill it and to start saving. */
export function createStore(services) {
  const persistence = createPersistence(services.storage);
  const extraArgument = {
    ...services,
    loadPersistedState: () => persistence.load(store),
    flushPersistedState: persistence.flush,
    reportAbortControllers: new Map(),
  };
  const store = configureStore({
    reducer: {
      settings: persistence.persistSlice('settings', settingsSlice.reducer),
      activeShift: persistence.persistSlice('activeShift', activeShiftReducer),
      dictation: dictationSlice.reducer,
      reportRequests: reportRequestsSlice.reducer,
      storage: storageSlice.reducer,
    },
    // Both checks traverse the whole state on each action, which delays typing in development.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(audioCleanupMiddleware),
    devTools: false,
  });
  return store;
}
