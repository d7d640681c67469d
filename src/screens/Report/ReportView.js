import { useCallback, useState } from 'react';

import { BottomBar } from '../../components/BottomBar.js';
import { Button } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useGenerateReport } from '../../hooks/useGenerateReport.js';
import { useOpenOverlay } from '../../hooks/useOverlay.js';
import { useIsPatientEditable } from '../../hooks/usePatientRecord.js';
import { useReportExport } from '../../hooks/useReportExport.js';
import { t } from '../../i18n/index.js';
import { ReportContent } from './ReportContent.js';
import { SectionEditSheet } from './SectionEditSheet.js';
import { useClaimMatcher } from './useClaimMatcher.js';

export function ReportView({ report, record }) {
  const { patient } = record;
  const openOverlay = useOpenOverlay();
  const generateReport = useGenerateReport(report.patientId);
  const isEditable = useIsPatientEditable(report.patientId);
  const { copyReport, shareReport } = useReportExport(report);
  const matchClaims = useClaimMatcher(report, record);
  // The screen under the edit sheet keeps the old text, so that a keystroke matches no claims.
  const [reportBeforeEdit, setReportBeforeEdit] = useState(null);
  const shownReport = reportBeforeEdit ?? report;
  useAnnouncement(t('reports.ready'));

  const editSection = useCallback(
    async (sectionKey) => {
      setReportBeforeEdit(shownReport);
      await openOverlay(
        <SectionEditSheet patient={patient} reportId={shownReport.id} sectionKey={sectionKey} />,
      );
      setReportBeforeEdit(null);
    },
    [openOverlay, patient, shownReport],
  );

  return (
    <>
      <ReportContent
        report={shownReport}
        patient={patient}
        matchClaims={matchClaims}
        onEditSection={isEditable && editSection}
      />
      <BottomBar>
        <ButtonRow>
          {isEditable && (
            <Button variant="tonal" label={t('reports.regenerate')} onPress={generateReport} />
          )}
          <Button variant="tonal" label={t('common.share')} onPress={shareReport} />
          <Button icon="content-copy" label={t('common.copy')} onPress={copyReport} />
        </ButtonRow>
      </BottomBar>
    </>
  );
}
