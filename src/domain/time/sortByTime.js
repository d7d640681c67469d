import sortBy from 'lodash/sortBy.js';

/** Returns a copy sorted by the datetime in `fieldName`. Equal times keep their array order. */
export function sortOldestFirst(items, fieldName) {
  return sortBy(items, (item) => new Date(item[fieldName]).getTime());
}

/** Returns the reverse of `sortOldestFirst`: on equal times the later element comes first. */
export function sortNewestFirst(items, fieldName) {
  return sortOldestFirst(items, fieldName).reverse();
}
