import { deviceSockets } from '../sockets';

function openSocket() {
  const webSocket = {
    send: jest.fn(),
    close: jest.fn(),
    onopen: jest.fn(),
    onmessage: jest.fn(),
    onclose: jest.fn(),
  };
  Object.assign(globalThis, { WebSocket: jest.fn(() => webSocket) });
  const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  const socket = deviceSockets.openSocket('wss://api.test/realtime', handlers);
  return { webSocket, handlers, socket };
}

it('sends text once the connection opens', () => {
  const { webSocket, handlers, socket } = openSocket();
  handlers.onOpen.mockImplementation(() => socket.send('hello'));

  webSocket.onopen();

  expect(webSocket.send).toHaveBeenCalledWith('hello');
});

it('reports the text of a message', () => {
  const { webSocket, handlers } = openSocket();

  webSocket.onmessage({ data: '{"type":"ready"}' });

  expect(handlers.onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

it('reports the close code', () => {
  const { webSocket, handlers } = openSocket();

  webSocket.onclose({ code: 1006 });

  expect(handlers.onClose).toHaveBeenCalledWith(1006);
});

it('detaches the handlers when the app closes the connection', () => {
  const { webSocket, socket } = openSocket();

  socket.close();

  expect(webSocket.close).toHaveBeenCalledTimes(1);
  expect(webSocket).toMatchObject({ onopen: null, onmessage: null, onclose: null });
});
