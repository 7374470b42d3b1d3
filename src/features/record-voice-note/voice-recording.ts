import { createStore } from 'zustand';
import type { Account } from '@/entities/account';
import {
  convertToLevel,
  getVoicePlayback,
  resampleLevels,
  type PendingAttachment,
} from '@/entities/attachment';
import { deleteLocalFile, importFile } from '@/entities/file';
import { ensurePermission } from '@/entities/permission';
import { i18n } from '@/shared/i18n';
import { useDeviceStore } from '@/shared/lib';
import { showToast } from '@/shared/ui';

const MIN_DURATION_MS = 700;
const MAX_DURATION_SEC = 5 * 60;
const WAVEFORM_LENGTH = 48;

export type RecordingState = {
  status: 'idle' | 'requestingPermission' | 'starting' | 'recording' | 'stopping';
  elapsedMs: number;
  levels: number[];
  /** A recording that ended without the user's decision. It is stored until it is sent or discarded. */
  draft: PendingAttachment | null;
};

/** Records the voice notes of one conversation. */
export class VoiceRecording {
  readonly store;
  private readonly draftKey: string;
  private startResult = Promise.resolve();

  constructor(
    private readonly account: Account,
    conversationId: string,
  ) {
    this.draftKey = `voice-draft:${conversationId}`;
    const draft = account.database.getValue<PendingAttachment>(this.draftKey) ?? null;
    this.store = createStore<RecordingState>(() => ({ status: 'idle', elapsedMs: 0, levels: [], draft }));
  }

  start(): void {
    if (useDeviceStore.getState().isInCall) {
      showToast(i18n.t('media.voice.inCall'), 'info');
    } else if (this.store.getState().status === 'idle') {
      this.store.setState({ status: 'requestingPermission', elapsedMs: 0, levels: [] });
      this.startResult = this.startRecorder();
    }
  }

  /** Returns the recording or the draft, if there is one, and leaves its file to the caller. */
  async takeNote(): Promise<PendingAttachment | null> {
    const { draft } = this.store.getState();
    if (!draft) {
      return this.stopRecorder();
    }
    getVoicePlayback(this.account).pauseFile(draft.file);
    this.account.database.deleteValue(this.draftKey);
    this.store.setState({ draft: null });
    return draft;
  }

  async discard(): Promise<void> {
    const note = await this.takeNote();
    if (note) {
      await deleteLocalFile(this.account, note.file);
    }
  }

  async interrupt(): Promise<void> {
    const note = await this.stopRecorder();
    if (note) {
      this.account.database.setValue(this.draftKey, note);
      this.store.setState({ draft: note });
    }
  }

  private async startRecorder(): Promise<void> {
    const { services } = this.account;
    getVoicePlayback(this.account).pause();
    try {
      if (!(await ensurePermission(services, 'microphone'))) {
        this.store.setState({ status: 'idle' });
        return;
      }
      this.store.setState({ status: 'starting' });
      await services.audioRecorder.start({
        onLevel: (decibels, elapsedMs) => this.addLevel(convertToLevel(decibels), elapsedMs),
        onInterruption: () => void this.interrupt(),
      });
      services.haptics.trigger('medium');
      this.store.setState({ status: 'recording' });
    } catch {
      this.store.setState({ status: 'idle' });
      showToast(i18n.t('media.voice.failed'), 'error');
    }
  }

  private addLevel(level: number, elapsedMs: number): void {
    this.store.setState(({ levels }) => ({ levels: [...levels, level], elapsedMs }));
    if (elapsedMs >= MAX_DURATION_SEC * 1000) {
      showToast(i18n.t('media.errors.voice_note_too_long'), 'info');
      void this.interrupt();
    }
  }

  private async stopRecorder(): Promise<PendingAttachment | null> {
    await this.startResult;
    const { status, elapsedMs, levels } = this.store.getState();
    if (status !== 'recording') {
      return null;
    }
    this.store.setState({ status: 'stopping' });
    const { audioRecorder } = this.account.services;
    try {
      if (elapsedMs < MIN_DURATION_MS) {
        // Android throws if it stops before it has encoded any audio.
        await audioRecorder.stop().catch(() => null);
        return null;
      }
      return {
        kind: 'voice',
        file: await importFile(this.account, await audioRecorder.stop()),
        durationSec: Math.min(Math.round(elapsedMs / 1000), MAX_DURATION_SEC),
        waveform: resampleLevels(levels, WAVEFORM_LENGTH),
      };
    } catch {
      showToast(i18n.t('media.voice.failed'), 'error');
      return null;
    } finally {
      this.store.setState({ status: 'idle' });
    }
  }
}
