/** Exports the production bundles, and fails if one contains a module from dev/ or the tests. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const FORBIDDEN_SOURCE = /^\/?(dev|e2e|test|server)\/|^\/?src\/.*__tests__/;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function readJson(fileName: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function formatTotalSize(fileNames: string[]): string {
  const sizes = [...new Set(fileNames)].map(
    (fileName) => statSync(path.join(OUTPUT_DIRECTORY, fileName)).size,
  );
  return `${(sizes.reduce((total, size) => total + size, 0) / 1e6).toFixed(2)} MB`;
}

execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  { stdio: 'inherit', env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env } },
);

// Expo writes this file and the source maps below, and exports no types for them.
const { fileMetadata } = readJson('metadata.json') as ExportMetadata;
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = readJson(`${bundle}.map`) as { sources: string[] };
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list src/App.tsx relative to the root.`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}.`);
  }
  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(`${platform}: ${formatTotalSize([bundle])} of bytecode, ${assetSize} of assets`);
}
