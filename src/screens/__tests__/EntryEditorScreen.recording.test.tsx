import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { changeAppState } from '@test/appState';
import { findButton, openEditor, recordNote, runWithKeyboard, startRecording } from '@test/editor';
import { getLatestRecorder } from '@test/fakes/expoAudio';
import { enterText, openScreen, pressControl, pressControls, restartApp } from '@test/renderApp';

it('keeps recording beside a saved note when the app becomes inactive', async () => {
  await openEditor();
  await recordNote();
  await pressControl('Save');
  await pressControl('Edit entry');
  await pressControl('Say it instead');

  await changeAppState('inactive');

  expect(getLatestRecorder().isRecording).toBe(true);
});

it('records after a start that failed', async () => {
  await openEditor();
  jest.spyOn(getLatestRecorder(), 'record').mockImplementationOnce(() => {
    throw new Error('start failed');
  });
  await pressControl('Say it instead');

  await pressControl('Say it instead');

  expect(getLatestRecorder().isRecording).toBe(true);
});

it('does not start recording behind a screen that opened during the permission request', async () => {
  const { services } = await openEditor();
  let resolveRequest: (isGranted: boolean) => void;
  jest
    .spyOn(services.mediaPermissions, 'requestPermission')
    .mockReturnValueOnce(new Promise((resolve) => (resolveRequest = resolve)));
  await pressControl('Say it instead');
  await openScreen('PhotoViewer', { photoIds: [], initialIndex: 0 });

  await act(async () => resolveRequest(true));

  expect(getLatestRecorder().isRecording).toBe(false);
});

it.each([
  ['the app goes to the background', () => changeAppState('background')],
  ['a call pauses the recorder', async () => void (getLatestRecorder().isRecording = false)],
  ['five minutes pass', async () => void (getLatestRecorder().durationMillis = 300_000)],
  ['the entry is saved', () => pressControl('Save')],
])('stops and keeps the recording when %s', async (_event, triggerEvent) => {
  await openEditor();
  await startRecording();

  await triggerEvent();

  expect(await findButton('Play voice note')).toBeOnTheScreen();
  expect(getLatestRecorder().stop).toHaveBeenCalledTimes(1);
});

it('keeps the recording in the draft when the editor is closed', async () => {
  const app = await openEditor();
  await startRecording();

  await pressControl('Close');
  await restartApp(app);
  await openScreen('EntryEditor', {});

  expect(await findButton('Play voice note')).toBeEnabled();
});

describe('a recording that cannot be stored', () => {
  const defaultWindow = Dimensions.get('window');

  afterEach(() => {
    screen.unmount();
    Dimensions.set({ window: defaultWindow });
  });

  async function recordOnFullDisk() {
    const app = await openEditor();
    await enterText('Entry text', 'Typed first.');
    app.services.files.isFull = true;
    await recordNote();
    return app;
  }

  it('is stored on retry', async () => {
    const { services } = await recordOnFullDisk();
    services.files.isFull = false;

    await pressControl('Retry');

    expect(await findButton('Play voice note')).toBeOnTheScreen();
  });

  it('keeps its notice above the keyboard in a short window', async () => {
    Dimensions.set({ window: { ...defaultWindow, height: 568 } });
    await runWithKeyboard(async (setKeyboardVisible) => {
      await recordOnFullDisk();

      await setKeyboardVisible(true);

      expect(screen.getByText(/Your recording isn’t saved yet/)).toBeOnTheScreen();
    });
  });

  it('does not block saving the text once the user discards it', async () => {
    const { api } = await recordOnFullDisk();

    await pressControls('Save', 'Discard it');

    expect(api.records.listChanges()).toMatchObject([{ record: { text: 'Typed first.' } }]);
  });

  it('is kept when the user declines to save without it', async () => {
    await recordOnFullDisk();

    await pressControls('Save', 'Not yet');

    expect(screen.getByText(/Your recording isn’t saved yet/)).toBeOnTheScreen();
  });

  it('is not offered for discarding when it is the only content', async () => {
    await recordOnFullDisk();
    await enterText('Entry text', '');

    await pressControl('Save');

    expect(screen.queryByText('Discard it')).toBeNull();
  });

  it('is deleted from the cache when it is discarded', async () => {
    const { services } = await recordOnFullDisk();

    await pressControls('Discard recording', 'Discard it');

    expect(services.files.deleteTemporaryFile).toHaveBeenCalledWith(getLatestRecorder().uri);
  });
});

it('links to the system settings when the microphone is denied', async () => {
  const { services } = await openEditor();
  services.mediaPermissions.deniedNames.add('microphone');
  await pressControl('Say it instead');

  await pressControl('Settings');

  expect(services.openSystemSettings).toHaveBeenCalled();
});
