import { createSlice } from '@reduxjs/toolkit';

import { patientDeleted } from './patientsSlice.js';

/** Creates a slice keyed by patient id. Deleting a patient deletes their key. */
export function createPatientDataSlice({ name, reducers, extraReducers }) {
  return createSlice({
    name,
    initialState: {},
    reducers,
    extraReducers(builder) {
      builder.addCase(patientDeleted, (state, { payload: patientId }) => {
        delete state[patientId];
      });
      extraReducers?.(builder);
    },
  });
}

/** Appends `entity` to its patient's array, or replaces the element with the same id. */
export function upsertEntity(state, entity) {
  state[entity.patientId] ??= [];
  const entities = state[entity.patientId];
  const index = entities.findIndex(({ id }) => id === entity.id);
  entities[index === -1 ? entities.length : index] = entity;
}

export function removeEntities(state, patientId, isMatch) {
  state[patientId] &&= state[patientId].filter((entity) => !isMatch(entity));
}

/** A case reducer whose payload is the entity to delete. */
export function deleteEntity(state, { payload: entity }) {
  removeEntities(state, entity.patientId, ({ id }) => id === entity.id);
}
