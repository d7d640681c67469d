import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '../../components/BottomBar.js';
import { Button } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { OutdatedReportBanner } from '../../components/OutdatedReportBanner.js';
import { ScreenContent } from '../../components/Screen.js';
import { SPACING } from '../../constants/tokens.js';
import { SECTION_KEYS } from '../../domain/sbar/sections.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useGenerateReport } from '../../hooks/useGenerateReport.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { useOpenOverlay } from '../../hooks/useOverlay.js';
import { useIsPatientEditable } from '../../hooks/usePatientRecord.js';
import { useReportExport } from '../../hooks/useReportExport.js';
import { t } from '../../i18n/index.js';
import { ClaimsBanner } from './ClaimsBanner.js';
import { SectionCard } from './SectionCard.js';
import { SectionEditSheet } from './SectionEditSheet.js';
import { SectionText } from './SectionText.js';
import { useClaimMatcher } from './useClaimMatcher.js';

export function ReportView({ report, record }) {
  const isLargeText = useIsLargeText();
  const openOverlay = useOpenOverlay();
  const generateReport = useGenerateReport(report.patientId);
  const isEditable = useIsPatientEditable(report.patientId);
  const { copyReport, shareReport } = useReportExport(report);
  const matchClaims = useClaimMatcher(report, record);
  // The screen under the edit sheet keeps the old text, so that a keystroke matches no claims.
  const [reportBeforeEdit, setReportBeforeEdit] = useState(null);
  const shownReport = reportBeforeEdit ?? report;
  useAnnouncement(t('reports.ready'));

  async function editSection(sectionKey) {
    setReportBeforeEdit(report);
    await openOverlay(
      <SectionEditSheet patient={record.patient} reportId={report.id} sectionKey={sectionKey} />,
    );
    setReportBeforeEdit(null);
  }

  // With large text the banner scrolls, because pinning it would leave no room for the report.
  const claimsBanner = (
    <ClaimsBanner report={shownReport} patient={record.patient} matchClaims={matchClaims} />
  );

  return (
    <>
      {!isLargeText && <View style={styles.pinnedBanner}>{claimsBanner}</View>}
      <ScreenContent>
        {isLargeText && claimsBanner}
        <OutdatedReportBanner report={report} />
        {SECTION_KEYS.map((sectionKey) => (
          <SectionCard
            key={sectionKey}
            sectionKey={sectionKey}
            onEdit={isEditable && (() => editSection(sectionKey))}
          >
            <SectionText text={shownReport[sectionKey]} matchClaims={matchClaims} />
          </SectionCard>
        ))}
      </ScreenContent>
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

const styles = StyleSheet.create({
  pinnedBanner: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
