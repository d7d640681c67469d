import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { isItemOverdue } from '../../domain/due/listDueItems.js';
import { formatEventTime } from '../../domain/time/formatTime.js';
import { usePatient } from '../../hooks/usePatientRecord.js';
import { t } from '../../i18n/index.js';
import { BedAvatar } from '../BedAvatar.js';
import { Chip } from '../Chip.js';
import { formatCompactTime, formatPatientTitle, typesetDoses } from '../displayText.js';
import { ListRow } from '../ListRow.js';
import { Text, TextSpan } from '../Text.js';
import { getItemRoute } from './getItemRoute.js';

function DueTime({ time, isOverdue }) {
  if (isOverdue) {
    return <Chip tone="warning" icon="clock-alert-outline" label={t('due.dueAt', { time })} />;
  }
  return (
    <Text variant="labelLarge" tone="neutral" style={styles.time}>
      {time}
    </Text>
  );
}

export function DueRow({ item, now }) {
  const navigation = useNavigation();
  const patient = usePatient(item.patientId);
  const route = getItemRoute(item);
  const isOverdue = isItemOverdue(item, now);
  const kindLabel = t(item.isUrgent ? 'due.urgentTask' : `due.kinds.${item.kind}`);
  return (
    <ListRow
      aria-label={t(isOverdue ? 'due.overdueRowLabel' : 'due.rowLabel', {
        title: item.title,
        patient: formatPatientTitle(patient),
        kind: kindLabel,
        time: formatEventTime(item.dueAt, now),
      })}
      leading={<BedAvatar bed={patient.bed} />}
      title={typesetDoses(item.title)}
      subtitle={
        <>
          {patient.alias} ·{' '}
          {item.isUrgent ? (
            <TextSpan tone="urgent" weight="semibold">
              {kindLabel}
            </TextSpan>
          ) : (
            kindLabel
          )}
        </>
      }
      status={<DueTime time={formatCompactTime(item.dueAt, now)} isOverdue={isOverdue} />}
      onPress={() => navigation.navigate(route.name, route.params)}
    />
  );
}

const styles = StyleSheet.create({
  time: { textAlign: 'right' },
});
