import { createStore } from 'zustand';

import type { Profile } from '@/services/api';
import type { Services } from '@/services/Services';
import { createSerialQueue } from '@/utils/createSerialQueue';

import { clearDeviceIfMarked, markDeviceForClearing } from './clearDevice';
import { ensurePendingCredential, writeCredential } from './credentialStorage';
import type { IssuedSession } from './sessionRequests';
import {
  APP_LOCK_KEY,
  readAccount,
  type StoredAccount,
  TOKEN_KEY,
  writeAccount,
} from './sessionStorage';

export type AuthStatus = 'valid' | 'expired' | 'unknownCredential';

interface SessionState {
  /** `null` while signed out. It includes changes that have not reached the server. */
  profile: Profile | null;
  authStatus: AuthStatus;
  isKeySaved: boolean;
  isExistingAccount: boolean;
  isNameRefused: boolean;
  isAppLockEnabled: boolean;
}

const SIGNED_OUT_STATE: SessionState = {
  profile: null,
  authStatus: 'valid',
  isKeySaved: false,
  isExistingAccount: false,
  isNameRefused: false,
  isAppLockEnabled: false,
};

/** The stored account and its token. Writes run in order, and none succeeds after sign-out. */
export class AccountStore {
  readonly state = createStore(() => SIGNED_OUT_STATE);
  account: StoredAccount | null = null;
  token: string | null = null;
  private readonly enqueueWrite = createSerialQueue();

  constructor(private readonly services: Services) {}

  async loadAccount(): Promise<void> {
    await this.finishClearing();
    const [account, token, appLockValue] = await Promise.all([
      readAccount(this.services),
      this.services.secureStorage.getItem(TOKEN_KEY),
      this.services.secureStorage.getItem(APP_LOCK_KEY),
    ]);
    this.token = token;
    this.state.setState({ isAppLockEnabled: appLockValue === 'true' });
    if (account) this.publishAccount(account);
  }

  startSession(session: IssuedSession, isKeySaved: boolean): Promise<void> {
    return this.enqueueWrite(() =>
      this.writeSession(session, {
        pendingUpdate: {},
        isKeySaved,
        isExistingAccount: session.user.hasCompletedOnboarding,
        isNameRefused: false,
      }),
    );
  }

  /** Replaces the token and the credential of the signed-in account. */
  renewSession(session: IssuedSession): Promise<void> {
    return this.writeWhileSignedIn((account) => {
      if (account.serverProfile.id !== session.user.id) {
        throw new Error('session.user is not the signed-in user.');
      }
      return this.writeSession(session, account);
    });
  }

  updateAccount(getChanges: (account: StoredAccount) => Partial<StoredAccount>): Promise<void> {
    return this.writeWhileSignedIn(async (previous) => {
      const account = { ...previous, ...getChanges(previous) };
      await writeAccount(this.services, account);
      this.publishAccount(account);
    });
  }

  setAppLockEnabled(isAppLockEnabled: boolean): Promise<void> {
    return this.writeWhileSignedIn(async () => {
      await this.services.secureStorage.setItem(APP_LOCK_KEY, String(isAppLockEnabled));
      this.state.setState({ isAppLockEnabled });
    });
  }

  /** Stores a new credential beside the current one, and resolves to it. */
  async prepareReplacement(): Promise<string> {
    await this.updateAccount(() => ({ isKeySaved: false }));
    return this.writeWhileSignedIn(() => ensurePendingCredential(this.services));
  }

  /** `stopWriters` runs once the sign-out is irreversible, before anything is erased. */
  clearAccount(stopWriters: () => Promise<void>): Promise<void> {
    return this.enqueueWrite(async () => {
      await markDeviceForClearing(this.services);
      try {
        await stopWriters();
        await clearDeviceIfMarked(this.services);
      } finally {
        this.account = null;
        this.token = null;
        this.state.setState(SIGNED_OUT_STATE);
      }
    });
  }

  /** Completes a sign-out that a crash or a storage failure interrupted. */
  finishClearing(): Promise<void> {
    return this.enqueueWrite(() => clearDeviceIfMarked(this.services));
  }

  private writeWhileSignedIn<Result>(
    write: (account: StoredAccount) => Promise<Result>,
  ): Promise<Result> {
    return this.enqueueWrite(() => {
      if (!this.account) throw new Error('No account is signed in.');
      return write(this.account);
    });
  }

  private async writeSession(
    { credential, token, user }: IssuedSession,
    deviceFields: Omit<StoredAccount, 'serverProfile' | 'tokenIssuedAt'>,
  ): Promise<void> {
    const tokenIssuedAt = this.services.clock.getNow().toISOString();
    const account = { ...deviceFields, serverProfile: user, tokenIssuedAt };
    await writeCredential(this.services, credential);
    await this.services.secureStorage.setItem(TOKEN_KEY, token);
    await writeAccount(this.services, account);
    this.token = token;
    this.state.setState({ authStatus: 'valid' });
    this.publishAccount(account);
  }

  private publishAccount(account: StoredAccount): void {
    this.account = account;
    const { serverProfile, pendingUpdate, isKeySaved, isExistingAccount, isNameRefused } = account;
    this.state.setState({
      profile: { ...serverProfile, ...pendingUpdate },
      isKeySaved,
      isExistingAccount,
      isNameRefused,
    });
  }
}
