import { buildEntry, toLocalRecord } from '@test/records';

import { buildJournalRows } from '../buildJournalRows';

function listRowNames(entries: Parameters<typeof buildEntry>[0][]) {
  const records = entries.map((fields) => toLocalRecord(buildEntry(fields)));
  const rows = buildJournalRows(records, [], '2027-01-08');
  return rows.map((row) => (row.type === 'month' ? row.title : row.key));
}

it('lists entries newest first', () => {
  const rowNames = listRowNames([
    { id: 'noon', createdAt: '2027-01-08T12:00:00Z' },
    { id: 'evening', createdAt: '2027-01-08T20:00:00.000Z' },
    { id: 'morning', createdAt: '2027-01-08T07:00:00Z' },
  ]);

  expect(rowNames).toEqual(['January', 'evening', 'noon', 'morning']);
});

it('keeps an edited entry at its original position', () => {
  const rowNames = listRowNames([
    { id: 'edited', localDate: '2027-01-02', updatedAt: '2027-01-08T20:00:00Z' },
    { id: 'newer', localDate: '2027-01-05' },
  ]);

  expect(rowNames).toEqual(['January', 'newer', 'edited']);
});

it('adds the year to the heading of a month in another year', () => {
  const rowNames = listRowNames([{ id: 'older', localDate: '2026-12-31' }, { id: 'newer' }]);

  expect(rowNames).toEqual(['January', 'newer', 'December 2026', 'older']);
});
