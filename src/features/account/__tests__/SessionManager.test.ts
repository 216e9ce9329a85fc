import { ApiStandIn, StandInError } from '@test/api';
import { createTestServices } from '@test/createTestServices';
import { failNextRequest, failRoute } from '@test/routeFailures';

import { SessionManager } from '../SessionManager';

const CREATE_SESSION = 'POST /auth/session';

async function openSession() {
  const api = new ApiStandIn();
  const services = createTestServices(api);
  return { api, services, session: await SessionManager.open(services) };
}

async function openSignedInSession() {
  const context = await openSession();
  await context.session.signIn(1996);
  return context;
}

it('retries a failed sign-in with the same credential', async () => {
  const { api, session } = await openSession();
  failNextRequest(api, CREATE_SESSION);
  await expect(session.signIn(1996)).rejects.toThrow();

  await session.signIn(1996);

  const [firstRequest, secondRequest] = api.listRequests(CREATE_SESSION);
  expect(secondRequest!.body).toEqual(firstRequest!.body);
});

it('generates no credential when the secure store cannot be read', async () => {
  const { services, session } = await openSession();
  services.secureStorage.isUnreadable = true;

  await expect(session.signIn(1996)).rejects.toThrow('unreadable');

  expect(services.secureStorage.values.size).toBe(0);
});

it('stays signed in after a network error', async () => {
  const { services, session } = await openSignedInSession();
  services.connectivity.setOnline(false);

  await expect(session.refreshProfile()).rejects.toThrow();

  expect(session.state.getState()).toMatchObject({
    authStatus: 'valid',
    profile: expect.anything(),
  });
});

it('keeps the profile when the token expires', async () => {
  const { api, session } = await openSignedInSession();
  api.isTokenExpired = true;

  await expect(session.refreshProfile()).rejects.toThrow();

  expect(session.state.getState()).toMatchObject({
    authStatus: 'expired',
    profile: expect.anything(),
  });
});

it('renews a token older than a week, without a birth year', async () => {
  const { api, services, session } = await openSignedInSession();
  services.clock.now = new Date(2027, 0, 20);

  await session.refreshProfile();

  expect(api.listRequests(CREATE_SESSION)[1]!.body).toEqual({
    credential: expect.any(String),
    timeZone: 'UTC',
  });
});

it('reports a credential that the server no longer knows', async () => {
  const { api, session } = await openSignedInSession();
  failRoute(api, CREATE_SESSION, new StandInError(401, 'unknown_credential'));

  await session.renewToken();

  expect(session.state.getState().authStatus).toBe('unknownCredential');
});

it('applies a profile change at once while offline', async () => {
  const { services, session } = await openSignedInSession();
  services.connectivity.setOnline(false);

  await session.updateProfile({ displayName: 'Maya' });

  expect(session.state.getState().profile?.displayName).toBe('Maya');
});

it('sends an offline profile change after a restart', async () => {
  const { api, services, session } = await openSignedInSession();
  services.connectivity.setOnline(false);
  await session.updateProfile({ displayName: 'Maya' });
  await expect(session.refreshProfile()).rejects.toThrow();
  services.connectivity.setOnline(true);

  await (await SessionManager.open(services)).refreshProfile();

  expect(api.profile.displayName).toBe('Maya');
});

it('keeps the other profile changes when the server refuses one', async () => {
  const { api, session } = await openSignedInSession();
  failNextRequest(api, 'PATCH /me', new StandInError(422, 'invalid_request'));

  await session.updateProfile({ displayName: 'refused', country: 'GB' });
  await session.refreshProfile();

  expect(session.state.getState().profile).toMatchObject({ displayName: null, country: 'GB' });
});

it('sends the other profile changes while one is rate-limited', async () => {
  const { api, session } = await openSignedInSession();
  const updateProfile = api.routes['PATCH /me']!;
  api.routes['PATCH /me'] = (request) => {
    if ('country' in (request.body as object)) throw new StandInError(429, 'rate_limited');
    return updateProfile(request);
  };

  await session.updateProfile({ country: 'GB', displayName: 'Maya' });
  await session.refreshProfile();

  expect(api.profile.displayName).toBe('Maya');
});
