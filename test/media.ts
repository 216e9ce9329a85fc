import { randomUUID } from 'node:crypto';

import type { Draft } from '@/features/journal/drafts';
import { saveEntry } from '@/features/journal/entries';
import type { MediaKind } from '@/services/api';

import { ApiStandIn } from './api';
import type { TestServices } from './createTestServices';
import { openDevice, type TestDevice } from './openDevice';

export const SPOKEN_WORDS = 'I said this aloud.';

/** Adds the media and transcription routes to `api`. */
export function addMediaRoutes(api = new ApiStandIn()) {
  const files = new Map<string, Blob>();
  api.routes['POST /media'] = ({ body }) => {
    // `body` is a FormData, which iterates over its parts.
    const { file, ...fields } = Object.fromEntries(body as Iterable<[string, unknown]>);
    if (!(file instanceof Blob)) throw new Error('The form part "file" is not a Blob.');
    const id = String(fields.id);
    files.set(id, file);
    const media = { entryId: null, buriedItemId: null, ...fields, durationSec: 3, waveform: [] };
    const syncFields = { baseRevision: null, deviceId: 'server', editVersion: 1 };
    return api.records.putRecord('media', id, { ...media, ...syncFields });
  };
  api.routes['GET /media/:id'] = ({ id }) => files.get(id)!.arrayBuffer();
  api.routes['POST /transcribe'] = () => ({ transcript: SPOKEN_WORDS });
  return api;
}

/** Like `openDevice`, with the upload and transcription queues running. */
export async function openMediaDevice(api = addMediaRoutes(), services?: TestServices) {
  const device = await openDevice(api, services);
  device.uploads.start();
  device.transcriptions.start();
  return device;
}

export async function restartDevice(device: TestDevice) {
  await device.close();
  return openMediaDevice(device.api, device.services);
}

/** Goes online and waits until sync and both queues are idle. */
export async function syncDevice(device: TestDevice) {
  device.services.connectivity.setOnline(true);
  await device.transcriptions.requestRun();
  await device.syncEngine.requestSync();
  await device.uploads.requestRun();
}

export function saveDraftAsEntry(device: TestDevice, fields: Partial<Draft>) {
  const { entryId = randomUUID() } = fields;
  const entry = device.records.getRecord('entry', entryId);
  const baseRevision = entry?.revision ?? null;
  const draft = { text: 'Typed.', tags: [], ...entry?.data, entryId, baseRevision, ...fields };
  return saveEntry(device, draft, device.services.clock);
}

/** Captures one photo or voice note, and saves it with a new or existing entry. */
export async function saveEntryWithMedia(
  device: TestDevice,
  kind: MediaKind,
  fields: Partial<Draft> = {},
) {
  const media = await device.mediaFiles.importCapture(kind, 'file:///cache/capture');
  const entryId = await saveDraftAsEntry(device, { addedMedia: [media], ...fields });
  return { media, entryId };
}
