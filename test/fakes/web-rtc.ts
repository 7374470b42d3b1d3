function createTransceiver(kind) {
  const sender = {
    track: null,
    parameters: { encodings: [{}] },
    async replaceTrack(track) {
      sender.track = track;
    },
    getParameters: () => sender.parameters,
    async setParameters(parameters) {
      sender.parameters = parameters;
    },
  };
  const receiver = {
    track: { kind, enabled: true },
    audioLevel: 0,
    getStats: async () => [{ type: 'inbound-rtp', audioLevel: receiver.audioLevel }],
  };
  return { direction: 'recvonly', sender, receiver };
}

class FakePeerConnection {
  connectionState = 'new';
  audio = createTransceiver('audio');
  video = createTransceiver('video');
  remoteDescription = null;
  listeners = {};

  constructor(configuration) {
    this.configuration = configuration;
  }

  addTransceiver() {}
  getTransceivers = () => [this.audio, this.video];
  createOffer = async () => ({ sdp: 'offer' });
  createAnswer = async () => ({ sdp: 'answer' });
  async setLocalDescription() {}
  async addIceCandidate() {}

  async setRemoteDescription(description) {
    this.remoteDescription = description;
  }

  addEventListener(type, listener) {
    this.listeners[type] = listener;
  }

  close() {
    this.connectionState = 'closed';
  }

  setConnectionState(state) {
    this.connectionState = state;
    this.listeners.connectionstatechange();
  }
}

/** Records what the mesh asks of WebRTC. Real negotiation is covered by the browser tests. */
export class FakeWebRtc {
  connections = [];
  openTracks = [];

  createPeerConnection(configuration) {
    this.connections.push(new FakePeerConnection(configuration));
    return this.connections.at(-1);
  }

  async startCapture(constraints) {
    const track = { kind: constraints.video ? 'video' : 'audio', enabled: true, constraints };
    this.openTracks.push(track);
    const release = () => {
      this.openTracks = this.openTracks.filter(openTrack => openTrack !== track);
    };
    return { track, release };
  }

  startPlayback() {
    return () => undefined;
  }
}
