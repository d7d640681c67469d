import range from 'lodash/range.js';

/** Maps each token index to the `{ start, end }` span that covers it, or null. */
export function indexSpans(tokens, spans) {
  const spansByIndex = Array(tokens.length).fill(null);
  for (const span of spans) spansByIndex.fill(span, span.start, span.end);
  return spansByIndex;
}

/** Returns the first span that `spanAt`, from `indexSpans`, has at one of `indices`, or null. */
export function findSpan(spanAt, indices) {
  return spanAt[indices.find((index) => spanAt[index])] ?? null;
}

export function listIndices(start, count) {
  return range(start, start + count, 1);
}
