import { TaskQueue } from '@/shared/lib';
import type { CameraFacing, Capture, CaptureConstraints, MediaTrack, TrackKind, WebRtc } from './web-rtc';

const CAMERA_FORMAT = { width: 960, height: 540, frameRate: 24 };

/** Owns the microphone and the camera. */
export class LocalMedia {
  private readonly captures = new Map<TrackKind, Capture>();
  private readonly queue = new TaskQueue();
  private isReleased = false;

  constructor(
    private readonly webRtc: WebRtc,
    private readonly onChange: () => void,
  ) {}

  getTrack(kind: TrackKind): MediaTrack | null {
    return this.captures.get(kind)?.track ?? null;
  }

  startMicrophone(): Promise<void> {
    return this.replaceCapture('audio', { audio: true });
  }

  setCamera(facing: CameraFacing | null): Promise<void> {
    return this.replaceCapture('video', facing && { video: { ...CAMERA_FORMAT, facingMode: facing } });
  }

  release(): void {
    this.isReleased = true;
    this.captures.forEach(capture => capture.release());
    this.captures.clear();
  }

  private replaceCapture(kind: TrackKind, constraints: CaptureConstraints | null): Promise<void> {
    return this.queue.run(async () => {
      // Most phones cannot open two cameras at once, so the previous one is released first.
      const previous = this.captures.get(kind);
      this.captures.delete(kind);
      this.onChange();
      previous?.release();
      if (!constraints || this.isReleased) {
        return;
      }
      const capture = await this.webRtc.startCapture(constraints);
      if (this.isReleased) {
        capture.release();
        return;
      }
      this.captures.set(kind, capture);
      this.onChange();
    });
  }
}
