import { createStore } from 'zustand';
import { createAccountStore, type Account, type AccountModule } from '@/entities/account';
import { getFileKey, resolveFile, type RemoteFile } from '@/entities/file';
import { i18n, translateError } from '@/shared/i18n';
import { isAudioAvailable, TaskQueue, useDeviceStore } from '@/shared/lib';
import { navigationRef } from '@/shared/navigation';
import type { AudioPlayer, LocalFile } from '@/shared/services';
import { showToast } from '@/shared/ui';

const SPEEDS = [1, 1.5, 2];

type PlaybackState = {
  fileKey: string | null;
  status: 'paused' | 'loading' | 'playing';
  positionMs: number;
  speed: number;
};

/** The one voice note that is playing or paused. Starting another stops it. */
class VoicePlayback {
  readonly store = createStore<PlaybackState>(() => ({
    fileKey: null,
    status: 'paused',
    positionMs: 0,
    speed: 1,
  }));
  private download = new AbortController();
  private readonly commands = new TaskQueue();

  constructor(private readonly account: Account) {}

  async play(file: RemoteFile | LocalFile): Promise<void> {
    if (useDeviceStore.getState().isInCall) {
      showToast(i18n.t('media.voice.inCall'), 'info');
      return;
    }
    this.select(file);
    this.store.setState({ status: 'loading' });
    this.download = new AbortController();
    const { signal } = this.download;
    try {
      const { path } = await resolveFile(this.account, file, { signal });
      const uri = await this.account.services.files.getUri(path);
      if (!signal.aborted) {
        this.startPlayer(uri, signal);
      }
    } catch (error) {
      if (!signal.aborted) {
        this.reportFailure(error);
      }
    }
  }

  pause(): void {
    this.download.abort();
    if (this.store.getState().status === 'playing') {
      this.queueCommand(player => player.stop());
    }
    this.store.setState({ status: 'paused' });
  }

  pauseFile(file: RemoteFile | LocalFile): void {
    if (this.store.getState().fileKey === getFileKey(file)) {
      this.pause();
    }
  }

  seek(file: RemoteFile | LocalFile, positionMs: number): void {
    this.select(file);
    this.store.setState({ positionMs });
    if (this.store.getState().status === 'playing') {
      this.queueCommand(player => player.seek(positionMs));
    }
  }

  cycleSpeed(): void {
    const speed = SPEEDS[SPEEDS.indexOf(this.store.getState().speed) + 1] ?? 1;
    this.store.setState({ speed });
    if (this.store.getState().status === 'playing') {
      this.queueCommand(player => player.setSpeed(speed));
    }
  }

  private select(file: RemoteFile | LocalFile): void {
    if (this.store.getState().fileKey !== getFileKey(file)) {
      this.pause();
      this.store.setState({ fileKey: getFileKey(file), positionMs: 0 });
    }
  }

  private startPlayer(uri: string, signal: AbortSignal): void {
    const { positionMs, speed } = this.store.getState();
    this.store.setState({ status: 'playing' });
    const onProgress = (newPositionMs: number): void => {
      if (!signal.aborted) {
        this.store.setState({ positionMs: newPositionMs });
      }
    };
    const onEnd = (): void => {
      if (!signal.aborted) {
        this.pause();
        this.store.setState({ positionMs: 0 });
      }
    };
    this.queueCommand(player => player.play(uri, { positionMs, speed, onProgress, onEnd }));
  }

  /** The native player runs commands on a thread pool, so a stop could otherwise overtake a start. */
  private queueCommand(command: (player: AudioPlayer) => Promise<void>): void {
    this.commands
      .run(() => command(this.account.services.audioPlayer))
      .catch(error => this.reportFailure(error));
  }

  private reportFailure(error: unknown): void {
    this.pause();
    showToast(translateError(error), 'error');
  }
}

export const getVoicePlayback = createAccountStore(account => new VoicePlayback(account));

/** Pauses for a call, and when the user leaves the screen or the app, since no control would be in reach. */
export const voicePlaybackModule: AccountModule = {
  start(account) {
    const playback = getVoicePlayback(account);
    const stopCallbacks = [
      navigationRef.addListener('state', () => playback.pause()),
      useDeviceStore.subscribe(device => !isAudioAvailable(device) && playback.pause()),
      () => playback.pause(),
    ];
    return () => stopCallbacks.forEach(stop => stop());
  },
};
