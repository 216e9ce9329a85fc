import type { ExpoConfig } from 'expo/config';

import appJson from '../app.json';

const { name, slug, scheme, version, experiments } = appJson.expo;

// Native settings are left out: they belong to the development build, which the root project makes.
const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  experiments,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
};

export default config;
