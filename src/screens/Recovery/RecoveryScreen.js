import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { useDataDeletion } from '../../components/useDataDeletion.js';
import { t } from '../../i18n/index.js';
import { selectLoadFailureReason } from '../../store/selectors/storageSelectors.js';
import { loadStoredData } from '../../store/thunks/storageThunks.js';

function getFailureMessage(reason) {
  if (reason === 'deletionFailed') return t('settings.deleteAllFailed');
  return `${t(`storage.failureReasons.${reason}`)} ${t('storage.nothingErased')}`;
}

export function RecoveryScreen() {
  const dispatch = useDispatch();
  const confirmDataDeletion = useDataDeletion();
  const reason = useSelector(selectLoadFailureReason);
  return (
    <Screen>
      <EmptyState
        icon="database-alert-outline"
        tone="warning"
        title={t('storage.recoveryTitle')}
        message={getFailureMessage(reason)}
      >
        <Button
          icon="refresh"
          label={t('common.tryAgain')}
          onPress={() => dispatch(loadStoredData())}
        />
        <Button
          variant="text"
          isDestructive
          label={t('storage.erase')}
          onPress={confirmDataDeletion}
        />
      </EmptyState>
    </Screen>
  );
}
