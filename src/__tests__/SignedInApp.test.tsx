import { screen } from '@testing-library/react-native';

import { DraftEditor } from '@/features/editor/DraftEditor';
import { openDraft } from '@/features/editor/openDraft';
import { changeAppState } from '@test/appState';
import { addMediaRoutes } from '@test/media';
import { openDevice } from '@test/openDevice';
import { enterText, flushUpdates, openScreen, renderApp, restartApp } from '@test/renderApp';
import { interceptNextResponse } from '@test/routeFailures';

it('stores the open editor’s text when it unmounts', async () => {
  const app = await renderApp();
  await openScreen('EntryEditor', {});
  await enterText('Entry text', 'Not autosaved yet.');

  await restartApp(app);

  await openScreen('EntryEditor', {});
  expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Not autosaved yet.');
});

it('keeps a newer draft when a transcript from before a remount arrives', async () => {
  let deliverTranscript = () => {};
  const delivery = new Promise<void>((resolve) => (deliverTranscript = resolve));
  const app = await renderApp({
    profile: { hasAiConsent: true },
    prepare: async ({ api, services }) => {
      interceptNextResponse(addMediaRoutes(api), 'POST /transcribe', () => delivery);
      const device = await openDevice(api, services);
      const editor = new DraftEditor(device, services.clock, openDraft(device));
      await editor.addAttachment(await device.mediaFiles.importCapture('voice', 'note'));
    },
  });
  await restartApp(app);
  await openScreen('EntryEditor', {});
  await enterText('Entry text', 'Written after the remount.');
  await changeAppState('background');

  deliverTranscript();
  await flushUpdates();

  expect(app.services.storage.dumpContents()).toContain('Written after the remount.');
});
