import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type * as WebRtcLibrary from 'react-native-webrtc';
import type { MediaTrack, WebRtc } from '@/shared/room';
import type { VideoViewProps } from '@/shared/services';

/** Importing the library creates its native module and codec factories, so it waits for the first call. */
function loadLibrary(): typeof WebRtcLibrary {
  return require('react-native-webrtc');
}

// RTCView finds its track through a native stream. The view must not own that stream: it unmounts after
// the track is disposed, and Android throws on releasing a stream that holds a disposed track.
const streamUrlsByTrack = new WeakMap<MediaTrack, string>();

export const nativeWebRtc: WebRtc = {
  createPeerConnection({ iceServers, iceTransportPolicy }) {
    const { RTCPeerConnection } = loadLibrary();
    // The constructor modifies the server objects.
    return new RTCPeerConnection({
      iceServers: iceServers.map(server => ({ ...server })),
      iceTransportPolicy,
    });
  },
  async startCapture(constraints) {
    const stream = await loadLibrary().mediaDevices.getUserMedia(constraints);
    const [track] = stream.getTracks();
    if (!track) {
      stream.release();
      throw new Error(`getUserMedia returned no track for ${JSON.stringify(constraints)}`);
    }
    streamUrlsByTrack.set(track, stream.toURL());
    // Unlike in a browser, `track.stop()` only disables a track and does not free the device.
    return { track, release: () => stream.release() };
  },
  startPlayback(track) {
    // The library plays every remote audio track until its connection closes.
    if (track.kind === 'audio') {
      return () => undefined;
    }
    const { MediaStream } = loadLibrary();
    const stream = new MediaStream([track as WebRtcLibrary.MediaStreamTrack]);
    streamUrlsByTrack.set(track, stream.toURL());
    return () => stream.release(false);
  },
};

export function NativeVideoView({ track, isMirrored }: VideoViewProps): ReactElement {
  const { RTCView } = loadLibrary();
  return (
    <RTCView
      streamURL={streamUrlsByTrack.get(track)}
      mirror={isMirrored}
      objectFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
