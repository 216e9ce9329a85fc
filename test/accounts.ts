import { type ApiStandIn, StandInError } from './api';

/** Makes `api` check credentials, and adds the replacement, deletion and export routes. */
export function addAccountRoutes(api: ApiStandIn) {
  const account = { credential: '', isDeleted: false };
  const createSession = api.routes['POST /auth/session']!;
  api.routes['POST /auth/session'] = (request) => {
    const { credential, birthYear } = request.body as { credential: string; birthYear?: number };
    if (birthYear) account.credential = credential;
    if (credential !== account.credential) throw new StandInError(401, 'unknown_credential');
    return createSession(request);
  };
  api.routes['PUT /me/credential'] = (request) => {
    Object.assign(account, request.body);
    return createSession(request);
  };
  api.routes['DELETE /me'] = () => {
    if (account.isDeleted) throw new StandInError(401, 'account_deleted');
    account.isDeleted = true;
  };
  api.routes['GET /me/export'] = () => ({ profile: api.profile, stories: [], activity: {} });
  return account;
}
