import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useTheme } from 'react-native-paper';

import { IconButton } from '../../components/Button.js';
import { formatAgeAndSex, formatPatientTitle, joinParts } from '../../components/displayText.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SPACING } from '../../constants/tokens.js';
import { t } from '../../i18n/index.js';
import { LatestVitals } from './LatestVitals.js';
import { SafetyChips } from './SafetyChips.js';
import { UrgentBanner } from './UrgentBanner.js';

export function PatientHeader({ record }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isCollapsed = useKeyboardState((keyboard) => keyboard.isVisible);
  const { patient } = record;
  return (
    <View style={[styles.header, { borderBottomColor: colors.outlineVariant }]}>
      <ScreenHeader
        title={formatPatientTitle(patient)}
        subtitle={joinParts(formatAgeAndSex(patient), patient.diagnosis)}
      >
        <IconButton
          icon="pencil-outline"
          label={t('patients.edit')}
          onPress={() => navigation.navigate('PatientEdit', { patientId: patient.id })}
        />
      </ScreenHeader>
      {!isCollapsed && (
        <View style={styles.details}>
          <SafetyChips patient={patient} />
          <LatestVitals vitals={record.vitals} />
          <UrgentBanner record={record} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  details: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
