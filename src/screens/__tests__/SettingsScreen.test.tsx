import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { Toast } from '@/components/Toast';
import { CONTENT_ERROR_MESSAGES } from '@/features/community/storyErrors';
import { navigationRef } from '@/navigation/navigationRef';
import type { Profile } from '@/services/api';
import { colorsByScheme } from '@/theme/colors';
import { StandInError } from '@test/api';
import {
  enterText,
  flushUpdates,
  openScreen,
  pressControl,
  renderApp,
  restartApp,
} from '@test/renderApp';
import { failRoute } from '@test/routeFailures';
import { ACTIVE_PROFILE } from '@test/subscription';

async function openSettingsRow(name: string | RegExp, profile: Partial<Profile> = {}) {
  const app = await renderApp({ profile });
  await openScreen('Settings');
  await pressControl(name);
  return app;
}

it('keeps the chosen appearance after a restart', async () => {
  const app = await openSettingsRow(/Appearance/);
  await pressControl('Dark', 'radio');

  await restartApp(app);
  await openScreen('Settings');

  expect(screen.getByText('Settings')).toHaveStyle({ color: colorsByScheme.dark.textPrimary });
});

it('withdraws AI consent while the server is unreachable', async () => {
  const { api } = await renderApp({ profile: { hasAiConsent: true } });
  failRoute(api, 'PATCH /me');
  await openScreen('Settings');

  await pressControl(/Let AI help/, 'switch');

  expect(screen.getByRole('switch', { name: /Let AI help/ })).not.toBeChecked();
});

it.each([
  ['user', 0],
  ['moderator', 1],
] as const)('offers Moderation by role (%s)', async (role, expectedCount) => {
  await renderApp({ profile: { role } });

  await openScreen('Settings');

  expect(screen.queryAllByRole('button', { name: 'Moderation' })).toHaveLength(expectedCount);
});

it('shows the privacy policy while signed out', async () => {
  await renderApp({ isSignedIn: false });

  await openScreen('Legal', { page: 'privacy' });

  expect(screen.getByText(/can decrypt your entries/)).toBeOnTheScreen();
});

it('shows the contact address after a retry', async () => {
  const { api } = await openSettingsRow('Contact us');
  api.routes['GET /contact'] = () => ({ email: 'hello@mossrose.test' });

  await pressControl('Try again');

  expect(screen.getByText('hello@mossrose.test')).toBeOnTheScreen();
});

it('shows a store page that did not open as a failure', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No app handles the URL.'));

  await openSettingsRow('Manage or cancel subscription', ACTIVE_PROFILE);

  expect(screen.UNSAFE_getByType(Toast).props).toMatchObject({ tone: 'danger' });
});

describe('name and country', () => {
  it('saves a trimmed name', async () => {
    const { api } = await openSettingsRow(/Name and country/);
    await enterText('Your name', '  Maya ');

    await pressControl('Save');

    expect(api.profile.displayName).toBe('Maya');
  });

  it('returns to Settings after a save', async () => {
    await openSettingsRow(/Name and country/);
    await enterText('Your name', 'Maya');

    await pressControl('Save');

    expect(navigationRef.getCurrentRoute()?.name).toBe('Settings');
  });

  it.each([
    ['Canada', 'radio', 'CA'],
    ['Remove my country', 'button', null],
  ])('saves the country after "%s"', async (name, role, expected) => {
    const { api } = await openSettingsRow(/Name and country/, { country: 'GB' });
    await pressControl('United Kingdom');
    await pressControl(name, role);

    await pressControl('Save');

    expect(api.profile.country).toBe(expected);
  });

  it('does not save a name that the content check refuses', async () => {
    const { api } = await openSettingsRow(/Name and country/);
    const [code, message] = Object.entries(CONTENT_ERROR_MESSAGES)[0]!;
    failRoute(api, 'POST /me/display-name-checks', new StandInError(422, code));
    await enterText('Your name', 'A refused name');

    await pressControl('Save');

    expect(screen.getByText(message!)).toBeOnTheScreen();
    expect(api.profile.displayName).toBeNull();
  });

  it('does not save a name that was discarded during the content check', async () => {
    const { api } = await openSettingsRow(/Name and country/);
    let sendResponse: (body: null) => void;
    api.routes['POST /me/display-name-checks'] = () =>
      new Promise((resolve) => (sendResponse = resolve));
    await enterText('Your name', 'Maya');
    await pressControl('Save');
    await pressControl('Back');
    await pressControl('Discard');

    await act(async () => sendResponse(null));
    await flushUpdates();

    expect(api.profile.displayName).toBeNull();
  });

  it('asks before discarding a change', async () => {
    await openSettingsRow(/Name and country/);
    await enterText('Your name', 'Maya');

    await pressControl('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('feedback', () => {
  async function sendFeedback(message: string, { shouldFail = false } = {}) {
    const { api } = await openSettingsRow('Send feedback');
    api.routes['POST /feedback'] = () => null;
    if (shouldFail) failRoute(api, 'POST /feedback');
    await pressControl('A problem', 'radio');
    await enterText('Your message', message);
    await pressControl('Send');
    return api.listRequestBodies('POST /feedback');
  }

  it('sends the topic and the trimmed message', async () => {
    const bodies = await sendFeedback(' The map is slow. ');

    expect(bodies).toEqual([{ topic: 'problem', message: 'The map is slow.' }]);
    expect(screen.getByText('Thank you.')).toBeOnTheScreen();
  });

  it.each([
    ['Write a few words first.', ' \n'],
    ['That is 1 character too long.', 'a'.repeat(2001)],
  ])('refuses a message with "%s"', async (expected, message) => {
    expect(await sendFeedback(message)).toEqual([]);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('keeps the message when the request fails', async () => {
    await sendFeedback('The map is slow.', { shouldFail: true });

    expect(screen.getByText(/couldn’t reach Mossrose/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('The map is slow.');
  });

  it('offers support for a risk phrase even when the request fails', async () => {
    await sendFeedback('I want to kill myself.', { shouldFail: true });

    expect(navigationRef.getCurrentRoute()?.name).toBe('Support');
  });
});
