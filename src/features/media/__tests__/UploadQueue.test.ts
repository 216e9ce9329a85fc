import { StandInError } from '@test/api';
import { openMediaDevice, restartDevice, saveEntryWithMedia, syncDevice } from '@test/media';
import type { TestDevice } from '@test/openDevice';
import { failNextRequest, failRoute } from '@test/routeFailures';

const ALL_RETRIES_MS = 120_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function listUploadStates({ records }: TestDevice) {
  return records.listRecords('media').map((record) => record.syncState);
}

it('marks an upload as failed after five retries', async () => {
  const device = await openMediaDevice();
  failRoute(device.api, 'POST /media', new StandInError(503, 'media_storage_unavailable'));

  await saveEntryWithMedia(device, 'photo');
  await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);

  expect(device.api.listRequests('POST /media')).toHaveLength(6);
  expect(listUploadStates(device)).toEqual(['rejected']);
});

it('doubles the delay between retries', async () => {
  const device = await openMediaDevice();
  failRoute(device.api, 'POST /media');

  await saveEntryWithMedia(device, 'photo');
  await jest.advanceTimersByTimeAsync(1000 + 2000 + 3999);

  expect(device.api.listRequests('POST /media')).toHaveLength(3);
});

it('completes a failed upload when the user retries', async () => {
  const device = await openMediaDevice();
  const restoreRoute = failRoute(device.api, 'POST /media');
  const { entryId } = await saveEntryWithMedia(device, 'photo');
  await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);
  restoreRoute();

  await device.uploads.retryUploads(entryId);
  await syncDevice(device);

  expect(listUploadStates(device)).toEqual(['synced']);
});

it('does not retry a file that the server refuses', async () => {
  const device = await openMediaDevice();
  failRoute(device.api, 'POST /media', new StandInError(409, 'storage_quota_exceeded'));

  await saveEntryWithMedia(device, 'photo');
  await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);

  expect(device.api.listRequests('POST /media')).toHaveLength(1);
  expect(device.records.listRecords('media')).toMatchObject([
    { syncState: 'rejected', rejectionCode: 'storage_quota_exceeded' },
  ]);
});

it('uses no retry when the network drops during an upload', async () => {
  const device = await openMediaDevice();
  device.api.routes['POST /media'] = () => {
    device.services.connectivity.setOnline(false);
    throw new Error('The device is offline.');
  };
  await saveEntryWithMedia(device, 'photo');

  for (let dropCount = 0; dropCount < 10; dropCount += 1) await syncDevice(device);

  expect(device.api.listRequests('POST /media').length).toBeGreaterThan(6);
  expect(listUploadStates(device)).toEqual(['pending']);
});

it('sends nothing until the entry has synced', async () => {
  const device = await openMediaDevice();
  failRoute(device.api, 'PUT /entries/:id');

  await saveEntryWithMedia(device, 'photo');
  await jest.advanceTimersByTimeAsync(ALL_RETRIES_MS);

  expect(device.api.listRequests('POST /media')).toEqual([]);
});

it('resumes after a restart', async () => {
  const device = await openMediaDevice();
  device.services.connectivity.setOnline(false);
  await saveEntryWithMedia(device, 'photo');

  const restartedDevice = await restartDevice(device);
  await syncDevice(restartedDevice);

  expect(listUploadStates(restartedDevice)).toEqual(['synced']);
});

it('deletes a replaced photo before it uploads the new one', async () => {
  const device = await openMediaDevice();
  const { media, entryId } = await saveEntryWithMedia(device, 'photo');
  await syncDevice(device);

  await saveEntryWithMedia(device, 'photo', { entryId, removedMediaIds: [media.id] });
  await syncDevice(device);

  const routes = device.api.requests.map(({ route }) => route);
  expect(routes.filter((route) => route.includes('/media'))).toEqual([
    'POST /media',
    'DELETE /media/:id',
    'POST /media',
  ]);
});

it('uploads again after the server is restored from a backup', async () => {
  const device = await openMediaDevice();
  await saveEntryWithMedia(device, 'photo');
  await syncDevice(device);
  failNextRequest(device.api, 'GET /changes', new StandInError(409, 'sync_epoch_changed'));
  jest.spyOn(device.api.records, 'listChanges').mockReturnValue([]);

  await syncDevice(device);

  expect(device.api.listRequests('POST /media')).toHaveLength(2);
});
