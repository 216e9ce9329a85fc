import { randomBytes, randomUUID } from 'node:crypto';

import { strFromU8, unzipSync } from 'fflate';

import { DRAFTS } from '@/features/journal/drafts';
import { storeUnsentMessage } from '@/features/noContact/unsentMessage';
import { addAccountRoutes } from '@test/accounts';
import { openMediaDevice, saveEntryWithMedia, syncDevice } from '@test/media';
import type { TestDevice } from '@test/openDevice';
import { buildCheckIn, buildEntry, writeFromOtherDevice } from '@test/records';
import { failRoute } from '@test/routeFailures';

import { type ExportData, getArchivePath } from '../exportData';
import { writeExport } from '../writeExport';

let device: TestDevice;

beforeEach(async () => {
  device = await openMediaDevice();
  addAccountRoutes(device.api);
});

async function exportDevice(userData = device, signal = new AbortController().signal) {
  const { services, apiClient, api } = userData;
  const options = { services, api: apiClient, userData, profile: api.profile, signal };
  const { fileName } = await writeExport({ ...options, onProgress: jest.fn() });
  const chunks = services.sharing.archives.get(fileName)!;
  const files = unzipSync(Uint8Array.from(Buffer.concat(chunks)));
  const data: ExportData = JSON.parse(strFromU8(files['data.json']!));
  return { chunks, files, data, journal: strFromU8(files['journal.html']!) };
}

it('pulls the records of other devices first', async () => {
  writeFromOtherDevice(device.api, buildEntry({ text: 'From my tablet 🌹' }));

  const { data, journal } = await exportDevice();

  expect(data).toMatchObject({ omissions: [], records: { entry: [{ syncState: 'synced' }] } });
  expect(journal).toContain('From my tablet 🌹');
});

it('escapes markup in the journal', async () => {
  await device.records.saveRecord(buildEntry({ text: '<script>alert(1)</script>' }));

  expect((await exportDevice()).journal).toContain('&#60;script&#62;alert(1)&#60;/script&#62;');
});

it('labels the mood of a check-in in the journal', async () => {
  await device.records.saveRecord(buildCheckIn({ mood: 1 }));

  expect((await exportDevice()).journal).toContain('Mood: Shattered');
});

it('includes what only this phone has', async () => {
  device.services.connectivity.setOnline(false);
  const media = await device.mediaFiles.importCapture('voice', 'file:///cache/note');
  const entryId = randomUUID();
  const draft = { ...buildEntry({ text: 'A draft.' }).data, entryId, baseRevision: null };
  await device.localData.setItem(DRAFTS, entryId, { ...draft, addedMedia: [media] });
  await device.records.saveRecord(buildEntry());
  await storeUnsentMessage(device.localData, 'Are you awake?');

  const { data, files } = await exportDevice();

  expect(data).toMatchObject({
    records: { entry: [{ syncState: 'pending' }] },
    drafts: [{ text: 'A draft.' }],
    unsentMessage: 'Are you awake?',
  });
  expect(strFromU8(files[getArchivePath(media)]!)).toBe('file:///cache/note');
});

it('lists what is missing offline in both text files', async () => {
  const { media } = await saveEntryWithMedia(device, 'photo');
  await syncDevice(device);
  const secondDevice = await openMediaDevice(device.api);
  await syncDevice(secondDevice);
  secondDevice.services.connectivity.setOnline(false);

  const { data, journal } = await exportDevice(secondDevice);

  expect(data.missingMediaIds).toEqual([media.id]);
  expect(data.omissions).toEqual([
    expect.stringContaining('backup'),
    expect.stringContaining('stories'),
    '1 photo',
  ]);
  for (const omission of data.omissions) expect(journal).toContain(omission);
});

it('reports a failed pull', async () => {
  failRoute(device.api, 'GET /changes');

  expect((await exportDevice()).data.omissions).toEqual([expect.stringContaining('backup')]);
});

it('writes a long journal in bounded chunks', async () => {
  const texts = Array.from({ length: 100 }, () => randomBytes(5000).toString('hex'));
  for (const text of texts) writeFromOtherDevice(device.api, buildEntry({ text }));

  const { chunks, data } = await exportDevice();

  expect(data.records.entry.map((entry) => entry.text)).toEqual(texts);
  expect(Math.max(...chunks.map((chunk) => chunk.length))).toBeLessThan(100_000);
});

it('rejects when the disk is full', async () => {
  jest.spyOn(device.services.sharing, 'createArchive').mockReturnValue({
    writeBytes: () => {
      throw new Error('The disk is full.');
    },
    close: jest.fn(),
  });

  await expect(exportDevice()).rejects.toThrow('The disk is full.');
});

it('leaves no file after an abort', async () => {
  const controller = new AbortController();
  const result = exportDevice(device, controller.signal);

  controller.abort();

  await expect(result).rejects.toThrow('aborted');
  expect(device.services.sharing.archives.size).toBe(0);
});
