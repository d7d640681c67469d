import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { IconButton } from '../../components/Button.js';
import { formatAgeAndSex, formatPatientTitle, joinParts } from '../../components/displayText.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { usePatientDeletion } from '../../components/usePatientDeletion.js';
import { SPACING } from '../../constants/tokens.js';
import { useIsPatientEditable } from '../../hooks/usePatientRecord.js';
import { t } from '../../i18n/index.js';
import { ChartCheckBanner } from './ChartCheckBanner.js';
import { LatestVitals } from './LatestVitals.js';
import { SafetyChips } from './SafetyChips.js';
import { UrgentBanner } from './UrgentBanner.js';

function HeaderAction({ patient }) {
  const navigation = useNavigation();
  const isEditable = useIsPatientEditable(patient.id);
  const confirmDeletion = usePatientDeletion(patient);
  return isEditable ? (
    <IconButton
      icon="pencil-outline"
      label={t('patients.edit')}
      onPress={() => navigation.navigate('PatientEdit', { patientId: patient.id })}
    />
  ) : (
    <IconButton
      icon="trash-can-outline"
      tone="urgent"
      label={t('patients.delete')}
      onPress={confirmDeletion}
    />
  );
}

export function PatientHeader({ record, isCollapsed }) {
  const { colors } = useTheme();
  const { patient } = record;
  return (
    <View style={[styles.header, { borderBottomColor: colors.outlineVariant }]}>
      <ScreenHeader
        title={formatPatientTitle(patient)}
        subtitle={joinParts(formatAgeAndSex(patient), patient.diagnosis)}
      >
        <HeaderAction patient={patient} />
      </ScreenHeader>
      {!isCollapsed && (
        <View style={styles.details}>
          <ScrollView
            persistentScrollbar
            alwaysBounceVertical={false}
            contentContainerStyle={styles.scrollContent}
          >
            <ChartCheckBanner record={record} />
            <SafetyChips patient={patient} />
            <LatestVitals vitals={record.vitals} />
          </ScrollView>
          <UrgentBanner record={record} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text or long allergies the details scroll, so the tabs stay usable.
  header: { maxHeight: '56%', borderBottomWidth: 1 },
  scrollContent: { gap: SPACING.sm },
  details: {
    flexShrink: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
