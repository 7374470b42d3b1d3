import { buildMeeting, buildRoomSession } from '@test/factories/meetings';
import { createFakeServices } from '@test/fakes';
import { getCurrentRoute, renderScreen } from '@test/render';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { callingModule, getCallManager } from '@/features/calling/call-manager';
import { CallScreen } from '../CallScreen';

const joinOnStart = {
  start(account) {
    getCallManager(account).joinMeeting(buildMeeting(), 'video');
    return () => undefined;
  },
};

let services;

const renderRoom = () => renderScreen(CallScreen, { services, modules: [callingModule, joinOnStart] });

beforeEach(() => {
  services = createFakeServices();
  services.api.on('POST /meetings/review/join', buildRoomSession());
});

it('describes the state of each tile to a screen reader', async () => {
  await renderRoom();

  expect(await screen.findByRole('img', { name: 'Omar · Muted · Camera off' })).toBeVisible();
});

it('moves the sound off the speaker', async () => {
  await renderRoom();

  fireEvent.press(await screen.findByRole('switch', { name: 'Speaker', checked: true }));

  expect(services.callHardware.isSpeakerOn).toBe(false);
});

it('closes on Leave', async () => {
  await renderRoom();

  fireEvent.press(await screen.findByRole('button', { name: 'Leave' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
});

it('names the limit when the room is full', async () => {
  services.api.refuse('POST /meetings/review/join', 409, 'room_full');

  await renderRoom();

  expect(await screen.findByText(/it holds 8 people/)).toBeVisible();
});

it('offers Settings when the microphone is denied', async () => {
  services.permissions.statuses.microphone = 'blocked';
  await renderRoom();

  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(services.permissions.openSettings).toHaveBeenCalledTimes(1);
});
