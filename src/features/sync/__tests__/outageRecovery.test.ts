import { StandInError } from '@test/api';
import { openDevice } from '@test/openDevice';
import { buildEntry } from '@test/records';

const PUT_ENTRY = 'PUT /entries/:id';
const OUTAGE_DURATION_MS = 70_000;

afterEach(() => jest.useRealTimers());

it.each([
  ['the API is stopped', new Error('Connection refused')],
  ['the database is stopped', new StandInError(503, 'service_unavailable')],
])('retries with backoff while %s, and syncs when it returns', async (_outage, error) => {
  const { api, records, syncEngine } = await openDevice();
  jest.useFakeTimers({ now: 0 });
  const putEntry = api.routes[PUT_ENTRY]!;
  const attemptTimesSec: number[] = [];
  api.routes[PUT_ENTRY] = (request) => {
    attemptTimesSec.push(Math.round(Date.now() / 1000));
    if (Date.now() < OUTAGE_DURATION_MS) throw error;
    return putEntry(request);
  };
  await records.saveRecord(buildEntry({ text: 'Written during the outage.' }));
  void syncEngine.requestSync();

  await jest.advanceTimersByTimeAsync(2 * OUTAGE_DURATION_MS);

  expect(attemptTimesSec).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  expect(api.records.listChanges()).toMatchObject([
    { record: { text: 'Written during the outage.' } },
  ]);
  expect(records.listRecords('entry')).toMatchObject([{ syncState: 'synced' }]);
});
