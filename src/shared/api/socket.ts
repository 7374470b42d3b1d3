import { getBackoffDelay } from '@/shared/lib';
import type { Services, SocketTransport } from '@/shared/services';
import { ApiError } from './errors';
import type { ClientFrame, ErrorEvent, ServerEvent } from './generated';
import type { SessionManager } from './session';

const HEARTBEAT_INTERVAL_MS = 25_000;
const REPLY_TIMEOUT_MS = 10_000;

type AnyEvent = ServerEvent | { type: 'disconnected' };
export type SocketEvent<Type extends AnyEvent['type']> = Extract<AnyEvent, { type: Type }>;

type ServerFrame = ServerEvent | { type: 'batch'; events: ServerEvent[] };
type Timer = ReturnType<typeof setTimeout>;
type PendingRequest = { resolve: () => void; reject: (error: ApiError) => void; timer: Timer };

/** The authenticated WebSocket. It reconnects with backoff, and emits `ready` after each connection. */
export class RealtimeSocket {
  isReady = false;
  private transport: SocketTransport | null = null;
  private listeners = new Set<(event: AnyEvent) => void>();
  private pendingRequests = new Map<string, PendingRequest>();
  private requestCount = 0;
  private failureCount = 0;
  private sentAccessToken = '';
  private serverClockOffsetMs = 0;
  /** The next reconnection, the handshake's timeout, or the next heartbeat. */
  private timer: Timer | undefined;

  constructor(
    private readonly services: Pick<Services, 'serverUrl' | 'openSocket'>,
    private readonly session: SessionManager,
  ) {}

  subscribe<Type extends AnyEvent['type']>(
    type: Type,
    listener: (event: SocketEvent<Type>) => void,
  ): () => void {
    const filterEvent = (event: AnyEvent): void => {
      if (event.type === type) {
        listener(event as SocketEvent<Type>);
      }
    };
    this.listeners.add(filterEvent);
    return () => this.listeners.delete(filterEvent);
  }

  /** Connects now, or checks that the current connection is still alive. */
  connect(): void {
    if (this.isReady) {
      this.sendHeartbeat();
    } else if (!this.transport && this.session.accessToken) {
      this.openTransport(this.session.accessToken);
    }
  }

  disconnect(): void {
    clearTimeout(this.timer);
    const { transport, isReady } = this;
    this.transport = null;
    this.isReady = false;
    transport?.close();
    for (const id of [...this.pendingRequests.keys()]) {
      this.settleRequest(id, new ApiError('offline', `Socket closed before the reply to frame ${id}`));
    }
    if (isReady) {
      this.emitEvent({ type: 'disconnected' });
    }
  }

  /** In milliseconds. The phone's own clock can be wrong. */
  getServerTime(): number {
    return Date.now() + this.serverClockOffsetMs;
  }

  /** Sends without confirmation. The frame is dropped while there is no connection. */
  send(frame: ClientFrame): void {
    if (this.isReady) {
      this.transport?.send(JSON.stringify(frame));
    }
  }

  /** Resolves when the server has committed the frame, and rejects with an ApiError otherwise. */
  request(frame: ClientFrame): Promise<void> {
    if (!this.isReady) {
      return Promise.reject(new ApiError('offline', `Socket is not connected for frame ${frame.type}`));
    }
    const id = String(++this.requestCount);
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        this.settleRequest(id, new ApiError('timeout', `No reply to frame ${id} in ${REPLY_TIMEOUT_MS} ms`));
        this.reconnectLater();
      }, REPLY_TIMEOUT_MS);
      this.pendingRequests.set(id, { resolve, reject, timer });
      this.send({ ...frame, id });
    });
  }

  private openTransport(accessToken: string): void {
    this.sentAccessToken = accessToken;
    this.scheduleTimer(() => this.reconnectLater(), REPLY_TIMEOUT_MS);
    const transport = this.services.openSocket(`${this.services.serverUrl.replace(/^http/, 'ws')}/ws`, {
      onOpen: () => transport.send(JSON.stringify({ type: 'auth', accessToken, acceptsBatches: true })),
      onMessage: data => this.transport === transport && this.receiveFrame(JSON.parse(data)),
      onClose: () => this.transport === transport && this.reconnectLater(),
    });
    this.transport = transport;
  }

  private reconnectLater(): void {
    this.disconnect();
    this.scheduleTimer(() => this.connect(), getBackoffDelay(++this.failureCount));
  }

  private receiveFrame(frame: ServerFrame): void {
    (frame.type === 'batch' ? frame.events : [frame]).forEach(event => this.receiveEvent(event));
  }

  private receiveEvent(event: ServerEvent): void {
    if (event.type === 'ready' || event.type === 'pong') {
      this.serverClockOffsetMs = Date.parse(event.serverTime) - Date.now();
    }
    if (event.type === 'ready') {
      this.isReady = true;
      this.failureCount = 0;
      this.scheduleTimer(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
    } else if (event.type === 'ack') {
      this.settleRequest(event.id);
    } else if (event.type === 'error') {
      this.handleError(event);
    } else if (event.type === 'login.ended') {
      this.session.checkErrorCode(event.code);
    }
    this.emitEvent(event);
  }

  private handleError({ id, code, message }: ErrorEvent): void {
    if (id !== null) {
      this.settleRequest(id, new ApiError(code, message));
    } else if (code === 'invalid_token') {
      this.reconnectLater();
      // If the refresh fails, the scheduled reconnection tries it again.
      this.session.refresh(this.sentAccessToken).then(
        () => this.failureCount === 1 && this.connect(),
        () => undefined,
      );
    } else {
      this.session.checkErrorCode(code);
    }
  }

  private sendHeartbeat(): void {
    this.scheduleTimer(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
    // A request that times out reconnects, so the rejection needs no handling.
    this.request({ type: 'ping' }).catch(() => undefined);
  }

  private settleRequest(id: string, error?: ApiError): void {
    const request = this.pendingRequests.get(id);
    this.pendingRequests.delete(id);
    clearTimeout(request?.timer);
    if (error) {
      request?.reject(error);
    } else {
      request?.resolve();
    }
  }

  private scheduleTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private emitEvent(event: AnyEvent): void {
    this.listeners.forEach(listener => listener(event));
  }
}
