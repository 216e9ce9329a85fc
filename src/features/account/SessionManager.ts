import { type ApiClient, createApiClient, hasErrorCode } from '@/services/api';
import type { Services } from '@/services/Services';
import { createSerialQueue } from '@/utils/createSerialQueue';
import { ignoreError } from '@/utils/ignoreError';

import { AccountStore } from './AccountStore';
import { ensureCredential, readCredential, readPendingCredential } from './credentialStorage';
import { pushProfileChanges, syncProfile } from './profileSync';
import {
  findSession,
  hasOtherValidCredential,
  requestReplacement,
  requestSession,
} from './sessionRequests';
import type { ProfileChanges } from './sessionStorage';

const TOKEN_RENEWAL_AGE_MS = 7 * 24 * 60 * 60 * 1000;

export type CredentialRefusal = 'unknownCredential' | 'otherAccount' | 'otherCredentialStored';

/** Signs in and out, and keeps the session current. Neither a network error nor a 401 signs out. */
export class SessionManager {
  readonly state: AccountStore['state'];
  /** Sign-out disables and replaces it, so no request of one user carries the next user's token. */
  api: ApiClient;
  private abortController = new AbortController();
  // Session requests run in order, so an older response cannot overwrite a newer one.
  private readonly enqueueTask = createSerialQueue();

  private constructor(
    private readonly services: Services,
    private readonly store: AccountStore,
  ) {
    this.state = store.state;
    this.api = this.createClient();
  }

  static async open(services: Services): Promise<SessionManager> {
    const store = new AccountStore(services);
    await store.loadAccount();
    return new SessionManager(services, store);
  }

  getToken(): string | null {
    return this.store.token;
  }

  /** Signs in with this phone's credential, and creates the account if there is none. */
  async signIn(birthYear: number): Promise<void> {
    const { api, services, store } = this;
    await store.finishClearing();
    const credential = await ensureCredential(services);
    const session =
      (await findSession(api, services, await readPendingCredential(services))) ??
      (await requestSession(api, services, { credential, birthYear }));
    await store.startSession(session, false);
  }

  /**
   * Signs in to an existing account, or resolves to the reason for not doing so. `credential` is
   * stored only on success. Another account is refused while this phone holds a user's data or key.
   */
  signInWithCredential(credential: string): Promise<CredentialRefusal | null> {
    return this.enqueueRequest(async (api) => {
      const { services, store } = this;
      await store.finishClearing();
      const userId = store.account?.serverProfile.id;
      const session = await findSession(api, services, credential);
      if (!session) return 'unknownCredential';
      if (userId === session.user.id) {
        await store.renewSession(session);
        return null;
      }
      if (userId !== undefined) return 'otherAccount';
      if (await hasOtherValidCredential(api, services, credential)) return 'otherCredentialStored';
      await store.startSession(session, true);
      return null;
    });
  }

  /** Aborts every request and clears the device. `closeUserData` must stop all other writers. */
  async signOut(closeUserData?: () => Promise<void>): Promise<void> {
    try {
      await this.store.clearAccount(async () => {
        this.abortController.abort();
        await closeUserData?.();
      });
    } finally {
      if (this.abortController.signal.aborted) {
        this.abortController = new AbortController();
        this.api = this.createClient();
      }
    }
  }

  renewToken(): Promise<void> {
    return this.enqueueRequest((api) => this.requestRenewal(api));
  }

  /** Replaces the recovery key, which revokes the tokens of all other devices. */
  replaceCredential(): Promise<void> {
    return this.enqueueRequest(async (api) => {
      const credential = await this.store.prepareReplacement();
      const session = await requestReplacement(api, credential).catch(async (error: unknown) => {
        // This request or an earlier one may have committed although its response was lost.
        const recoveredSession = await findSession(api, this.services, credential);
        if (!recoveredSession) throw error;
        return recoveredSession;
      });
      await this.store.renewSession(session);
    });
  }

  setAppLockEnabled(isEnabled: boolean): Promise<void> {
    return this.store.setAppLockEnabled(isEnabled);
  }

  markKeySaved(): Promise<void> {
    return this.store.updateAccount(() => ({ isKeySaved: true }));
  }

  dismissNameRefusal(): Promise<void> {
    return this.store.updateAccount(() => ({ isNameRefused: false }));
  }

  /** Renews an aging token, sends pending profile changes and fetches the profile. */
  refreshProfile(): Promise<void> {
    return this.enqueueRequest(async (api) => {
      const { services, store } = this;
      if (!store.account) return;
      const nowMs = services.clock.getNow().getTime();
      if (nowMs - Date.parse(store.account.tokenIssuedAt) > TOKEN_RENEWAL_AGE_MS) {
        await this.requestRenewal(api);
      }
      await syncProfile(api, store).catch(async (error: unknown) => {
        // This phone's own unconfirmed replacement may have revoked the token.
        const isReplacementPending = (await readPendingCredential(services)) !== null;
        if (!isReplacementPending || !hasErrorCode(error, 'invalid_token')) throw error;
        await this.requestRenewal(api);
      });
    });
  }

  /** Applies `changes` on this phone at once, and sends them when the network allows. */
  async updateProfile(changes: ProfileChanges): Promise<void> {
    await this.store.updateAccount(({ pendingUpdate, isNameRefused }) => ({
      pendingUpdate: { ...pendingUpdate, ...changes },
      isNameRefused: isNameRefused && changes.displayName === undefined,
    }));
    // After a failure the changes stay pending for the next `refreshProfile`.
    this.enqueueRequest((api) => pushProfileChanges(api, this.store)).catch(ignoreError);
  }

  private createClient(): ApiClient {
    return createApiClient(this.services, {
      signal: this.abortController.signal,
      getToken: () => this.store.token,
      onTokenRejected: () => {
        const { authStatus } = this.state.getState();
        if (authStatus === 'valid') this.state.setState({ authStatus: 'expired' });
      },
    });
  }

  /** Binds `request` to the current client, so that a sign-out also aborts it while it waits. */
  private enqueueRequest<Result>(request: (api: ApiClient) => Promise<Result>): Promise<Result> {
    const { api } = this;
    return this.enqueueTask(() => request(api));
  }

  private async requestRenewal(api: ApiClient): Promise<void> {
    const { services } = this;
    const session =
      (await findSession(api, services, await readCredential(services))) ??
      (await findSession(api, services, await readPendingCredential(services)));
    if (session) await this.store.renewSession(session);
    else this.state.setState({ authStatus: 'unknownCredential' });
  }
}
