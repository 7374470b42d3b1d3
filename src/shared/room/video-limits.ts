export type VideoLimits = { maxBitrate: number; scaleResolutionDownBy: number };

const UPLINK_BITRATE = 1_400_000;
const MAX_RESOLUTION_DIVISOR = 3;

/** A mesh encodes and sends one copy of the video per peer, so the peers share the uplink and the CPU. */
export function getVideoLimits(peerCount: number): VideoLimits {
  const copyCount = Math.max(1, peerCount);
  return {
    maxBitrate: Math.floor(UPLINK_BITRATE / copyCount),
    scaleResolutionDownBy: Math.min(MAX_RESOLUTION_DIVISOR, (copyCount + 1) / 2),
  };
}
