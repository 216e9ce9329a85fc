import { act, screen } from '@testing-library/react-native';

import { FINDING_EXPLANATIONS } from '@/features/reflections/findings';
import type { RecordData } from '@/features/sync/records';
import type { Profile } from '@/services/api';
import { StandInError } from '@test/api';
import { changeAppState } from '@test/appState';
import { buildCheckIn, buildEntry } from '@test/records';
import { addReflectionRoute, buildReflection, REFLECTION_ROUTE } from '@test/reflections';
import { openScreen, pressControl, renderApp } from '@test/renderApp';
import { failNextRequest } from '@test/routeFailures';

const SUBSCRIBER = {
  isSubscriber: true,
  subscriptionExpiresAt: '2027-02-01T00:00:00Z',
  hasAiConsent: true,
};
const LAPSED = { isSubscriber: false, subscriptionExpiresAt: '2027-01-02T00:00:00Z' };
const ENTRY = buildEntry({ text: 'Replayed our messages. Then it got light.' });
const REFLECTION = buildReflection(ENTRY.data);

interface EntryOptions {
  profile?: Partial<Profile>;
  changes?: Partial<RecordData<'entry'>>;
  hasReflection?: boolean;
}

async function openEntry({ profile, changes, hasReflection = false }: EntryOptions = {}) {
  const entry = buildEntry({ ...ENTRY.data, ...changes });
  const app = await renderApp({
    profile: { ...SUBSCRIBER, ...profile },
    records: hasReflection ? [entry, REFLECTION] : [entry],
  });
  const { route } = addReflectionRoute(app.api);
  await openScreen('EntryDetail', { entryId: entry.data.id });

  return { ...app, route };
}

async function reopenEntry() {
  await pressControl('Back');
  await openScreen('EntryDetail', { entryId: ENTRY.data.id });
}

describe('requesting a reflection', () => {
  it('shows the reflection after a failure and a retry', async () => {
    const { api } = await openEntry();
    failNextRequest(api, REFLECTION_ROUTE, new StandInError(503, 'language_model_unavailable'));
    await pressControl('Reflect on this entry');
    await screen.findByText('Reflection unavailable, try again');

    await pressControl('Try again');

    expect(await screen.findByText(REFLECTION.data.summary)).toBeOnTheScreen();
  });

  it('explains the daily limit', async () => {
    const { api } = await openEntry();
    failNextRequest(api, REFLECTION_ROUTE, new StandInError(429, 'daily_limit_reached'));

    await pressControl('Reflect on this entry');

    expect(await screen.findByText('That’s all the reflections for today.')).toBeOnTheScreen();
  });

  it('can be requested again the day after the daily limit', async () => {
    const { api, services } = await openEntry();
    failNextRequest(api, REFLECTION_ROUTE, new StandInError(429, 'daily_limit_reached'));
    await pressControl('Reflect on this entry');
    await screen.findByText('That’s all the reflections for today.');
    services.clock.now = new Date(2027, 0, 9, 8);

    await changeAppState('active');

    expect(screen.getByRole('button', { name: 'Reflect on this entry' })).toBeOnTheScreen();
  });

  it('still shows a running request after the entry is reopened', async () => {
    const { api } = await openEntry();
    api.routes[REFLECTION_ROUTE] = () => new Promise(() => undefined);
    await pressControl('Reflect on this entry');

    await reopenEntry();

    expect(screen.getByRole('progressbar', { name: 'Writing your reflection' })).toBeOnTheScreen();
  });

  it('still shows a failure after the entry is reopened', async () => {
    const { api } = await openEntry();
    failNextRequest(api, REFLECTION_ROUTE, new StandInError(503, 'language_model_unavailable'));
    await pressControl('Reflect on this entry');

    await reopenEntry();

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('shows the locked card after a 402', async () => {
    const { api } = await openEntry();
    Object.assign(api.profile, LAPSED);
    failNextRequest(api, REFLECTION_ROUTE, new StandInError(402, 'subscription_required'));

    await pressControl('Reflect on this entry');

    expect(await screen.findByRole('button', { name: 'Unlock reflections' })).toBeOnTheScreen();
  });

  it('shows a locked row without promotional text on a flagged entry', async () => {
    await openEntry({ profile: LAPSED, changes: { riskFlag: true } });

    expect(screen.getByRole('button', { name: /Locked/ })).toBeOnTheScreen();
    expect(screen.queryByText('There is more in these words.')).not.toBeOnTheScreen();
  });

  it('sends nothing when AI consent is declined', async () => {
    const { route } = await openEntry({ profile: { hasAiConsent: false } });
    await pressControl('Reflect on this entry');

    await pressControl('Not now');

    expect(route).not.toHaveBeenCalled();
  });

  it('shows an offline banner', async () => {
    const { services } = await openEntry();

    act(() => services.connectivity.setOnline(false));

    expect(screen.getByText('You’re offline. A reflection needs a connection.')).toBeOnTheScreen();
  });

  it.each([SUBSCRIBER, LAPSED])('offers nothing on an entry without words: %#', async (profile) => {
    await openEntry({ profile, changes: { text: '' } });

    expect(screen.queryByText('There is more in these words.')).not.toBeOnTheScreen();
  });
});

describe('a stored reflection', () => {
  it('explains a tapped finding', async () => {
    await openEntry({ hasReflection: true });

    await pressControl(/Overthinking/);

    expect(screen.getByText(FINDING_EXPLANATIONS.overthinking)).toBeOnTheScreen();
  });

  it('highlights the quote of a tapped finding', async () => {
    await openEntry({ hasReflection: true });

    await pressControl(/Overthinking/);

    const [entryHighlight, passageHighlight] = screen.getAllByTestId('highlight');
    expect(entryHighlight).toHaveTextContent('Replayed our messages');
    expect(passageHighlight).toHaveTextContent('Replayed our messages');
  });

  it('is out of date after a text edit', async () => {
    await openEntry({ hasReflection: true, changes: { text: 'Slept well.' } });

    expect(screen.getByText('Out of date')).toBeOnTheScreen();
  });

  it('stays current after a tag edit and a late risk flag', async () => {
    const updatedAt = '2027-01-09T08:00:00Z';
    await openEntry({
      hasReflection: true,
      changes: { tags: ['anger'], riskFlag: true, updatedAt },
    });

    expect(screen.getByTestId('reflection')).not.toHaveTextContent(/Out of date/);
  });

  it('opens after a lapse, without the locked card', async () => {
    await openEntry({ hasReflection: true, profile: LAPSED });

    expect(screen.getByText(REFLECTION.data.summary)).toBeOnTheScreen();
    expect(screen.queryByText('Unlock reflections')).not.toBeOnTheScreen();
  });

  it('is reported with the chosen reason', async () => {
    const { api } = await openEntry({ hasReflection: true });
    api.routes['PUT /reflections/:id/report'] = () => null;
    await pressControl('Report this reflection');
    await pressControl('It felt hurtful', 'radio');

    await pressControl('Send report');

    expect(api.listRequests('PUT /reflections/:id/report')).toMatchObject([
      { id: REFLECTION.data.id, body: { reason: 'hurtful' } },
    ]);
  });
});

describe('Insights', () => {
  it('opens the Paywall for a free user', async () => {
    await renderApp();

    await pressControl(/Your patterns/);

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  it('summarizes each chart for screen readers', async () => {
    const records = [2, 3, 4].map((mood) => buildCheckIn({ mood, localDate: `2027-01-0${mood}` }));
    await renderApp({ profile: SUBSCRIBER, records });

    await pressControl(/Your patterns/);

    expect(screen.getByLabelText('Sadness, 3 times.')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Your mood out of 5, from 2 January to 4 January: 2, 3, 4'),
    ).toBeOnTheScreen();
  });
});
