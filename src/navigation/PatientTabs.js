import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { PatientBottomBar } from '../screens/PatientDetail/PatientBottomBar.js';
import { PatientDetailScreen } from '../screens/PatientDetail/PatientDetailScreen.js';
import { ReportsTab } from '../screens/Reports/ReportsTab.js';
import { TimelineTab } from '../screens/Timeline/TimelineTab.js';

const Tab = createBottomTabNavigator();

const TAB_COMPONENTS = { Timeline: TimelineTab, Reports: ReportsTab };

export function PatientTabs({ route }) {
  const { patientId } = route.params;
  return (
    <PatientDetailScreen key={patientId} patientId={patientId}>
      <Tab.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <PatientBottomBar
            patientId={patientId}
            tabState={state}
            onSelectTab={navigation.navigate}
          />
        )}
      >
        {Object.entries(TAB_COMPONENTS).map(([name, TabComponent]) => (
          <Tab.Screen key={name} name={name}>
            {() => <TabComponent patientId={patientId} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </PatientDetailScreen>
  );
}
