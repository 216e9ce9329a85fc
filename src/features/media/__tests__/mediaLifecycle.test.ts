import { DraftEditor } from '@/features/editor/DraftEditor';
import { openDraft } from '@/features/editor/openDraft';
import { DRAFTS } from '@/features/journal/drafts';
import { deleteEntry } from '@/features/journal/entries';
import {
  openMediaDevice,
  restartDevice,
  saveDraftAsEntry,
  saveEntryWithMedia,
  syncDevice,
} from '@test/media';
import { buildEntry, writeFromOtherDevice } from '@test/records';

async function openDeviceWithPhoto() {
  const device = await openMediaDevice();
  const saved = await saveEntryWithMedia(device, 'photo');
  await syncDevice(device);
  return { device, ...saved };
}

it('downloads a file from another phone once', async () => {
  const { device, media } = await openDeviceWithPhoto();
  const { mediaFiles, services } = await openMediaDevice(device.api);

  await Promise.all([mediaFiles.loadUri(media), mediaFiles.loadUri(media)]);
  await mediaFiles.loadUri(media);

  expect(device.api.listRequests('GET /media/:id')).toHaveLength(1);
  expect(services.files.contents).toEqual(device.services.files.contents);
});

it('erases the media of a deleted entry', async () => {
  const { device, media, entryId } = await openDeviceWithPhoto();

  await deleteEntry(device, entryId);

  expect(device.services.storage.dumpContents()).not.toContain(media.id);
  expect(device.services.files.contents.size).toBe(0);
});

it('erases the media of an entry that another phone deleted', async () => {
  const { device, media, entryId } = await openDeviceWithPhoto();
  device.api.records.deleteRecord('entry', entryId, '2027-01-08');

  await syncDevice(device);

  expect(device.services.storage.dumpContents()).not.toContain(media.id);
  expect(device.services.files.contents.size).toBe(0);
});

it('finishes an interrupted cascade at the next launch', async () => {
  const { device, media, entryId } = await openDeviceWithPhoto();
  const { storage, files } = device.services;
  jest.spyOn(storage, 'multiRemove').mockRejectedValueOnce(new Error('Interrupted.'));
  jest.spyOn(files, 'deleteFile').mockRejectedValueOnce(new Error('Interrupted.'));
  await deleteEntry(device, entryId);

  await (await restartDevice(device)).mediaFiles.deleteOrphanedFiles();

  expect(storage.dumpContents()).not.toContain(media.id);
  expect(files.contents.size).toBe(0);
});

it('keeps the files when the key-value store has been reset', async () => {
  const { device } = await openDeviceWithPhoto();
  device.services.storage.values.clear();

  await (await restartDevice(device)).mediaFiles.deleteOrphanedFiles();

  expect(device.services.files.contents.size).toBe(1);
});

it('keeps a new capture that nothing refers to yet', async () => {
  const { mediaFiles, services } = await restartDevice((await openDeviceWithPhoto()).device);
  const photo = await mediaFiles.importCapture('photo', 'file:///cache/capture');

  await mediaFiles.deleteOrphanedFiles();

  expect(services.files.contents.has(mediaFiles.getPath(photo))).toBe(true);
});

it('opens the store without listing the files', async () => {
  const { device } = await openDeviceWithPhoto();
  const listFiles = jest.spyOn(device.services.files, 'listFiles');

  await restartDevice(device);

  expect(listFiles).not.toHaveBeenCalled();
});

it('keeps the draft of an edit to an entry that has only media', async () => {
  const device = await openMediaDevice();
  const { entryId } = await saveEntryWithMedia(device, 'photo', { text: '' });
  const editor = new DraftEditor(device, device.services.clock, openDraft(device, entryId));
  editor.values.setState({ tags: ['anger'] });

  await editor.saveDraft();

  expect(openDraft(device, entryId).initialValues.tags).toEqual(['anger']);
});

it('moves only unsent media to a conflict copy', async () => {
  const { device, media: uploadedPhoto, entryId } = await openDeviceWithPhoto();
  device.services.connectivity.setOnline(false);
  const { media: newPhoto } = await saveEntryWithMedia(device, 'photo', { entryId, text: 'Mine.' });
  writeFromOtherDevice(device.api, buildEntry({ id: entryId, text: 'Theirs.' }));

  await syncDevice(device);

  const copy = device.records.listRecords('entry').find((entry) => entry.conflictSource)!;
  expect(device.records.listRecords('media')).toMatchObject([
    { data: { id: uploadedPhoto.id, entryId } },
    { data: { id: newPhoto.id, entryId: copy.data.id }, syncState: 'synced' },
  ]);
});

it.each([
  { entryState: 'pending', isOnline: false },
  { entryState: 'synced', isOnline: true },
])(
  'keeps an unsent note as a draft when another phone deletes its $entryState entry',
  async ({ isOnline }) => {
    const device = await openMediaDevice();
    const entryId = await saveDraftAsEntry(device, {});
    await syncDevice(device);
    device.uploads.stop();
    device.services.connectivity.setOnline(isOnline);
    const { media } = await saveEntryWithMedia(device, 'voice', { entryId });
    await device.transcriptions.requestRun();
    await device.syncEngine.requestSync();
    device.api.records.deleteRecord('entry', entryId, '2027-01-08');

    await syncDevice(device);

    const drafts = [...device.localData.getItems(DRAFTS).values()];
    expect(drafts).toMatchObject([{ addedMedia: [{ id: media.id }] }]);
    expect(device.services.files.contents.size).toBe(1);
  },
);
