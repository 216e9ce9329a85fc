import { Platform } from 'react-native';

import { isCountryCode } from '@/data/countries';
import { LINES_BY_COUNTRY } from '@/data/crisisLines';

import { buildCallLink, buildTextLink } from '../contactLinks';

afterEach(() => jest.restoreAllMocks());

describe('buildCallLink', () => {
  it.each([
    ['0800 111 0 111', 'tel:08001110111'],
    ['000', 'tel:000'],
    ['*4141', 'tel:*4141'],
    ['+7 495 989 50 50', 'tel:+74959895050'],
  ])('links %s as %s', (number, expectedUrl) => {
    expect(buildCallLink(number).url).toBe(expectedUrl);
  });
});

describe('buildTextLink', () => {
  it.each([
    ['ios', 'sms:85258&body=SHOUT'],
    ['android', 'sms:85258?body=SHOUT'],
  ] as const)('puts the keyword in the body on %s', (platform, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(buildTextLink({ number: '85258', keyword: 'SHOUT' }).url).toBe(expectedUrl);
  });

  it('has no body without a keyword', () => {
    expect(buildTextLink({ number: '0477 13 11 14' }).url).toBe('sms:0477131114');
  });
});

describe('the bundled lines', () => {
  const countries = Object.values(LINES_BY_COUNTRY);
  const lines = countries.flatMap(({ crisisLines, abuseLines }) => [...crisisLines, ...abuseLines]);

  it('use country codes that the region picker offers', () => {
    expect(Object.keys(LINES_BY_COUNTRY).filter((code) => !isCountryCode(code))).toEqual([]);
  });

  it('include a crisis line with a web page and an emergency number for each country', () => {
    for (const { crisisLines, emergencyNumbers } of countries) {
      expect(crisisLines[0]?.url).toMatch(/^https?:\/\/\S+$/);
      expect(emergencyNumbers).not.toHaveLength(0);
    }
  });

  it('lose only spaces in their call links', () => {
    const emergencyNumbers = countries.flatMap((country) => country.emergencyNumbers);
    const numbers = [
      ...lines.map(({ phone }) => phone),
      ...emergencyNumbers.map(({ number }) => number),
    ];

    expect(numbers.map((number) => buildCallLink(number).url)).toEqual(
      numbers.map((number) => `tel:${number.replaceAll(' ', '')}`),
    );
  });

  it('separate each text number from its keyword', () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(lines.flatMap(({ textLine }) => (textLine ? buildTextLink(textLine).url : []))).toEqual([
      'sms:0477131114',
      'sms:988',
      'sms:85258?body=SHOUT',
      'sms:50808?body=HELLO',
      'sms:1737',
      'sms:988',
    ]);
  });
});
