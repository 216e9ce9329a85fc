import { randomUUID } from 'node:crypto';

import type { RecordData } from '@/features/sync/records';
import { openDevice } from '@test/openDevice';
import { buildEntry } from '@test/records';
import { addReflectionRoute } from '@test/reflections';

import { requestReflection } from '../requestReflection';

async function prepareDevice(fields: Partial<RecordData<'entry'>> = {}) {
  const device = await openDevice();
  const entry = buildEntry(fields);
  device.services.connectivity.setOnline(false);
  await device.records.saveRecord(entry);
  device.services.connectivity.setOnline(true);
  return {
    ...device,
    ...addReflectionRoute(device.api),
    entryId: entry.data.id,
    sendRequest: () => requestReflection(device, device.apiClient, entry.data.id),
    listBodies: () => device.api.listRequestBodies('POST /reflections'),
  };
}

function throwNetworkError(): never {
  throw new Error('The connection was lost.');
}

it('syncs a pending entry before the request', async () => {
  const { records, sendRequest } = await prepareDevice();

  await sendRequest();

  expect(records.listRecords('reflection')).toHaveLength(1);
});

it('sends nothing when the entry cannot sync', async () => {
  const { api, route, sendRequest } = await prepareDevice();
  api.routes['PUT /entries/:id'] = throwNetworkError;

  await expect(sendRequest()).rejects.toThrow('is not synced');

  expect(route).not.toHaveBeenCalled();
});

it('sends only the speech that did not fit into the text', async () => {
  const { entryId, sendRequest, listBodies } = await prepareDevice({
    text: 'Typed words.',
    transcript: 'Deleted speech.\n\nOverflow speech.',
    noteTranscripts: [
      { mediaId: randomUUID(), text: 'Deleted speech.', isOverflow: false },
      { mediaId: randomUUID(), text: 'Overflow speech.', isOverflow: true },
    ],
  });

  await sendRequest();

  expect(listBodies()).toEqual([
    { id: expect.any(String), entryId, text: 'Typed words.', transcript: 'Overflow speech.' },
  ]);
});

it('pulls a reflection whose response was lost instead of requesting another', async () => {
  const { records, route, createReflection, sendRequest } = await prepareDevice();
  route.mockImplementationOnce((request) => {
    createReflection(request);
    return throwNetworkError();
  });
  await expect(sendRequest()).rejects.toThrow();

  await sendRequest();

  expect(route).toHaveBeenCalledTimes(1);
  expect(records.listRecords('reflection')).toHaveLength(1);
});

it('repeats the id of a request that the server may still be processing', async () => {
  const { route, sendRequest, listBodies } = await prepareDevice();
  route.mockImplementationOnce(throwNetworkError);
  await expect(sendRequest()).rejects.toThrow();

  await sendRequest();

  const [firstBody, secondBody] = listBodies();
  expect(secondBody).toEqual(firstBody);
});

it('removes the reflection with its entry', async () => {
  const { records, entryId, sendRequest } = await prepareDevice();
  await sendRequest();

  await records.deleteRecord(entryId);

  expect(records.listRecords('reflection')).toEqual([]);
});
