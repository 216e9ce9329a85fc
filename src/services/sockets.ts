export interface SocketHandlers {
  onOpen: () => void;
  onMessage: (data: string) => void;
  /** Also called when the connection could not be opened. */
  onClose: (closeCode: number) => void;
}

export interface Socket {
  send(data: string): void;
  /** Closes the connection. No handler is called afterwards. */
  close(): void;
}

export interface Sockets {
  /** Handlers are never called before this returns. */
  openSocket(url: string, handlers: SocketHandlers): Socket;
}

export const deviceSockets: Sockets = {
  openSocket(url, { onOpen, onMessage, onClose }) {
    const webSocket = new WebSocket(url);
    webSocket.onopen = onOpen;
    webSocket.onmessage = (event) => onMessage(String(event.data));
    webSocket.onclose = (event) => onClose(event.code);
    return {
      send: (data) => webSocket.send(data),
      close() {
        webSocket.onopen = webSocket.onmessage = webSocket.onclose = null;
        webSocket.close();
      },
    };
  },
};
