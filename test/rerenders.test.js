import { screen } from '@testing-library/react-native';

import { buildScenarioRecord, WARD_SCENARIOS } from '../dev/demo/wardScenarios.js';
import { createFakeTranscriber } from '../dev/fakes/createFakeTranscriber.js';
import { MedsTab } from '../src/screens/Meds/MedsTab.js';
import { QuickNoteBar } from '../src/screens/PatientDetail/QuickNoteBar.js';
import { PatientList } from '../src/screens/PatientList/PatientList.js';
import { ReportsTab } from '../src/screens/Reports/ReportsTab.js';
import { ShiftsScreen } from '../src/screens/Shifts/ShiftsScreen.js';
import { TasksTab } from '../src/screens/Tasks/TasksTab.js';
import { TimelineTab } from '../src/screens/Timeline/TimelineTab.js';
import { VitalsTab } from '../src/screens/Vitals/VitalsTab.js';
import { LevelMeter } from '../src/screens/VoiceNote/LevelMeter.js';
import { buildReport, buildShift } from './factories.js';
import { renderPatientDetail } from './renderApp.js';
import { advanceTime, fillField, openTab, pressButton } from './userActions.js';

const LISTS = [ShiftsScreen, PatientList, TimelineTab, VitalsTab, MedsTab, TasksTab, ReportsTab];
const LEVEL_INTERVAL_MS = 100;

function listDescendantProps(Component) {
  return screen
    .UNSAFE_getByType(Component)
    .findAll(() => true)
    .map(({ props }) => props);
}

/** A component that renders creates new props objects for its children, even with equal values. */
async function listRerenderedNames(components, runAction) {
  const previousProps = new Set(components.flatMap(listDescendantProps));
  await runAction();
  return components
    .filter((Component) =>
      listDescendantProps(Component).some((props) => !previousProps.has(props)),
    )
    .map(({ name }) => name);
}

beforeEach(async () => {
  const shift = buildShift();
  const { patient, ...entities } = buildScenarioRecord(
    WARD_SCENARIOS[0],
    new Date(shift.startedAt),
    { shiftId: shift.id },
  );
  const reports = [buildReport({ patientId: patient.id })];
  await renderPatientDetail({
    activeShift: { patients: [patient], reports, ...entities },
    // Without speech, no transcript changes the note between level ticks.
    services: { transcriber: createFakeTranscriber({ mode: 'silent' }) },
  });
  // A tab stays mounted after its first visit.
  for (const name of ['Vitals', 'Meds', 'Tasks', 'Reports', 'Timeline']) await openTab(name);
});

test.each([
  ['the first keystroke', '', 'B'],
  ['a keystroke that completes an urgent reading', 'BP 80/4', 'BP 80/40'],
])('%s in the quick note re-renders no list', async (name, previousText, text) => {
  await fillField('Quick note', previousText);

  const names = await listRerenderedNames([...LISTS, QuickNoteBar], () =>
    fillField('Quick note', text),
  );

  expect(names).toEqual(['QuickNoteBar']);
});

test('a level-meter tick re-renders no list', async () => {
  await pressButton('Dictate a note');

  const names = await listRerenderedNames([...LISTS, LevelMeter], () =>
    advanceTime(LEVEL_INTERVAL_MS),
  );

  expect(names).toEqual(['LevelMeter']);
});
