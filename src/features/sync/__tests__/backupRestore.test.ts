import { DRAFTS } from '@/features/journal/drafts';
import { type PlanChanges, savePlan } from '@/features/noContact/plan';
import { openDevice, type TestDevice } from '@test/openDevice';
import { buildEntry } from '@test/records';

const ENTRY = buildEntry({ text: 'original' });

async function syncDevices(...devices: TestDevice[]) {
  for (const device of devices) await device.syncEngine.requestSync();
}

/** The pull that follows the epoch change fails, so the next run pushes every requeued record. */
async function syncWithInterruptedPull(device: TestDevice) {
  const getChanges = device.api.routes['GET /changes']!;
  device.api.routes['GET /changes'] = jest
    .fn(getChanges)
    .mockImplementationOnce(getChanges)
    .mockImplementationOnce(() => Promise.reject(new Error('The connection was reset.')));
  await syncDevices(device, device);
}

async function editEntry(device: TestDevice, text: string) {
  await device.records.updateRecord('entry', ENTRY.data.id, () => ({ text }));
  await syncDevices(device);
}

async function editPlan(device: TestDevice, changes: PlanChanges) {
  await savePlan(device, device.api.profile.id, '2027-01-08', () => changes);
  await syncDevices(device);
}

function listTexts({ records }: TestDevice) {
  return records
    .listRecords('entry')
    .map(({ data }) => data.text)
    .sort();
}

function getPlan({ records }: TestDevice) {
  return records.listRecords('noContactPlan')[0]?.data;
}

/** Two devices that hold one entry and a plan. `staleDevice` pulls only when a test syncs it. */
async function openDevices() {
  const activeDevice = await openDevice();
  await activeDevice.records.saveRecord(ENTRY);
  await syncDevices(activeDevice);
  await editPlan(activeDevice, { reasons: ['First'] });
  const staleDevice = await openDevice(activeDevice.api);
  await syncDevices(staleDevice);
  return { activeDevice, staleDevice, table: activeDevice.api.records };
}

describe.each([
  ['pulls', syncDevices],
  ['pushes', syncWithInterruptedPull],
])('when the backup is newer than a device that %s first', (_operation, syncStaleDevice) => {
  it('makes no copy of an entry’s old text', async () => {
    const { activeDevice, staleDevice, table } = await openDevices();
    await editEntry(activeDevice, 'edited');
    table.restoreBackup(table.createBackup());

    await syncStaleDevice(staleDevice);

    expect(listTexts(staleDevice)).toEqual(['edited']);
  });

  it('makes no draft of a deleted entry', async () => {
    const { staleDevice, table } = await openDevices();
    table.deleteRecord('entry', ENTRY.data.id, ENTRY.data.localDate);
    table.restoreBackup(table.createBackup());

    await syncStaleDevice(staleDevice);

    expect(staleDevice.services.storage.dumpContents()).not.toContain('original');
  });

  it('takes the newer reasons', async () => {
    const { activeDevice, staleDevice, table } = await openDevices();
    await editPlan(activeDevice, { reasons: ['Reworded'] });
    table.restoreBackup(table.createBackup());

    await syncStaleDevice(staleDevice);

    expect(getPlan(staleDevice)?.reasons).toEqual(['Reworded']);
  });
});

describe('when the backup lacks the edits of one device', () => {
  async function restoreOlderBackup() {
    const devices = await openDevices();
    const backup = devices.table.createBackup();
    await editEntry(devices.activeDevice, 'edited');
    await editPlan(devices.activeDevice, { reasons: ['First', 'Second'], startDate: '2027-01-08' });
    devices.table.restoreBackup(backup, new Date('2027-01-08T12:00:00Z'));
    return { ...devices, backup };
  }

  it('keeps only the edited text if the stale device syncs first', async () => {
    const { activeDevice, staleDevice } = await restoreOlderBackup();

    await syncDevices(staleDevice, activeDevice, staleDevice);

    expect(listTexts(staleDevice)).toEqual(['edited']);
  });

  it('keeps both texts if the old one is uploaded again first', async () => {
    const { activeDevice, staleDevice } = await restoreOlderBackup();
    await syncWithInterruptedPull(staleDevice);

    await syncDevices(activeDevice);

    expect(listTexts(activeDevice)).toEqual(['edited', 'original']);
  });

  it('keeps the edited text if the old one is uploaded after a second restore', async () => {
    const { activeDevice, staleDevice, table, backup } = await restoreOlderBackup();
    await syncDevices(activeDevice);
    table.restoreBackup(backup, new Date('2027-01-08T12:01:00Z'));
    await syncWithInterruptedPull(staleDevice);

    await syncDevices(activeDevice);

    expect(listTexts(activeDevice)).toContain('edited');
  });

  it('keeps the added reason if the old plan is uploaded again first', async () => {
    const { activeDevice, staleDevice } = await restoreOlderBackup();
    await syncWithInterruptedPull(staleDevice);

    await syncDevices(activeDevice, staleDevice);

    expect(getPlan(staleDevice)?.reasons).toEqual(['First', 'Second']);
  });

  it('keeps the edited plan if the stale device syncs last', async () => {
    const { activeDevice, staleDevice } = await restoreOlderBackup();
    const expectedPlan = getPlan(activeDevice);

    await syncDevices(activeDevice, staleDevice, activeDevice);

    expect(getPlan(activeDevice)).toEqual(expectedPlan);
  });
});

it('deletes an entry again that the backup brought back', async () => {
  const { activeDevice, staleDevice, table } = await openDevices();
  const backup = table.createBackup();
  await activeDevice.records.deleteRecord(ENTRY.data.id);
  await syncDevices(activeDevice);
  table.restoreBackup(backup);

  await syncDevices(activeDevice, staleDevice);

  expect([...listTexts(activeDevice), ...listTexts(staleDevice)]).toEqual([]);
});

it('keeps an edit of a requeued entry as a draft when the entry was deleted', async () => {
  const { staleDevice, table } = await openDevices();
  const { api, records, localData } = staleDevice;
  table.deleteRecord('entry', ENTRY.data.id, ENTRY.data.localDate);
  table.restoreBackup(table.createBackup());
  const getChanges = api.routes['GET /changes']!;
  api.routes['GET /changes'] = async (request) => {
    const isRequeued = request.params.cursor === undefined;
    if (isRequeued)
      await records.updateRecord('entry', ENTRY.data.id, () => ({ text: 'unsynced' }));
    return getChanges(request);
  };

  await syncDevices(staleDevice);

  expect([...localData.getItems(DRAFTS).values()]).toMatchObject([{ text: 'unsynced' }]);
});
