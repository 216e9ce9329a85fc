import { buildEntry, toLocalRecord } from '@test/records';

import { buildExcerpt } from '../buildExcerpt';
import { type JournalFilter, searchEntries } from '../searchEntries';

const ENTRIES = [
  buildEntry({ id: 'cafe', text: 'I don’t go to our Café any more.', tags: ['longing'] }),
  buildEntry({ id: 'rain', text: 'Rain all day. I don’t mind?', tags: ['sadness', 'anger'] }),
  buildEntry({ id: 'untagged', text: 'Soup for dinner.' }),
].map(toLocalRecord);

function searchIds(filter: Partial<JournalFilter>) {
  return searchEntries(ENTRIES, { query: '', tag: null, ...filter }).map(({ data }) => data.id);
}

describe('searchEntries', () => {
  it('returns every entry for a blank query', () => {
    expect(searchIds({ query: '  ' })).toEqual(['cafe', 'rain', 'untagged']);
  });

  it('finds a word typed without its apostrophe in every entry that has it', () => {
    expect(searchIds({ query: 'dont' })).toEqual(['cafe', 'rain']);
  });

  it('requires every word, in any order', () => {
    expect(searchIds({ query: 'CAFE,  dont' })).toEqual(['cafe']);
  });

  it('searches for a query of only punctuation', () => {
    expect(searchIds({ query: '?' })).toEqual(['rain']);
  });

  it('filters by any of an entry’s tags', () => {
    expect(searchIds({ tag: 'anger' })).toEqual(['rain']);
  });

  it('combines the query with the tag', () => {
    expect(searchIds({ query: 'dont', tag: 'longing' })).toEqual(['cafe']);
  });

  it('accepts a very long query', () => {
    expect(searchIds({ query: 'é'.repeat(100_000) })).toEqual([]);
  });
});

describe('buildExcerpt', () => {
  const LONG_TEXT = `${'Nothing happened. '.repeat(100)}Then I played the voicemail again.`;

  it('starts at the beginning without a query', () => {
    expect(buildExcerpt('One line.\n\nAnother.', '').text).toBe('One line. Another.');
  });

  it('starts at a word shortly before a distant match', () => {
    expect(buildExcerpt(LONG_TEXT, 'voicemail').text).toBe(
      '…happened. Then I played the voicemail again.',
    );
  });

  it('highlights the whole query where the entry contains it', () => {
    expect(buildExcerpt(LONG_TEXT, 'i played').phrases).toEqual(['i played']);
  });

  it('highlights the separate words otherwise', () => {
    expect(buildExcerpt(LONG_TEXT, 'i played voicemail').phrases).toEqual(['voicemail', 'played']);
  });

  it('splits no emoji', () => {
    const emoji = '💔'.repeat(200);

    expect(buildExcerpt(`${emoji}:match${emoji}`, 'match').text).toMatch(/^…💔+:match💔+$/u);
  });
});
