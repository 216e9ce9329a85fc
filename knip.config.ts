import type { KnipConfig } from 'knip';

// Knip evaluates app.config.ts, which requires an https address.
process.env.EXPO_PUBLIC_API_URL ??= 'https://api.example.com';

const config: KnipConfig = {
  entry: [
    '{babel,metro}.config.js',
    'test/fakes/expoAudio.ts',
    '{scripts,benchmarks}/*.ts',
    'benchmarks/app/{app.benchmark,playwright.config}.ts',
    'config/with*.js',
    'dev/{index.ts,app.config.ts,metro.config.js}',
    'e2e/**/*.{spec,screenshots}.ts',
    '**/__tests__/*.test.{ts,tsx}',
    'test/{setup,SvgMock}.ts',
  ],
  project: ['**/*.{js,ts,tsx}', '!server/**'],
  ignore: ['**/generated/**'],
  ignoreBinaries: ['uv'],
  // playwright.config.ts runs `serve`. Knip assumes `expo-updates`, which the app does not use.
  ignoreDependencies: ['serve', 'expo-updates'],
  ignoreExportsUsedInFile: { interface: true, type: true },
};

export default config;
