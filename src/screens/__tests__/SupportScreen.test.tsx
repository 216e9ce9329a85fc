import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

import { buildEntry } from '@test/records';
import {
  enterText,
  openScreen,
  pressControl,
  pressHardwareBack,
  renderApp,
  restartApp,
} from '@test/renderApp';

jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
}));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ regionCode: 'NZ' }],
}));

const openUrlMock = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

async function openSupportFromHome() {
  const app = await renderApp({ profile: { country: 'GB' } });
  await pressControl('Get help');
  return app;
}

async function selectRegion(countryName: string) {
  await pressControl(/change country$/);
  await enterText('Search countries', countryName);
  await pressControl(countryName, 'radio');
}

describe('links', () => {
  it('calls the line of the country in the profile', async () => {
    await openSupportFromHome();

    await pressControl('Call 116 123');

    expect(openUrlMock).toHaveBeenLastCalledWith('tel:116123');
  });

  it('gives the number to dial when the phone cannot call', async () => {
    await openSupportFromHome();
    openUrlMock.mockRejectedValueOnce(new Error('No app handles tel:.'));

    await pressControl('Call 999');

    expect(screen.getByText(/You can dial 999 from any phone/)).toBeOnTheScreen();
  });

  it('reveals the abuse line on request', async () => {
    await openSupportFromHome();

    await pressControl('Is someone hurting you?');

    expect(screen.getByText('Call 0808 2000 247')).toBeOnTheScreen();
  });

  it('opens the help page in the browser', async () => {
    await openSupportFromHome();

    await pressControl('Find more help');

    expect(openBrowserAsync).toHaveBeenCalledWith(expect.stringContaining('samaritans.org'));
  });
});

describe('region', () => {
  it('follows the locale before sign-in', async () => {
    await renderApp({ isSignedIn: false });

    await pressControl('Need help right now?');

    expect(screen.getByText('Call 1737')).toBeOnTheScreen();
  });

  it('stores nothing when a refused minor changes it', async () => {
    const { services } = await renderApp({ isSignedIn: false });
    await enterText('The year you were born', '2012');
    await pressControl('Continue');
    await pressControl('Find someone to talk to');

    await selectRegion('France');

    expect(screen.getByText('Call 3114')).toBeOnTheScreen();
    expect(services.storage.dumpContents()).toBe('');
  });

  it('is remembered after a restart', async () => {
    const app = await openSupportFromHome();
    await selectRegion('France');

    await restartApp(app);
    await pressControl('Get help');

    expect(screen.getByText('Call 3114')).toBeOnTheScreen();
  });

  it('does not change the profile', async () => {
    const { api } = await openSupportFromHome();

    await selectRegion('France');

    expect(api.profile.country).toBe('GB');
  });
});

if (Platform.OS === 'android') {
  it("returns from the country picker to the lines on Android's Back", async () => {
    await openSupportFromHome();
    await pressControl(/change country$/);

    await pressHardwareBack();

    expect(screen.getByRole('button', { name: 'Call 116 123' })).toBeOnTheScreen();
  });
}

it('says that a country search has more matches than it shows', async () => {
  await openSupportFromHome();
  await pressControl(/change country$/);

  await enterText('Search countries', 'Mo');

  expect(screen.getByText('Keep typing to see more.')).toBeOnTheScreen();
});

it('does not name the tombstone below a flagged entry', async () => {
  const entry = buildEntry({ riskFlag: true });
  await renderApp({ records: [entry] });

  await openScreen('EntryDetail', { entryId: entry.data.id });

  expect(screen.getByText('Put this entry away')).toBeOnTheScreen();
  expect(screen.queryByText(/tombstone/)).toBeNull();
});
