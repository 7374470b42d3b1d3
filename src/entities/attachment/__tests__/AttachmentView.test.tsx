import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAttachment } from '@test/factories/attachments';
import { createFakeServices } from '@test/fakes';
import { pressButton } from '@test/press';
import { getCurrentRoute, renderScreen } from '@test/render';
import { useDeviceStore } from '@/shared/lib';
import { navigationRef } from '@/shared/navigation';
import { AttachmentView, deleteAttachmentDownloads, voicePlaybackModule } from '..';

const [NOTE, OTHER_NOTE] = ['note', 'other-note'].map(id =>
  buildAttachment(id, { kind: 'voice', durationSec: 40, waveform: [10, 90] }),
);
const FILE = buildAttachment('file');
const PHOTO = buildAttachment('photo', { kind: 'image', thumbnailUrl: '/attachments/photo/thumbnail' });

let services;

beforeEach(() => {
  services = createFakeServices();
  [NOTE.url, OTHER_NOTE.url, FILE.url, PHOTO.thumbnailUrl].forEach(url =>
    services.files.remoteFiles.set(url, 'content'),
  );
});

function renderAttachments(attachments, language = 'en') {
  const Attachments = () =>
    attachments.map(attachment => <AttachmentView key={attachment.id} attachment={attachment} />);
  return renderScreen(Attachments, {
    services,
    language,
    modules: [voicePlaybackModule],
    otherRoutes: ['ImageViewer'],
  });
}

function getPlaybackOptions() {
  return services.audioPlayer.play.mock.lastCall[1];
}

describe('a voice note', () => {
  it('stops when another starts', async () => {
    await renderAttachments([NOTE, OTHER_NOTE]);
    await pressButton('Play voice note');

    await pressButton('Play voice note');

    expect(services.audioPlayer.stop).toHaveBeenCalledTimes(1);
    expect(screen.getAllByRole('button', { name: 'Pause voice note' })).toHaveLength(1);
  });

  it('resumes where it was paused', async () => {
    await renderAttachments([NOTE]);
    await pressButton('Play voice note');
    act(() => getPlaybackOptions().onProgress(12_000));
    await pressButton('Pause voice note');

    await pressButton('Play voice note');

    expect(getPlaybackOptions().positionMs).toBe(12_000);
  });

  it('cycles through the speeds while it plays', async () => {
    await renderAttachments([NOTE]);
    await pressButton('Play voice note');

    for (const speed of [1, 1.5, 2]) {
      await pressButton(`Playback speed ${speed}×`);
    }

    expect(services.audioPlayer.setSpeed.mock.calls.flat()).toEqual([1.5, 2, 1]);
  });

  it.each([
    ['en', '0:10'],
    ['ar', '٠:٣٠'],
  ])('seeks from the start side in %s', async (language, expectedTime) => {
    await renderAttachments([NOTE], language);
    const slider = screen.getByRole('slider');
    fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 100 } } });

    fireEvent(slider, 'pressIn', { nativeEvent: { locationX: 25 } });
    fireEvent.press(slider);

    expect(screen.getByText(expectedTime)).toBeOnTheScreen();
  });

  it.each([
    ['the app locks', () => useDeviceStore.setState({ isLocked: true })],
    ['a call starts', () => useDeviceStore.setState({ isInCall: true })],
    ['the user leaves the screen', () => navigationRef.goBack()],
    ['its message is deleted', account => deleteAttachmentDownloads(account, NOTE)],
  ])('stops when %s', async (_cause, causeStop) => {
    const { account } = await renderAttachments([NOTE]);
    await pressButton('Play voice note');

    await act(async () => causeStop(account));

    expect(services.audioPlayer.stop).toHaveBeenCalledTimes(1);
  });

  it('says why it cannot be downloaded', async () => {
    services.files.download.mockRejectedValue(new Error('Network is unreachable'));
    await renderAttachments([NOTE]);

    await pressButton('Play voice note');

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  });
});

describe('a file', () => {
  it('opens in another app after its download', async () => {
    await renderAttachments([FILE]);

    await pressButton('Open file.pdf');

    expect(services.files.openFile.mock.calls).toMatchObject([[{ name: 'file.pdf' }]]);
  });

  it('shows the progress of a download, and cancels it on a second tap', async () => {
    services.files.download.mockImplementation(({ onProgress }) => new Promise(() => onProgress(0.5)));
    await renderAttachments([FILE]);
    await pressButton('Open file.pdf');
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });

    await pressButton('Cancel downloading file.pdf');

    expect(services.files.download.mock.lastCall[0].signal.aborted).toBe(true);
  });
});

describe('a photo', () => {
  it('opens the viewer', async () => {
    await renderAttachments([PHOTO]);

    await pressButton('View photo');

    expect(getCurrentRoute()).toEqual({ name: 'ImageViewer', params: { attachment: PHOTO } });
  });

  it('loads again on a tap after a failure', async () => {
    services.files.download.mockRejectedValueOnce(new Error('Network is unreachable'));
    await renderAttachments([PHOTO]);

    await pressButton('Load the image again');

    await waitFor(() => expect(services.files.contents.size).toBe(1));
  });
});

it('shows the placeholder for a photo that cannot be decoded', async () => {
  await renderAttachments([PHOTO]);

  fireEvent(await screen.findByTestId('thumbnail'), 'error');

  expect(screen.queryByTestId('thumbnail')).not.toBeOnTheScreen();
});
