import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import DocumentScanner from 'react-native-document-scanner-plugin';
import { Images } from 'react-native-nitro-image';
import { PdfView } from '../PdfView';
import { scanner } from '../scanner';

jest.mock('react-native-document-scanner-plugin', () => ({ scanDocument: jest.fn() }));
jest.mock('react-native-nitro-image', () => ({ Images: { loadFromFileAsync: jest.fn() } }));
jest.mock('react-native-pdf', () => 'Pdf');

function buildImage(width, height) {
  return {
    width,
    height,
    dispose: jest.fn(),
    resizeAsync: async (newWidth, newHeight) => buildImage(newWidth, newHeight),
    toEncodedImageDataAsync: async () => ({ buffer: new Uint16Array([width, height]).buffer }),
  };
}

function renderPdfView(onPageChange = jest.fn()) {
  render(
    <PdfView
      uri="file:///a.pdf"
      initialPageNumber={1}
      zoom={1}
      onPageChange={onPageChange}
      onError={jest.fn()}
    />,
  );
}

it('returns no pages for a cancelled scan', async () => {
  DocumentScanner.scanDocument.mockResolvedValue({ status: 'cancel' });

  expect(await scanner.capturePages()).toEqual([]);
});

it.each([
  [
    [3000, 4000],
    [1500, 2000],
  ],
  [
    [600, 800],
    [600, 800],
  ],
])('encodes a page of %j pixels at %j', async (size, expectedSize) => {
  Images.loadFromFileAsync.mockResolvedValue(buildImage(...size));

  const jpeg = await scanner.encodeJpeg('file:///My%20Files/page.jpg', { maxEdge: 2000, quality: 70 });

  expect([...new Uint16Array(jpeg.buffer)]).toEqual(expectedSize);
  expect(Images.loadFromFileAsync).toHaveBeenLastCalledWith('/My Files/page.jpg');
});

it('keeps the page number when the file loads again', () => {
  const onPageChange = jest.fn();
  renderPdfView(onPageChange);

  fireEvent(screen.root, 'pageChanged', 3, 5);
  fireEvent(screen.root, 'loadComplete', 5);

  expect(onPageChange).toHaveBeenLastCalledWith(3, 5);
});

it('follows only web links in a PDF', () => {
  renderPdfView();

  fireEvent(screen.root, 'pressLink', 'tel:123');
  fireEvent(screen.root, 'pressLink', 'https://example.com');

  expect(Linking.openURL.mock.calls).toEqual([['https://example.com']]);
});
