import type { KeyValueStorage } from '@/shared/services';
import { ApiError, getErrorCode } from './errors';
import { refreshSession, type Session } from './generated';
import type { Client } from './generated/client';

const STORAGE_KEY = 'session';
const END_CODES = ['session_expired', 'login_revoked', 'account_disabled'] as const;

export type SessionEndCode = (typeof END_CODES)[number];

/** Owns the tokens: their secure storage, their renewal, and noticing that the server has ended them. */
export class SessionManager {
  private session: Session | null = null;
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    private readonly client: Client,
    private readonly secureStorage: KeyValueStorage,
    private readonly onEnded: (code: SessionEndCode) => void,
  ) {}

  get accessToken(): string | null {
    return this.session?.accessToken ?? null;
  }

  async restore(): Promise<void> {
    const storedJson = await this.secureStorage.getItem(STORAGE_KEY);
    this.session = storedJson ? JSON.parse(storedJson) : null;
  }

  async save(session: Session): Promise<void> {
    this.session = session;
    await this.secureStorage.setItem(STORAGE_KEY, JSON.stringify(session));
  }

  async clear(): Promise<void> {
    this.session = null;
    await this.secureStorage.removeItem(STORAGE_KEY);
  }

  /** Runs a request that needs the access token, and once more after a refresh if the token has expired. */
  async runAuthorized<Result>(sendRequest: (accessToken: string) => Promise<Result>): Promise<Result> {
    const { accessToken } = this.getSession();
    try {
      return await sendRequest(accessToken);
    } catch (error) {
      if (getErrorCode(error) !== 'invalid_token') {
        this.checkErrorCode(getErrorCode(error), accessToken);
        throw error;
      }
      await this.refresh(accessToken);
      return sendRequest(this.getSession().accessToken);
    }
  }

  /** Ends the session if `code` says so, unless the answer concerns a token that was since replaced. */
  checkErrorCode(code: string, accessToken: string | null = this.accessToken): void {
    const endCode = END_CODES.find(candidate => candidate === code);
    if (endCode && this.session?.accessToken === accessToken) {
      this.session = null;
      this.onEnded(endCode);
    }
  }

  /** Concurrent callers share one request. A timeout or an outage rejects and keeps the session. */
  async refresh(expiredAccessToken: string): Promise<void> {
    if (this.accessToken === expiredAccessToken) {
      this.pendingRefresh ??= this.requestNewTokens(this.getSession()).finally(() => {
        this.pendingRefresh = null;
      });
      await this.pendingRefresh;
    }
  }

  private async requestNewTokens(session: Session): Promise<void> {
    try {
      const { data } = await refreshSession({
        client: this.client,
        body: { refreshToken: session.refreshToken },
      });
      if (this.session === session) {
        await this.save(data);
      }
    } catch (error) {
      this.checkErrorCode(getErrorCode(error), session.accessToken);
      throw error;
    }
  }

  private getSession(): Session {
    if (!this.session) {
      throw new ApiError('session_expired', 'No session is stored');
    }
    return this.session;
  }
}
