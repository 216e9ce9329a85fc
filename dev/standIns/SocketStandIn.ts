import type { RealtimeEvent } from '@/services/api';
import type { Socket, SocketHandlers, Sockets } from '@/services/sockets';

export const ABNORMAL_CLOSE_CODE = 1006;
const EVENT_INTERVAL_MS = 3000;

/** A socket server in memory. It accepts any token, then emits `fixedEvents` one by one. */
export class SocketStandIn implements Sockets {
  isRefusingConnections = false;
  private readonly connections = new Set<SocketHandlers>();

  constructor(private readonly fixedEvents: readonly RealtimeEvent[] = []) {}

  get connectionCount(): number {
    return this.connections.size;
  }

  openSocket(_url: string, handlers: SocketHandlers): Socket {
    const timers = this.fixedEvents.map((event, index) =>
      setTimeout(() => handlers.onMessage(JSON.stringify(event)), (index + 1) * EVENT_INTERVAL_MS),
    );
    this.connections.add(handlers);
    void Promise.resolve().then(() => {
      if (!this.connections.has(handlers)) return;
      if (this.isRefusingConnections) handlers.onClose(ABNORMAL_CLOSE_CODE);
      else handlers.onOpen();
    });
    return {
      send: () => handlers.onMessage(JSON.stringify({ type: 'ready' } satisfies RealtimeEvent)),
      close: () => {
        timers.forEach(clearTimeout);
        this.connections.delete(handlers);
      },
    };
  }

  emitEvent(event: RealtimeEvent): void {
    for (const { onMessage } of this.connections) onMessage(JSON.stringify(event));
  }

  dropConnections(closeCode = ABNORMAL_CLOSE_CODE): void {
    for (const { onClose } of [...this.connections]) onClose(closeCode);
  }
}
