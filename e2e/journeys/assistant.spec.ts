import { askQuestion, getLastTurn, openAssistant } from '../support/assistant';
import { expect, getButton, getText, test } from '../support/fixtures';

/** The sample has no hours in a month whose first working day is still ahead. */
async function logHourToday(callApi) {
  const {
    items: [project],
  } = await callApi('GET', '/projects');
  const date = new Date().toLocaleDateString('en-CA', { timeZone: 'Asia/Riyadh' });
  await callApi('POST', '/time-entries', { projectId: project.id, date, minutes: 60 });
}

test(
  'an Arabic chart answer reaches a chat as an image',
  { tag: '@acceptance-11' },
  async ({ openApp, server }) => {
    const page = await openAssistant(openApp, 'noura', { language: 'ar' });
    await logHourToday(await server.signIn('noura'));
    const callApi = await server.signIn('fahad');

    const turn = await askQuestion(page, 'الساعات لكل مشروع هذا الشهر');
    await expect(turn).toContainText(/سجّلت .*ساع/);
    await expect(turn.getByRole('img', { name: /^رسم بالأعمدة/ })).toBeVisible();
    await getButton(page, 'إرسال إلى محادثة').click();
    await getButton(page, /فهد العتيبي/)
      .last()
      .click();

    async function findChartMessage() {
      const { items } = await callApi('GET', '/conversations');
      return items.map(({ lastMessage }) => lastMessage).find(message => message?.kind === 'chart');
    }
    await expect.poll(findChartMessage).toMatchObject({
      text: expect.stringContaining('الساعات لكل مشروع'),
      attachment: { kind: 'image' },
    });
    const peer = await openApp('fahad');
    await getText(peer, 'نورة القحطاني').first().click();
    const image = peer.locator('img[src^="blob:"]').last();
    await expect.poll(() => image.evaluate(element => element.naturalWidth)).toBeGreaterThan(300);
  },
);

test('a suggested follow-up keeps the subject and changes the chart', async ({ openApp }) => {
  const page = await openAssistant(openApp, 'sara');
  await askQuestion(page, 'Hours per project last month');

  await getButton(page, 'As a pie').click();

  await expect(
    getLastTurn(page).getByRole('img', { name: /^Pie chart\. Hours per project/ }),
  ).toBeInViewport();
});

test('a source chip opens the quoted document', async ({ openApp }) => {
  const page = await openAssistant(openApp, 'sara');
  await expect(await askQuestion(page, 'Can I work from home?')).toContainText('2 days a week');

  await getButton(page, 'Leave Policy, p. 2').click();

  await expect(page.getByRole('heading', { name: 'Leave Policy' })).toBeVisible();
  await expect(getText(page, 'Page 2 of 2')).toBeVisible();
});

test('a choice answers the question that was unclear', async ({ openApp }) => {
  const page = await openAssistant(openApp, 'sara');
  await askQuestion(page, 'Who is on the project?');

  await getButton(page, 'Mobile Banking').click();

  await expect(getLastTurn(page)).toContainText('Layla Mansour');
});

test('the history appears on another device', async ({ openApp }) => {
  await askQuestion(await openAssistant(openApp, 'sara'), 'Is my timer running?');

  const otherDevice = await openAssistant(openApp, 'sara');

  await expect(getLastTurn(otherDevice)).toContainText('You have no timer running.');
});
