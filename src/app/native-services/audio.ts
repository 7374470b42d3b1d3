import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { createSound, type AudioSet } from 'react-native-nitro-sound';
import type { AudioPlayer, AudioRecorder } from '@/shared/services';
import { acquireKeepAwake, releaseKeepAwake } from './keep-awake';

const UPDATE_INTERVAL_SEC = 0.1;
const SILENCE_DECIBELS = -160;
const INTERRUPTION_TIMEOUT_MS = 2000;
// AAC in MPEG-4 is the library's default on both platforms. Five minutes take 1.8 MB.
const AUDIO_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 32_000,
  AudioEncodingBitRate: 48_000,
};

type Sound = ReturnType<typeof createSound>;

/** Defers the native object until the first voice note, off the app's start-up path. */
function createSoundGetter(): () => Sound {
  let sound: Sound | undefined;
  return () => {
    sound ??= createSound();
    sound.setSubscriptionDuration(UPDATE_INTERVAL_SEC);
    return sound;
  };
}

export function createAudioRecorder(): AudioRecorder {
  const getSound = createSoundGetter();
  let interruptionTimer: ReturnType<typeof setTimeout> | undefined;
  return {
    async start({ onLevel, onInterruption }) {
      getSound().addRecordBackListener(({ currentMetering = SILENCE_DECIBELS, currentPosition }) => {
        // The library has no interruption event: on iOS, a call only stops these updates.
        clearTimeout(interruptionTimer);
        interruptionTimer = setTimeout(onInterruption, INTERRUPTION_TIMEOUT_MS);
        onLevel(currentMetering, currentPosition);
      });
      await getSound().startRecorder(`${CachesDirectoryPath}/recording.m4a`, AUDIO_SETTINGS, true);
      // The screen's timeout would send the app to the background, which ends a recording or a playback.
      acquireKeepAwake('recording');
    },
    async stop() {
      releaseKeepAwake('recording');
      getSound().removeRecordBackListener();
      try {
        return { uri: await getSound().stopRecorder(), name: 'voice-note.m4a', mime: 'audio/mp4' };
      } finally {
        clearTimeout(interruptionTimer);
      }
    },
  };
}

export function createAudioPlayer(): AudioPlayer {
  const getSound = createSoundGetter();
  return {
    async play(uri, { positionMs, speed, onProgress, onEnd }) {
      const sound = getSound();
      sound.addPlayBackListener(({ currentPosition }) => onProgress(currentPosition));
      sound.addPlaybackEndListener(onEnd);
      await sound.startPlayer(uri);
      acquireKeepAwake('playback');
      // Android accepts a position and a speed only once its player exists.
      await Promise.all([sound.seekToPlayer(positionMs), sound.setPlaybackSpeed(speed)]);
    },
    async seek(positionMs) {
      await getSound().seekToPlayer(positionMs);
    },
    async setSpeed(speed) {
      await getSound().setPlaybackSpeed(speed);
    },
    async stop() {
      releaseKeepAwake('playback');
      getSound().removePlayBackListener();
      getSound().removePlaybackEndListener();
      await getSound().stopPlayer();
    },
  };
}
