import { setImmediate as flushPromises } from 'node:timers/promises';

import fc from 'fast-check';

import { deleteEntry } from '@/features/journal/entries';
import { ApiStandIn } from '@test/api';
import { closeDevices } from '@test/openDevice';

import { SimulatedDevice } from './SimulatedDevice';

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 100);
const SEED = 20270108;
const LONG_RUN_TIMEOUT_MS = 3_600_000;

const ACTION_WEIGHTS = {
  save: 6,
  openEditor: 2,
  delete: 1,
  deliverPacket: 5,
  deliverPackets: 5,
  dropPacket: 3,
  disconnect: 1,
  reconnect: 4,
  restart: 1,
};
const PACKET_BURST_SIZE = 8;

interface Step {
  action: keyof typeof ACTION_WEIGHTS;
  deviceIndex: number;
  entryIndex: number;
}

const stepArbitrary = fc.record<Step>({
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
      // `Object.entries` widens the keys to `string`.
      arbitrary: fc.constant(action as Step['action']),
      weight,
    })),
  ),
  deviceIndex: fc.nat(1),
  entryIndex: fc.nat(2),
});

function listServerEntries(api: ApiStandIn) {
  return api.records
    .listChanges()
    .flatMap((change) => (change.type === 'entry' ? [change.record] : []));
}

/** Runs `steps` on two devices, then lets both sync. Each save appends a unique token to a text. */
async function simulateSteps(steps: Step[]) {
  const api = new ApiStandIn();
  const devices = [new SimulatedDevice(api), new SimulatedDevice(api)];
  const savedTokens: string[] = [];
  const deletedTexts: string[] = [];

  // Deletion is final for an id, so it also takes the version that the server holds by then.
  const deleteOnServer = api.routes['DELETE /entries/:id']!;
  api.routes['DELETE /entries/:id'] = (request) => {
    deletedTexts.push(listServerEntries(api).find(({ id }) => id === request.id)?.text ?? '');
    return deleteOnServer(request);
  };

  const actions: Record<Step['action'], (device: SimulatedDevice, entryIndex: number) => unknown> =
    {
      save: (device, entryIndex) => {
        const token = `[${savedTokens.length}]`;
        savedTokens.push(token);
        return device.appendToken(token, entryIndex);
      },
      openEditor: (device, entryIndex) => device.openEditor(entryIndex),
      delete: async (device, entryIndex) => {
        const entry = device.listEntries()[entryIndex];
        if (!entry) return;
        deletedTexts.push(entry.data.text);
        await deleteEntry(device.userData, entry.data.id);
      },
      deliverPacket: (device) => device.releasePacket(true),
      deliverPackets: async (device) => {
        for (let count = 0; count < PACKET_BURST_SIZE; count += 1) {
          device.releasePacket(true);
          await flushPromises();
        }
      },
      dropPacket: (device) => device.releasePacket(false),
      disconnect: (device) => device.setOnline(false),
      reconnect: (device) => device.setOnline(true),
      restart: (device) => device.userData.close().then(() => device.launchApp()),
    };

  for (const device of devices) await device.launchApp();
  for (const { action, deviceIndex, entryIndex } of steps) {
    await actions[action](devices[deviceIndex]!, entryIndex);
    await flushPromises();
  }
  for (const device of devices) device.restoreNetwork();
  await flushPromises();
  for (const device of [...devices, ...devices]) await device.userData.syncEngine.requestSync();
  await closeDevices();

  return { devices, savedTokens, deletedTexts, serverEntries: listServerEntries(api) };
}

type Outcome = Awaited<ReturnType<typeof simulateSteps>>;

function testProperty(name: string, checkOutcome: (outcome: Outcome) => void) {
  const sequences = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
  const property = fc.asyncProperty(sequences, (steps) => simulateSteps(steps).then(checkOutcome));
  it(name, () => fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT }), LONG_RUN_TIMEOUT_MS);
}

// A retry happens only when a step requests one, which keeps each sequence repeatable.
jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

testProperty('every saved text stays in an entry or a draft until it is deleted', (outcome) => {
  const knownText = [
    ...outcome.serverEntries.map((entry) => entry.text),
    ...outcome.devices.flatMap((device) => device.listDraftTexts()),
    ...outcome.deletedTexts,
  ].join();

  expect(outcome.savedTokens.filter((token) => !knownText.includes(token))).toEqual([]);
});

// After a real conflict each version ends in a token that the other lacks.
testProperty('no entry repeats another entry or an earlier version of it', ({ serverEntries }) => {
  const duplicates = serverEntries.filter((entry) =>
    serverEntries.some((other) => other !== entry && other.text.startsWith(entry.text)),
  );

  expect(duplicates).toEqual([]);
});

testProperty('both devices converge on the server’s entries', ({ devices, serverEntries }) => {
  const expectedEntries = serverEntries.map(({ id, text }) => [id, text, 'synced']).sort();

  for (const device of devices) {
    const entries = device
      .listEntries()
      .map(({ data, syncState }) => [data.id, data.text, syncState]);
    expect(entries.sort()).toEqual(expectedEntries);
  }
});
