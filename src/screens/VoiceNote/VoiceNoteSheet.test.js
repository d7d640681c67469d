import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeMicrophone } from '../../../dev/fakes/createFakeMicrophone.js';
import {
  createFakeTranscriber,
  FAKE_TRANSCRIPT,
} from '../../../dev/fakes/createFakeTranscriber.js';
import { changeAppState } from '../../../test/fakeAppState.js';
import { renderPatientDetail } from '../../../test/renderApp.js';
import { advanceTime, fillField, pressButton } from '../../../test/userActions.js';

async function startRecording({ mode, ...services } = {}) {
  const transcriber = createFakeTranscriber({ mode });
  const start = jest.spyOn(transcriber, 'start');
  const app = await renderPatientDetail({ services: { transcriber, ...services } });
  await pressButton('Dictate a note');
  return { ...app, callbacks: start.mock.lastCall?.[0] };
}

async function recordDraft(options) {
  const app = await startRecording(options);
  await pressButton('Stop');
  return app;
}

describe('recording', () => {
  test('shows a reading in the live transcript', async () => {
    await startRecording();
    await advanceTime(4000);
    expect(screen.getByText('Blood pressure 88 over 52')).toBeOnTheScreen();
  });

  test('says when the transcript is behind', async () => {
    await startRecording({ mode: 'failing' });
    await advanceTime(2000);
    expect(screen.getByText(/^The transcript is behind/)).toBeOnTheScreen();
  });

  test('counts down the last 30 s', async () => {
    const { callbacks } = await startRecording();
    act(() => callbacks.onProgress({ elapsedMs: 275_000, level: 0 }));
    expect(screen.getByText('Stops in 0:25')).toBeOnTheScreen();
  });

  test('keeps the screen awake only until Stop', async () => {
    const releaseScreen = jest.fn();
    await startRecording({ keepScreenAwake: () => releaseScreen });
    expect(releaseScreen).not.toHaveBeenCalled();
    await pressButton('Stop');
    expect(releaseScreen).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['limit', /5-minute limit/],
    ['noAudio', /was interrupted/],
    ['storage', /storage is full/],
  ])('the interruption "%s" keeps the draft and says why', async (reason, expectedMessage) => {
    const { callbacks } = await startRecording();
    await act(async () => callbacks.onInterrupt(reason));
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Transcript')).toHaveDisplayValue(FAKE_TRANSCRIPT);
  });

  test.each([
    ['backgrounding', () => changeAppState('background')],
    ['closing the sheet', () => pressButton('Close')],
  ])('%s stops it and keeps the draft', async (description, interruptRecording) => {
    const { getRecord } = await startRecording();
    await interruptRecording();
    expect(getRecord().notes).toMatchObject([{ text: FAKE_TRANSCRIPT, isDraft: true }]);
  });
});

describe('double tap', () => {
  test('on the microphone records one note that Stop completes', async () => {
    const transcriber = createFakeTranscriber();
    const { getRecord } = await renderPatientDetail({ services: { transcriber } });
    const button = screen.getByRole('button', { name: 'Dictate a note' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime(1000);
    await pressButton('Stop');
    expect(getRecord().notes).toMatchObject([{ transcriptStatus: 'done' }]);
  });

  test.each(['Save note', 'Discard'])('on Stop cannot press %s', async (name) => {
    await startRecording();
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Stop' })));
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('microphone problems', () => {
  test('returning from Settings with permission starts recording', async () => {
    const microphone = createFakeMicrophone({ mode: 'denied' });
    await startRecording({ microphone });
    microphone.setMode('allowed');
    await changeAppState('active');
    expect(screen.getByText('● Recording')).toBeOnTheScreen();
  });

  test('closing during the permission prompt records nothing', async () => {
    let resolvePermission;
    const requestPermission = () => new Promise((resolve) => (resolvePermission = resolve));
    const { services } = await startRecording({ microphone: { requestPermission } });
    await pressButton('Close');
    await act(async () => resolvePermission(true));
    expect(services.transcriber.start).not.toHaveBeenCalled();
  });

  test('Type instead returns to the quick note', async () => {
    await startRecording({ microphone: createFakeMicrophone({ mode: 'denied' }) });
    await pressButton('Type instead');
    expect(screen.getByLabelText('Quick note')).toBeOnTheScreen();
  });

  test('a microphone that cannot start says so and leaves no note', async () => {
    const { getRecord } = await startRecording({
      transcriber: { start: () => Promise.reject(new Error('Busy')) },
    });
    expect(screen.getByText('Can’t start the microphone')).toBeOnTheScreen();
    expect(getRecord().notes).toEqual([]);
  });
});

describe('draft', () => {
  test('confirming saves the vitals of the edited text', async () => {
    const { getRecord } = await recordDraft();
    await fillField('Transcript', 'Blood pressure 98 over 52');
    await pressButton('Save note');
    expect(getRecord()).toMatchObject({
      notes: [{ source: 'voice', isDraft: false }],
      vitals: [{ systolic: 98 }],
    });
  });

  test('an unconfirmed draft is marked on the Timeline', async () => {
    await recordDraft();
    await pressButton('Close');
    expect(screen.getByText('Draft · tap to check and save')).toBeOnTheScreen();
  });

  test('an unconfirmed draft is flagged for its critical value', async () => {
    await recordDraft();
    await pressButton('Close');
    expect(screen.getByText('Urgent: BP 88/52')).toBeOnTheScreen();
  });

  test('an unconfirmed draft opens again with its edits', async () => {
    await recordDraft();
    await fillField('Transcript', 'Bolus done');
    await pressButton('Close');
    await pressButton('Bolus done');
    expect(screen.getByLabelText('Transcript')).toHaveDisplayValue('Bolus done');
  });

  test('Discard deletes the note only after confirmation', async () => {
    const { getRecord } = await recordDraft();
    await pressButton('Discard');
    expect(getRecord().notes).toHaveLength(1);
    await pressButton('Discard');
    expect(getRecord().notes).toEqual([]);
  });
});

describe('failed transcription', () => {
  test('a silent recording says "No speech heard"', async () => {
    await recordDraft({ mode: 'silent' });
    expect(screen.getByText('No speech heard')).toBeOnTheScreen();
  });

  test('a silent recording keeps its audio', async () => {
    const { getRecord } = await recordDraft({ mode: 'silent' });
    expect(getRecord().notes[0].audioUri).toEqual(expect.any(String));
  });

  test('the Timeline plays the recording', async () => {
    await recordDraft({ mode: 'failing' });
    await pressButton('Close');
    await pressButton('Play recording');
    expect(screen.getByRole('button', { name: 'Stop playback' })).toBeOnTheScreen();
  });

  test('backgrounding stops playback', async () => {
    await recordDraft({ mode: 'failing' });
    await pressButton('Play recording');
    await changeAppState('background');
    expect(screen.getByRole('button', { name: 'Play recording' })).toBeOnTheScreen();
  });

  test('Retry adds the rest of the transcript after what the nurse typed', async () => {
    const { services } = await recordDraft({ mode: 'failing' });
    services.transcriber.retry = createFakeTranscriber().retry;
    await fillField('Transcript', 'Third bolus is running.');
    await pressButton('Retry');
    expect(screen.getByLabelText('Transcript')).toHaveDisplayValue(
      /^Third bolus is running\.\sBlood pressure/,
    );
  });

  test('Delete recording keeps the text of a confirmed note', async () => {
    const { getRecord } = await recordDraft({ mode: 'failing' });
    await pressButton('Save note');
    await pressButton('Second bolus is running.');
    await pressButton('Delete recording');
    await pressButton('Delete');
    expect(getRecord().notes).toMatchObject([{ text: 'Second bolus is running.', audioUri: null }]);
  });
});
