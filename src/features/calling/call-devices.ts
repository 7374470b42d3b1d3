import { createStore } from 'zustand';
import { i18n } from '@/shared/i18n';
import { useDeviceStore } from '@/shared/lib';
import type { CameraFacing, RoomClient } from '@/shared/room';
import type { Services } from '@/shared/services';

export type CameraProblem = 'denied' | 'unavailable';
type DevicesState = { isSpeakerOn: boolean; cameraProblem: CameraProblem | null };

/** The microphone, camera and speaker of one call, with their permissions. */
export class CallDevices {
  readonly store = createStore<DevicesState>(() => ({ isSpeakerOn: false, cameraProblem: null }));
  private isCameraRequested = false;
  private isReleased = false;
  private stopObservingDevice?: () => void;

  constructor(
    private readonly services: Pick<Services, 'callHardware' | 'permissions'>,
    private readonly room: RoomClient,
  ) {}

  /** Resolves to the problem that prevents the call. A camera problem leaves the call audio-only. */
  async open(options: {
    withCamera: boolean;
    prefersSpeaker: boolean;
  }): Promise<'microphoneDenied' | 'microphoneUnavailable' | null> {
    if ((await this.services.permissions.request('microphone')) !== 'granted') {
      return 'microphoneDenied';
    }
    await this.services.callHardware.requestHeadsetPermission();
    if (this.isReleased) {
      return null;
    }
    const { prefersSpeaker, withCamera } = options;
    this.services.callHardware.acquire({
      prefersSpeaker,
      notificationTitle: i18n.t('meetings.call.ongoing'),
    });
    this.store.setState({ isSpeakerOn: prefersSpeaker });
    this.stopObservingDevice = useDeviceStore.subscribe(({ isForeground }, previous) => {
      // Phones stop the camera in the background, and the others would see a frozen frame.
      if (this.isCameraRequested && isForeground !== previous.isForeground) {
        void this.setCamera(isForeground ? this.room.store.getState().cameraFacing : null);
      }
    });
    try {
      await this.room.startMicrophone();
    } catch {
      return 'microphoneUnavailable';
    }
    if (withCamera) {
      await this.toggleCamera();
    }
    return null;
  }

  release(): void {
    this.isReleased = true;
    this.room.leave();
    if (this.stopObservingDevice) {
      this.stopObservingDevice();
      this.services.callHardware.release();
    }
  }

  toggleMute(): void {
    this.room.setMuted(!this.room.store.getState().isMuted);
  }

  toggleSpeaker(): void {
    const isSpeakerOn = !this.store.getState().isSpeakerOn;
    this.services.callHardware.setSpeakerOn(isSpeakerOn);
    this.store.setState({ isSpeakerOn });
  }

  async toggleCamera(): Promise<void> {
    if (!this.isCameraRequested && (await this.services.permissions.request('camera')) !== 'granted') {
      this.store.setState({ cameraProblem: 'denied' });
      return;
    }
    this.isCameraRequested = !this.isCameraRequested;
    await this.setCamera(this.isCameraRequested ? this.room.store.getState().cameraFacing : null);
  }

  flipCamera(): Promise<void> {
    return this.setCamera(this.room.store.getState().cameraFacing === 'user' ? 'environment' : 'user');
  }

  dismissCameraProblem(): void {
    this.store.setState({ cameraProblem: null });
  }

  private async setCamera(facing: CameraFacing | null): Promise<void> {
    this.dismissCameraProblem();
    try {
      await this.room.setCamera(facing);
    } catch {
      this.isCameraRequested = false;
      this.store.setState({ cameraProblem: 'unavailable' });
    }
  }
}
