import { openDevice, type TestDevice } from '@test/openDevice';

import { cancelAllReminders, NEUTRAL_REMINDER_TEXT, scheduleReminders } from '../scheduleReminders';

let device: TestDevice;

beforeEach(async () => {
  device = await openDevice();
  setClock('2027-01-08T12:00Z');
});

function setClock(instant: string, timeZone = 'UTC') {
  device.services.clock.now = new Date(instant);
  device.services.clock.timeZone = timeZone;
}

function scheduleAt(time: string | null, hasNeutralWording = false) {
  return scheduleReminders(device.services, device.localData, { time, hasNeutralWording });
}

/** The pending delivery times in UTC, to the minute. */
function listDeliveryTimes() {
  return device.services.notifications.schedule.map(({ deliveryTimeMs }) =>
    new Date(deliveryTimeMs).toISOString().slice(0, 16),
  );
}

function listDistinctTexts() {
  return [...new Set(device.services.notifications.schedule.map(({ body }) => body))];
}

it('schedules one reminder on each of the next 60 days', async () => {
  await scheduleAt('20:30');

  expect(listDeliveryTimes()).toEqual(
    Array.from({ length: 60 }, (_, index) =>
      new Date(Date.UTC(2027, 0, 8 + index, 20, 30)).toISOString().slice(0, 16),
    ),
  );
});

it.each(['00:00', '09:00', '12:00'])('starts tomorrow when %s is not ahead', async (time) => {
  await scheduleAt(time);

  expect(listDeliveryTimes()[0]).toBe(`2027-01-09T${time}`);
});

it('rotates through all 60 notes', async () => {
  await scheduleAt('20:30');

  expect(listDistinctTexts()).toHaveLength(60);
});

it('shows no note with neutral wording', async () => {
  await scheduleAt('20:30', true);

  expect(listDistinctTexts()).toEqual([NEUTRAL_REMINDER_TEXT]);
});

it('moves today’s reminder when the time changes before its delivery', async () => {
  await scheduleAt('13:00');

  await scheduleAt('22:00');

  expect(listDeliveryTimes()[0]).toBe('2027-01-08T22:00');
});

describe('after today’s delivery', () => {
  beforeEach(async () => {
    await scheduleAt('13:00');
    setClock('2027-01-08T14:00Z');
  });

  it('skips today when the time changes, however often', async () => {
    await scheduleAt('21:00');
    await scheduleAt('22:00');

    expect(listDeliveryTimes()[0]).toBe('2027-01-09T22:00');
  });

  it('skips today when reminders are turned off and on', async () => {
    await scheduleAt(null);
    await scheduleAt('22:00');

    expect(listDeliveryTimes()[0]).toBe('2027-01-09T22:00');
  });

  it('skips today after a restart', async () => {
    await device.close();
    device = await openDevice(device.api, device.services);

    await scheduleAt('22:00');

    expect(listDeliveryTimes()[0]).toBe('2027-01-09T22:00');
  });

  it('skips today when a flight west repeats the chosen time', async () => {
    setClock('2027-01-08T14:00Z', 'America/Los_Angeles');

    await scheduleAt('13:00');

    expect(listDeliveryTimes()[0]).toBe('2027-01-09T21:00');
  });

  it('skips the day on which it arrived after a flight east', async () => {
    // The delivery was at 02:00 on 9 January in Auckland.
    setClock('2027-01-08T14:00Z', 'Pacific/Auckland');

    await scheduleAt('13:00');

    expect(listDeliveryTimes()[0]).toBe('2027-01-10T00:00');
  });
});

it('does not count a cancelled reminder as delivered', async () => {
  await scheduleAt('13:00');
  await scheduleAt(null);
  setClock('2027-01-08T14:00Z');

  await scheduleAt('22:00');

  expect(listDeliveryTimes()[0]).toBe('2027-01-08T22:00');
});

it.each([
  ['keeps the local time', '2027-03-27', '20:30', ['03-27T19:30', '03-28T18:30', '03-29T18:30']],
  ['delays a skipped time', '2027-03-27', '02:30', ['03-27T01:30', '03-28T01:30', '03-29T00:30']],
  [
    'uses a repeated time once',
    '2027-10-30',
    '02:30',
    ['10-30T00:30', '10-31T00:30', '11-01T01:30'],
  ],
])('%s across a daylight saving change', async (_behavior, date, time, expected) => {
  setClock(`${date}T00:00Z`, 'Europe/Berlin');

  await scheduleAt(time);

  expect(listDeliveryTimes().slice(0, 3)).toEqual(expected.map((suffix) => `2027-${suffix}`));
});

it('cancels a schedule that is still being written', async () => {
  await Promise.all([scheduleAt('20:30'), cancelAllReminders(device.services)]);

  expect(listDeliveryTimes()).toEqual([]);
});

it('schedules nothing once the user’s data is closed', async () => {
  await device.close();

  await expect(scheduleAt('20:30')).rejects.toThrow();

  expect(listDeliveryTimes()).toEqual([]);
});
