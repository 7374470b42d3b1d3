import type { IceConfiguration } from '@/shared/api';

// The subset of the W3C WebRTC API that browsers and react-native-webrtc both implement.

export type CameraFacing = 'user' | 'environment';
export type TrackKind = 'audio' | 'video';
export type SessionDescription = { type: 'offer' | 'answer'; sdp: string };
export type IceCandidate = { candidate: string; sdpMid?: string | null };

export interface MediaTrack {
  readonly kind: string;
  enabled: boolean;
}

export interface SendParameters {
  encodings: { maxBitrate?: number | null; scaleResolutionDownBy?: number | null }[];
}

export interface Transceiver {
  direction: string | null;
  readonly sender: {
    replaceTrack(track: MediaTrack | null): Promise<void>;
    getParameters(): SendParameters;
    setParameters(parameters: SendParameters): Promise<void>;
  };
  readonly receiver: {
    readonly track: MediaTrack | null;
    getStats(): Promise<{ forEach(visit: (report: { type: string; audioLevel?: number }) => void): void }>;
  };
}

export interface PeerConnection {
  readonly connectionState: string;
  addTransceiver(kind: TrackKind, options: { direction: 'sendrecv' }): unknown;
  getTransceivers(): Transceiver[];
  createOffer(): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  addEventListener(type: 'icecandidate', listener: (event: { candidate: IceCandidate | null }) => void): void;
  close(): void;
}

export type VideoConstraints = { facingMode: CameraFacing; width: number; height: number; frameRate: number };
export type CaptureConstraints = { audio: true } | { video: VideoConstraints };

/** An open microphone or camera. `release` turns the device off. */
export type Capture = { track: MediaTrack; release(): void };

export interface WebRtc {
  createPeerConnection(configuration: IceConfiguration): PeerConnection;
  startCapture(constraints: CaptureConstraints): Promise<Capture>;
  /** Makes a remote track audible or viewable. Call the returned function before its connection closes. */
  startPlayback(track: MediaTrack): () => void;
}
