import { View } from 'react-native';
import { createElement } from 'react';
import { FakeCallHardware } from '../../dev/fake-call-hardware';
import { FakeRoomClient } from '../../dev/fake-room-client';

export function createFakeMeetingsServices() {
  return {
    callHardware: new FakeCallHardware(),
    createRoomClient: signalling => new FakeRoomClient(signalling),
    VideoView: () => createElement(View, { testID: 'video' }),
  };
}
