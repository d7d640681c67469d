import { useDispatch } from 'react-redux';

import { BottomBar } from '../../components/BottomBar.js';
import { Button } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { EmptyState } from '../../components/EmptyState.js';
import { useGenerateReport } from '../../hooks/useGenerateReport.js';
import { t } from '../../i18n/index.js';
import { addOfflineReport } from '../../store/thunks/reportThunks.js';

export function ReportFailure({ patientId }) {
  const dispatch = useDispatch();
  const generateReport = useGenerateReport(patientId);
  return (
    <>
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t('reports.unreachableTitle')}
        message={t('reports.unreachableMessage')}
      />
      <BottomBar>
        <ButtonRow>
          <Button
            variant="tonal"
            icon="refresh"
            label={t('common.retry')}
            onPress={generateReport}
          />
          <Button
            label={t('reports.buildOffline')}
            onPress={() => dispatch(addOfflineReport(patientId))}
          />
        </ButtonRow>
      </BottomBar>
    </>
  );
}
