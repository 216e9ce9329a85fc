import { DRAFTS } from '@/features/journal/drafts';
import { saveEntry } from '@/features/journal/entries';
import { StandInError } from '@test/api';
import { openDevice, type TestDevice } from '@test/openDevice';
import { buildCheckIn, buildEntry, writeFromOtherDevice } from '@test/records';
import { dropNextResponse, failRoute, interceptNextResponse } from '@test/routeFailures';

const PUT_ENTRY = 'PUT /entries/:id';

function listLocalTexts({ records }: TestDevice) {
  return records
    .listRecords('entry')
    .map(({ data }) => data.text)
    .sort();
}

function listServerTexts({ api }: TestDevice) {
  return api.records
    .listChanges()
    .flatMap((change) => (change.type === 'entry' ? [change.record.text] : []))
    .sort();
}

/** An offline device that holds one synced entry. */
async function openOfflineDevice() {
  const device = await openDevice();
  const entry = buildEntry({ text: 'original' });
  await device.records.saveRecord(entry);
  await device.syncEngine.requestSync();
  device.services.connectivity.setOnline(false);
  return { device, id: entry.data.id };
}

function reconnectDevice({ services, syncEngine }: TestDevice) {
  services.connectivity.setOnline(true);
  return syncEngine.requestSync();
}

describe('pushing', () => {
  it('sends a record that was pending when the app closed', async () => {
    const { device, id } = await openOfflineDevice();
    await device.records.saveRecord(buildEntry({ id, text: 'edited' }));
    await device.close();

    await reconnectDevice(await openDevice(device.api, device.services));

    expect(listServerTexts(device)).toEqual(['edited']);
  });

  it('keeps the date of a Monday entry that syncs on Wednesday', async () => {
    const { device } = await openOfflineDevice();
    const entry = buildEntry({ localDate: '2027-01-04' });
    await device.records.saveRecord(entry);
    device.services.clock.now = new Date(2027, 0, 6);

    await reconnectDevice(device);

    expect(device.records.getRecord('entry', entry.data.id)).toMatchObject({
      syncState: 'synced',
      data: { localDate: '2027-01-04' },
    });
  });

  it('creates no duplicate after a lost response', async () => {
    const device = await openDevice();
    dropNextResponse(device.api, PUT_ENTRY);
    await device.records.saveRecord(buildEntry({ text: 'once' }));
    await device.syncEngine.requestSync();

    await device.syncEngine.requestSync();

    expect(device.api.listRequests(PUT_ENTRY)).toHaveLength(2);
    expect(listServerTexts(device)).toEqual(['once']);
  });

  it('sends an edit that was made while a request was in flight', async () => {
    const { device, id } = await openOfflineDevice();
    await device.records.saveRecord(buildEntry({ id, text: 'first edit' }));
    interceptNextResponse(device.api, PUT_ENTRY, () =>
      device.records.saveRecord(buildEntry({ id, text: 'second edit' })),
    );

    await reconnectDevice(device);

    expect(listServerTexts(device)).toEqual(['second edit']);
  });

  it.each([
    [422, 'rejected'],
    [500, 'pending'],
  ])(
    'syncs the other records when one gets a %i, and leaves that one %s',
    async (status, expectedState) => {
      const { device, id } = await openOfflineDevice();
      const putEntry = device.api.routes[PUT_ENTRY]!;
      device.api.routes[PUT_ENTRY] = (request) => {
        if (request.id === id) throw new StandInError(status, 'failure');
        return putEntry(request);
      };
      await device.records.saveRecord(buildEntry({ id, text: 'failing' }));
      await device.records.saveRecord(buildEntry({ text: 'accepted' }));

      await reconnectDevice(device);

      expect(device.records.listRecords('entry')).toMatchObject([
        { syncState: expectedState, data: { text: 'failing' } },
        { syncState: 'synced', data: { text: 'accepted' } },
      ]);
    },
  );
});

describe('a rejected record', () => {
  const PUT_CHECK_IN = 'PUT /check-ins/:id';

  async function restartAfterRejection() {
    const device = await openDevice();
    const restoreRoute = failRoute(device.api, PUT_CHECK_IN, new StandInError(422, 'failure'));
    await device.records.saveRecord(buildCheckIn());
    await device.syncEngine.requestSync();
    await device.close();
    return { device: await openDevice(device.api, device.services), restoreRoute };
  }

  it('is sent again at the next launch', async () => {
    const { device, restoreRoute } = await restartAfterRejection();
    restoreRoute();

    await device.syncEngine.requestSync();

    expect(device.records.listRecords('checkIn')).toMatchObject([{ syncState: 'synced' }]);
  });

  it('is sent only once per launch', async () => {
    const { device } = await restartAfterRejection();

    await device.syncEngine.requestSync();
    await device.syncEngine.requestSync();

    expect(device.api.listRequests(PUT_CHECK_IN)).toHaveLength(2);
  });
});

describe('pulling', () => {
  it('waits two minutes for a page', async () => {
    const { apiClient, syncEngine } = await openDevice();
    const sendGet = jest.spyOn(apiClient, 'get');

    await syncEngine.requestSync();

    expect(sendGet.mock.lastCall?.[1]?.timeout).toBe(120_000);
  });

  it('downloads every page', async () => {
    const device = await openDevice();
    for (let index = 0; index < 450; index += 1) writeFromOtherDevice(device.api, buildEntry());

    await device.syncEngine.requestSync();

    expect(device.records.listRecords('entry')).toHaveLength(450);
  });

  it('downloads changes while the server fails on a pending record', async () => {
    const { device, id } = await openOfflineDevice();
    await device.records.saveRecord(buildEntry({ id, text: 'failing' }));
    writeFromOtherDevice(device.api, buildEntry({ text: 'remote' }));
    failRoute(device.api, PUT_ENTRY, new StandInError(500, 'failure'));

    await reconnectDevice(device);

    expect(listLocalTexts(device)).toEqual(['failing', 'remote']);
  });

  it('erases the text of an entry that another device deleted', async () => {
    const { device, id } = await openOfflineDevice();
    device.api.records.deleteRecord('entry', id, '2027-01-08');

    await reconnectDevice(device);

    expect(device.services.storage.dumpContents()).not.toContain('original');
  });
});

describe('conflicts', () => {
  it('keeps both texts when two devices edit an entry', async () => {
    const { device, id } = await openOfflineDevice();
    await device.records.saveRecord(buildEntry({ id, text: 'local' }));
    writeFromOtherDevice(device.api, buildEntry({ id, text: 'remote' }));

    await reconnectDevice(device);

    expect(listLocalTexts(device)).toEqual(['local', 'remote']);
    expect(listServerTexts(device)).toEqual(['local', 'remote']);
  });

  it('saves an open editor into the copy that a conflict made of its text', async () => {
    const { device, id } = await openOfflineDevice();
    await device.records.saveRecord(buildEntry({ id, text: 'local' }));
    const baseRevision = device.records.getRecord('entry', id)!.revision;
    writeFromOtherDevice(device.api, buildEntry({ id, text: 'remote' }));
    await reconnectDevice(device);

    const draft = { entryId: id, text: 'local, continued', tags: [], baseRevision };
    await saveEntry(device, draft, device.services.clock);
    await device.syncEngine.requestSync();

    expect(listServerTexts(device)).toEqual(['local, continued', 'remote']);
  });

  it('lets the last write win when only the tags differ', async () => {
    const { device, id } = await openOfflineDevice();
    await device.records.saveRecord(buildEntry({ id, text: 'original', tags: ['anger'] }));
    writeFromOtherDevice(device.api, buildEntry({ id, text: 'original', tags: ['guilt'] }));

    await reconnectDevice(device);

    expect(device.api.records.listChanges()).toMatchObject([{ record: { tags: ['anger'] } }]);
  });

  it('keeps an unsynced edit as a draft when another device deleted the entry', async () => {
    const { device, id } = await openOfflineDevice();
    await device.records.saveRecord(buildEntry({ id, text: 'unsynced' }));
    device.api.records.deleteRecord('entry', id, '2027-01-08');

    await reconnectDevice(device);

    expect([...device.localData.getItems(DRAFTS).values()]).toMatchObject([{ text: 'unsynced' }]);
    expect(listLocalTexts(device)).toEqual([]);
  });
});
