import type { SessionRequest } from '@/services/api';
import { addAccountRoutes } from '@test/accounts';
import { ApiStandIn } from '@test/api';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { dropNextResponse } from '@test/routeFailures';

import { readCredential } from '../credentialStorage';
import { SessionManager } from '../SessionManager';

const OTHER_CREDENTIAL = '7'.repeat(26);
const OTHER_USER_ID = '00000000-0000-4000-8000-000000000002';

async function openAccount() {
  const api = new ApiStandIn();
  const account = addAccountRoutes(api);
  const services = createTestServices(api);
  const session = await SessionManager.open(services);
  await session.signIn(1996);
  return { api, account, services, session, originalCredential: account.credential };
}

/** The server replaces the key, and the phone goes offline before it learns that. */
async function openAccountAfterInterruptedReplacement() {
  const context = await openAccount();
  const { api, services, session } = context;
  dropNextResponse(api, 'PUT /me/credential', () => services.connectivity.setOnline(false));
  await expect(session.replaceCredential()).rejects.toThrow();
  api.isTokenExpired = true;
  services.connectivity.setOnline(true);
  return { ...context, newCredential: context.account.credential };
}

function listStoredKeys({ storage, secureStorage, files, sharing }: TestServices) {
  return [storage.values, secureStorage.values, files.contents, sharing.archives].flatMap((map) => [
    ...map.keys(),
  ]);
}

describe('recovery', () => {
  it('does not store an unknown credential', async () => {
    const { services, session } = await openAccount();
    await session.signOut();

    expect(await session.signInWithCredential(OTHER_CREDENTIAL)).toBe('unknownCredential');
    expect(listStoredKeys(services)).toEqual([]);
  });

  it('refuses the credential of another account while signed in', async () => {
    const { api, account, services, session, originalCredential } = await openAccount();
    const { id } = api.profile;
    api.profile.id = OTHER_USER_ID;
    account.credential = OTHER_CREDENTIAL;

    expect(await session.signInWithCredential(OTHER_CREDENTIAL)).toBe('otherAccount');
    expect(session.state.getState().profile?.id).toBe(id);
    expect(await readCredential(services)).toBe(originalCredential);
  });
});

describe('recovery after a reinstall that keeps the keychain', () => {
  async function reinstallApp({ api, services }: { api: ApiStandIn; services: TestServices }) {
    const createSession = api.routes['POST /auth/session']!;
    api.routes['POST /auth/session'] = (request) =>
      // The stand-in types every body as `unknown`; this route receives a `SessionRequest`.
      (request.body as SessionRequest).credential === OTHER_CREDENTIAL
        ? { token: 'other-token', user: { ...api.profile, id: OTHER_USER_ID } }
        : createSession(request);
    services.storage.values.clear();
    return SessionManager.open(services);
  }

  it('does not overwrite the stored credential of another account', async () => {
    const context = await openAccount();
    const session = await reinstallApp(context);

    expect(await session.signInWithCredential(OTHER_CREDENTIAL)).toBe('otherCredentialStored');
    expect(await readCredential(context.services)).toBe(context.originalCredential);
  });

  it('does not discard the unconfirmed replacement of another account', async () => {
    const session = await reinstallApp(await openAccountAfterInterruptedReplacement());

    expect(await session.signInWithCredential(OTHER_CREDENTIAL)).toBe('otherCredentialStored');
  });

  it('accepts the stored credential', async () => {
    const context = await openAccount();
    const session = await reinstallApp(context);

    expect(await session.signInWithCredential(context.originalCredential)).toBeNull();
  });

  it('overwrites a revoked credential', async () => {
    const context = await openAccount();
    const session = await reinstallApp(context);
    context.account.credential = OTHER_CREDENTIAL;

    expect(await session.signInWithCredential(OTHER_CREDENTIAL)).toBeNull();
  });

  it('overwrites the credential of an account that never finished onboarding', async () => {
    const context = await openAccount();
    const session = await reinstallApp(context);
    context.api.profile.hasCompletedOnboarding = false;

    expect(await session.signInWithCredential(OTHER_CREDENTIAL)).toBeNull();
  });
});

describe('key replacement', () => {
  it('succeeds when only the response is lost', async () => {
    const { api, account, services, session, originalCredential } = await openAccount();
    dropNextResponse(api, 'PUT /me/credential');

    await session.replaceCredential();

    expect(account.credential).not.toBe(originalCredential);
    expect(await readCredential(services)).toBe(account.credential);
  });

  it('completes at the next launch after an interruption', async () => {
    const { services, newCredential } = await openAccountAfterInterruptedReplacement();
    const session = await SessionManager.open(services);

    await session.refreshProfile();

    expect(await readCredential(services)).toBe(newCredential);
    expect(session.state.getState().authStatus).toBe('valid');
  });

  it('creates no second account after an interruption and a reinstall', async () => {
    const { services, newCredential } = await openAccountAfterInterruptedReplacement();
    services.storage.values.clear();

    await (await SessionManager.open(services)).signIn(1996);

    expect(await readCredential(services)).toBe(newCredential);
  });

  it('keeps the old credential when the request does not arrive', async () => {
    const { services, session, originalCredential } = await openAccount();
    services.connectivity.setOnline(false);
    await expect(session.replaceCredential()).rejects.toThrow();
    services.connectivity.setOnline(true);

    await session.renewToken();

    expect(await readCredential(services)).toBe(originalCredential);
  });
});

describe('sign-out', () => {
  it('erases the stores, files and exports', async () => {
    const { services, session } = await openAccount();
    await services.files.writeFile('media/photo.jpg', new Uint8Array(1));
    services.sharing.createArchive('export.zip').close();
    await session.setAppLockEnabled(true);

    await session.signOut();

    expect(listStoredKeys(services)).toEqual([]);
  });

  it.each([
    ['renewToken', 'POST /auth/session'],
    ['refreshProfile', 'GET /me'],
    ['replaceCredential', 'PUT /me/credential'],
  ] as const)('discards the late response of %s', async (method, route) => {
    const { api, services, session } = await openAccount();
    const handler = api.routes[route]!;
    api.routes[route] = (request) => session.signOut().then(() => handler(request));

    await expect(session[method]()).rejects.toThrow();

    expect(listStoredKeys(services)).toEqual([]);
    expect(session.state.getState().profile).toBeNull();
  });

  it('sends no request of the previous user after the next sign-in', async () => {
    const { api, session } = await openAccount();
    const previousClient = session.api;
    await session.signOut();
    await session.signIn(1996);

    await expect(previousClient.patch('/me', { displayName: 'Maya' })).rejects.toThrow();

    expect(api.listRequests('PATCH /me')).toEqual([]);
  });

  it('finishes at the next launch after an interruption', async () => {
    const { services, session } = await openAccount();
    jest.spyOn(services.storage, 'multiRemove').mockRejectedValueOnce(new Error('Interrupted'));
    await expect(session.signOut()).rejects.toThrow();

    await SessionManager.open(services);

    expect(listStoredKeys(services)).toEqual([]);
  });

  it('does not erase the next account after an interruption', async () => {
    const { services, session } = await openAccount();
    jest.spyOn(services.files, 'eraseAll').mockRejectedValueOnce(new Error('Interrupted'));
    await expect(session.signOut()).rejects.toThrow();
    await session.signIn(1996);

    const restartedSession = await SessionManager.open(services);

    expect(restartedSession.state.getState().profile).not.toBeNull();
  });
});
