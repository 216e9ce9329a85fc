import { HELPLINE_DIRECTORY_URL } from '@/data/crisisLines';

import { selectSupportResources } from '../supportContent';

describe('selectSupportResources', () => {
  it('leads with the abuse line for abuse', () => {
    expect(selectSupportResources('abuse', 'US')).toMatchObject({
      primaryLines: [{ phone: '800 799 7233' }],
      secondaryLines: [{ phone: '988' }],
    });
  });

  it.each(['general', 'suicide', 'self-harm', 'violence'] as const)(
    'leads with the crisis line for %s',
    (topic) => {
      expect(selectSupportResources(topic, 'US').primaryLines).toMatchObject([{ phone: '988' }]);
    },
  );

  it('offers the crisis line and the directory where no abuse line is known', () => {
    expect(selectSupportResources('abuse', 'CA')).toMatchObject({
      primaryLines: [{ phone: '988' }],
      helpPageUrl: HELPLINE_DIRECTORY_URL,
      isAbuseLineMissing: true,
    });
  });

  it('lists the line of each language', () => {
    expect(selectSupportResources('suicide', 'BE').primaryLines).toHaveLength(2);
  });

  it.each(['AQ', null])('offers only the directory for region %s', (countryCode) => {
    expect(selectSupportResources('suicide', countryCode)).toMatchObject({
      primaryLines: [],
      emergencyNumbers: [],
      helpPageUrl: HELPLINE_DIRECTORY_URL,
    });
  });
});
