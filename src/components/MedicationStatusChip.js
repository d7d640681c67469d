import { t } from '../i18n/index.js';
import { Chip } from './Chip.js';

const STATUS_CHIP_PROPS = {
  held: { icon: 'pause', tone: 'warning' },
  stopped: { icon: 'stop', tone: 'neutral' },
};

/** Renders nothing for an active medication. */
export function MedicationStatusChip({ status }) {
  if (status === 'active') return null;
  return <Chip label={t(`medications.statuses.${status}`)} {...STATUS_CHIP_PROPS[status]} />;
}
