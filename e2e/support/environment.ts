import { existsSync } from 'node:fs';
import path from 'node:path';

/** The API's port. Its stand-in servers and the preview take the next three. */
export const API_PORT = Number(process.env.E2E_PORT ?? 8100);
export const PREVIEW_PORT = API_PORT + 3;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export const PHONE_VIEWPORT = { width: 393, height: 852 };
export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
databaseUrl.pathname = `mossrose_test_e2e_${API_PORT}`;
export const DATABASE_URL = databaseUrl.href;

function findChromium() {
  const searchPath: string = process.env.PATH ?? '';
  const candidates = searchPath
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

const DISABLED_FEATURES = [
  // Chromium's own toolbar pages cost a second of CPU for each new context.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
  // The flag replaces Playwright's own list, which has these.
  'DialMediaRouteProvider',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
  'Translate',
];

export const CHROMIUM_OPTIONS = {
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    `--disable-features=${DISABLED_FEATURES.join()}`,
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${path.resolve('server/tests/fixtures/speech.wav')}`,
  ],
};
