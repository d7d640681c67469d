import { configureStore } from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues.js';

import { cleanupMiddleware } from './cleanupMiddleware.js';
import { createPersistence } from './persistence/createPersistence.js';
import { createRowStorage } from './persistence/createRowStorage.js';
import { createShiftArchive } from './persistence/createShiftArchive.js';
import { MIGRATIONS } from './persistence/migrations.js';
import { activeShiftReducer } from './slices/activeShiftReducer.js';
import { dictationSlice } from './slices/dictationSlice.js';
import { openedShiftSlice } from './slices/openedShiftSlice.js';
import { pastShiftsSlice } from './slices/pastShiftsSlice.js';
import { reportRequestsSlice } from './slices/reportRequestsSlice.js';
import { resetOnActions } from './slices/resetOnActions.js';
import { settingsSlice } from './slices/settingsSlice.js';
import { allDataDeleted, storageSlice } from './slices/storageSlice.js';

// Rows are written in this order, so an ended shift is listed before the active shift is cleared.
const PERSISTED_REDUCERS = {
  settings: settingsSlice.reducer,
  pastShifts: pastShiftsSlice.reducer,
  activeShift: activeShiftReducer,
};

const TRANSIENT_REDUCERS = {
  openedShift: openedShiftSlice.reducer,
  dictation: dictationSlice.reducer,
  reportRequests: reportRequestsSlice.reducer,
};

function addDataReset(reducer) {
  return resetOnActions(reducer, [allDataDeleted]);
}

/** Creates an empty store. Dispatch `loadStoredData` to fill it and to start saving. */
export function createStore(services, migrations = MIGRATIONS) {
  const rowStorage = createRowStorage(services, migrations);
  const persistence = createPersistence(
    { ...services, rowStorage },
    Object.keys(PERSISTED_REDUCERS),
  );
  const extraArgument = {
    ...services,
    shiftArchive: createShiftArchive(rowStorage, persistence),
    loadPersistedState: () => persistence.loadState(store),
    flushPersistedState: persistence.flushChanges,
    commitActions: persistence.commitActions,
    revokeStorageKey: persistence.revokeKey,
    reportAbortControllers: new Map(),
  };
  const store = configureStore({
    reducer: {
      ...mapValues(PERSISTED_REDUCERS, (reducer, key) =>
        persistence.persistSlice(key, addDataReset(reducer)),
      ),
      ...mapValues(TRANSIENT_REDUCERS, addDataReset),
      storage: storageSlice.reducer,
    },
    // Both checks traverse the whole state on each action, which delays typing in development.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(cleanupMiddleware),
    devTools: false,
  });
  return store;
}
