import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { create } from 'zustand';

import { StandInError } from '@test/api';
import { changeAppState } from '@test/appState';
import { getLatestRecorder } from '@test/fakes/expoAudio';
import { addMediaRoutes, SPOKEN_WORDS } from '@test/media';
import {
  enterText,
  openScreen,
  pressControl,
  pressControls,
  renderApp,
  restartApp,
} from '@test/renderApp';
import { failRoute } from '@test/routeFailures';

async function openEditor({ hasAiConsent = true } = {}) {
  const app = await renderApp({
    profile: { hasAiConsent },
    prepare: ({ api }) => addMediaRoutes(api),
  });
  await openScreen('EntryEditor', {});
  return app;
}

async function startRecording() {
  await pressControl('Say it instead');
  getLatestRecorder().durationMillis = 3000;
  await screen.findByText('0:03');
}

async function recordNote() {
  await startRecording();
  await pressControl('Stop recording');
}

function findButton(name: string) {
  return screen.findByRole('button', { name });
}

type SetKeyboardVisible = (isVisible: boolean) => Promise<void>;

function runWithKeyboard(runTest: (setKeyboardVisible: SetKeyboardVisible) => Promise<void>) {
  const useIsKeyboardVisible = create(() => false);
  return jest.mocked(useKeyboardState).withImplementation(
    function useKeyboardVisibility() {
      return useIsKeyboardVisible();
    },
    () => runTest((isVisible) => act(async () => useIsKeyboardVisible.setState(isVisible))),
  );
}

it('adds a transcript after the words that were typed while it was awaited', async () => {
  const { api } = await openEditor();
  let sendReply: (reply: object) => void;
  api.routes['POST /transcribe'] = () => new Promise((resolve) => (sendReply = resolve));
  await recordNote();
  await enterText('Entry text', 'Typed meanwhile.');

  await act(async () => sendReply({ transcript: SPOKEN_WORDS }));

  expect(await screen.findByDisplayValue(`Typed meanwhile.\n\n${SPOKEN_WORDS}`)).toBeOnTheScreen();
});

it('holds a transcript until the keyboard closes', async () => {
  await runWithKeyboard(async (setKeyboardVisible) => {
    await openEditor();
    await startRecording();
    await setKeyboardVisible(true);
    await pressControl('Stop at 0:03');
    await enterText('Entry text', 'Typed meanwhile.');

    await setKeyboardVisible(false);

    expect(screen.getByDisplayValue(`Typed meanwhile.\n\n${SPOKEN_WORDS}`)).toBeOnTheScreen();
  });
});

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

  it('is deleted from the cache when it is discarded', async () => {
    const { services } = await recordOnFullDisk();

    await pressControls('Discard recording', 'Discard it');

    expect(services.files.deleteTemporaryFile).toHaveBeenCalledWith(getLatestRecorder().uri);
  });
});

it('transcribes a note on retry after a failure', async () => {
  const { api } = await openEditor();
  failRoute(api, 'POST /transcribe', new StandInError(422, 'invalid_media'));
  await recordNote();
  addMediaRoutes(api);

  await pressControl('Try again');

  expect(await screen.findByDisplayValue(SPOKEN_WORDS)).toBeOnTheScreen();
});

it('sends audio only after the user consents', async () => {
  const { api } = await openEditor({ hasAiConsent: false });
  await recordNote();
  expect(api.listRequests('POST /transcribe')).toEqual([]);

  await pressControl('Turn on');
  await pressControl('Allow AI');

  expect(await screen.findByDisplayValue(SPOKEN_WORDS)).toBeOnTheScreen();
});

it('says so when consent to a transcription cannot be stored', async () => {
  const { services } = await openEditor({ hasAiConsent: false });
  await recordNote();
  services.storage.isFull = true;

  await pressControls('Turn on', 'Allow AI');

  expect(await screen.findByText(/This phone couldn’t save that/)).toBeOnTheScreen();
});

it.each(['PUT /entries/:id', 'POST /media'])(
  'says so when the retry of a refused %s cannot be stored',
  async (route) => {
    const { api, services } = await openEditor();
    failRoute(api, route, new StandInError(422, 'invalid_request'));
    await pressControls('Choose a photo', 'Save');
    await findButton('Retry');
    services.storage.isFull = true;

    await pressControl('Retry');

    expect(await screen.findByText(/This phone couldn’t save that/)).toBeOnTheScreen();
  },
);

it('flags an entry whose late transcript has a risk phrase', async () => {
  const { api, services } = await openEditor();
  api.routes['POST /transcribe'] = () => ({ transcript: 'I want to kill myself.' });
  act(() => services.connectivity.setOnline(false));
  await recordNote();
  await pressControl('Save');

  await act(async () => services.connectivity.setOnline(true));

  expect(await screen.findByText(/Your entry is saved/)).toBeOnTheScreen();
});

it('removes the transcript of a removed note, and keeps the text', async () => {
  const { api } = await openEditor();
  await recordNote();

  await pressControl('Remove voice note');
  await pressControl('Remove');
  await pressControl('Save');

  expect(api.records.listChanges()).toMatchObject([
    { record: { text: SPOKEN_WORDS, transcript: null } },
  ]);
});

it('plays one note at a time', async () => {
  await openEditor();
  await recordNote();
  await recordNote();
  await pressControl('Play voice note 1');

  await pressControl('Play voice note 2');

  expect(screen.getByRole('button', { name: /^Pause/ })).toHaveAccessibleName('Pause voice note 2');
});

it('lets a screen reader adjust the playback position', async () => {
  await openEditor();
  await recordNote();
  const seekBar = await screen.findByRole('adjustable');

  fireEvent(seekBar, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(seekBar).toHaveAccessibilityValue({ now: 3 });
});

it('pauses a note when the earphones disconnect', async () => {
  const { services } = await openEditor();
  await recordNote();
  await pressControl('Play voice note');

  act(() => services.audioOutput.emitDisconnect());

  expect(screen.getByRole('button', { name: 'Play voice note' })).toBeOnTheScreen();
});

it('links to the system settings when the microphone is denied', async () => {
  const { services } = await openEditor();
  services.mediaPermissions.deniedNames.add('microphone');
  await pressControl('Say it instead');

  await pressControl('Settings');

  expect(services.openSystemSettings).toHaveBeenCalled();
});

it('disables the photo button until photo access is granted again', async () => {
  const { services } = await openEditor();
  services.mediaPermissions.deniedNames.add('photos');
  await pressControl('Choose a photo');
  expect(await findButton('Choose a photo')).toBeDisabled();

  services.mediaPermissions.deniedNames.clear();
  await changeAppState('active');

  expect(await findButton('Choose a photo')).toBeEnabled();
});

it('takes at most four photos', async () => {
  const { services } = await openEditor();
  services.photos.selectedUris = ['first', 'second', 'third'];

  await pressControl('Choose a photo');
  await pressControl('Choose a photo');

  expect(screen.getAllByRole('button', { name: /^Open photo/ })).toHaveLength(4);
  expect(await findButton('Take a photo')).toBeDisabled();
});

it('deletes the files of a discarded draft', async () => {
  const { services } = await openEditor();
  await pressControl('Choose a photo');
  await pressControl('Close');
  await openScreen('EntryEditor', {});

  await pressControl('Discard');
  await pressControl('Discard draft');

  expect(services.files.contents.size).toBe(0);
});
