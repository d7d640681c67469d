export const SECTION_KEYS = ['situation', 'background', 'assessment', 'recommendation'];

/** Starts a line that is an urgent item. As plain text, it survives editing and pasting. */
export const URGENT_PREFIX = 'URGENT:';

/** Returns whether `value`, of any type, holds a non-blank string for every section. */
export function hasAllSections(value) {
  return SECTION_KEYS.every((key) => typeof value?.[key] === 'string' && value[key].trim() !== '');
}
