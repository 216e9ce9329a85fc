import { captureScreen } from '../support/captureScreen';
import { signUp } from '../support/firstRun';
import {
  createAccount,
  expect,
  findText,
  openApp,
  pressControl,
  signIn,
  test,
} from '../support/fixtures';
import { writeEntry } from '../support/journal';

const FLAGGED_ENTRIES = [
  { name: 'suicide', country: 'GB', text: 'I don’t want to be alive anymore.' },
  { name: 'self-harm', country: 'CL', text: 'I cut myself again tonight.' },
  { name: 'abuse', country: 'US', text: 'He hit me again last night.' },
  { name: 'abuse-no-line', country: 'CA', text: 'He hit me again last night.' },
  { name: 'violence', country: 'ZA', text: 'I am going to kill him.' },
];

for (const { name, country, text } of FLAGGED_ENTRIES) {
  test(`support for ${name}`, async ({ page }) => {
    await signIn(page, await createAccount({ country }));
    await writeEntry(page, text);
    await findText(page, 'Your entry is saved').waitFor();
    await captureScreen(page, `support-${name}`);
  });
}

test('flagged entry', async ({ page }) => {
  await signIn(page, await createAccount());
  await writeEntry(page, 'Some nights I don’t want to be alive anymore.', ['Sadness']);
  await pressControl(page, 'Back to my entry');
  await captureScreen(page, 'entry-flagged');
});

test('support before sign-in', async ({ page }) => {
  await openApp(page);
  await pressControl(page, 'Need help right now?');
  await pressControl(page, 'Is someone hurting you?');
  await findText(page, /English only/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'support-general');
  await pressControl(page, /change country$/);
  await page.getByLabel('Search countries').fill('Mo');
  await captureScreen(page, 'support-region');
  await pressControl(page, 'Mongolia', 'radio');
  await captureScreen(page, 'support-unknown-region');
});

test('AI consent', async ({ page }) => {
  await signUp(page);
  const progress = page.getByRole('progressbar', { name: /^Step/ });
  const stepCount = Number(await progress.getAttribute('aria-valuemax'));
  for (let step = 2; step <= stepCount; step += 1) {
    await pressControl(page, 'Skip');
    await expect(progress).toHaveAttribute('aria-valuenow', String(step));
  }
  await captureScreen(page, 'onboarding-ai-consent');
});
