import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '@test/fakes';
import { pressButton } from '@test/press';
import { renderScreen } from '@test/render';
import { useDeviceStore } from '@/shared/lib';
import { navigationRef } from '@/shared/navigation';
import { VoiceNoteButton } from '..';

const onRecorded = jest.fn();
let services;

beforeEach(() => {
  onRecorded.mockClear();
  services = createFakeServices();
});

function renderButton(language = 'en') {
  return renderScreen(() => <VoiceNoteButton conversationId="chat" onRecorded={onRecorded} />, {
    services,
    language,
  });
}

async function fireTouch(eventName, pageX = 200) {
  const button = screen.getByRole('button', { name: /Record a voice note|تسجيل رسالة صوتية/ });
  await act(async () => fireEvent(button, eventName, { nativeEvent: { pageX } }));
}

function getListeners() {
  return services.audioRecorder.start.mock.lastCall[0];
}

/** The first half is silent and the second is at full scale. */
async function emitAudioLevels(seconds) {
  await act(async () => {
    getListeners().onLevel(-160, seconds * 500);
    getListeners().onLevel(0, seconds * 1000);
  });
}

async function recordWhileHeld(seconds, language) {
  await renderButton(language);
  await fireTouch('responderGrant');
  await emitAudioLevels(seconds);
}

it('sends the duration and the real levels on release', async () => {
  await recordWhileHeld(10);

  await fireTouch('responderRelease');

  const waveform = [...Array(24).fill(0), ...Array(24).fill(100)];
  expect(onRecorded.mock.calls).toMatchObject([[{ kind: 'voice', durationSec: 10, waveform }]]);
});

it.each([
  ['en', 50],
  ['ar', 350],
])('discards on a slide towards the start side in %s', async (language, pageX) => {
  await recordWhileHeld(3, language);

  await fireTouch('responderMove', pageX);
  await fireTouch('responderRelease');

  expect(services.audioRecorder.stop).toHaveBeenCalledTimes(1);
  expect([onRecorded.mock.calls, [...services.files.contents]]).toEqual([[], []]);
});

it('records without holding after a tap', async () => {
  await renderButton();
  await fireTouch('responderGrant');
  await fireTouch('responderRelease');
  await emitAudioLevels(4);

  await pressButton('Send voice note');

  expect(onRecorded.mock.calls).toMatchObject([[{ durationSec: 4 }]]);
});

it("starts on a screen reader's activation", async () => {
  await renderButton();

  await fireTouch('accessibilityAction');

  expect(screen.getByRole('button', { name: 'Send voice note' })).toBeOnTheScreen();
});

it.each([
  ['a phone call', () => getListeners().onInterruption()],
  ['a call in the app', () => useDeviceStore.setState({ isInCall: true })],
  ['backgrounding', () => useDeviceStore.setState({ isForeground: false })],
])('offers a recording that %s interrupted', async (_cause, interrupt) => {
  await recordWhileHeld(7);
  await act(async () => interrupt());
  await fireTouch('responderRelease');
  expect(onRecorded).not.toHaveBeenCalled();

  await pressButton('Send voice note');

  expect(onRecorded.mock.calls).toMatchObject([[{ durationSec: 7 }]]);
});

it('keeps a recording when the user leaves the screen', async () => {
  await recordWhileHeld(7);

  await act(async () => navigationRef.goBack());
  await act(async () => navigationRef.navigate('Subject'));

  expect(screen.getByText('0:07')).toBeOnTheScreen();
});

it('deletes an interrupted recording on Discard', async () => {
  await recordWhileHeld(7);
  await act(async () => getListeners().onInterruption());

  await pressButton('Discard voice note');

  expect(services.files.contents.size).toBe(0);
});

it('shares an interrupted recording between two screens of a conversation', async () => {
  const button = <VoiceNoteButton conversationId="chat" onRecorded={onRecorded} />;
  await renderScreen(
    () => (
      <>
        {button}
        {button}
      </>
    ),
    { services },
  );
  const [recordButton] = screen.getAllByRole('button', { name: 'Record a voice note' });
  await act(async () => fireEvent(recordButton, 'accessibilityAction'));
  await emitAudioLevels(3);

  await act(async () => getListeners().onInterruption());

  expect(await screen.findAllByRole('button', { name: 'Play voice note' })).toHaveLength(2);
});

it('stops at five minutes', async () => {
  await recordWhileHeld(300.6);

  expect(services.audioRecorder.stop).toHaveBeenCalledTimes(1);
  expect(screen.getByText('5:00')).toBeOnTheScreen();
});

it('offers Open Settings when the microphone is denied', async () => {
  services.permissions.statuses.microphone = 'blocked';
  await renderButton();
  await fireTouch('responderGrant');

  await pressButton('Open Settings');

  expect(services.permissions.openSettings).toHaveBeenCalled();
  expect(services.audioRecorder.start).not.toHaveBeenCalled();
});

it('does not record during a call', async () => {
  await renderButton();
  act(() => useDeviceStore.setState({ isInCall: true }));

  await fireTouch('responderGrant');

  expect(services.audioRecorder.start).not.toHaveBeenCalled();
});

it('says so when the microphone is busy', async () => {
  services.audioRecorder.start.mockRejectedValue(new Error('start failed'));
  await renderButton();

  await fireTouch('responderGrant');

  await waitFor(() => expect(screen.getByText(/microphone may be in use/)).toBeOnTheScreen());
});
