/**
 * The element at index 0 converts version 1 to version 2, and so on, so appending one raises the
 * stored version. Each is `{ settings, pastShifts, activeShift }`: optional functions from a
 * slice's old state to its new state. `activeShift` also converts each archive when it is opened.
 */
export const MIGRATIONS = [];
