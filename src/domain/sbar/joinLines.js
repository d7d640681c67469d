import compact from 'lodash/compact.js';

/**
 * Joins the non-empty `lines`. Line breaks inside an element become "; ", so a multi-line note
 * stays one report item and cannot start a line of its own.
 */
export function joinLines(lines) {
  return compact(lines).map(flattenText).join('\n');
}

function flattenText(text) {
  return compact(text.split(/[\r\n]/).map((line) => line.trim())).join('; ');
}
