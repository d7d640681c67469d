export const selectActiveShift = (state) => state.activeShift.shift;
