import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { changeAppState } from '@test/appState';
import { buildEntry } from '@test/records';
import { enterText, openScreen, pressControl, renderApp } from '@test/renderApp';

async function startEntry(text: string) {
  const app = await renderApp();
  await openScreen('EntryEditor', {});
  await enterText('Entry text', text);
  return app;
}

it('refuses a blank entry', async () => {
  await startEntry(' \n ');

  await pressControl('Save');

  expect(screen.getByText('Add a few words, a voice note or a photo first.')).toBeOnTheScreen();
});

it('does not render the screen again on a keystroke', async () => {
  await startEntry('Half a');
  // The screen calls this hook once per render.
  const renderCount = jest.mocked(useKeyboardState).mock.calls.length;

  await enterText('Entry text', 'Half a thought');

  expect(useKeyboardState).toHaveBeenCalledTimes(renderCount);
});

it('replaces the media buttons with Done while the keyboard is open', async () => {
  await jest.mocked(useKeyboardState).withImplementation(
    () => true,
    () => startEntry('Half a thought'),
  );

  expect(screen.queryByRole('button', { name: 'Say it instead' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
});

it('keeps an oversized text on screen and says how far over it is', async () => {
  const text = 'a'.repeat(10_001);
  await startEntry(text);

  await pressControl('Save');

  expect(screen.getByText('That is 1 character too long.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Entry text')).toHaveDisplayValue(text);
});

it('keeps the text on screen when the disk is full', async () => {
  const { services } = await startEntry('Do not lose this.');
  services.storage.isFull = true;

  await pressControl('Save');

  expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Do not lose this.');
});

it('announces a draft that could not be stored', async () => {
  const { services } = await startEntry('Do not lose this.');
  services.storage.isFull = true;

  await changeAppState('inactive');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Draft not saved');
});

it('stores the draft when the app goes to the background', async () => {
  const { services } = await startEntry('Half a thought');

  await changeAppState('background');

  expect(services.storage.dumpContents()).toContain('Half a thought');
});

it('resumes a closed draft from the Journal', async () => {
  await startEntry('Half a thought');
  await pressControl('Close');

  await pressControl('Journal', 'tab');
  await pressControl(/Continue your draft/);

  expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Half a thought');
});

it('erases a discarded draft', async () => {
  const { services } = await startEntry('Half a thought');
  await pressControl('Close');
  await openScreen('EntryEditor', {});

  await pressControl('Discard');
  await pressControl('Discard draft');

  expect(services.storage.dumpContents()).not.toContain('Half a thought');
});

it('leaves no draft after a save', async () => {
  const { services } = await startEntry('Half a thought');
  await changeAppState('background');
  await enterText('Entry text', 'A whole thought.');

  await pressControl('Save');
  await changeAppState('background');

  expect(services.storage.dumpContents()).not.toContain('drafts');
});

it('keeps an edited entry on its original day', async () => {
  const entry = buildEntry({ localDate: '2027-01-02' });
  const { api } = await renderApp({ records: [entry] });
  await openScreen('EntryEditor', { entryId: entry.data.id });
  await enterText('Entry text', 'Edited later.');

  await pressControl('Save');

  expect(api.records.listChanges()).toMatchObject([
    { record: { text: 'Edited later.', localDate: '2027-01-02' } },
  ]);
});
