import { act, fireEvent, screen } from '@testing-library/react-native';
import { PDFDocument } from 'pdf-lib';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildScanPdf, scanModule } from '@/entities/scan';
import { useDeviceStore } from '@/shared/lib';
import { createFakeServices } from '@test/fakes';
import { buildJpeg } from '@test/fakes/documents';
import { renderScreen } from '@test/render';
import { ScannerScreen } from '..';

const PAGE = { file: { path: 'unsent/page/page.jpg' }, rotation: 0 };

/** Renders the scanner after a capture of three pages, whose files contain "first", "second" and "third". */
async function renderCapturedPages() {
  const services = createFakeServices();
  const uris = ['first', 'second', 'third'];
  uris.forEach(uri => services.files.contents.set(uri, uri));
  services.scanner.capturePages.mockResolvedValueOnce(uris);
  const result = await renderScreen(ScannerScreen, { services });
  await screen.findByText('3 pages');
  return result;
}

function listPageContents({ account, services }) {
  return account.database
    .getValue('scan-draft')
    .pages.map(({ file }) => services.files.contents.get(file.path));
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

describe('pages', () => {
  it('reorders with the arrows', async () => {
    const app = await renderCapturedPages();

    await pressButton('Move page 3 up');

    expect(listPageContents(app)).toEqual(['first', 'third', 'second']);
  });

  it('reorders by dragging, and stops at the end of the list', async () => {
    const app = await renderCapturedPages();

    act(() =>
      fireGestureHandler(getByGestureTestId('drag-page-1'), [{ translationY: 0 }, { translationY: 900 }]),
    );

    expect(listPageContents(app)).toEqual(['second', 'third', 'first']);
  });

  it('deletes a page after a confirmation', async () => {
    const app = await renderCapturedPages();

    await pressButton('Delete page 2');
    await pressButton('Delete');

    expect(listPageContents(app)).toEqual(['first', 'third']);
  });

  it('keeps the scan across a restart, without opening the camera again', async () => {
    const { services, manager } = await renderCapturedPages();
    screen.unmount();
    await manager.closeAccount();

    const { account } = await renderScreen(ScannerScreen, { services });

    expect(screen.getByText('3 pages')).toBeOnTheScreen();
    expect(services.scanner.capturePages).toHaveBeenCalledTimes(1);
    expect(scanModule.countUnsent(account)).toBe(1);
  });
});

describe('without the camera permission', () => {
  async function renderRefusedScanner() {
    const services = createFakeServices();
    services.permissions.statuses.camera = 'blocked';
    await renderScreen(ScannerScreen, { services });
    await screen.findByText('Scanning needs the camera');
    return services;
  }

  it('offers Settings instead of the scanner', async () => {
    const services = await renderRefusedScanner();

    await pressButton('Open Settings');

    expect(services.permissions.openSettings).toHaveBeenCalled();
    expect(services.scanner.capturePages).not.toHaveBeenCalled();
  });

  it('enables scanning on return from Settings', async () => {
    const services = await renderRefusedScanner();
    act(() => useDeviceStore.setState({ isForeground: false }));

    services.permissions.statuses.camera = 'granted';
    await act(async () => useDeviceStore.setState({ isForeground: true }));

    expect(screen.getByRole('button', { name: 'Start scanning' })).toBeOnTheScreen();
  });
});

describe('PDF', () => {
  it("keeps each page's proportions and rotation", async () => {
    const services = createFakeServices();
    services.scanner.encodeJpeg
      .mockResolvedValueOnce(buildJpeg(500, 2000))
      .mockResolvedValueOnce(buildJpeg(2000, 1000));

    const pdf = await PDFDocument.load(
      await buildScanPdf(services, [PAGE, { ...PAGE, rotation: 90 }], jest.fn()),
    );

    const pages = pdf.getPages().map(page => [page.getWidth() / page.getHeight(), page.getRotation().angle]);
    expect(pages).toEqual([
      [0.25, 0],
      [2, 90],
    ]);
  });

  it('compresses a page until it is under 500 kB, and no further', async () => {
    const services = createFakeServices();
    services.scanner.encodeJpeg.mockImplementation(async (_uri, { quality }) =>
      buildJpeg(10, 14, quality * 10_000),
    );

    const content = await buildScanPdf(services, [PAGE], jest.fn());

    expect(atob(content).length).toBeGreaterThan(400_000);
    expect(atob(content).length).toBeLessThan(500_000);
  });
});
