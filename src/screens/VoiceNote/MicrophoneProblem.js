import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { useCurrentOverlay } from '../../hooks/useOverlay.js';
import { useServices } from '../../hooks/useServices.js';
import { t } from '../../i18n/index.js';

/** `problem` is `denied` or `unavailable`. */
export function MicrophoneProblem({ problem }) {
  return (
    <EmptyState
      icon="microphone-off"
      tone="warning"
      title={t(`voice.problems.${problem}.title`)}
      message={t(`voice.problems.${problem}.message`)}
    />
  );
}

export function MicrophoneProblemActions({ problem }) {
  const { microphone } = useServices();
  const { closeOverlay } = useCurrentOverlay();
  return (
    <>
      {problem === 'denied' && (
        <Button label={t('voice.openSettings')} onPress={() => microphone.openSettings()} />
      )}
      <Button
        variant="outlined"
        icon="keyboard-outline"
        label={t('voice.typeInstead')}
        onPress={() => closeOverlay(true)}
      />
    </>
  );
}
