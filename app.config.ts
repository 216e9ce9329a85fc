import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the build's API address to app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = String(process.env.EXPO_PUBLIC_API_URL ?? '');
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, received "${apiUrl}".`);
  }
  return { ...config, extra: { ...config.extra, apiUrl } };
}
