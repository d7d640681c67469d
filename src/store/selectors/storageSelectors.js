export const selectLoadStatus = (state) => state.storage.loadStatus;
