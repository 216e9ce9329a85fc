import { SessionManager } from '@/features/account/SessionManager';
import { ApiStandIn } from '@test/api';
import { createTestServices } from '@test/createTestServices';

import { AppLock, GRACE_PERIOD_MS } from '../AppLock';

async function createLock({ isEnabled = true, isUnlocked = true } = {}) {
  const services = createTestServices(new ApiStandIn());
  const { clock, screenLock } = services;
  const session = await SessionManager.open(services);
  await session.signIn(1996);
  await session.setAppLockEnabled(isEnabled);
  const appLock = new AppLock(services, session);
  if (isUnlocked) await appLock.requestUnlock();

  function advanceClock(durationMs: number) {
    clock.now = new Date(clock.now.getTime() + durationMs);
  }

  return { appLock, screenLock, session, advanceClock };
}

it.each([true, false])('starts with isLocked equal to the preference (%s)', async (isEnabled) => {
  const { appLock } = await createLock({ isEnabled, isUnlocked: false });

  expect(appLock.state.getState().isLocked).toBe(isEnabled);
});

it.each([
  ['stays unlocked within the grace period', 'background', GRACE_PERIOD_MS, false],
  ['locks after the grace period', 'background', GRACE_PERIOD_MS + 1, true],
  ['locks when the clock was set back', 'background', -1, true],
  ['stays unlocked under a system prompt', 'inactive', GRACE_PERIOD_MS + 1, false],
] as const)('%s', async (_behavior, status, durationMs, expected) => {
  const { appLock, advanceClock } = await createLock();

  appLock.handleAppStateChange(status);
  advanceClock(durationMs);
  appLock.handleAppStateChange('active');

  expect(appLock.state.getState().isLocked).toBe(expected);
});

it('does not lock again after a slow entry on Android’s passcode screen', async () => {
  const { appLock, screenLock, advanceClock } = await createLock({ isUnlocked: false });
  screenLock.authenticateOwner.mockImplementationOnce(async () => {
    appLock.handleAppStateChange('background');
    advanceClock(GRACE_PERIOD_MS * 2);
    return true;
  });

  await appLock.requestUnlock();
  appLock.handleAppStateChange('active');

  expect(appLock.state.getState().isLocked).toBe(false);
});

it('stays locked when the prompt rejects', async () => {
  const { appLock, screenLock } = await createLock({ isUnlocked: false });
  screenLock.authenticateOwner.mockRejectedValueOnce(new Error('No activity.'));

  await appLock.requestUnlock();

  expect(appLock.state.getState().isLocked).toBe(true);
});

it('opens one prompt for concurrent requests', async () => {
  const { appLock, screenLock } = await createLock({ isUnlocked: false });

  await Promise.all([appLock.requestUnlock(), appLock.requestUnlock()]);

  expect(screenLock.authenticateOwner).toHaveBeenCalledTimes(1);
});

it('unlocks on a phone whose passcode was removed', async () => {
  const { appLock, screenLock } = await createLock({ isUnlocked: false });
  screenLock.unlockMethod = 'none';

  await appLock.requestUnlock();

  expect(appLock.state.getState().isLocked).toBe(false);
});

it.each([true, false])(
  'keeps the preference (%s) when the prompt is refused',
  async (isEnabled) => {
    const { appLock, screenLock, session } = await createLock({ isEnabled });
    screenLock.isAccepting = false;

    await appLock.setEnabled(!isEnabled);

    expect(session.state.getState().isAppLockEnabled).toBe(isEnabled);
  },
);

it.each([
  { isEnabled: false, isAccepting: false, expected: true },
  { isEnabled: true, isAccepting: true, expected: true },
  { isEnabled: true, isAccepting: false, expected: false },
])('reauthenticates: %j', async ({ isEnabled, isAccepting, expected }) => {
  const { appLock, screenLock } = await createLock({ isEnabled });
  screenLock.isAccepting = isAccepting;

  expect(await appLock.reauthenticateOwner()).toBe(expected);
});
