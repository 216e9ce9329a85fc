import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { DEFAULT_PLAN, type PlanChanges } from '@/features/noContact/plan';
import { navigationRef } from '@/navigation/navigationRef';
import { writeFromOtherDevice } from '@test/records';
import {
  enterText,
  openScreen,
  pressControl,
  pressControls,
  pressHardwareBack,
  renderApp,
  restartApp,
} from '@test/renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

function renderWithPlan(plan: PlanChanges) {
  return renderApp({
    prepare: ({ api }) => {
      const data = { ...DEFAULT_PLAN, ...plan, id: api.profile.id, localDate: '2026-12-27' };
      writeFromOtherDevice(api, { type: 'noContactPlan', data });
    },
  });
}

async function writeMessage(text: string) {
  const app = await renderApp();
  await openScreen('UnsentMessage');
  await enterText('Unsent message', text);
  return app;
}

describe('the pause', () => {
  it('starts one tap from Home', async () => {
    await renderApp();

    await pressControl(/About to text them/);

    expect(screen.getByText(/An urge rises/)).toBeOnTheScreen();
  });

  it('prevents the automatic screen lock', async () => {
    await renderApp();
    jest.mocked(useKeepAwake).mockClear();

    await openScreen('BeforeYouText');

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('can be skipped', async () => {
    await renderApp();
    await openScreen('BeforeYouText');

    await pressControl('Skip');

    expect(screen.getByText('There is no hurry.')).toBeOnTheScreen();
  });
});

describe('an unsent message', () => {
  it('survives a restart', async () => {
    const app = await writeMessage('Are you awake?');

    await restartApp(app);
    await openScreen('UnsentMessage');

    expect(screen.getByLabelText('Unsent message')).toHaveDisplayValue('Are you awake?');
  });

  it('says by how much it is too long', async () => {
    await writeMessage('a'.repeat(10_002));

    await pressControl('Done');

    expect(screen.getByText('That is 2 characters too long.')).toBeOnTheScreen();
  });

  it('asks before leaving when it could not be stored', async () => {
    const { services } = await writeMessage('Are you');
    services.storage.isFull = true;
    await enterText('Unsent message', 'Are you awake?');

    await pressControl('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it.each([
    ['kept', [/Keep it in my journal/]],
    ['buried', [/Bury it/]],
    ['discarded', [/Discard it/, /Discard message/]],
  ])('opens the Support sheet for a risk phrase when it is %s', async (_name, buttonNames) => {
    await writeMessage('I want to kill myself');
    await pressControl('Done');

    await pressControls(...buttonNames);

    expect(navigationRef.getCurrentRoute()?.name).toBe('Support');
  });
});

describe('reasons', () => {
  it('syncs a new reason', async () => {
    const { api } = await renderApp();
    await openScreen('Reasons');
    await pressControl('Add a reason');
    await enterText('Your reason', 'I was always waiting.');

    await pressControl('Save reason');

    expect(api.records.listChanges()).toMatchObject([
      { record: { reasons: ['I was always waiting.'] } },
    ]);
  });

  it('removes one reason and keeps the others', async () => {
    const { api } = await renderWithPlan({ reasons: ['First', 'Second'] });
    await openScreen('Reasons');
    await pressControl(/First/);

    await pressControl('Remove reason');
    await pressControl('Remove');

    expect(api.records.listChanges()).toMatchObject([{ record: { reasons: ['Second'] } }]);
  });

  it('waits for the first download before offering to add one', async () => {
    await renderApp({ prepare: ({ services }) => services.connectivity.setOnline(false) });

    await openScreen('Reasons');

    expect(screen.getByText('Still on its way.')).toBeOnTheScreen();
  });
});

describe('the counter', () => {
  it('is off by default', async () => {
    await renderApp();

    await openScreen('NoContactCounter');

    expect(screen.getByRole('switch', { name: /Count my days/ })).not.toBeChecked();
  });

  it('shows its count on Home', async () => {
    await renderWithPlan({ startDate: '2026-12-27' });

    expect(screen.getByText('12 days of space')).toBeOnTheScreen();
  });

  it('counts from a start date that the user picks', async () => {
    await renderApp();
    await openScreen('NoContactCounter');
    await pressControl(/Count my days/, 'switch');
    await pressControl(/Start date/);

    await enterText('Start date', '2027-01-02T00:00');

    expect(screen.getByLabelText('6 days of space')).toBeOnTheScreen();
  });

  it('shows the longest run after a reset', async () => {
    await renderWithPlan({ startDate: '2026-12-27' });
    await openScreen('NoContactCounter');

    await pressControl(/Begin again/);
    await pressControl('Begin today');

    expect(screen.getByLabelText('0 days of space')).toBeOnTheScreen();
    expect(screen.getByText('Longest run: 12 days')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  it("returns from the outcomes to the message on Android's Back", async () => {
    await writeMessage('I miss you.');
    await pressControl('Done');

    await pressHardwareBack();

    expect(screen.getByLabelText('Unsent message')).toHaveDisplayValue('I miss you.');
  });
}
