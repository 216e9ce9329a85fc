import { createStore } from 'zustand';

import {
  type ApiClient,
  createApiClient,
  hasErrorCode,
  isRejection,
  type Profile,
  type Session,
  type SessionRequest,
} from '@/services/api';
import type { Services } from '@/services/Services';
import { createSerialQueue } from '@/utils/createSerialQueue';
import { ignoreError } from '@/utils/ignoreError';

import { generateCredential } from './credential';
import {
  CREDENTIAL_KEY,
  type ProfileChanges,
  readAccount,
  type StoredAccount,
  TOKEN_KEY,
  writeAccount,
} from './sessionStorage';

const TOKEN_RENEWAL_AGE_MS = 7 * 24 * 60 * 60 * 1000;

export type AuthStatus = 'valid' | 'expired' | 'unknownCredential';

interface SessionState {
  /** `null` while signed out. It includes changes that have not reached the server. */
  profile: Profile | null;
  authStatus: AuthStatus;
}

/** Owns the token and the profile. Neither a network error nor a 401 signs the user out. */
export class SessionManager {
  readonly state = createStore<SessionState>(() => ({ profile: null, authStatus: 'valid' }));
  readonly api: ApiClient;
  private account: StoredAccount | null = null;
  private readonly enqueueWrite = createSerialQueue();
  // Profile requests run in order, so an older response cannot overwrite a newer one.
  private readonly enqueueRequest = createSerialQueue();

  private constructor(
    private readonly services: Services,
    private token: string | null,
  ) {
    this.api = createApiClient(services, {
      getToken: () => this.token,
      onTokenRejected: () => this.markTokenRejected(),
    });
  }

  static async open(services: Services): Promise<SessionManager> {
    const [account, token] = await Promise.all([
      readAccount(services),
      services.secureStorage.getItem(TOKEN_KEY),
    ]);
    const session = new SessionManager(services, token);
    if (account) session.publishAccount(account);
    return session;
  }

  getToken(): string | null {
    return this.token;
  }

  /** Signs in with this phone's credential, and creates the account if there is none. */
  async signIn(birthYear: number): Promise<void> {
    const { secureStorage } = this.services;
    let credential = await secureStorage.getItem(CREDENTIAL_KEY);
    if (credential === null) {
      // Stored before the request, so that a retry after a lost response finds the same account.
      credential = generateCredential();
      await secureStorage.setItem(CREDENTIAL_KEY, credential);
    }
    await this.startSession(await this.requestSession({ credential, birthYear }));
  }

  /** Signs in to an existing account. `credential` is stored only once the server accepts it. */
  async signInWithCredential(credential: string): Promise<void> {
    const session = await this.requestSession({ credential });
    await this.services.secureStorage.setItem(CREDENTIAL_KEY, credential);
    await this.startSession(session);
  }

  /** Replaces the token. It sends no `birthYear`, so it never creates an account. */
  async renewToken(): Promise<void> {
    const credential = await this.services.secureStorage.getItem(CREDENTIAL_KEY);
    if (credential === null) {
      this.state.setState({ authStatus: 'unknownCredential' });
      return;
    }
    try {
      await this.startSession(await this.requestSession({ credential }));
    } catch (error) {
      if (!hasErrorCode(error, 'unknown_credential')) throw error;
      this.state.setState({ authStatus: 'unknownCredential' });
    }
  }

  /** Renews an aging token, sends pending profile changes and fetches the profile. */
  refreshProfile(): Promise<void> {
    return this.enqueueRequest(async () => {
      if (!this.account) return;
      const nowMs = this.services.clock.getNow().getTime();
      if (nowMs - Date.parse(this.account.tokenIssuedAt) > TOKEN_RENEWAL_AGE_MS) {
        await this.renewToken();
      }
      await this.sendPendingUpdate();
      const { data: serverProfile } = await this.api.get<Profile>('/me');
      await this.updateAccount((account) => ({ ...account, serverProfile }));
    });
  }

  /** Applies `changes` on this phone at once, and sends them when the network allows. */
  async updateProfile(changes: ProfileChanges): Promise<void> {
    await this.updateAccount((account) => ({
      ...account,
      pendingUpdate: { ...account.pendingUpdate, ...changes },
    }));
    // After a failure the changes stay pending for the next `refreshProfile`.
    this.enqueueRequest(() => this.sendPendingUpdate()).catch(ignoreError);
  }

  private markTokenRejected(): void {
    if (this.state.getState().authStatus === 'valid')
      this.state.setState({ authStatus: 'expired' });
  }

  private async requestSession(request: Omit<SessionRequest, 'timeZone'>): Promise<Session> {
    const body: SessionRequest = { ...request, timeZone: this.services.clock.getTimeZone() };
    return (await this.api.post<Session>('/auth/session', body)).data;
  }

  private startSession({ token, user }: Session): Promise<void> {
    return this.enqueueWrite(async () => {
      const account: StoredAccount = {
        serverProfile: user,
        pendingUpdate: this.account?.serverProfile.id === user.id ? this.account.pendingUpdate : {},
        tokenIssuedAt: this.services.clock.getNow().toISOString(),
      };
      await this.services.secureStorage.setItem(TOKEN_KEY, token);
      await writeAccount(this.services, account);
      this.token = token;
      this.state.setState({ authStatus: 'valid' });
      this.publishAccount(account);
    });
  }

  /** Sends one field per request, so that a refused value cannot discard the other changes. */
  private async sendPendingUpdate(): Promise<void> {
    for (const [field, sentValue] of Object.entries(this.account?.pendingUpdate ?? {})) {
      const response = await this.api
        .patch<Profile>('/me', { [field]: sentValue })
        .catch((error: unknown) => {
          if (!isRejection(error)) throw error;
        });
      await this.updateAccount((account) => ({
        ...account,
        serverProfile: response?.data ?? account.serverProfile,
        pendingUpdate: Object.fromEntries(
          Object.entries(account.pendingUpdate).filter(
            ([pendingField, value]) => pendingField !== field || value !== sentValue,
          ),
        ),
      }));
    }
  }

  private updateAccount(update: (account: StoredAccount) => StoredAccount): Promise<void> {
    return this.enqueueWrite(async () => {
      if (!this.account) return;
      const account = update(this.account);
      await writeAccount(this.services, account);
      this.publishAccount(account);
    });
  }

  private publishAccount(account: StoredAccount): void {
    this.account = account;
    this.state.setState({ profile: { ...account.serverProfile, ...account.pendingUpdate } });
  }
}
