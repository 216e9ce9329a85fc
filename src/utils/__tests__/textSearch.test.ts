import { assert, pre, property, string } from 'fast-check';

import { compileSearchPattern, findMatchRanges } from '../textSearch';

function listMatches(text: string, ...phrases: string[]) {
  return findMatchRanges(text, phrases).map(({ start, end }) => text.slice(start, end));
}

it.each([
  ['case', 'Our SONG played', 'song', 'SONG'],
  ['accents in the text', 'At the Café again', 'cafe', 'Café'],
  ['accents in the phrase', 'At the cafe again', 'CAFÉ', 'cafe'],
  ['decomposed accents', 'Un e\u0301te\u0301 long', 'été', 'e\u0301te\u0301'],
  ['stacked accents', 'Tôi nhớ người', 'nho nguoi', 'nhớ người'],
  ['letters with a stroke', 'Back in Łódź', 'lodz', 'Łódź'],
  ['a dotted capital I', 'In İstanbul', 'istanbul', 'İstanbul'],
  ['a sharp s', 'Unsere Straße', 'strasse', 'Straße'],
  ['Greek accents and final sigma', 'Ο ΧΩΡΙΣΜΟΣ', 'χωρισμός', 'ΧΩΡΙΣΜΟΣ'],
  ['Arabic vowel marks', 'يا قَلْب', 'قلب', 'قَلْب'],
  ['a missing apostrophe', 'I don’t know', 'dont', 'don’t'],
  ['an extra apostrophe', 'I dont know', "don't", 'dont'],
  ['quote style', 'I said “I’m fine” twice', `said "I'm fine" twice`, 'said “I’m fine” twice'],
  ['spacing', 'all \n\n night', ' all  night ', 'all \n\n night'],
])('ignores %s', (_name, text, phrase, expected) => {
  expect(listMatches(text, phrase)).toEqual([expected]);
});

it.each([
  ['an emoji', '💕 then 💔', '💔'],
  ['Hangul', '너무 보고 싶어', '보고'],
  ['voiced kana', 'まだ好きです', 'です'],
  ['regular expression syntax', 'what (.*) [a-z]? \\ meant', '(.*) [a-z]? \\'],
])('finds %s literally', (_name, text, phrase) => {
  expect(listMatches(text, phrase)).toEqual([phrase]);
});

it('finds every occurrence in text order', () => {
  expect(listMatches('Rain, sun, rain', 'sun', 'rain')).toEqual(['Rain', 'sun', 'rain']);
});

it('merges overlapping matches', () => {
  expect(listMatches('heartbreak', 'heartb', 'break')).toEqual(['heartbreak']);
});

it.each(['', '  ', '“’”'])('finds nothing for the phrase "%s"', (phrase) => {
  expect(listMatches('I don’t know', phrase)).toEqual([]);
});

it('accepts a phrase as long as an entry', () => {
  const text = 'a long night '.repeat(800);

  expect(findMatchRanges(text, [text])[0]?.start).toBe(0);
});

it('finds any composed text in itself', () => {
  assert(
    property(string({ unit: 'grapheme', minLength: 1 }), (generatedText) => {
      const text = generatedText.normalize();
      pre(compileSearchPattern(text) !== null);
      expect(findMatchRanges(text, [text])).not.toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
