import { fireEvent, screen } from '@testing-library/react-native';

import { buildTask } from '../../../test/factories.js';
import { renderPatientDetail } from '../../../test/renderApp.js';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '../../../test/userActions.js';
import { LIGHT_COLORS } from '../../constants/colors.js';

const TITLES = ['Bloods', 'Dressing', 'Walk'];
const TASKS = TITLES.map((title, sortIndex) => buildTask({ title, sortIndex }));

async function openTasksTab(tasks = TASKS) {
  const app = await renderPatientDetail({ activeShift: { tasks } });
  await openTab('Tasks');
  return app;
}

function listTitles(queryOptions) {
  return screen.getAllByRole('checkbox', queryOptions).map(({ props }) => props.accessibilityLabel);
}

test.each([
  ['2027-01-09T07:00', 'Due 07:00 · in 20 min', LIGHT_COLORS.onSurfaceVariant],
  ['2027-01-09T06:40:30', 'Due 06:40 · now', LIGHT_COLORS.onSurfaceVariant],
  ['2027-01-08T23:30', 'Due yesterday 23:30 · 7 h 10 min overdue', LIGHT_COLORS.tertiary],
])('a task due at %s reads %j in %s', async (dueAt, expectedText, color) => {
  await openTasksTab([buildTask({ dueAt: new Date(dueAt).toISOString() })]);
  expect(screen.getByText(expectedText)).toHaveStyle({ color });
});

test('a blank title is refused', async () => {
  await openTasksTab([]);
  await pressButton('Add task');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter what needs doing');
});

test('an edited task keeps its position', async () => {
  await openTasksTab();
  await pressButton('Dressing');
  await fillField('Task', ' Change dressing ');
  await pressButton('Save');
  expect(listTitles()).toEqual(['Bloods', 'Change dressing', 'Walk']);
});

test('a deleted task leaves the list', async () => {
  await openTasksTab();
  await pressButton('Dressing');
  await pressButton('Delete task');
  expect(listTitles()).toEqual(['Bloods', 'Walk']);
});

test('Undo restores a deleted task to its position', async () => {
  await openTasksTab();
  await pressButton('Dressing');
  await pressButton('Delete task');
  await pressButton('Undo');
  expect(listTitles()).toEqual(TITLES);
});

test('Undo after un-checking restores the completion time', async () => {
  const completedAt = new Date('2027-01-09T03:30').toISOString();
  await openTasksTab([buildTask({ completed: true, completedAt })]);
  await pressControl('checkbox', 'Repeat lactate');
  await pressButton('Undo');
  expect(screen.getByText('Done 03:30')).toBeOnTheScreen();
});

test('a double tap does not complete the task that moves under it', async () => {
  await openTasksTab();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Bloods' }));
  await advanceTime(200);
  await pressControl('checkbox', 'Dressing');
  expect(listTitles({ checked: true })).toEqual(['Bloods']);
});

test.each([
  ['moveUp', ['Dressing', 'Bloods', 'Walk']],
  ['moveDown', ['Bloods', 'Walk', 'Dressing']],
])('the screen-reader action %s gives %j', async (actionName, expectedTitles) => {
  await openTasksTab();
  const handle = screen.getByRole('button', { name: 'Reorder Dressing' });
  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
  expect(listTitles()).toEqual(expectedTitles);
});

test('the first task offers only Move down', async () => {
  await openTasksTab();
  expect(screen.getByRole('button', { name: 'Reorder Bloods' })).toHaveProp(
    'accessibilityActions',
    [{ name: 'moveDown', label: 'Move down' }],
  );
});
