import { useSelector } from 'react-redux';

import { DeletedRecordScreen } from '../../components/DeletedRecordScreen.js';
import { formatPatientTitle, joinParts } from '../../components/displayText.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { formatDayAndTime } from '../../domain/time/formatTime.js';
import { useNow } from '../../hooks/useNow.js';
import { usePatientRecord } from '../../hooks/usePatientRecord.js';
import { t } from '../../i18n/index.js';
import { selectReport, selectReportRequest } from '../../store/selectors/reportSelectors.js';
import { PatientStepper } from './PatientStepper.js';
import { ReportFailure } from './ReportFailure.js';
import { ReportMissing } from './ReportMissing.js';
import { ReportProgress } from './ReportProgress.js';
import { ReportView } from './ReportView.js';

/** Shows the report `reportId`. Without one, it shows the open request or the latest report. */
export function ReportScreen({ route }) {
  const { patientId, reportId } = route.params;
  const now = useNow();
  const record = usePatientRecord(patientId);
  const request = useSelector((state) => (reportId ? null : selectReportRequest(state, patientId)));
  const report = useSelector((state) =>
    request ? null : selectReport(state, patientId, reportId),
  );
  if (!record) return <DeletedRecordScreen />;

  const subtitle = report
    ? joinParts(t(`reports.origins.${report.origin}`), formatDayAndTime(report.createdAt, now))
    : t('reports.subtitle');
  return (
    <Screen>
      <ScreenHeader title={formatPatientTitle(record.patient)} subtitle={subtitle}>
        <PatientStepper patient={record.patient} />
      </ScreenHeader>
      {request?.status === 'pending' && <ReportProgress record={record} />}
      {request?.status === 'failed' && (
        <ReportFailure patientId={patientId} errorCode={request.errorCode} />
      )}
      {report && <ReportView key={report.id} report={report} record={record} />}
      {!request && !report && <ReportMissing record={record} />}
    </Screen>
  );
}
