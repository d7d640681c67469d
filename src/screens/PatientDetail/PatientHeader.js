import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { IconButton } from '../../components/Button.js';
import { formatAgeAndSex, formatPatientTitle, joinParts } from '../../components/displayText.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { usePatientDeletion } from '../../components/usePatientDeletion.js';
import { SPACING } from '../../constants/tokens.js';
import { listUrgentFlags } from '../../domain/urgency/listUrgentFlags.js';
import { useDisplayOptions } from '../../hooks/useDisplayOptions.js';
import { useIsPatientEditable } from '../../hooks/usePatientRecord.js';
import { useRecordTime } from '../../hooks/useRecordTime.js';
import { t } from '../../i18n/index.js';
import { selectNoteDraft } from '../../store/selectors/patientSelectors.js';
import { ChartCheckBanner } from './ChartCheckBanner.js';
import { LatestVitals } from './LatestVitals.js';
import { SafetyChips } from './SafetyChips.js';
import { UrgentBanner } from './UrgentBanner.js';
import { useUrgentFlagAnnouncement } from './useUrgentFlagAnnouncement.js';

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
  const hasDraft = useSelector((state) => selectNoteDraft(state, patient.id).text !== '');
  const flags = listUrgentFlags(record, { ...useDisplayOptions(), now: useRecordTime(patient.id) });
  useUrgentFlagAnnouncement(flags, record);
  return (
    <View
      style={[
        styles.header,
        hasDraft && styles.headerAboveDraft,
        { borderBottomColor: colors.outlineVariant },
      ]}
    >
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
          <UrgentBanner patient={patient} flags={flags} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text or long allergies the details scroll, so the tabs stay usable.
  header: { maxHeight: '56%', borderBottomWidth: 1 },
  headerAboveDraft: { maxHeight: '40%' },
  scrollContent: { gap: SPACING.sm },
  details: {
    flexShrink: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
