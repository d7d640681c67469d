import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import { DueScreen } from '../screens/Due/DueScreen.js';
import { FirstRunScreen } from '../screens/FirstRun/FirstRunScreen.js';
import { HandoffScreen } from '../screens/Handoff/HandoffScreen.js';
import { MedicationEditScreen } from '../screens/MedicationEdit/MedicationEditScreen.js';
import { PatientEditScreen } from '../screens/PatientEdit/PatientEditScreen.js';
import { PatientListScreen } from '../screens/PatientList/PatientListScreen.js';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen.js';
import { ReportScreen } from '../screens/Report/ReportScreen.js';
import { SettingsScreen } from '../screens/Settings/SettingsScreen.js';
import { ShiftsScreen } from '../screens/Shifts/ShiftsScreen.js';
import { ThresholdsScreen } from '../screens/Thresholds/ThresholdsScreen.js';
import { VitalsEditScreen } from '../screens/VitalsEdit/VitalsEditScreen.js';
import { selectSettings } from '../store/selectors/settingsSelectors.js';
import { PatientTabs } from './PatientTabs.js';
import { ScreenTouchGuard } from './ScreenTouchGuard.js';

const Stack = createStackNavigator();

export function RootStack() {
  const { onboardingSeen } = useSelector(selectSettings);
  const animation = useReducedMotion() ? 'none' : undefined;
  return (
    <Stack.Navigator
      screenLayout={({ children }) => <ScreenTouchGuard>{children}</ScreenTouchGuard>}
      screenOptions={{ headerShown: false, animation, cardStyle: styles.card }}
    >
      {onboardingSeen ? (
        <>
          <Stack.Screen name="Shifts" component={ShiftsScreen} />
          <Stack.Screen name="PatientList" component={PatientListScreen} />
          <Stack.Screen name="PatientEdit" component={PatientEditScreen} />
          <Stack.Screen name="PatientDetail" component={PatientTabs} />
          <Stack.Screen name="VitalsEdit" component={VitalsEditScreen} />
          <Stack.Screen name="MedicationEdit" component={MedicationEditScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="Handoff" component={HandoffScreen} />
          <Stack.Screen name="Due" component={DueScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Thresholds" component={ThresholdsScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
        </>
      ) : (
        <Stack.Screen name="FirstRun" component={FirstRunScreen} />
      )}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
