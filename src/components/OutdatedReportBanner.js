import { useSelector } from 'react-redux';

import { useGenerateReport } from '../hooks/useGenerateReport.js';
import { useIsPatientEditable } from '../hooks/usePatientRecord.js';
import { t } from '../i18n/index.js';
import { selectIsReportOutdated, selectNewNoteCount } from '../store/selectors/reportSelectors.js';
import { Banner } from './Banner.js';

/** Renders nothing while `report` matches the patient's record. */
export function OutdatedReportBanner({ report, style }) {
  const generateReport = useGenerateReport(report.patientId);
  const isEditable = useIsPatientEditable(report.patientId);
  const isOutdated = useSelector((state) => selectIsReportOutdated(state, report));
  const newNoteCount = useSelector((state) => selectNewNoteCount(state, report));
  if (!isOutdated) return null;

  const actionProps = isEditable && {
    actionLabel: t('reports.regenerate'),
    onPress: generateReport,
  };
  return (
    <Banner tone="warning" icon="update" style={style} {...actionProps}>
      {t('reports.outdated', { count: newNoteCount })}
    </Banner>
  );
}
