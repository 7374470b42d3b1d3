import { API_URL } from './environment';
import { expect, getButton, PASSWORD } from './fixtures';

export async function openDocumentsTab(page) {
  await page.getByTestId('tab-Documents').click();
  await expect(page.getByRole('textbox', { name: 'Search documents' })).toBeVisible();
}

export async function openRow(page, title) {
  await getButton(page, new RegExp(`^${title}`))
    .first()
    .click();
}

export async function chooseFiles(page, buttonName, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(files);
}

/** A camera-sized JPEG of a printed page, with the sensor noise that makes real scans large. */
async function drawPaperPage(page, title, width, height) {
  const dataUrl = await page.evaluate(
    paper => {
      const canvas = Object.assign(document.createElement('canvas'), {
        width: paper.width,
        height: paper.height,
      });
      const context = canvas.getContext('2d');
      const pixels = context.createImageData(paper.width, paper.height);
      const words = new Uint32Array(pixels.data.buffer);
      for (let index = 0, seed = 1; index < words.length; index++) {
        seed = (seed * 48271) % 2147483647;
        words[index] = 0xffe8eef0 + (seed % 16) * 0x010101;
      }
      context.putImageData(pixels, 0, 0);
      context.font = 'bold 260px sans-serif';
      context.fillText(paper.title, 200, 450);
      context.font = '64px serif';
      for (let top = 700; top < paper.height - 200; top += 110) {
        context.fillText(
          `${top} Payment is due within thirty days of the invoice date, by bank transfer.`,
          200,
          top,
          paper.width - 400,
        );
      }
      return canvas.toDataURL('image/jpeg', 0.92);
    },
    { title, width, height },
  );
  return {
    name: `${title}.jpg`,
    mimeType: 'image/jpeg',
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
}

/** The three pages differ in width, so that their order can be read from the PDF. */
export async function scanThreePages(page) {
  const files = [
    await drawPaperPage(page, 'Invoice', 2400, 3400),
    await drawPaperPage(page, 'Delivery note', 2720, 3400),
    await drawPaperPage(page, 'Receipt', 1700, 3400),
  ];
  await chooseFiles(page, 'Scan a document', files);
  await expect(page.getByTestId('scan-page-3')).toBeVisible();
}

export async function fillScanForm(page, name, folderName) {
  await getButton(page, 'Next').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, /^Folder:/).click();
  await page.getByRole('radio', { name: new RegExp(`^${folderName}`) }).click();
}

export async function downloadDocument(request, username, { id, version }) {
  const login = await request.post(`${API_URL}/auth/login`, { data: { username, password: PASSWORD } });
  const headers = { Authorization: `Bearer ${(await login.json()).accessToken}` };
  return (await request.get(`${API_URL}/documents/${id}/versions/${version}`, { headers })).body();
}
