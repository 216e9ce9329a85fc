import { act, screen, within } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { Keyboard, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { SessionManager } from '@/features/account/SessionManager';
import { navigationRef } from '@/navigation/navigationRef';
import { changeAppState } from '@test/appState';
import {
  enterText,
  flushUpdates,
  openScreen,
  pressControl,
  renderApp,
  restartApp,
  type TestApp,
} from '@test/renderApp';

const REMINDER_SWITCH = 'A hopeful note each day';
const REMINDER_PROFILE = { remindersOn: true, reminderTime: '20:30' };

async function returnAfterOneHour({ services }: TestApp) {
  await changeAppState('background');
  services.clock.now = addHours(services.clock.now, 1);
  await changeAppState('active');
  await flushUpdates();
}

function getNextDeliveryTime({ services }: TestApp) {
  return new Date(services.notifications.schedule[0]!.deliveryTimeMs).toISOString().slice(11, 16);
}

function denyNotifications({ services }: TestApp) {
  services.notifications.isAllowed = false;
}

describe('reminders', () => {
  it('schedules the time chosen in Onboarding', async () => {
    const app = await renderApp({ profile: { hasCompletedOnboarding: false } });
    await pressControl('Skip');
    await pressControl('Skip');
    await pressControl(/^Time/);
    await enterText('Time', '2027-01-08T07:15');

    await pressControl('Remind me');

    expect(app.api.profile).toMatchObject({ remindersOn: true, reminderTime: '07:15' });
    expect(getNextDeliveryTime(app)).toBe('07:15');
  });

  it('stays off and says why when the permission is denied', async () => {
    await renderApp({ prepare: denyNotifications });
    await pressControl('Settings');

    await pressControl(REMINDER_SWITCH, 'switch');

    expect(screen.getByRole('switch', { name: REMINDER_SWITCH })).not.toBeChecked();
    expect(screen.getByText(/Notifications aren’t allowed/)).toBeOnTheScreen();
  });

  it('opens the system settings when Onboarding asks again after a refusal', async () => {
    const { services } = await renderApp({
      profile: { hasCompletedOnboarding: false },
      prepare: denyNotifications,
    });
    await pressControl('Skip');
    await pressControl('Skip');

    await pressControl('Remind me');
    await pressControl('Remind me');

    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('turns off when the permission is revoked later', async () => {
    const app = await renderApp({ profile: REMINDER_PROFILE });

    denyNotifications(app);
    await returnAfterOneHour(app);

    expect(app.api.profile.remindersOn).toBe(false);
    expect(app.services.notifications.schedule).toEqual([]);
  });

  it('leaves the first phone’s reminders on when a second phone denies them', async () => {
    const app = await renderApp({ profile: REMINDER_PROFILE, prepare: denyNotifications });

    await restartApp(app);

    expect(app.api.profile.remindersOn).toBe(true);
    expect(app.services.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('reschedules after a time zone change', async () => {
    const app = await renderApp({ profile: REMINDER_PROFILE });

    app.services.clock.timeZone = 'Asia/Kolkata';
    await returnAfterOneHour(app);

    expect(getNextDeliveryTime(app)).toBe('15:00');
  });

  it('reschedules at launch', async () => {
    const app = await renderApp({ profile: REMINDER_PROFILE });

    await restartApp(app, () => app.services.notifications.replaceSchedule([]));

    expect(getNextDeliveryTime(app)).toBe('20:30');
  });

  it('opens Check-in over the editor and keeps its text', async () => {
    const { services } = await renderApp();
    await openScreen('EntryEditor', {});
    await enterText('Entry text', 'Half a sentence');

    act(() => services.notifications.emitTap());

    expect(navigationRef.getCurrentRoute()?.name).toBe('CheckIn');
    const input = screen.getByLabelText('Entry text', { includeHiddenElements: true });
    expect(input).toHaveDisplayValue('Half a sentence');
  });
});

describe('the app lock', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await renderApp();
    await openScreen('Settings');
    await pressControl('Lock with Face ID', 'switch');
    app.services.screenLock.isAccepting = false;
  });

  async function unlockApp() {
    app.services.screenLock.isAccepting = true;
    await pressControl('Unlock');
  }

  it('offers only Unlock after a cold start', async () => {
    await restartApp(app);

    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
  });

  it('stays on after a reinstall that keeps the keychain', async () => {
    await restartApp(app, async () => {
      app.services.storage.values.clear();
      await (await SessionManager.open(app.services)).signIn(1996);
    });

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  });

  it('covers the app in the app switcher', async () => {
    await changeAppState('inactive');

    expect(screen.queryByText('Settings')).toBeNull();
    expect(app.services.screenLock.isSwitcherProtected).toBe(true);
  });

  it('hides an open dialog', async () => {
    await pressControl(/Let AI help/, 'switch');

    await returnAfterOneHour(app);

    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
  });

  if (Platform.OS === 'ios') {
    it('is drawn in the overlay above native sheets', async () => {
      await returnAfterOneHour(app);

      const overlay = within(screen.UNSAFE_getByType(FullWindowOverlay));
      expect(overlay.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
    });
  }

  it('dismisses the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await returnAfterOneHour(app);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('keeps unsaved text', async () => {
    await openScreen('Feedback');
    await enterText('Your message', 'Half a sentence');

    await returnAfterOneHour(app);
    await unlockApp();

    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Half a sentence');
  });

  it('opens on Check-in after a reminder launched the app', async () => {
    await restartApp(app, () => (app.services.notifications.hasLaunchTap = true));

    await unlockApp();

    expect(navigationRef.getCurrentRoute()?.name).toBe('CheckIn');
  });
});
