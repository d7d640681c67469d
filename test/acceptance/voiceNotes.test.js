import { screen } from '@testing-library/react-native';

import { createFakeMicrophone } from '../../dev/fakes/createFakeMicrophone.js';
import { FAKE_TRANSCRIPT } from '../../dev/fakes/createFakeTranscriber.js';
import { renderPatientDetail } from '../renderApp.js';
import { advanceTime, pressButton } from '../userActions.js';

test('acceptance 6: after 20 s of speech, the draft holds the full transcript', async () => {
  await renderPatientDetail();

  await pressButton('Dictate a note');
  await advanceTime(20_000);
  await pressButton('Stop');

  expect(screen.getByLabelText('Transcript')).toHaveDisplayValue(FAKE_TRANSCRIPT);
});

test('acceptance 7: a denied microphone shows the explanation with a Settings link', async () => {
  const microphone = { ...createFakeMicrophone({ mode: 'denied' }), openSettings: jest.fn() };
  await renderPatientDetail({ services: { microphone } });

  await pressButton('Dictate a note');
  await pressButton('Open Settings');

  expect(screen.getByText('Microphone is turned off')).toBeOnTheScreen();
  expect(microphone.openSettings).toHaveBeenCalledTimes(1);
});
