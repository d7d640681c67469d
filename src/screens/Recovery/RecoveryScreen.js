import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { t } from '../../i18n/index.js';
import { loadStoredData } from '../../store/thunks/storageThunks.js';

export function RecoveryScreen() {
  const dispatch = useDispatch();
  return (
    <Screen>
      <EmptyState
        icon="database-alert-outline"
        tone="warning"
        title={t('storage.recoveryTitle')}
        message={t('storage.recoveryMessage')}
      >
        <Button
          icon="refresh"
          label={t('common.tryAgain')}
          onPress={() => dispatch(loadStoredData())}
        />
      </EmptyState>
    </Screen>
  );
}
