import compact from 'lodash/compact.js';

/**
 * Joins the non-empty `lines`. Line breaks inside an element become "; ", or a space after
 * punctuation, so a multi-line note stays one report item and cannot start a line of its own.
 */
export function joinLines(lines) {
  return compact(lines).map(flattenText).join('\n');
}

function flattenText(text) {
  return compact(text.split(/[\n\v\f\r\u0085\u2028\u2029]/).map((line) => line.trim()))
    .join('\n')
    .replace(/([.,:;!?])\n/g, '$1 ')
    .replace(/\n/g, '; ');
}
