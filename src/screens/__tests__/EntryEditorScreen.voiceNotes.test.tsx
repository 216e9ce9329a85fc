import { act, fireEvent, screen } from '@testing-library/react-native';

import { StandInError } from '@test/api';
import { openEditor, recordNote, runWithKeyboard, startRecording } from '@test/editor';
import { addMediaRoutes, SPOKEN_WORDS } from '@test/media';
import { enterText, pressControl, pressControls } from '@test/renderApp';
import { failRoute } from '@test/routeFailures';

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
