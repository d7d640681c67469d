import sortBy from 'lodash/sortBy.js';

const URGENT_EVENTS = [
  { reason: 'Fall', pattern: /\bfalls?\b/gi },
  { reason: 'Chest pain', pattern: /\bchest\s+pains?\b/gi },
  { reason: 'Unresponsive', pattern: /\bunresponsive\b/gi },
  { reason: 'Bleeding', pattern: /\bbleeding\b/gi },
  { reason: 'Rapid response', pattern: /\brapid\s+response\b/gi },
  { reason: 'Seizure', pattern: /\bseizures?\b/gi },
];

/** Returns each urgent keyword in `text`, in text order, whatever its context. */
export function detectUrgentFindings(text) {
  const findings = URGENT_EVENTS.flatMap(({ reason, pattern }) =>
    Array.from(text.matchAll(pattern), (match) => ({
      reason,
      startIndex: match.index,
      endIndex: match.index + match[0].length,
    })),
  );
  return sortBy(findings, 'startIndex');
}
