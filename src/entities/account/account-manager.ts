import { createStore } from 'zustand';
import {
  apiClient,
  configureApiClient,
  getProfile,
  RealtimeSocket,
  SessionManager,
  signOut,
  unwrapData,
  type Profile,
  type Session,
  type SessionEndCode,
} from '@/shared/api';
import type { Services } from '@/shared/services';
import type { Account, AccountModule } from './account';
import {
  eraseAccountData,
  getOwnerId,
  hasDatabaseKey,
  openAccountDatabase,
  setOwnerId,
} from './account-storage';
import { connectionModule } from './connection';
import { PROFILE_STORAGE_KEY, profileModule } from './profile';
import { createQueryClient, queryCacheModule } from './query-cache';

const SIGN_OUT_TIMEOUT_MS = 4000;

type AccountState =
  | { status: 'loading' }
  | { status: 'signedOut'; endCode?: SessionEndCode }
  | { status: 'signedIn'; account: Account };

/** Opens and closes the one account that this phone holds. */
export class AccountManager {
  readonly store = createStore<AccountState>(() => ({ status: 'loading' }));
  private readonly session: SessionManager;
  private readonly modules: AccountModule[];
  private stopCallbacks: (() => void)[] = [];

  constructor(
    private readonly services: Services,
    areaModules: AccountModule[],
  ) {
    this.modules = [queryCacheModule, profileModule, ...areaModules, connectionModule];
    this.session = new SessionManager(apiClient, services.secureStorage, code => void this.endSession(code));
    configureApiClient(apiClient, services.serverUrl, this.session);
  }

  async restore(): Promise<void> {
    const [ownerId] = await Promise.all([getOwnerId(this.services), this.session.restore()]);
    if (ownerId === null || !(await hasDatabaseKey(this.services))) {
      // The iOS keychain outlives an uninstall, and the database is unreadable without its key.
      await this.endSession();
    } else if (this.session.accessToken === null) {
      this.store.setState({ status: 'signedOut' }, true);
    } else {
      await this.openAccount(ownerId);
    }
  }

  async signIn(session: Session): Promise<void> {
    const profile = await unwrapData(
      getProfile({ headers: { Authorization: `Bearer ${session.accessToken}` } }),
    );
    if (profile.id !== (await getOwnerId(this.services)) || !(await hasDatabaseKey(this.services))) {
      await eraseAccountData(this.services, this.modules);
    }
    await this.session.save(session);
    await this.openAccount(profile.id, profile);
  }

  /** Signs out on this phone even if the server cannot be told. */
  async signOut(): Promise<void> {
    const state = this.store.getState();
    if (state.status === 'signedIn') {
      // Otherwise the server's `login.ended` event would report this sign-out as a revocation.
      state.account.socket.disconnect();
    }
    await signOut({ timeout: SIGN_OUT_TIMEOUT_MS, throwOnError: false });
    await this.endSession();
  }

  countUnsent(account: Account): number {
    return this.modules.reduce((count, module) => count + (module.countUnsent?.(account) ?? 0), 0);
  }

  closeAccount(): void {
    this.store.setState({ status: 'loading' }, true);
    this.stopCallbacks
      .splice(0)
      .reverse()
      .forEach(stop => stop());
  }

  private async openAccount(userId: string, newProfile?: Profile): Promise<void> {
    const { services, session } = this;
    const database = await openAccountDatabase(services);
    this.stopCallbacks.push(() => database.close());
    if (newProfile) {
      database.setValue(PROFILE_STORAGE_KEY, newProfile);
      await setOwnerId(services, userId);
    }
    const socket = new RealtimeSocket(services, session);
    const account = {
      userId,
      services,
      apiClient,
      session,
      socket,
      database,
      queryClient: createQueryClient(),
    };
    for (const module of this.modules) {
      if (module.start) {
        this.stopCallbacks.push(await module.start(account));
      }
    }
    this.store.setState({ status: 'signedIn', account }, true);
  }

  /** After plain expiry, unsent work waits for the same user's next sign-in. */
  private async endSession(endCode?: SessionEndCode): Promise<void> {
    await this.unmountScreens();
    this.closeAccount();
    await this.session.clear();
    if (endCode !== 'session_expired') {
      // The owner is removed first, so the next start or sign-in repeats a failed erasure.
      await eraseAccountData(this.services, this.modules).catch(this.services.crashReporter.reportError);
    }
    this.store.setState({ status: 'signedOut', endCode }, true);
  }

  /** Screens write to the database as they unmount, so it closes one task after them. */
  private async unmountScreens(): Promise<void> {
    this.store.setState({ status: 'loading' }, true);
    await new Promise<void>(resolve => setTimeout(resolve));
  }
}
