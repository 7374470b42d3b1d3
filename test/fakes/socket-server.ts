import { Refusal } from './api';

/** The server's side of the WebSocket. It acknowledges every frame unless a handler refuses or ignores it. */
export class FakeSocketServer {
  static NO_REPLY = Symbol('no reply');

  isReachable = true;
  frames = [];
  handlers = new Map([
    ['auth', () => this.emit({ type: 'ready', serverTime: new Date() })],
    ['ping', () => this.emit({ type: 'pong', serverTime: new Date() })],
  ]);
  client = null;

  openSocket = (_url, client) => {
    this.client = this.isReachable ? client : null;
    Promise.resolve().then(this.isReachable ? client.onOpen : client.onClose);
    return {
      send: data =>
        Promise.resolve().then(() => this.client === client && this.receiveFrame(JSON.parse(data))),
      close: () => this.client === client && (this.client = null),
    };
  };

  on(frameType, handler) {
    this.handlers.set(frameType, handler);
  }

  emit(event) {
    this.client?.onMessage(JSON.stringify(event));
  }

  dropConnection() {
    const { client } = this;
    this.client = null;
    client?.onClose();
  }

  getFrames(frameType) {
    return this.frames.filter(frame => frame.type === frameType);
  }

  receiveFrame(frame) {
    this.frames.push(frame);
    try {
      if (this.handlers.get(frame.type)?.(frame) !== FakeSocketServer.NO_REPLY && frame.id) {
        this.emit({ type: 'ack', id: frame.id });
      }
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      this.emit({ type: 'error', id: frame.id ?? null, code: error.code, message: error.code });
    }
  }
}
