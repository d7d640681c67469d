import { Banner } from '../../components/Banner.js';
import { applySubscripts } from '../../components/displayText.js';
import { TextSpan } from '../../components/Text.js';
import { listUrgentFlags } from '../../domain/urgency/listUrgentFlags.js';
import { useDisplayOptions } from '../../hooks/useDisplayOptions.js';
import { t } from '../../i18n/index.js';

export function UrgentBanner({ record }) {
  const flags = listUrgentFlags(record, useDisplayOptions());
  if (flags.length === 0) return null;
  return (
    <Banner tone="urgent" icon="alert" numberOfLines={2}>
      <TextSpan weight="semibold">{t('patients.urgentCount', { count: flags.length })}</TextSpan>
      {` · ${applySubscripts(flags[0].summary)}`}
    </Banner>
  );
}
