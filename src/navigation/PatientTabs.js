import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { MedsTab } from '../screens/Meds/MedsTab.js';
import { PatientBottomBar } from '../screens/PatientDetail/PatientBottomBar.js';
import { PatientDetailScreen } from '../screens/PatientDetail/PatientDetailScreen.js';
import { ReportsTab } from '../screens/Reports/ReportsTab.js';
import { TasksTab } from '../screens/Tasks/TasksTab.js';
import { TimelineTab } from '../screens/Timeline/TimelineTab.js';
import { VitalsTab } from '../screens/Vitals/VitalsTab.js';

const Tab = createBottomTabNavigator();

const TAB_COMPONENTS = {
  Timeline: TimelineTab,
  Vitals: VitalsTab,
  Meds: MedsTab,
  Tasks: TasksTab,
  Reports: ReportsTab,
};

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
