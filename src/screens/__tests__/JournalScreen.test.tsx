import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildBuriedItem, buildCheckIn, buildEntry, type SeedRecord } from '@test/records';
import { enterText, pressControl, renderApp } from '@test/renderApp';

const CAFE_ENTRY = buildEntry({
  text: 'Past our Café.',
  tags: ['longing'],
  localDate: '2027-01-05',
});
const RECORDS = [
  CAFE_ENTRY,
  buildEntry({ text: 'Rain all day.', tags: ['sadness'], localDate: '2027-01-07' }),
  buildEntry({ text: 'A quiet holiday.', localDate: '2026-12-25' }),
  buildCheckIn({ mood: 2, note: 'Slept badly.', localDate: '2027-01-05' }),
];

async function openJournal(extraRecords: SeedRecord[] = []) {
  await renderApp({ records: [...RECORDS, ...extraRecords] });
  await pressControl('Journal', 'tab');
}

async function searchJournal(query: string) {
  await pressControl('Search');
  await enterText('Search your journal', query);
}

it('shows only the entries with the selected tag', async () => {
  await openJournal();

  await pressControl('Longing', 'radio');

  expect(screen.getByTestId('entry-card')).toHaveTextContent(/Past our Café/);
});

it('leaves a buried entry out', async () => {
  await openJournal([buildBuriedItem({ entryId: CAFE_ENTRY.data.id })]);

  expect(screen.getAllByTestId('entry-card')).toHaveLength(2);
  expect(screen.queryByText(/Past our Café/)).toBeNull();
});

it('does not ask for a first entry when every entry is buried', async () => {
  await renderApp({ records: [CAFE_ENTRY, buildBuriedItem({ entryId: CAFE_ENTRY.data.id })] });

  await pressControl('Journal', 'tab');

  expect(screen.getByRole('button', { name: 'Write a new entry' })).toBeOnTheScreen();
});

it('invites the user back to a draft when there is no entry yet', async () => {
  await renderApp();
  await pressControl('Journal', 'tab');
  await pressControl('Write your first entry');
  await enterText('Entry text', 'Half a thought');
  await pressControl('Close');

  await pressControl('Keep writing');

  expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Half a thought');
});

it('highlights a match as the entry spells it', async () => {
  await openJournal();

  await searchJournal('cafe');

  expect(screen.getByTestId('highlight')).toHaveTextContent('Café');
});

it.each([
  ['cafe', 'Found in 1 entry'],
  ['zeppelin', 'No matches'],
])('announces the result of a search for %j', async (query, expected) => {
  await openJournal();

  await searchJournal(query);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expected);
});

it('offers to search all entries when the tag hides every match', async () => {
  await openJournal();
  await pressControl('Sadness', 'radio');
  await searchJournal('cafe');

  await pressControl('Search all entries');

  expect(screen.getByText('Found in 1 entry')).toBeOnTheScreen();
});

it('shows every entry again when the search closes', async () => {
  await openJournal();
  await searchJournal('cafe');

  await pressControl('Close search');

  expect(screen.getAllByTestId('entry-card')).toHaveLength(3);
});

it('opens a day’s entries and check-ins from the calendar', async () => {
  await openJournal();
  await pressControl('Calendar');

  await pressControl('Tuesday 5 January, Heavy, 1 entry', 'radio');

  expect(screen.getByText('Past our Café.')).toBeOnTheScreen();
  expect(screen.getByText('Slept badly.')).toBeOnTheScreen();
});

it('selects the last active day of the previous month', async () => {
  await openJournal();
  await pressControl('Calendar');

  await pressControl('Previous month');

  expect(screen.getByRole('radio', { name: 'Friday 25 December, 1 entry' })).toBeChecked();
});

it('announces the month that the calendar moves to', async () => {
  await openJournal();
  await pressControl('Calendar');

  await pressControl('Previous month');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('December 2026');
});
