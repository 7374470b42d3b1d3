import { screen } from '@testing-library/react-native';
import { buildTemporaryFile } from '@test/fakes/media';
import { pressButton } from '@test/press';
import { renderScreen } from '@test/render';
import { AttachButtons } from '..';

const onAttach = jest.fn();
let services;

beforeEach(async () => {
  onAttach.mockClear();
  ({ services } = await renderScreen(() => <AttachButtons onAttach={onAttach} />));
});

async function pickFiles(...files) {
  services.pickers.pickFiles.mockResolvedValue(files);
  await pressButton('Attach');
  await pressButton('File');
}

it('attaches a camera photo with its size', async () => {
  services.pickers.takePhoto.mockResolvedValue([
    { ...buildTemporaryFile('a.jpg', 'image/jpeg'), width: 4, height: 3 },
  ]);
  await pressButton('Take a photo');

  await pressButton('Send 1 attachment');

  expect(onAttach.mock.calls).toMatchObject([[[{ kind: 'image', width: 4, height: 3 }]]]);
});

it('leaves out a file that the user removed', async () => {
  await pickFiles(buildTemporaryFile('first.pdf'), buildTemporaryFile('second.pdf'));
  await pressButton('Remove first.pdf');

  await pressButton('Send 1 attachment');

  expect(onAttach.mock.calls).toMatchObject([[[{ kind: 'file', file: { name: 'second.pdf' } }]]]);
});

it('names a refused file and keeps the others', async () => {
  const emptyFile = buildTemporaryFile('empty.txt');
  services.files.contents.set(emptyFile.uri, '');

  await pickFiles(emptyFile, buildTemporaryFile());

  expect(await screen.findByText('empty.txt: The file is empty.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send 1 attachment' })).toBeOnTheScreen();
});

it('explains a denied camera', async () => {
  services.permissions.statuses.camera = 'blocked';

  await pressButton('Take a photo');

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(services.pickers.takePhoto).not.toHaveBeenCalled();
});
