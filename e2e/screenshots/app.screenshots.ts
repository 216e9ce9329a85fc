import { captureScreen } from '../support/captureScreen';
import { createAccount, expect, findText, openApp, signIn, test } from '../support/fixtures';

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
