import { Banner } from '../../components/Banner.js';
import { BottomBar } from '../../components/BottomBar.js';
import { Button } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { ScreenContent } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { formatReportText } from '../../domain/sbar/formatReportText.js';
import { SECTION_KEYS, URGENT_PREFIX } from '../../domain/sbar/sections.js';
import { useGenerateReport } from '../../hooks/useGenerateReport.js';
import { useTextExport } from '../../hooks/useTextExport.js';
import { t } from '../../i18n/index.js';
import { SectionCard } from './SectionCard.js';

function ReportLine({ line }) {
  if (!line.startsWith(URGENT_PREFIX)) return <Text>{line}</Text>;
  const text = line.slice(URGENT_PREFIX.length).trim();
  return (
    <Banner accessible aria-label={t('reports.urgentItem', { text })} tone="urgent" icon="alert">
      {text}
    </Banner>
  );
}

export function ReportView({ report, record }) {
  const generateReport = useGenerateReport(report.patientId);
  const { copyText, shareText } = useTextExport();
  const reportText = formatReportText(report, record.patient);
  return (
    <>
      <ScreenContent>
        {SECTION_KEYS.map((sectionKey) => (
          <SectionCard key={sectionKey} sectionKey={sectionKey}>
            {report[sectionKey].split('\n').map((line, lineIndex) => (
              <ReportLine key={lineIndex} line={line} />
            ))}
          </SectionCard>
        ))}
      </ScreenContent>
      <BottomBar>
        <ButtonRow>
          <Button variant="tonal" label={t('reports.regenerate')} onPress={generateReport} />
          <Button variant="tonal" label={t('common.share')} onPress={() => shareText(reportText)} />
          <Button
            icon="content-copy"
            label={t('common.copy')}
            onPress={() => copyText(reportText)}
          />
        </ButtonRow>
      </BottomBar>
    </>
  );
}
