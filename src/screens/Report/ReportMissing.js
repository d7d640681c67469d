import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { hasLoggedEntries } from '../../domain/sbar/hasLoggedEntries.js';
import { useGenerateReport } from '../../hooks/useGenerateReport.js';
import { useIsPatientEditable } from '../../hooks/usePatientRecord.js';
import { t } from '../../i18n/index.js';

export function ReportMissing({ record }) {
  const generateReport = useGenerateReport(record.patient.id);
  const isEditable = useIsPatientEditable(record.patient.id);
  const hasEntries = hasLoggedEntries(record);
  return (
    <EmptyState
      icon="file-document-outline"
      title={t('reports.emptyTitle')}
      message={isEditable && t(hasEntries ? 'reports.emptyMessage' : 'reports.needsEntries')}
    >
      {isEditable && hasEntries && (
        <Button icon="creation" label={t('reports.generate')} onPress={generateReport} />
      )}
    </EmptyState>
  );
}
