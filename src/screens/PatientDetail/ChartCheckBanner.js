import { Banner } from '../../components/Banner.js';
import { TextSpan } from '../../components/Text.js';
import { useOpenOverlay } from '../../hooks/useOverlay.js';
import { useIsPatientEditable } from '../../hooks/usePatientRecord.js';
import { t } from '../../i18n/index.js';
import { ChartCheckSheet } from './ChartCheckSheet.js';

/** Shown for a patient who was carried over, until the nurse confirms their details. */
export function ChartCheckBanner({ record }) {
  const openOverlay = useOpenOverlay();
  const isEditable = useIsPatientEditable(record.patient.id);
  if (!record.patient.needsChartCheck) return null;

  const actionProps = isEditable && {
    actionLabel: t('patients.chartCheck.open'),
    onPress: () => openOverlay(<ChartCheckSheet record={record} />),
  };
  return (
    <Banner isPinned tone="warning" icon="clipboard-search-outline" {...actionProps}>
      <TextSpan weight="semibold">{t('patients.chartCheck.title')}</TextSpan>
    </Banner>
  );
}
