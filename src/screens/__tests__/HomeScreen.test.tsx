import { screen } from '@testing-library/react-native';

import { SessionManager } from '@/features/account/SessionManager';
import { StandInError } from '@test/api';
import { buildEntry } from '@test/records';
import {
  enterText,
  openScreen,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
} from '@test/renderApp';
import { failNextRequest, failRoute } from '@test/routeFailures';
import { ACTIVE_PROFILE } from '@test/subscription';

describe('after an interrupted restore', () => {
  const PENDING_TITLE = 'Your journal is still on its way.';

  async function renderInterruptedRestore() {
    let restoreRoute = () => {};
    const app = await renderApp({
      profile: ACTIVE_PROFILE,
      records: [buildEntry()],
      prepare: ({ api }) => {
        restoreRoute = failRoute(api, 'GET /changes');
      },
    });
    return { app, restoreRoute };
  }

  it.each(['Home', 'Journal', 'Tombstone'])(
    '%s says that the journal is on its way',
    async (tabName) => {
      await renderInterruptedRestore();

      await pressControl(tabName, 'tab');

      expect(screen.getByText(PENDING_TITLE)).toBeOnTheScreen();
      expect(screen.queryByText('Write your first entry')).toBeNull();
    },
  );

  it.each(['Calendar', 'Insights'] as const)(
    '%s says that the journal is on its way',
    async (name) => {
      await renderInterruptedRestore();

      await openScreen(name);

      expect(screen.getByText(PENDING_TITLE)).toBeOnTheScreen();
    },
  );

  it('still says so after an offline restart', async () => {
    const { app } = await renderInterruptedRestore();

    await restartApp(app, () => app.services.connectivity.setOnline(false));

    expect(screen.getByText(PENDING_TITLE)).toBeOnTheScreen();
  });

  it('still says so after a restart when only the first page arrived', async () => {
    const app = await renderApp({
      records: Array.from({ length: 201 }, () => buildEntry()),
      prepare: ({ api }) => {
        const listChanges = api.routes['GET /changes']!;
        api.routes['GET /changes'] = (request) => {
          failRoute(api, 'GET /changes');
          return listChanges(request);
        };
      },
    });

    await restartApp(app);

    expect(screen.getByTestId('strength-value')).toBeOnTheScreen();
    expect(screen.getByText(PENDING_TITLE)).toBeOnTheScreen();
  });

  it('downloads the journal on a retry', async () => {
    const { restoreRoute } = await renderInterruptedRestore();
    restoreRoute();

    await pressControl('Try again');

    expect(screen.getByTestId('strength-value')).toHaveTextContent('3');
  });

  it('lets the user write', async () => {
    await renderInterruptedRestore();

    await pressControl('Write a new entry');

    expect(screen.getByLabelText('Entry text')).toBeOnTheScreen();
  });
});

it('asks a new account for its first entry when it goes offline before its first sync', async () => {
  await renderApp({
    profile: { hasCompletedOnboarding: false },
    prepare: async ({ services }) => {
      services.connectivity.setOnline(false);
      await (await SessionManager.open(services)).updateProfile({ hasCompletedOnboarding: true });
    },
  });

  expect(screen.getByText('Write your first entry')).toBeOnTheScreen();
});

describe('after the server refuses a name that was changed offline', () => {
  const REFUSAL_TITLE = /Try another name/;

  async function changeName(name: string) {
    await openScreen('Profile');
    await enterText('Your name', name);
    await pressControl('Save');
  }

  async function renderRefusedName() {
    const app = await renderApp();
    await setOnline(app, false);
    await changeName('maya@example.com');
    failNextRequest(app.api, 'PATCH /me', new StandInError(422, 'invalid_request'));
    await setOnline(app, true);
    return app;
  }

  it('tells the user, also after a restart', async () => {
    await restartApp(await renderRefusedName());

    expect(screen.getByText(REFUSAL_TITLE)).toBeOnTheScreen();
  });

  it.each([
    ['opens it', () => pressControl(REFUSAL_TITLE)],
    ['saves another name', () => changeName('Maya')],
  ])('removes the notice once the user %s', async (_action, performAction) => {
    await renderRefusedName();

    await performAction();

    expect(screen.queryByText(REFUSAL_TITLE, { includeHiddenElements: true })).toBeNull();
  });
});
