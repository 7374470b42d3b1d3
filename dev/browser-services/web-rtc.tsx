import { useEffect, useRef, type ReactElement } from 'react';
import type { MediaTrack, WebRtc } from '@/shared/room';
import type { VideoViewProps } from '@/shared/services';

function createStream(track: MediaTrack): MediaStream {
  return new MediaStream([track as MediaStreamTrack]);
}

export const browserWebRtc: WebRtc = {
  createPeerConnection: configuration => new RTCPeerConnection(configuration),
  async startCapture(constraints) {
    const [track] = (await navigator.mediaDevices.getUserMedia(constraints)).getTracks();
    if (!track) {
      throw new Error(`getUserMedia returned no track for ${JSON.stringify(constraints)}`);
    }
    return { track, release: () => track.stop() };
  },
  startPlayback(track) {
    if (track.kind === 'video') {
      return () => undefined;
    }
    const audio = new Audio();
    audio.autoplay = true;
    audio.srcObject = createStream(track);
    return () => {
      audio.srcObject = null;
    };
  },
};

export function BrowserVideoView({ track, isMirrored }: VideoViewProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current) {
      video.current.srcObject = createStream(track);
    }
  }, [track]);
  const transform = isMirrored ? 'scaleX(-1)' : undefined;
  return <video ref={video} aria-hidden autoPlay muted playsInline style={{ ...VIDEO_STYLE, transform }} />;
}

const VIDEO_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;
