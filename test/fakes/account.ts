import { FakeNotifications } from './notifications';
import { FakePushChannel } from './push-channel';

export function createFakeAccountServices() {
  const pushChannel = new FakePushChannel();
  return {
    appVersion: '1.2.3',
    notifications: new FakeNotifications(),
    pushChannel,
    createPushChannel: () => pushChannel,
    subscribeToLinks: jest.fn(() => () => {}),
    deviceSecurity: {
      getAvailability: jest.fn(async () => ({ biometrics: true, passcode: true })),
      authenticate: jest.fn(async () => true),
      getUptimeMs: jest.fn(() => 0),
      setContentProtected: jest.fn(),
    },
  };
}
