import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { splitCredential } from '@/features/account/credential';
import { readCredential } from '@/features/account/credentialStorage';
import { SessionManager } from '@/features/account/SessionManager';
import { storeUnsentMessage } from '@/features/noContact/unsentMessage';
import { addAccountRoutes } from '@test/accounts';
import { saveEntryWithMedia } from '@test/media';
import { openDevice } from '@test/openDevice';
import { buildEntry } from '@test/records';
import { openScreen, pressControls, renderApp, restartApp } from '@test/renderApp';
import { dropNextResponse } from '@test/routeFailures';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(() => Promise.resolve(true)) }));

it('suggests saving the key from the third entry until it is saved', async () => {
  await renderApp({ records: [buildEntry(), buildEntry(), buildEntry()] });

  await pressControls(/Save your recovery key/, 'Show my key', 'I’ve saved it');

  expect(screen.queryByText('Save your recovery key', { includeHiddenElements: true })).toBeNull();
});

it('copies the key in groups', async () => {
  const { services } = await renderApp();
  await openScreen('RecoveryKey');

  await pressControls('Show my key', 'Copy key');

  const groups = splitCredential((await readCredential(services))!);
  expect(setStringAsync).toHaveBeenCalledWith(groups.join('-'));
});

it.each([
  ['RecoveryKey', ['Show my key']],
  ['Export', ['Make my copy']],
  ['SignOut', ['Sign out anyway', 'Erase and sign out']],
  ['DeleteAccount', ['Delete everything', 'Delete for good']],
] as const)('%s does nothing when the app lock prompt fails', async (route, labels) => {
  const { services } = await renderApp({
    prepare: async (app) => {
      addAccountRoutes(app.api);
      await (await SessionManager.open(app.services)).setAppLockEnabled(true);
    },
  });
  await openScreen(route);
  services.screenLock.isAccepting = false;

  await pressControls(...labels);

  expect(screen.getByRole('button', { name: labels[0] })).toBeEnabled();
});

it('lists what a sign-out would lose', async () => {
  await renderApp({
    prepare: async ({ api, services }) => {
      services.connectivity.setOnline(false);
      const device = await openDevice(api, services);
      await saveEntryWithMedia(device, 'photo');
      await storeUnsentMessage(device.localData, 'Are you awake?');
    },
  });

  await openScreen('SignOut');

  for (const warning of [/key isn’t saved/, /^1 change/, '1 photo', 'An unsent message']) {
    expect(screen.getByText(warning)).toBeOnTheScreen();
  }
});

it('cancels the reminders at sign-out', async () => {
  const { services } = await renderApp({ profile: { remindersOn: true } });
  await openScreen('SignOut');
  expect(services.notifications.schedule).not.toEqual([]);

  await pressControls('Sign out anyway', 'Erase and sign out');

  expect(services.notifications.schedule).toEqual([]);
});

it('clears the device when a retry finds the account deleted', async () => {
  const { api, services } = await renderApp({ records: [buildEntry()] });
  addAccountRoutes(api);
  dropNextResponse(api, 'DELETE /me');
  await openScreen('DeleteAccount');
  await pressControls('Delete everything', 'Delete for good');
  await screen.findByText(/couldn’t confirm the deletion/);

  await pressControls('Delete everything', 'Delete for good');

  expect(services.storage.dumpContents() + services.secureStorage.dumpContents()).toBe('');
});

it('needs a connection to delete the account', async () => {
  const { services } = await renderApp();
  await openScreen('DeleteAccount');

  act(() => services.connectivity.setOnline(false));

  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

it('deletes an export at the next launch', async () => {
  const app = await renderApp();
  app.services.sharing.createArchive('export.zip').close();

  await restartApp(app);

  expect(app.services.sharing.archives.size).toBe(0);
});

it('offers the unsaved key before a sign-out', async () => {
  await renderApp();
  await openScreen('SignOut');

  await pressControls('Save my key first');

  expect(screen.getByText('Show my key')).toBeOnTheScreen();
});

it('shows no deletion in progress before the confirmation', async () => {
  await renderApp();
  await openScreen('DeleteAccount');

  await pressControls('Delete everything');

  expect(
    screen.getByLabelText('Delete everything', { includeHiddenElements: true }),
  ).not.toBeBusy();
});
