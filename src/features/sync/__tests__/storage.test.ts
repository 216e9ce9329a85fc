import { DRAFTS } from '@/features/journal/drafts';
import { deleteEntry } from '@/features/journal/entries';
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

describe('with a corrupt record and a full disk', () => {
  async function restartWithFullDisk() {
    const [corruptEntry, intactEntry] = [buildEntry(), buildEntry()];
    const device = await openSyncedDevice(corruptEntry, intactEntry);
    overwriteValue(device, corruptEntry.data.id, '{');
    device.services.storage.isFull = true;
    jest.spyOn(device.services.storage, 'multiRemove').mockRejectedValueOnce(new Error('Full'));
    return { device: await restartDevice(device), corruptId: corruptEntry.data.id, intactEntry };
  }

  it('opens the other records', async () => {
    const { device, intactEntry } = await restartWithFullDisk();

    expect(device.records.listRecords('entry')).toMatchObject([intactEntry]);
  });

  it('downloads the record once there is space', async () => {
    const { device, corruptId } = await restartWithFullDisk();
    device.services.storage.isFull = false;

    await device.syncEngine.requestSync();

    expect(device.records.getRecord('entry', corruptId)).toBeDefined();
  });

  it('syncs an edit of the downloaded record after another restart', async () => {
    const { device, corruptId } = await restartWithFullDisk();
    device.services.storage.isFull = false;
    await device.syncEngine.requestSync();
    const { records, syncEngine, api } = await restartDevice(device);

    await records.updateRecord('entry', corruptId, () => ({ text: 'edited' }));
    await syncEngine.requestSync();

    expect(api.records.listChanges().at(-1)).toMatchObject({ record: { text: 'edited' } });
  });
});

describe('quarantined text', () => {
  const CORRUPT_VALUE = '{"text":"private words';

  async function openWithQuarantinedValue(keyPrefix: string) {
    const entry = buildEntry();
    const { id } = entry.data;
    const device = await openSyncedDevice(entry);
    await device.localData.setItem(DRAFTS, id, { ...entry.data, entryId: id, baseRevision: 1 });
    overwriteValue(device, `${keyPrefix}:${id}`, CORRUPT_VALUE);
    const restartedDevice = await restartDevice(device);
    await restartedDevice.syncEngine.requestSync();
    return { device: restartedDevice, id };
  }

  it('is kept while its entry exists', async () => {
    const { device } = await openWithQuarantinedValue('record');

    expect(device.services.storage.dumpContents()).toContain('private words');
  });

  it.each(['record', 'drafts'])('from a %s key is erased with its entry', async (keyPrefix) => {
    const { device, id } = await openWithQuarantinedValue(keyPrefix);

    await deleteEntry(device, id);

    expect(device.services.storage.dumpContents()).not.toContain('private words');
  });

  it('from an earlier launch is erased when another device deletes its entry', async () => {
    const { device, id } = await openWithQuarantinedValue('record');
    const { api, syncEngine, services } = await restartDevice(device);
    api.records.deleteRecord('entry', id, '2027-01-08');

    await syncEngine.requestSync();

    expect(services.storage.dumpContents()).not.toContain('private words');
  });
});

it('writes nothing when it opens an intact store', async () => {
  const entry = buildEntry();
  const device = await openSyncedDevice(entry, buildEntry());
  await deleteEntry(device, entry.data.id);
  await device.syncEngine.requestSync();
  const multiSet = jest.spyOn(device.services.storage, 'multiSet');
  const multiRemove = jest.spyOn(device.services.storage, 'multiRemove');

  await restartDevice(device);

  expect([...multiSet.mock.calls, ...multiRemove.mock.calls]).toEqual([]);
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

it('refuses removals after it is closed', async () => {
  const device = await openDevice();
  const { data } = buildEntry();
  await device.localData.setItem(DRAFTS, data.id, {
    ...data,
    entryId: data.id,
    baseRevision: null,
  });
  await device.close();

  await expect(device.localData.removeItem(DRAFTS, data.id)).rejects.toThrow('closed');
});
