import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { Card } from '../../components/Card.js';
import { formatPatientTitle, joinParts } from '../../components/displayText.js';
import { TextField } from '../../components/fields/TextField.js';
import { Sheet } from '../../components/overlays/Sheet.js';
import { Highlight, Text } from '../../components/Text.js';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard.js';
import { useCurrentOverlay } from '../../hooks/useOverlay.js';
import { t } from '../../i18n/index.js';
import { selectReport } from '../../store/selectors/reportSelectors.js';
import { reportSectionEdited } from '../../store/slices/reportsSlice.js';
import { listReportMarks } from './listReportMarks.js';

const SENTENCE_BREAK_PATTERN = /(?<=[.!?]) |\n/;

function MarkedSentence({ text, mark }) {
  return (
    <Card>
      <Text variant="labelMedium" tone="neutral">
        {joinParts(t(`reports.sections.${mark.sectionKey}`), t('reports.noSource'))}
      </Text>
      <Text>
        {text.slice(0, mark.claimStartIndex).split(SENTENCE_BREAK_PATTERN).at(-1)}
        <Highlight tone="warning">{mark.claimText}</Highlight>
        {text.slice(mark.markEndIndex).split(SENTENCE_BREAK_PATTERN)[0]}
      </Text>
    </Card>
  );
}

/** Steps through the `[check]` marks. The nurse corrects or accepts each claim, which removes its mark. */
export function ReviewSheet({ patient, reportId, onOpenSources }) {
  const dispatch = useDispatch();
  const { closeOverlay } = useCurrentOverlay();
  const runGuarded = useDoubleTapGuard();
  const report = useSelector((state) => selectReport(state, patient.id, reportId));
  const [correction, setCorrection] = useState('');
  const marks = listReportMarks(report);
  const [mark] = marks;

  function resolveMark(claimText) {
    const { sectionKey, claimStartIndex, markEndIndex } = mark;
    const text =
      report[sectionKey].slice(0, claimStartIndex) +
      claimText +
      report[sectionKey].slice(markEndIndex);
    dispatch(reportSectionEdited({ report, sectionKey, text }));
    setCorrection('');
    if (marks.length === 1) closeOverlay();
  }

  const footer = mark && (
    <ButtonRow>
      <Button
        variant="outlined"
        label={t('reports.acceptClaim')}
        onPress={() => runGuarded(() => resolveMark(mark.claimText))}
      />
      <Button
        label={t('reports.fixClaim')}
        disabled={correction.trim() === ''}
        onPress={() => resolveMark(correction.trim())}
      />
    </ButtonRow>
  );
  return (
    <Sheet
      title={t('reports.review')}
      subtitle={joinParts(
        formatPatientTitle(patient),
        t('reports.marksLeft', { count: marks.length }),
      )}
      hasUnsavedChanges={correction !== ''}
      footer={footer}
    >
      {mark && (
        <>
          <TextField
            label={t('reports.correction')}
            placeholder={mark.claimText}
            autoCapitalize="none"
            value={correction}
            onChangeText={setCorrection}
          />
          <MarkedSentence text={report[mark.sectionKey]} mark={mark} />
          <Button variant="text" label={t('reports.seeSources')} onPress={onOpenSources} />
        </>
      )}
    </Sheet>
  );
}
