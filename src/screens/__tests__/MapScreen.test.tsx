import { screen } from '@testing-library/react-native';

import type { HeartMap, HeartRequest, Profile } from '@/services/api';
import { StandInError } from '@test/api';
import { emitEvent, flushQueries } from '@test/community';
import {
  enterText,
  pressControl,
  pressControls,
  renderApp,
  restartApp,
  setOnline,
} from '@test/renderApp';
import { failRoute } from '@test/routeFailures';

const PUT_ROUTE = 'PUT /map/heart';

function buildHeartMap(ownCountry: string | null): HeartMap {
  const countries = Object.entries({ GB: 20, IN: 30, MT: 1, US: 49 }).map(([country, count]) => ({
    country,
    count: country === ownCountry ? count + 1 : count,
  }));
  return { countries, total: ownCountry ? 101 : 100, ownCountry };
}

function renderWithMap(profile: Partial<Profile>, ownCountry: string | null = null) {
  return renderApp({
    profile,
    prepare: ({ api }) => {
      api.routes['GET /map'] = () => buildHeartMap(ownCountry);
      api.routes[PUT_ROUTE] = ({ body }) => {
        // The stand-in leaves `body` untyped. The app builds it from this generated type.
        ownCountry = (body as HeartRequest).country;
        return buildHeartMap(ownCountry);
      };
      api.routes['DELETE /map/heart'] = () => buildHeartMap(null);
    },
  });
}

async function openMap(country: string | null, ownCountry: string | null = null) {
  const app = await renderWithMap({ country }, ownCountry);
  await pressControl('Map', 'tab');
  await screen.findByText('All countries');
  await flushQueries();
  return app;
}

it('adds a heart in the country of the profile', async () => {
  await openMap('GB');

  await pressControl('Add your heart');

  expect(await screen.findByLabelText('You are one of 101 today.')).toBeOnTheScreen();
  expect(screen.getByLabelText('United Kingdom, 21 hearts')).toBeOnTheScreen();
});

it('shows the count without a removed heart', async () => {
  await openMap('GB', 'GB');

  await pressControl('Remove your heart');

  expect(await screen.findByLabelText('The map holds 100 hearts.')).toBeOnTheScreen();
});

it('reports a failed removal and keeps the heart', async () => {
  const { api } = await openMap('GB', 'GB');
  failRoute(api, 'DELETE /map/heart', new StandInError(500, 'internal_error'));

  await pressControl('Remove your heart');

  expect(await screen.findByText(/try again/i)).toBeOnTheScreen();
  expect(screen.getByText('Your heart is on the map')).toBeOnTheScreen();
});

it('updates the total and the list on a count event', async () => {
  const app = await openMap('GB', 'GB');

  await emitEvent(app, { type: 'mapCount', country: 'IS', count: 60, total: 161 });

  expect(screen.getByLabelText('You are one of 161 today.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Iceland, 60 hearts')).toBeOnTheScreen();
});

it('removes a country with its last heart', async () => {
  const app = await openMap(null);

  await emitEvent(app, { type: 'mapCount', country: 'MT', count: 0, total: 99 });

  expect(screen.getByLabelText('World map with hearts in 3 countries')).toBeOnTheScreen();
});

it('removes the heart when a removed profile country reaches the server', async () => {
  const app = await openMap(null, 'GB');
  app.api.routes['GET /map'] = () => buildHeartMap(null);

  await emitEvent(app, { type: 'mapCount', country: 'GB', count: 20, total: 100 });

  expect(await screen.findByText('Add your heart')).toBeOnTheScreen();
});

it('labels a country on the map after it is found in the list', async () => {
  await openMap(null);
  await pressControl('All countries');
  await enterText('Find a country', ' MALT');

  await pressControl('Malta, 1 heart');

  expect(await screen.findByText('Malta · 1 heart')).toBeOnTheScreen();
});

describe('Onboarding', () => {
  async function chooseCountry() {
    const app = await renderWithMap({ hasCompletedOnboarding: false });
    await pressControl('Skip');
    await pressControl('India', 'radio');
    return app;
  }

  async function skipRemainingSteps() {
    while (screen.queryByRole('button', { name: 'Skip' })) await pressControl('Skip');
    await flushQueries();
  }

  it('sends a heart chosen offline once, across restarts', async () => {
    const app = await chooseCountry();
    await setOnline(app, false);
    await pressControl('Continue');
    await skipRemainingSteps();
    await restartApp(app);

    await setOnline(app, true);
    await flushQueries();
    await restartApp(app);

    expect(app.api.listRequestBodies(PUT_ROUTE)).toEqual([{ country: 'IN' }]);
  });

  it.each([[['Undo your choice', 'Continue']], [['Continue', 'Back', 'Skip']]])(
    'adds no heart after %j',
    async (buttonNames) => {
      const { api } = await chooseCountry();

      await pressControls(...buttonNames);
      await skipRemainingSteps();

      expect(api.profile.hasCompletedOnboarding).toBe(true);
      expect(api.listRequests(PUT_ROUTE)).toEqual([]);
    },
  );
});
