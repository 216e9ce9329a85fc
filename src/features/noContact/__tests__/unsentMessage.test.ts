import { openDevice } from '@test/openDevice';

import {
  applyMessageOutcome,
  createMessageRecordIds,
  getUnsentMessage,
  type MessageOutcome,
  storeUnsentMessage,
} from '../unsentMessage';

const LONG_TEXT = 'a'.repeat(281);

async function writeMessage(text: string) {
  const device = await openDevice();
  const message = { ...createMessageRecordIds(), text };
  await storeUnsentMessage(device.localData, text);
  const applyOutcome = (outcome: MessageOutcome) =>
    applyMessageOutcome(device, message, outcome, device.services.clock);
  return { ...device, applyOutcome };
}

it('keeps a message as an entry', async () => {
  const { records, applyOutcome } = await writeMessage('I miss you.');

  await applyOutcome('keep');

  expect(records.listRecords('entry')).toMatchObject([{ data: { text: 'I miss you.' } }]);
});

it('buries a message of 280 code points as a label', async () => {
  const label = '💔'.repeat(280);
  const { records, applyOutcome } = await writeMessage(label);

  await applyOutcome('bury');

  expect(records.listRecords('buriedItem')).toMatchObject([{ data: { label, entryId: null } }]);
});

it('buries a longer message whole, as an entry', async () => {
  const { records, applyOutcome } = await writeMessage(LONG_TEXT);

  await applyOutcome('bury');

  const [item] = records.listRecords('buriedItem');
  expect(records.getRecord('entry', item!.data.entryId!)?.data.text).toBe(LONG_TEXT);
});

it('leaves nothing of a discarded message on the phone', async () => {
  const { services, applyOutcome } = await writeMessage('I miss you.');

  await applyOutcome('discard');

  expect(services.storage.dumpContents()).not.toContain('I miss you.');
});

it.each(['keep', 'bury'] as const)('keeps the message when "%s" fails', async (outcome) => {
  const { services, localData, applyOutcome } = await writeMessage('I miss you.');
  services.storage.isFull = true;

  await expect(applyOutcome(outcome)).rejects.toThrow();

  expect(getUnsentMessage(localData)).toBe('I miss you.');
});

it('creates no second entry or item when a half-finished burial is retried', async () => {
  const { records, localData, applyOutcome } = await writeMessage(LONG_TEXT);
  const removeItem = jest.spyOn(localData, 'removeItem').mockRejectedValue(new Error('I/O error.'));
  await expect(applyOutcome('bury')).rejects.toThrow();
  removeItem.mockRestore();

  await applyOutcome('bury');

  expect(records.listRecords('entry')).toHaveLength(1);
  expect(records.listRecords('buriedItem')).toHaveLength(1);
});
