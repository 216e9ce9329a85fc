import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { changeAppState } from '@test/appState';
import { buildEntry } from '@test/records';
import {
  enterText,
  openScreen,
  pressControl,
  pressHardwareBack,
  renderApp,
  restartApp,
  type TestApp,
} from '@test/renderApp';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

async function saveCheckIn() {
  await openScreen('CheckIn');
  await pressControl('Heavy', 'radio');
  await pressControl('Longing', 'checkbox');
  await pressControl('Save check-in');
}

async function saveEntry() {
  await openScreen('EntryEditor', {});
  await enterText('Entry text', 'Landed.');
  await pressControl('Save');
}

describe('after a flight from Auckland to Berlin', () => {
  /** Ends on 9 January in Berlin. As on Hermes, `Date` keeps its zone, where it is 8 January. */
  async function renderAfterFlight() {
    const app = await renderApp({
      records: [buildEntry({ localDate: '2027-01-08' })],
      prepare: ({ services: { clock } }) => {
        clock.now = new Date('2027-01-08T09:00:00+13:00');
        clock.timeZone = 'Pacific/Auckland';
      },
    });
    await changeAppState('background');
    app.services.clock.now = new Date('2027-01-09T00:30:00+01:00');
    app.services.clock.timeZone = 'Europe/Berlin';
    await changeAppState('active');
    return app;
  }

  function listRecordDates({ services }: TestApp) {
    return [...services.storage.values]
      .filter(([key]) => key.includes(':record:'))
      .map(([, json]) => JSON.parse(json).data.localDate);
  }

  it("shows Berlin's date and time of day on Home", async () => {
    await renderAfterFlight();

    expect(screen.getByText('Saturday, 9 January')).toBeOnTheScreen();
    expect(screen.getByText(/^Rest here/)).toBeOnTheScreen();
  });

  it.each([
    ['check-in', saveCheckIn],
    ['entry', saveEntry],
  ])("gives only the new %s Berlin's date", async (_recordName, saveRecord) => {
    const app = await renderAfterFlight();

    await saveRecord();

    expect(listRecordDates(app)).toEqual(['2027-01-08', '2027-01-09']);
  });

  it('sends the new time zone to the server', async () => {
    const { api } = await renderAfterFlight();

    expect(api.profile.timeZone).toBe('Europe/Berlin');
  });
});

describe('after a render error at launch', () => {
  async function renderCrashedApp() {
    const app = await renderApp({ records: [buildEntry()] });
    const logError = jest.spyOn(console, 'error').mockImplementation();
    const getTimeZone = jest.spyOn(app.services.clock, 'getTimeZone');
    await restartApp(app, () => {
      jest.mocked(hideSplashScreen).mockClear();
      app.services.connectivity.setOnline(false);
      getTimeZone.mockImplementation(() => {
        throw new Error('The time zone is unavailable.');
      });
    });
    getTimeZone.mockRestore();
    logError.mockRestore();
  }

  it('hides the splash screen that would cover the recovery screen', async () => {
    await renderCrashedApp();

    expect(hideSplashScreen).toHaveBeenCalled();
  });

  it('reopens the stored journal', async () => {
    await renderCrashedApp();

    await pressControl('Open again');

    expect(await screen.findByTestId('strength-value')).toHaveTextContent('3');
  });
});

it('closes the keyboard to reveal the errors of an incomplete check-in', async () => {
  await renderApp();
  await openScreen('CheckIn');
  await enterText('A few words, if you like', 'Our song came on.');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressControl('Save check-in');

  expect(dismissKeyboard).toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  describe("Android's Back in Onboarding", () => {
    beforeEach(() => renderApp({ profile: { hasCompletedOnboarding: false } }));

    it('returns to the previous step', async () => {
      await pressControl('Skip');

      await pressHardwareBack();

      expect(screen.getByText('What should we call you?')).toBeOnTheScreen();
    });

    it('leaves the app from the first step', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp');

      await pressHardwareBack();

      expect(exitApp).toHaveBeenCalledTimes(1);
    });
  });
}
