import { useServices } from '../../hooks/useServices.js';
import { t } from '../../i18n/index.js';
import { Button } from '../Button.js';
import { ButtonRow } from '../ButtonRow.js';
import { Card } from '../Card.js';
import { Text } from '../Text.js';

export function RemindersBlockedCard({ onDisable }) {
  const { notifier } = useServices();
  return (
    <Card tone="warning">
      <Text role="heading" weight="semibold" tone="warning">
        {t('due.blockedTitle')}
      </Text>
      <Text variant="bodySmall" tone="neutral">
        {t('due.blockedMessage')}
      </Text>
      <ButtonRow>
        <Button variant="outlined" label={t('due.keepOff')} onPress={onDisable} />
        <Button label={t('due.openSettings')} onPress={() => notifier.openSettings()} />
      </ButtonRow>
    </Card>
  );
}
