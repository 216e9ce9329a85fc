import { DraftEditor } from '@/features/editor/DraftEditor';
import { openDraft } from '@/features/editor/openDraft';
import {
  openMediaDevice,
  restartDevice,
  saveDraftAsEntry,
  saveEntryWithMedia,
  SPOKEN_WORDS,
  syncDevice,
} from '@test/media';
import type { TestDevice } from '@test/openDevice';

import { getOverflowTranscript } from '../transcripts';

async function saveNoteOffline(text = 'Typed.') {
  const device = await openMediaDevice();
  device.services.connectivity.setOnline(false);
  return { device, ...(await saveEntryWithMedia(device, 'voice', { text })) };
}

function getEntry({ records }: TestDevice) {
  return records.listRecords('entry')[0]!.data;
}

function openEditor(device: TestDevice, entryId?: string) {
  return new DraftEditor(device, device.services.clock, openDraft(device, entryId));
}

it('appends the transcript of a note saved offline exactly once', async () => {
  const { device } = await saveNoteOffline();

  await syncDevice(device);
  const restartedDevice = await restartDevice(device);
  await syncDevice(restartedDevice);

  expect(getEntry(restartedDevice)).toMatchObject({
    text: `Typed.\n\n${SPOKEN_WORDS}`,
    transcript: SPOKEN_WORDS,
  });
  expect(device.api.listRequests('POST /transcribe')).toHaveLength(1);
});

it('does not transcribe a note that another phone recorded', async () => {
  const { device } = await saveNoteOffline();
  device.transcriptions.stop();
  await syncDevice(device);
  const otherDevice = await openMediaDevice(device.api);

  await syncDevice(otherDevice);
  await otherDevice.transcriptions.requestRun();

  expect(otherDevice.records.listRecords('media')).toHaveLength(1);
  expect(device.api.listRequests('POST /transcribe')).toEqual([]);
});

it('adds nothing for silence', async () => {
  const { device } = await saveNoteOffline();
  device.api.routes['POST /transcribe'] = () => ({ transcript: '' });

  await syncDevice(device);

  expect(getEntry(device)).toMatchObject({ text: 'Typed.', transcript: null });
});

it('keeps speech that does not fit whole, outside the text', async () => {
  const text = 'a'.repeat(9990);
  const { device } = await saveNoteOffline(text);

  await syncDevice(device);

  expect(getEntry(device)).toMatchObject({ text, transcript: SPOKEN_WORDS });
  expect(getOverflowTranscript(getEntry(device))).toBe(SPOKEN_WORDS);
});

it('does not bring back transcribed words that the user deleted', async () => {
  const { device, entryId } = await saveNoteOffline();
  await syncDevice(device);

  await saveDraftAsEntry(device, { entryId, text: 'Rewritten.' });
  await syncDevice(device);

  expect(getEntry(device).text).toBe('Rewritten.');
  expect(getOverflowTranscript(getEntry(device))).toBeNull();
});

it('restores a transcript that a stale save overwrote, without sending the audio again', async () => {
  const { device, entryId } = await saveNoteOffline();
  await syncDevice(device);

  await saveDraftAsEntry(device, { entryId, text: 'Stale.', noteTranscripts: [] });
  await syncDevice(device);

  expect(getEntry(device).text).toBe(`Stale.\n\n${SPOKEN_WORDS}`);
  expect(device.api.listRequests('POST /transcribe')).toHaveLength(1);
});

it('transcribes the note of a closed draft into that draft', async () => {
  const device = await openMediaDevice();
  await openEditor(device).addAttachment(await device.mediaFiles.importCapture('voice', 'note'));

  await syncDevice(device);

  expect(openDraft(device).initialValues.text).toBe(SPOKEN_WORDS);
});

it('gives the transcript to both an entry and the draft that edits it', async () => {
  const { device, entryId } = await saveNoteOffline();
  const editor = openEditor(device, entryId);
  editor.values.setState({ text: 'Edited.' });
  await editor.saveDraft();

  await syncDevice(device);

  expect(getEntry(device).text).toBe(`Typed.\n\n${SPOKEN_WORDS}`);
  expect(openDraft(device, entryId).initialValues.text).toBe(`Edited.\n\n${SPOKEN_WORDS}`);
});

it('drops the transcript of a note that was removed while it was being sent', async () => {
  const { device, media, entryId } = await saveNoteOffline();
  device.api.routes['POST /transcribe'] = async () => {
    await saveDraftAsEntry(device, { entryId, removedMediaIds: [media.id] });
    return { transcript: SPOKEN_WORDS };
  };

  await syncDevice(device);

  expect(getEntry(device)).toMatchObject({ text: 'Typed.', transcript: null });
});
