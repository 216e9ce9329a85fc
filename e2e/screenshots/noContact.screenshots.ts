import { shiftDate, toLocalDate } from '@/utils/dates';

import { captureScreen } from '../support/captureScreen';
import { createAccount, pressControl, signIn, test } from '../support/fixtures';
import { seedPlan, startUnsentMessage } from '../support/noContact';

const REASONS = [
  'I was always the one waiting by the phone.',
  'Every reply costs me three days of feeling worse.',
  'I miss who I hoped they would be.',
  'I am starting to sleep again.',
];

test('breathing pause', async ({ page }) => {
  await signIn(page, await createAccount());
  await pressControl(page, /About to text them/);
  await page.getByText('Breathe out, slowly.').waitFor();
  await captureScreen(page, 'pause-breathing');
  await pressControl(page, 'Skip');
  await captureScreen(page, 'pause-ended');
  await pressControl(page, /Days of space/);
  await captureScreen(page, 'counter-off');
  await pressControl(page, 'Back');
  await pressControl(page, 'Remind me why');
  await captureScreen(page, 'reasons-empty');
});

test('unsent message', async ({ page }) => {
  await signIn(page, await createAccount());
  await startUnsentMessage(
    page,
    'Are you awake? Our song came on in the supermarket and you were the only person I wanted to tell.',
  );
  await captureScreen(page, 'unsent-message');
  await pressControl(page, 'Done');
  await captureScreen(page, 'unsent-message-choice');
  await pressControl(page, /Keep it in my journal/);
  await captureScreen(page, 'unsent-message-outcome');
});

test('reasons and counter', async ({ page }) => {
  const account = await createAccount();
  await seedPlan(account, { reasons: REASONS, startDate: shiftDate(toLocalDate(new Date()), -12) });
  await signIn(page, account);
  await pressControl(page, /About to text them/);
  await pressControl(page, 'Skip');
  await pressControl(page, /12 days of space/);
  await captureScreen(page, 'counter-running');
  await pressControl(page, 'Begin again');
  await pressControl(page, 'Begin today');
  await captureScreen(page, 'counter-reset');
  await pressControl(page, 'Back');
  await pressControl(page, 'Remind me why');
  await captureScreen(page, 'reasons');
  await pressControl(page, /starting to sleep/);
  await captureScreen(page, 'reason-editor');
});
