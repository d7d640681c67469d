import range from 'lodash/range.js';

/** Maps each token index to the `{ start, end }` span that covers it, or null. */
export function indexSpans(tokens, spans) {
  const spansByIndex = tokens.map(() => null);
  for (const span of spans) {
    for (let index = span.start; index < span.end; index += 1) spansByIndex[index] = span;
  }
  return spansByIndex;
}

/** Returns the first span that `spanAt`, from `indexSpans`, has at one of `indices`, or null. */
export function findSpan(spanAt, indices) {
  const spanIndex = indices.find((index) => spanAt[index]);
  return spanIndex === undefined ? null : spanAt[spanIndex];
}

export function listIndices(start, count) {
  return range(start, start + count, 1);
}
