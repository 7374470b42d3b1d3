import type { CallHardware, CallHardwareOptions } from '@/shared/services';

/** Records what a phone's speaker and wake lock would do, for the preview and the tests. */
export class FakeCallHardware implements CallHardware {
  sound: 'ringtone' | 'ringback' | null = null;
  isAcquired = false;
  isSpeakerOn = false;

  startRingtone(): void {
    this.sound = 'ringtone';
  }

  stopRingtone(): void {
    this.sound = this.sound === 'ringtone' ? null : this.sound;
  }

  startRingback(): void {
    this.sound = 'ringback';
  }

  stopRingback(): void {
    this.sound = this.sound === 'ringback' ? null : this.sound;
  }

  async requestHeadsetPermission(): Promise<void> {}

  acquire({ prefersSpeaker }: CallHardwareOptions): void {
    this.isAcquired = true;
    this.isSpeakerOn = prefersSpeaker;
  }

  release(): void {
    this.isAcquired = false;
  }

  setSpeakerOn(isOn: boolean): void {
    this.isSpeakerOn = isOn;
  }
}
