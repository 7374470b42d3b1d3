import { screen, waitFor } from '@testing-library/react-native';
import { buildAttachment } from '@test/factories/attachments';
import { createFakeServices } from '@test/fakes';
import { pressButton } from '@test/press';
import { renderScreen } from '@test/render';
import { ImageViewerScreen } from '..';

const PHOTO = buildAttachment('photo', {
  kind: 'image',
  name: 'site.jpg',
  thumbnailUrl: '/attachments/photo/thumbnail',
});

async function renderViewer(availableUrls) {
  const services = createFakeServices();
  availableUrls.forEach(url => services.files.remoteFiles.set(url, url));
  await renderScreen(ImageViewerScreen, { services, params: { attachment: PHOTO } });
  return services;
}

it('shares the full image', async () => {
  const { files } = await renderViewer([PHOTO.url, PHOTO.thumbnailUrl]);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Share or save' })).toBeEnabled());

  await pressButton('Share or save');

  expect(files.contents.get(files.shareFile.mock.lastCall[0].path)).toBe(PHOTO.url);
});

it('keeps the thumbnail on screen when the full image fails to load', async () => {
  await renderViewer([PHOTO.thumbnailUrl]);

  await screen.findByRole('button', { name: 'Retry' });

  expect(await screen.findByLabelText('site.jpg')).toBeOnTheScreen();
});
