/** Replaces each run of whitespace within a line with one space. */
export function normalizeSpaces(text) {
  return text.replace(/[^\S\n]{2,}|[^\S\n ]/g, ' ');
}
