import xor from 'lodash/xor.js';
import { StyleSheet, View } from 'react-native';

import { BedAvatar } from '../../components/BedAvatar.js';
import { ListCard } from '../../components/Card.js';
import { formatPatientTitle } from '../../components/displayText.js';
import { Icon } from '../../components/Icon.js';
import { ListRow } from '../../components/ListRow.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Text } from '../../components/Text.js';
import { SPACING } from '../../constants/tokens.js';
import { sortPatients } from '../../domain/patients/sortPatients.js';
import { t } from '../../i18n/index.js';

export function CarryOverList({ records, selectedIds, onChange }) {
  const patients = sortPatients(records).map(({ patient }) => patient);
  const selectionAction =
    selectedIds.length === patients.length
      ? { label: t('shifts.selectNone'), onPress: () => onChange([]) }
      : { label: t('shifts.selectAll'), onPress: () => onChange(patients.map(({ id }) => id)) };
  return (
    <View style={styles.section}>
      <SectionHeader title={t('shifts.carryOverTitle')} action={selectionAction} />
      <ListCard>
        {patients.map((patient) => {
          const isSelected = selectedIds.includes(patient.id);
          return (
            <ListRow
              key={patient.id}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={formatPatientTitle(patient)}
              accessibilityHint={patient.diagnosis}
              leading={<BedAvatar bed={patient.bed} />}
              title={patient.alias}
              subtitle={patient.diagnosis}
              trailing={
                isSelected ? (
                  <Icon name="checkbox-marked" tone="action" size={24} />
                ) : (
                  <Icon name="checkbox-blank-outline" size={24} />
                )
              }
              onPress={() => onChange(xor(selectedIds, [patient.id]))}
            />
          );
        })}
      </ListCard>
      <Text variant="bodySmall" tone="neutral">
        {t('shifts.carryOverMessage')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginTop: SPACING.xs },
});
