import keyBy from 'lodash/keyBy.js';
import { useEffect, useRef } from 'react';

import { useServices } from '../../hooks/useServices.js';
import { t } from '../../i18n/index.js';

/**
 * Returns `{ sourceId, summary }` for each flag. The source of a note's vitals is the note, because
 * they get new IDs on each save. A pending transcript is left out, so the microphone records no
 * announcement.
 */
function listFindings(flags, { notes, vitals }) {
  const entitiesById = keyBy([...notes, ...vitals], 'id');
  return flags
    .filter(({ id }) => entitiesById[id]?.transcriptStatus !== 'pending')
    .map(({ id, summary }) => ({ sourceId: entitiesById[id]?.noteId ?? id, summary }));
}

/** Speaks the `flags` of each note, vital entry or task that becomes urgent after mount, once. */
export function useUrgentFlagAnnouncement(flags, record) {
  const { screenReader } = useServices();
  const knownSourceIdsRef = useRef(null);

  useEffect(() => {
    const findings = listFindings(flags, record);
    const knownSourceIds = knownSourceIdsRef.current;
    knownSourceIdsRef.current = new Set(findings.map(({ sourceId }) => sourceId));
    if (!knownSourceIds) return;

    const newFindings = findings.filter(({ sourceId }) => !knownSourceIds.has(sourceId));
    if (newFindings.length === 0) return;
    const summary = newFindings.map((finding) => finding.summary).join('. ');
    screenReader.announceMessage(t('notes.newFlags', { count: newFindings.length, summary }));
  }, [flags, record, screenReader]);
}
