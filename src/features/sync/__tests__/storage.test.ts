import { ApiStandIn } from '@test/api';
import { openDevice, type TestDevice } from '@test/openDevice';
import { buildEntry } from '@test/records';

import { toPendingRecord } from '../records';

function overwriteValue({ services }: TestDevice, keySuffix: string, value: string) {
  const key = [...services.storage.values.keys()].find((name) => name.endsWith(keySuffix))!;
  services.storage.values.set(key, value);
}

async function restartDevice(device: TestDevice) {
  await device.close();
  return openDevice(device.api, device.services);
}

async function openSyncedDevice(...entries: ReturnType<typeof buildEntry>[]) {
  const device = await openDevice();
  for (const entry of entries) await device.records.saveRecord(entry);
  await device.syncEngine.requestSync();
  return device;
}

it.each(['{"type":"entry","da', 'null', '{"type":"entry"}'])(
  'opens the other records when one is stored as %s',
  async (corruptValue) => {
    const [corruptEntry, intactEntry] = [buildEntry(), buildEntry()];
    const device = await openSyncedDevice(corruptEntry, intactEntry);
    overwriteValue(device, corruptEntry.data.id, corruptValue);

    const { records } = await restartDevice(device);

    expect(records.listRecords('entry')).toMatchObject([intactEntry]);
  },
);

it('syncs an edit of a corrupt record after restoring it from the server', async () => {
  const entry = buildEntry();
  const device = await openSyncedDevice(entry);
  overwriteValue(device, entry.data.id, '{');
  const { records, syncEngine, api } = await restartDevice(device);
  await syncEngine.requestSync();

  await records.updateRecord('entry', entry.data.id, () => ({ text: 'edited' }));
  await syncEngine.requestSync();

  expect(api.records.listChanges()).toMatchObject([{ record: { text: 'edited' } }]);
});

it('reads a large store in batches', async () => {
  const device = await openDevice();
  const entries = Array.from({ length: 450 }, () => toPendingRecord(buildEntry(), undefined));
  await device.records.writeRecords(() => entries);
  const multiGet = jest.spyOn(device.services.storage, 'multiGet');

  const { records } = await restartDevice(device);

  expect(records.listRecords('entry')).toEqual(entries);
  expect(multiGet).toHaveBeenCalledTimes(3);
});

it('restores an emptied store from the server', async () => {
  const entry = buildEntry();
  const device = await openSyncedDevice(entry);
  device.services.storage.values.clear();
  const { records, syncEngine } = await restartDevice(device);

  await syncEngine.requestSync();

  expect(records.listRecords('entry')).toMatchObject([entry]);
});

it('keeps the stored version when the disk is full', async () => {
  const entry = buildEntry();
  const { records, services } = await openSyncedDevice(entry);
  services.storage.isFull = true;

  const save = records.saveRecord(buildEntry({ id: entry.data.id, text: 'edited' }));

  await expect(save).rejects.toThrow('full');
  expect(records.listRecords('entry')).toMatchObject([entry]);
});

it('refuses a store that a newer build wrote', async () => {
  const device = await openDevice();
  overwriteValue(device, 'schemaVersion', '2');

  await expect(restartDevice(device)).rejects.toThrow('schemaVersion is 2');
});

it('hides one user’s records from another user of the phone', async () => {
  const { services } = await openSyncedDevice(buildEntry());

  const { records } = await openDevice(new ApiStandIn({ id: 'second-user' }), services);

  expect(records.listRecords('entry')).toEqual([]);
});

it('refuses writes after it is closed', async () => {
  const device = await openDevice();
  await device.close();

  await expect(device.records.saveRecord(buildEntry())).rejects.toThrow('closed');
});
