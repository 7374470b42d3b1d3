import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type * as WebRtcLibrary from 'react-native-webrtc';
import type { WebRtc } from '@/shared/room';
import type { VideoViewProps } from '@/shared/services';

/** Importing the library creates its native module and codec factories, so it waits for the first call. */
function loadLibrary(): typeof WebRtcLibrary {
  return require('react-native-webrtc');
}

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
    // Unlike in a browser, `track.stop()` only disables a track and does not free the device.
    return { track, release: () => stream.release() };
  },
  // The library plays every remote audio track until its connection closes.
  playAudio: () => () => undefined,
};

export function NativeVideoView({ track, isMirrored }: VideoViewProps): ReactElement | null {
  const { MediaStream, RTCView } = loadLibrary();
  const [streamUrl, setStreamUrl] = useState<string>();

  // RTCView finds its track through a native stream.
  useEffect(() => {
    const stream = new MediaStream([track as WebRtcLibrary.MediaStreamTrack]);
    setStreamUrl(stream.toURL());
    return () => stream.release(false);
  }, [MediaStream, track]);

  return streamUrl ? (
    <RTCView streamURL={streamUrl} mirror={isMirrored} objectFit="cover" style={StyleSheet.absoluteFill} />
  ) : null;
}
