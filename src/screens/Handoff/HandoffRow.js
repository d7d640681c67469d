import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';

import { BedAvatar } from '../../components/BedAvatar.js';
import { Chip } from '../../components/Chip.js';
import { formatPatientTitle, joinParts, preventLineBreaks } from '../../components/displayText.js';
import { ListRow } from '../../components/ListRow.js';
import { formatEventTime } from '../../domain/time/formatTime.js';
import { useNow } from '../../hooks/useNow.js';
import { t } from '../../i18n/index.js';
import { selectHandoffStatus } from '../../store/selectors/handoffSelectors.js';
import { selectNotes } from '../../store/selectors/patientSelectors.js';
import { selectReport } from '../../store/selectors/reportSelectors.js';

const STATUS_CHIP_PROPS = {
  ready: { tone: 'success', icon: 'check' },
  needsReview: { tone: 'warning', icon: 'help-circle-outline' },
  outdated: { tone: 'warning', icon: 'update' },
  writing: { tone: 'action', icon: 'creation' },
  failed: { tone: 'warning', icon: 'cloud-off-outline' },
};

export const HandoffRow = memo(function HandoffRow({ patient, urgentCount }) {
  const navigation = useNavigation();
  const now = useNow();
  const status = useSelector((state) => selectHandoffStatus(state, patient.id));
  const report = useSelector((state) => selectReport(state, patient.id));
  const noteCount = useSelector((state) => selectNotes(state, patient.id).length);
  const statusLabel = t(`handoff.statuses.${status}`);
  const subtitle = joinParts(
    urgentCount > 0 && t('patients.urgentCount', { count: urgentCount }),
    report
      ? preventLineBreaks(
          `${t(`reports.origins.${report.origin}`)} ${formatEventTime(report.createdAt, now)}`,
        )
      : noteCount > 0 && preventLineBreaks(t('reports.noteCount', { count: noteCount })),
  );
  return (
    <ListRow
      aria-label={joinParts(formatPatientTitle(patient), statusLabel, subtitle)}
      leading={<BedAvatar bed={patient.bed} isUrgent={urgentCount > 0} />}
      title={patient.alias}
      subtitle={subtitle}
      status={<Chip label={statusLabel} {...STATUS_CHIP_PROPS[status]} />}
      onPress={() =>
        navigation.navigate(status === 'nothingLogged' ? 'PatientDetail' : 'Report', {
          patientId: patient.id,
        })
      }
    />
  );
});
