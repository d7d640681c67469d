import { Banner } from '../../components/Banner.js';
import { ListCard } from '../../components/Card.js';
import { typesetVitals, formatPatientTitle, joinParts } from '../../components/displayText.js';
import { IconTile } from '../../components/IconTile.js';
import { ListRow } from '../../components/ListRow.js';
import { Sheet } from '../../components/overlays/Sheet.js';
import { Text, TextSpan } from '../../components/Text.js';
import { formatEventTime } from '../../domain/time/formatTime.js';
import { useNow } from '../../hooks/useNow.js';
import { useOpenOverlay } from '../../hooks/useOverlay.js';
import { t } from '../../i18n/index.js';

const FLAG_ICONS = {
  vitals: 'heart-pulse',
  note: 'note-text-outline',
  task: 'checkbox-marked-circle-outline',
};

function UrgentFlagsSheet({ patient, flags, now }) {
  return (
    <Sheet title={t('notes.flagsTitle')} subtitle={formatPatientTitle(patient)}>
      <ListCard>
        {flags.map(({ id, kind, summary, time }) => (
          <ListRow
            key={id}
            accessible
            leading={<IconTile icon={FLAG_ICONS[kind]} tone="urgent" />}
            title={typesetVitals(summary)}
            subtitle={joinParts(t(`notes.flagKinds.${kind}`), time && formatEventTime(time, now))}
          />
        ))}
      </ListCard>
      <Text variant="bodySmall" tone="neutral">
        {t('notes.flagsFootnote')}
      </Text>
    </Sheet>
  );
}

export function UrgentBanner({ patient, flags }) {
  const openOverlay = useOpenOverlay();
  const now = useNow();
  if (flags.length === 0) return null;

  const [{ time, summary }] = flags;
  return (
    <Banner
      isPinned
      tone="urgent"
      icon="alert"
      trailingIcon="chevron-down"
      numberOfLines={2}
      onPress={() => openOverlay(<UrgentFlagsSheet patient={patient} flags={flags} now={now} />)}
    >
      <TextSpan weight="semibold">{t('patients.urgentCount', { count: flags.length })}</TextSpan>
      {' · '}
      {time && `${formatEventTime(time, now)} `}
      {typesetVitals(summary)}
    </Banner>
  );
}
