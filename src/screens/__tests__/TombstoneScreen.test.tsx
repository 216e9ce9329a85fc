import { screen, waitFor } from '@testing-library/react-native';
import * as Reanimated from 'react-native-reanimated';

import {
  buildBuriedItem,
  buildCheckIn,
  buildEntry,
  type SeedRecord,
  writeFromOtherDevice,
} from '@test/records';
import {
  enterText,
  flushUpdates,
  openScreen,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
  type TestApp,
} from '@test/renderApp';

const GROWTH_MESSAGE = 'Your stone has grown.';
const TWO_ACTIVE_DAYS = ['2027-01-01', '2027-01-02'].map((localDate) =>
  buildCheckIn({ localDate }),
);
const ENTRY = buildEntry({ text: 'I kept the key.', localDate: '2027-01-03' });
const ENTRY_ITEM = buildBuriedItem({ label: 'I kept the key.', entryId: ENTRY.data.id });

async function openTombstone(records: SeedRecord[] = []) {
  const app = await renderApp({ records });
  await pressControl('Tombstone', 'tab');
  return app;
}

async function buryLabel(label: string) {
  await pressControl('Bury something');
  await enterText('Words for the stone', label);
  await pressControl('Bury it');
}

async function removeItem(label: RegExp) {
  await pressControl(label);
  await pressControl('Remove for good');
  await pressControl('Remove');
}

async function reconnectDevice(app: TestApp) {
  await setOnline(app, false);
  await setOnline(app, true);
}

function dumpStoredData({ api, services }: TestApp) {
  return services.storage.dumpContents() + JSON.stringify(api.records.listChanges());
}

describe('burying', () => {
  // Reanimated's mock completes an animation at once. These tests need one that is still playing.
  let timingSpy: jest.SpyInstance;
  beforeEach(() => {
    timingSpy = jest.spyOn(Reanimated, 'withTiming').mockImplementation((value) => value);
  });
  afterEach(() => timingSpy.mockRestore());

  it('stores the item before the animation ends', async () => {
    const { services } = await openTombstone();

    await buryLabel('our song');

    expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
    expect(services.storage.dumpContents()).toContain('our song');
  });

  it('ends the animation on Skip', async () => {
    await openTombstone();
    await buryLabel('our song');

    await pressControl('Skip');

    expect(screen.getByRole('button', { name: 'Bury something' })).toBeOnTheScreen();
  });

  it('shows the Support sheet instead of the animation for a flagged label', async () => {
    const { services } = await openTombstone();

    await buryLabel('I want to kill myself');

    expect(screen.getByText('Your words are saved')).toBeOnTheScreen();
    expect(screen.queryByText('Skip', { includeHiddenElements: true })).toBeNull();
    expect(services.storage.dumpContents()).toContain('I want to kill myself');
  });

  it('accepts a label of 280 emoji', async () => {
    await openTombstone();

    await buryLabel('💔'.repeat(280));

    expect(screen.getByText('Laid to rest · 1')).toBeOnTheScreen();
  });

  it.each([
    ['blank', ' \n ', 'Give it a few words first.'],
    ['281-character', 'a'.repeat(281), 'That is 1 character too long.'],
  ])('refuses a %s label', async (_, label, expectedMessage) => {
    await openTombstone();

    await buryLabel(label);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the label on screen when storage is full', async () => {
    const { services } = await openTombstone();
    services.storage.isFull = true;

    await buryLabel('our song');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('our song')).toBeOnTheScreen();
  });

  it('asks before discarding a typed label', async () => {
    await renderApp();
    await openScreen('Bury', {});
    await enterText('Words for the stone', 'I miss you');

    await pressControl('Close');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('a buried item', () => {
  it('leaves the device and the server when it is removed', async () => {
    const app = await openTombstone([buildBuriedItem({ label: 'our song' })]);

    await removeItem(/our song/);

    await waitFor(() => expect(dumpStoredData(app)).not.toContain('our song'));
  });

  it('returns its entry to the Journal when it is brought back', async () => {
    await openTombstone([ENTRY, ENTRY_ITEM]);
    await pressControl(/I kept the key/);

    await pressControl('Bring it back');

    expect(screen.queryByTestId('buried-item')).toBeNull();
    await pressControl('Journal', 'tab');
    expect(screen.getByText('I kept the key.')).toBeOnTheScreen();
  });

  it('leaves no excerpt when its entry is deleted', async () => {
    const app = await openTombstone([ENTRY, ENTRY_ITEM]);
    await pressControl(/I kept the key/);
    await pressControl('Read the entry');

    await pressControl('Delete entry');
    await pressControl('Delete');

    await waitFor(() => expect(dumpStoredData(app)).not.toContain('I kept the key'));
  });

  it('leaves no excerpt when another device deletes its entry', async () => {
    const app = await openTombstone([ENTRY, ENTRY_ITEM]);

    app.api.records.deleteRecord('entry', ENTRY.data.id, ENTRY.data.localDate);
    await reconnectDevice(app);

    await waitFor(() => expect(dumpStoredData(app)).not.toContain('I kept the key'));
  });

  it('is listed but not engraved when its label is flagged', async () => {
    const labels = ['I want to kill myself', 'our song'];

    await openTombstone(labels.map((label) => buildBuriedItem({ label })));

    const inscriptions = screen.getByTestId('inscriptions', { includeHiddenElements: true });
    expect(inscriptions).toHaveTextContent('our song');
    expect(screen.getAllByTestId('buried-item')).toHaveLength(2);
  });
});

describe('an item whose entry has not been downloaded', () => {
  it('stays on the device and the server across a restart', async () => {
    const app = await openTombstone([ENTRY_ITEM]);

    await restartApp(app);
    await pressControl('Tombstone', 'tab');

    expect(screen.getByTestId('buried-item')).toBeOnTheScreen();
    expect(app.api.records.listChanges()).toMatchObject([{ type: 'buriedItem' }]);
  });

  it('offers the entry only after it arrives', async () => {
    const app = await openTombstone([ENTRY_ITEM]);
    await pressControl(/I kept the key/);
    expect(screen.queryByRole('button', { name: 'Read the entry' })).toBeNull();

    writeFromOtherDevice(app.api, ENTRY);
    await reconnectDevice(app);

    expect(await screen.findByRole('button', { name: 'Read the entry' })).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    await openTombstone([ENTRY_ITEM]);

    await removeItem(/I kept the key/);

    expect(screen.queryByTestId('buried-item')).toBeNull();
  });
});

describe('a flagged entry', () => {
  it('is not suggested as a label', async () => {
    const entry = buildEntry({ text: 'I want to die.', riskFlag: true });
    await renderApp({ records: [entry] });

    await openScreen('Bury', { entryId: entry.data.id });

    expect(screen.getByLabelText('Words for the stone')).toHaveDisplayValue('');
  });
});

describe('a photo', () => {
  async function choosePhoto() {
    const app = await openTombstone();
    await pressControl('Bury something');
    await pressControl('Choose a photo');
    await screen.findByRole('button', { name: 'Remove photo' });
    return app;
  }

  async function buryPhoto() {
    const app = await choosePhoto();
    await enterText('Words for the stone', 'the pier');
    await pressControl('Bury it');
    return app;
  }

  it('stays covered until it is tapped', async () => {
    await buryPhoto();
    await pressControl(/the pier/);
    expect(screen.queryByRole('button', { name: 'Open photo' })).toBeNull();

    await pressControl(/This photo is covered/);

    expect(screen.getByRole('button', { name: 'Open photo' })).toBeOnTheScreen();
  });

  it('keeps its file until its item is removed', async () => {
    const { services } = await buryPhoto();
    await waitFor(() =>
      expect(screen.queryByText('Bury it', { includeHiddenElements: true })).toBeNull(),
    );
    expect(services.files.contents.size).toBe(1);

    await removeItem(/the pier/);

    await waitFor(() => expect(services.files.contents.size).toBe(0));
  });

  it('leaves no file when the form is discarded', async () => {
    const { services } = await choosePhoto();

    await pressControl('Close');
    await pressControl('Discard');

    await waitFor(() => expect(services.files.contents.size).toBe(0));
  });
});

describe('the stage', () => {
  it('does not drop when an entry is buried', async () => {
    await renderApp({ records: [...TWO_ACTIVE_DAYS, ENTRY] });
    await openScreen('EntryDetail', { entryId: ENTRY.data.id });

    await pressControl('Bury at the tombstone');
    await pressControl('Bury it');

    expect(screen.getByText('Stage 2 · First moss')).toBeOnTheScreen();
  });

  it('does not drop when an entry is deleted', async () => {
    await openTombstone([...TWO_ACTIVE_DAYS, ENTRY, ENTRY_ITEM]);

    await removeItem(/I kept the key/);

    expect(screen.queryByTestId('buried-item')).toBeNull();
    expect(screen.getByText('Stage 2 · First moss')).toBeOnTheScreen();
  });

  it('is announced once', async () => {
    const app = await openTombstone(TWO_ACTIVE_DAYS);
    writeFromOtherDevice(app.api, ENTRY);
    await reconnectDevice(app);
    expect(await screen.findByText(GROWTH_MESSAGE)).toBeOnTheScreen();
    await flushUpdates();

    await restartApp(app);
    await pressControl('Tombstone', 'tab');

    expect(screen.queryByText(GROWTH_MESSAGE)).toBeNull();
  });

  it('is not announced when a new device restores it over several pages', async () => {
    const firstPage = Array.from({ length: 200 }, () => buildCheckIn({ localDate: '2027-01-01' }));

    await openTombstone([...firstPage, ...TWO_ACTIVE_DAYS, ENTRY]);

    expect(screen.getByText('Stage 2 · First moss')).toBeOnTheScreen();
    expect(screen.queryByText(GROWTH_MESSAGE)).toBeNull();
  });
});
