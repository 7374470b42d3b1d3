import { expect, getButton } from './fixtures';

export function buildFile(name, content = 'Terms of the contract') {
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(content) };
}

/** Draws dunes under a sun, so that scaling and cropping can be judged by eye. */
export async function drawPhoto(page, { name = 'dunes.jpg', width = 4000, height = 3000 } = {}) {
  const dataUrl = await page.evaluate(
    size => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d');
      const discs = [
        ['#F6C177', 0.5, 0.5, 2],
        ['#FFF4D6', 0.7, 0.3, 0.1],
        ['#D98841', 0.2, 1.5, 0.7],
        ['#A85B2A', 0.9, 1.7, 0.7],
      ];
      for (const [color, x, y, radius] of discs) {
        context.fillStyle = color;
        context.beginPath();
        context.arc(x * size.width, y * size.height, radius * Math.max(size.width, size.height), 0, 7);
        context.fill();
      }
      return canvas.toDataURL('image/jpeg');
    },
    { width, height },
  );
  return { name, mimeType: 'image/jpeg', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}

/** `source` is a row of the attach menu. */
export async function pickFiles(page, source, files) {
  await getButton(page, 'Attach').click();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, source).click()]);
  await chooser.setFiles(files);
  await expect(getButton(page, /^Remove /)).toHaveCount(files.length);
}

export async function sendFiles(page, source, files) {
  await pickFiles(page, source, files);
  await getButton(page, 'Send').click();
}

/** Leaves the pointer down on the microphone. */
export async function holdRecordButton(page, seconds) {
  await getButton(page, 'Record a voice note').hover();
  await page.mouse.down();
  await waitForRecording(page, seconds);
}

export async function waitForRecording(page, seconds) {
  const getElapsedSeconds = async () => Number((await page.getByRole('timer').textContent()).split(':')[1]);
  await expect.poll(getElapsedSeconds, { timeout: 60_000, intervals: [100] }).toBeGreaterThanOrEqual(seconds);
}

export async function searchMessages(page, query) {
  await page.getByPlaceholder('Words or a file name').fill(query);
}
