import { deviceSockets } from '@/services/sockets';

import { RealtimeClient } from '../RealtimeClient';

class FakeWebSocket {
  static instances: FakeWebSocket[] = [];
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  readonly send = jest.fn();
  readonly close = jest.fn(() => this.onclose?.({ code: 1000 }));

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }
}

function getLatestSocket() {
  return FakeWebSocket.instances.at(-1)!;
}

function receiveEvent(type: string) {
  getLatestSocket().onmessage?.({ data: JSON.stringify({ type }) });
}

/** Closes the socket from the server's side and returns the delay until the next attempt. */
function measureReconnectDelayMs() {
  const startMs = Date.now();
  getLatestSocket().onclose?.({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - startMs;
}

function startClient() {
  const onTokenRejected = jest.fn();
  const client = new RealtimeClient({
    apiUrl: 'https://api.test/',
    sockets: deviceSockets,
    getToken: () => 'token',
    onTokenRejected,
  });
  const unsubscribe = client.subscribe(jest.fn());
  client.setEnabled(true);
  return { client, unsubscribe, onTokenRejected };
}

beforeEach(() => {
  jest.useFakeTimers();
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
});

afterEach(() => jest.clearAllTimers());

it('sends the token in the first message and not in the URL', () => {
  startClient();

  getLatestSocket().onopen?.();

  expect(getLatestSocket().url).toBe('wss://api.test/realtime');
  expect(getLatestSocket().send.mock.calls).toEqual([['{"token":"token"}']]);
});

it('doubles the reconnect delay from 1 to 30 seconds', () => {
  startClient();

  const delaysMs = Array.from({ length: 7 }, measureReconnectDelayMs);

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('resets the reconnect delay on a ready event', () => {
  startClient();
  measureReconnectDelayMs();

  receiveEvent('ready');

  expect(measureReconnectDelayMs()).toBe(1000);
});

it('is down after a minute without a message', () => {
  const { client } = startClient();
  receiveEvent('ready');

  jest.advanceTimersByTime(60_000);

  expect(client.status.getState()).toBe('down');
});

it('stays connected after a heartbeat', () => {
  const { client } = startClient();
  receiveEvent('ready');

  jest.advanceTimersByTime(25_000);
  receiveEvent('heartbeat');
  jest.advanceTimersByTime(50_000);

  expect(client.status.getState()).toBe('connected');
});

it('reports the token as rejected on close code 4401', () => {
  const { onTokenRejected } = startClient();

  getLatestSocket().onclose?.({ code: 4401 });

  expect(onTokenRejected).toHaveBeenCalledTimes(1);
});

it('closes the socket without reconnecting after the last listener unsubscribes', () => {
  const { unsubscribe } = startClient();

  unsubscribe();
  jest.advanceTimersByTime(120_000);

  expect(getLatestSocket().close).toHaveBeenCalled();
  expect(FakeWebSocket.instances).toHaveLength(1);
});
