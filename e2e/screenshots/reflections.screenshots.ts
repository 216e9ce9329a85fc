import { captureScreen } from '../support/captureScreen';
import {
  createAccount,
  findText,
  openTestLogin,
  pressControl,
  signIn,
  test,
  updateDevSettings,
} from '../support/fixtures';
import { writeEntry } from '../support/journal';
import { openSeededEntry, requestReflection } from '../support/reflections';
import { createSubscriber } from '../support/subscription';

const DAILY_LIMIT = 20;
const TEXT =
  'Replayed our messages all night again, looking for the sentence where it went wrong. My chest was tight and I couldn’t sleep. At work I told everyone I’m fine. But I didn’t text.';

test('locked reflection', async ({ page }) => {
  await openSeededEntry(page, await createAccount(), { text: TEXT, tags: ['longing'] });
  await captureScreen(page, 'reflection-locked');
});

test('locked reflection on a flagged entry', async ({ page }) => {
  const text = 'I can’t see a way through this. Some nights I want to die.';
  await openSeededEntry(page, await createAccount(), { text, riskFlag: true });
  await captureScreen(page, 'reflection-locked-flagged');
});

test('reflection card', async ({ page }) => {
  await openSeededEntry(page, await createSubscriber(), { text: TEXT, tags: ['longing'] });
  await captureScreen(page, 'reflection-ready');
  await requestReflection(page);
  await captureScreen(page, 'reflection');
  await pressControl(page, /^Overthinking/);
  await captureScreen(page, 'reflection-finding');
  await page.getByLabel('Report this reflection').scrollIntoViewIfNeeded();
  await captureScreen(page, 'reflection-next-step');
  await pressControl(page, 'Report this reflection');
  await pressControl(page, 'It misread my words', 'radio');
  await captureScreen(page, 'reflection-report');
});

test('reflection out of date', async ({ page }) => {
  await openSeededEntry(page, await createSubscriber(), { text: 'I keep rereading the letter.' });
  await requestReflection(page);
  await pressControl(page, 'Edit entry');
  await page.getByLabel('Entry text').fill('I keep rereading the letter. Tonight I put it away.');
  await pressControl(page, 'Save');
  await captureScreen(page, 'reflection-out-of-date');
});

test('reflection failures', async ({ page }) => {
  const account = await createSubscriber();
  const entryId = await openSeededEntry(page, account, { text: TEXT });
  await page.route(
    '**/reflections',
    async (route) => {
      await captureScreen(page, 'reflection-reflecting');
      await route.abort();
    },
    { times: 1 },
  );
  const failedRequest = page.waitForEvent('requestfailed', { timeout: 0 });
  await pressControl(page, 'Reflect on this entry');
  await failedRequest;
  await captureScreen(page, 'reflection-unavailable');

  for (let count = 0; count < DAILY_LIMIT; count += 1) {
    await account.api.post('/reflections', { data: { entryId, text: TEXT } });
  }
  await pressControl(page, 'Back');
  await writeEntry(page, 'One more thought before bed.');
  await updateDevSettings(page, { network: 'offline' });
  await captureScreen(page, 'reflection-offline');
  await updateDevSettings(page, { network: 'online' });
  await pressControl(page, 'Reflect on this entry');
  await findText(page, 'That’s all the reflections for today.').waitFor();
  await captureScreen(page, 'reflection-daily-limit');
});

test('insights with history', async ({ page }) => {
  await signIn(page, await openTestLogin('subscriber'));
  await pressControl(page, /Your patterns/);
  for (const dayCount of [7, 30, 90]) {
    await pressControl(page, `${dayCount} days`, 'radio');
    await captureScreen(page, `insights-${dayCount}-days`);
  }
  await findText(page, /Not a diagnosis/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'insights-trends');
  await pressControl(page, /^Overthinking/);
  await captureScreen(page, 'insights-defense');
});

test('insights with too little data', async ({ page }) => {
  await signIn(page, await createSubscriber());
  await pressControl(page, /Your patterns/);
  await captureScreen(page, 'insights-empty');
  await pressControl(page, 'Back');
  await writeEntry(page, TEXT, ['Heartbreak']);
  await requestReflection(page);
  await pressControl(page, 'Back');
  await pressControl(page, /Your patterns/);
  await captureScreen(page, 'insights-too-little-data');
});
