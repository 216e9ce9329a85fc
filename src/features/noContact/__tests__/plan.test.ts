import { openDevice, type TestDevice } from '@test/openDevice';

import {
  countStreakDays,
  DEFAULT_PLAN,
  type PlanChanges,
  restartCounter,
  savePlan,
  stopCounter,
  upsertReason,
} from '../plan';

const TODAY = '2027-01-08';
const PLAN = { reasons: ['First', 'Second'], startDate: '2026-12-27', longestStreakDays: 5 };

function addReason(device: TestDevice, text: string) {
  return savePlan(device, device.api.profile.id, TODAY, (plan) => upsertReason(plan, text));
}

describe('the counter', () => {
  it('counts calendar days since the start date', () => {
    expect(countStreakDays(PLAN, TODAY)).toBe(12);
  });

  it('reads 0 when the start date is after today', () => {
    expect(countStreakDays({ ...PLAN, startDate: '2027-01-09' }, TODAY)).toBe(0);
  });

  it('records the ended streak on a reset when it is the longest', () => {
    expect(restartCounter(PLAN, TODAY)).toEqual({ startDate: TODAY, longestStreakDays: 12 });
  });

  it('keeps an earlier, longer streak on a reset', () => {
    expect(restartCounter({ ...PLAN, longestStreakDays: 40 }, TODAY).longestStreakDays).toBe(40);
  });

  it('keeps the longest streak when it is turned off', () => {
    expect(stopCounter(PLAN, TODAY)).toEqual({ startDate: null, longestStreakDays: 12 });
  });
});

describe('reasons', () => {
  it('trims a new reason', () => {
    expect(upsertReason(DEFAULT_PLAN, ' First\n').reasons).toEqual(['First']);
  });

  it('keeps an edited reason at its index', () => {
    expect(upsertReason(PLAN, 'Edited', 'First').reasons).toEqual(['Edited', 'Second']);
  });

  it('adds no duplicate', () => {
    expect(upsertReason(PLAN, 'First').reasons).toEqual(PLAN.reasons);
  });
});

describe('on a second phone', () => {
  async function openSecondDevice() {
    const firstDevice = await openDevice();
    await firstDevice.syncEngine.requestSync();
    await addReason(firstDevice, 'First');
    await firstDevice.syncEngine.requestSync();
    return openDevice(firstDevice.api);
  }

  it('refuses to create a plan before the first download', async () => {
    const device = await openSecondDevice();

    await expect(addReason(device, 'Second')).rejects.toThrow('restoreProgress');
  });

  it('adds to the account’s reasons after the first download', async () => {
    const device = await openSecondDevice();
    await device.syncEngine.requestSync();

    await addReason(device, 'Second');
    await device.syncEngine.requestSync();

    expect(device.api.records.listChanges()).toMatchObject([
      { record: { reasons: ['First', 'Second'] } },
    ]);
  });
});

describe('after two phones change the plan', () => {
  async function syncConflictingChanges(firstChanges: PlanChanges, secondChanges: PlanChanges) {
    const firstDevice = await openDevice();
    const { api } = firstDevice;
    const secondDevice = await openDevice(api);
    await firstDevice.syncEngine.requestSync();
    await secondDevice.syncEngine.requestSync();
    await savePlan(firstDevice, api.profile.id, TODAY, () => firstChanges);
    await firstDevice.syncEngine.requestSync();
    await savePlan(secondDevice, api.profile.id, TODAY, () => secondChanges);
    await secondDevice.syncEngine.requestSync();
    return api.records.listChanges()[0]?.record;
  }

  it('keeps the reasons of both', async () => {
    const plan = await syncConflictingChanges(
      { reasons: ['Shared', 'First'] },
      { reasons: ['Shared', 'Second'] },
    );

    expect(plan).toMatchObject({ reasons: ['Shared', 'First', 'Second'] });
  });

  it('keeps the longer streak', async () => {
    const plan = await syncConflictingChanges({ longestStreakDays: 9 }, { longestStreakDays: 2 });

    expect(plan).toMatchObject({ longestStreakDays: 9 });
  });

  it('takes the start date of the last write', async () => {
    const plan = await syncConflictingChanges({ startDate: TODAY }, { startDate: '2027-01-01' });

    expect(plan).toMatchObject({ startDate: '2027-01-01' });
  });
});
