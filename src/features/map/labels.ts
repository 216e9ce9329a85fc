export const MAP_PRIVACY_MESSAGE =
  'Others see only a count for each country. We never read your location.';
