export const selectSettings = (state) => state.settings;

export const selectTempUnit = (state) => state.settings.tempUnit;
