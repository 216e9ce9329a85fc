import type { AudioOutput } from '@/services/audioOutput';

export class FakeAudioOutput implements AudioOutput {
  private readonly listeners = new Set<() => void>();

  subscribeToDisconnect(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emitDisconnect() {
    for (const listener of this.listeners) listener();
  }
}
