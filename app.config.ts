import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the build's API address to app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = String(process.env.EXPO_PUBLIC_API_URL ?? '').trim();
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, received "${apiUrl}".`);
  }
  // The app appends paths that start with a slash.
  return { ...config, extra: { ...config.extra, apiUrl: apiUrl.replace(/\/$/, '') } };
}
