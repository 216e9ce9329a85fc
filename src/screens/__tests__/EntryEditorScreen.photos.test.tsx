import { screen } from '@testing-library/react-native';

import { StandInError } from '@test/api';
import { changeAppState } from '@test/appState';
import { findButton, openEditor } from '@test/editor';
import { openScreen, pressControl, pressControls } from '@test/renderApp';
import { failRoute } from '@test/routeFailures';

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
