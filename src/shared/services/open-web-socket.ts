import type { SocketHandlers, SocketTransport } from './platform';

/** `openSocket` over the standard WebSocket, which phones and browsers both have. */
export function openWebSocket(url: string, handlers: SocketHandlers): SocketTransport {
  const socket = new WebSocket(url);
  socket.onopen = handlers.onOpen;
  socket.onmessage = event => handlers.onMessage(event.data);
  socket.onclose = handlers.onClose;
  return socket;
}
