import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { buildTemporaryFile } from '@test/fakes/media';
import { pressButton } from '@test/press';
import { renderScreen } from '@test/render';
import { AttachButtons, AttachmentTray } from '..';

let services, account;

function Composer() {
  return (
    <>
      <AttachmentTray conversationId="team" />
      <AttachButtons conversationId="team" showsCamera />
    </>
  );
}

beforeEach(async () => {
  ({ services, account } = await renderScreen(Composer));
});

async function pickFiles(...files) {
  services.pickers.pickFiles.mockResolvedValue(files);
  await pressButton('Attach');
  await pressButton('File');
}

it('stores a camera photo with its size in the draft', async () => {
  services.pickers.takePhoto.mockResolvedValue([
    { ...buildTemporaryFile('a.jpg', 'image/jpeg'), width: 4, height: 3 },
  ]);

  await pressButton('Take a photo');

  await waitFor(() => expect(screen.UNSAFE_getByType(Image).props.source.uri).toMatch(/a\.jpg$/));
  expect(account.database.getValue('attachment-drafts')).toMatchObject({
    team: [{ kind: 'image', width: 4, height: 3 }],
  });
});

it('deletes a file that the user removed from the tray', async () => {
  await pickFiles(buildTemporaryFile('first.pdf'), buildTemporaryFile('second.pdf'));

  await pressButton('Remove first.pdf');

  expect(screen.queryByText('first.pdf')).toBeNull();
  expect([...services.files.contents.keys()]).toEqual([expect.stringMatching(/second\.pdf$/)]);
});

it('refuses a file over the limit without copying it', async () => {
  const copyFile = jest.spyOn(services.files, 'importFile');

  await pickFiles({ ...buildTemporaryFile('film.mp4'), sizeBytes: 100 * 1024 * 1024 + 1 });

  expect(await screen.findByText(/^film\.mp4: /)).toBeOnTheScreen();
  expect(copyFile).not.toHaveBeenCalled();
});

it('names a refused file and keeps the others', async () => {
  const emptyFile = buildTemporaryFile('empty.txt');
  services.files.contents.set(emptyFile.uri, '');

  await pickFiles(emptyFile, buildTemporaryFile());

  expect(await screen.findByText('empty.txt: The file is empty.')).toBeOnTheScreen();
  expect(screen.getByText('notes.txt')).toBeOnTheScreen();
});

it('explains a denied camera', async () => {
  services.permissions.statuses.camera = 'blocked';

  await pressButton('Take a photo');

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(services.pickers.takePhoto).not.toHaveBeenCalled();
});
