import { createStore } from 'zustand';

import type { RealtimeEvent, SocketAuthentication } from '@/services/api';
import type { Socket, Sockets } from '@/services/sockets';
import { computeBackoffDelayMs } from '@/utils/backoff';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const CONNECT_TIMEOUT_MS = 15_000;
// The server sends a heartbeat every 25 seconds.
const IDLE_TIMEOUT_MS = 60_000;

/** `connecting` covers only the first attempt. The status stays `down` during retries. */
type RealtimeStatus = 'idle' | 'connecting' | 'connected' | 'down';

type EventListener = (event: RealtimeEvent) => void;

interface RealtimeDependencies {
  apiUrl: string;
  sockets: Sockets;
  getToken: () => string | null;
  onTokenRejected: () => void;
}

/** Keeps one socket open while the client is enabled and has a listener. */
export class RealtimeClient {
  readonly status = createStore<RealtimeStatus>(() => 'idle');
  private readonly listeners = new Set<EventListener>();
  private isEnabled = false;
  private socket: Socket | null = null;
  private failureCount = 0;
  /** The timeout of the open socket, or the delay before the next attempt. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: RealtimeDependencies) {}

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    this.updateConnection();
  }

  /** Returns the function that unsubscribes. */
  subscribe(listener: EventListener): () => void {
    this.listeners.add(listener);
    this.updateConnection();
    return () => {
      this.listeners.delete(listener);
      this.updateConnection();
    };
  }

  private updateConnection(): void {
    if (!this.isEnabled || this.listeners.size === 0) {
      this.closeSocket();
      this.status.setState('idle');
    } else if (this.status.getState() === 'idle') {
      this.failureCount = 0;
      this.status.setState('connecting');
      this.openSocket();
    }
  }

  private openSocket(): void {
    const { apiUrl, sockets, getToken, onTokenRejected } = this.dependencies;
    this.socket = sockets.openSocket(
      `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/realtime`,
      {
        onOpen: () => {
          // The token is not part of the URL, which proxies log.
          const authentication: SocketAuthentication = { token: getToken() ?? '' };
          this.socket?.send(JSON.stringify(authentication));
        },
        // The server's OpenAPI file declares the shape of every message.
        onMessage: (data) => this.handleEvent(JSON.parse(data) as RealtimeEvent),
        onClose: (closeCode) => {
          this.scheduleReconnect();
          if (closeCode === UNAUTHENTICATED_CLOSE_CODE) onTokenRejected();
        },
      },
    );
    this.restartTimer(() => this.scheduleReconnect(), CONNECT_TIMEOUT_MS);
  }

  private handleEvent(event: RealtimeEvent): void {
    this.restartTimer(() => this.scheduleReconnect(), IDLE_TIMEOUT_MS);
    if (event.type === 'ready') {
      this.failureCount = 0;
      this.status.setState('connected');
    }
    for (const listener of this.listeners) listener(event);
  }

  private scheduleReconnect(): void {
    this.closeSocket();
    this.failureCount += 1;
    this.restartTimer(() => this.openSocket(), computeBackoffDelayMs(this.failureCount));
    this.status.setState('down');
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    this.socket?.close();
    this.socket = null;
  }

  private restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
