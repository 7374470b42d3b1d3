import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { PERMISSIONS, request } from 'react-native-permissions';
import { TaskQueue } from '@/shared/lib';
import type { CallHardware } from '@/shared/services';
import { acquireKeepAwake, releaseKeepAwake } from './keep-awake';

const ONGOING_CALL_ID = 'ongoing-call';
const SYSTEM_SOUND = '_DEFAULT_';
const VIBRATION_MS = 800;
const VIBRATION_PAUSE_MS = 1200;

// The library's types omit `null`, which selects the default route: a headset, if one is connected.
const audioRouter: { setForceSpeakerphoneOn(isForced: boolean | null): void } = InCallManager;

/** The library plays a pattern once, so the pattern spans `durationMs`. */
function buildVibrationPattern(durationMs: number): number[] {
  const pulseCount = Math.ceil(durationMs / (VIBRATION_MS + VIBRATION_PAUSE_MS));
  return [0, ...Array.from({ length: pulseCount }, () => [VIBRATION_MS, VIBRATION_PAUSE_MS]).flat()];
}

/** Android cuts off the microphone and pauses timers in the background, unless such a service runs. */
async function startForegroundService(title: string): Promise<void> {
  await notifee.createChannel({ id: ONGOING_CALL_ID, name: title, importance: AndroidImportance.LOW });
  await notifee.displayNotification({
    id: ONGOING_CALL_ID,
    title,
    android: {
      channelId: ONGOING_CALL_ID,
      smallIcon: 'ic_notification',
      ongoing: true,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE],
      pressAction: { id: 'default' },
    },
  });
}

/** Call it while the bundle loads, which is when Notifee needs the service's task. */
export function createCallHardware(): CallHardware {
  const serviceQueue = new TaskQueue();
  let isSpeakerDefault = false;
  let finishServiceTask: (() => void) | undefined;
  notifee.registerForegroundService(() => new Promise(resolve => (finishServiceTask = resolve)));

  /** iOS needs only the `audio` background mode. A failure costs background audio, not the call. */
  function changeService(change: () => Promise<void>): void {
    if (Platform.OS === 'android') {
      serviceQueue.run(change).catch(error => console.warn('Foreground service change failed', error));
    }
  }

  return {
    // Android applies the duration natively, so the ringing stops even while JavaScript is paused.
    startRingtone: durationMs =>
      InCallManager.startRingtone(
        SYSTEM_SOUND,
        buildVibrationPattern(durationMs),
        'default',
        Math.ceil(durationMs / 1000),
      ),
    stopRingtone: () => InCallManager.stopRingtone(),
    startRingback: () => InCallManager.startRingback('_DTMF_'),
    stopRingback: () => InCallManager.stopRingback(),
    async requestHeadsetPermission() {
      // From Android 12, the library ignores Bluetooth headsets unless this is granted before `start`.
      if (Platform.OS === 'android') {
        await request(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
      }
    },
    acquire({ prefersSpeaker, notificationTitle }) {
      isSpeakerDefault = prefersSpeaker;
      InCallManager.start({ media: prefersSpeaker ? 'video' : 'audio' });
      acquireKeepAwake('call');
      changeService(() => startForegroundService(notificationTitle));
    },
    release() {
      InCallManager.stop();
      releaseKeepAwake('call');
      changeService(async () => {
        await notifee.stopForegroundService();
        finishServiceTask?.();
      });
    },
    setSpeakerOn(isOn) {
      audioRouter.setForceSpeakerphoneOn(isOn || isSpeakerDefault ? isOn : null);
      // iOS would blank the screen of an audio call when a hand comes near, even on the speaker.
      if (isOn) {
        InCallManager.stopProximitySensor();
      } else {
        InCallManager.startProximitySensor();
      }
    },
  };
}
