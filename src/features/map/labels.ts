import { formatCount } from '@/utils/text';

export const MAP_PRIVACY_MESSAGE =
  'Others see only a count for each country. We never read your location.';

export function formatCountryCount(count: number): string {
  return formatCount(count, 'country', 'countries');
}
