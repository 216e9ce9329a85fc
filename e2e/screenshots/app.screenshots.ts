import { readFileSync } from 'node:fs';

import appConfig from '../../app.json';
import { captureScreen } from '../support/captureScreen';
import { createAccount, expect, findText, openApp, signIn, test } from '../support/fixtures';

interface SplashOptions {
  image: string;
  imageWidth: number;
  backgroundColor: string;
  dark: { backgroundColor: string };
}

// The system draws the splash, so this composes it from the same options.
test('splash', async ({ page }) => {
  const plugin = appConfig.expo.plugins.find(([name]) => name === 'expo-splash-screen');
  // A JSON import types every plugin's options as one union.
  const { image, imageWidth, backgroundColor, dark } = plugin?.[1] as SplashOptions;
  await page.setContent(`<html lang="en" style="color-scheme: light dark"><title>Mossrose</title>
    <body style="margin: 0; height: 100vh; display: grid; place-items: center;
      background: light-dark(${backgroundColor}, ${dark.backgroundColor})">
    <img alt="Rose" width="${imageWidth}" src="data:image/png;base64,${readFileSync(image, 'base64')}">`);
  await captureScreen(page, 'app-splash');
});

test('storage unreadable', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    Storage.prototype.getItem = () => {
      throw new Error('The storage is unreadable.');
    };
    return devControls.restartApp();
  });
  await expect(findText(page, 'We couldn’t open your journal.')).toBeVisible();
  await captureScreen(page, 'app-storage-unreadable');
});

test('crash recovery', async ({ page }) => {
  await signIn(page, await createAccount());
  await page.evaluate(() => {
    // Home parses dates while it renders.
    Date.parse = () => {
      throw new Error('Date.parse is unavailable.');
    };
    return devControls.restartApp();
  });
  await expect(findText(page, 'Something slipped.')).toBeVisible();
  await captureScreen(page, 'app-crash-recovery');
});
