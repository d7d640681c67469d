import { useDispatch, useSelector } from 'react-redux';

import { BottomBar } from '../../components/BottomBar.js';
import { Button } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { EmptyState } from '../../components/EmptyState.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useGenerateReport } from '../../hooks/useGenerateReport.js';
import { t } from '../../i18n/index.js';
import { selectCanRetryReport } from '../../store/selectors/reportSelectors.js';
import { addOfflineReport } from '../../store/thunks/reportThunks.js';

const UNREACHABLE_FAILURE = { textKey: 'unreachable', icon: 'cloud-off-outline' };
const FAILURES_BY_CODE = {
  INVALID_MODEL_OUTPUT: { textKey: 'malformed', icon: 'file-alert-outline' },
  RECORD_TOO_LONG: { textKey: 'tooLong', icon: 'text-box-multiple-outline' },
};

export function ReportFailure({ patientId, errorCode }) {
  const dispatch = useDispatch();
  const generateReport = useGenerateReport(patientId);
  const canRetry = useSelector((state) => selectCanRetryReport(state, patientId));
  const { textKey, icon } = FAILURES_BY_CODE[errorCode] ?? UNREACHABLE_FAILURE;
  const title = t(`reports.failures.${textKey}.title`);
  useAnnouncement(title);
  return (
    <>
      <EmptyState
        icon={icon}
        tone="warning"
        title={title}
        message={t(`reports.failures.${textKey}.message`)}
      />
      <BottomBar>
        <ButtonRow>
          {canRetry && (
            <Button
              variant="tonal"
              icon="refresh"
              label={t('common.retry')}
              onPress={generateReport}
            />
          )}
          <Button
            label={t('reports.buildOffline')}
            onPress={() => dispatch(addOfflineReport(patientId))}
          />
        </ButtonRow>
      </BottomBar>
    </>
  );
}
