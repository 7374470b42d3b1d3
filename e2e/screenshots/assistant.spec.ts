import { askQuestion, openAssistant, submitQuestion } from '../support/assistant';
import { capturePrompt, captureScreen } from '../support/capture';
import { expect, getButton, getText, test } from '../support/fixtures';

const ANSWERS = {
  sara: {
    bar: 'Hours per project this month',
    line: 'Daily hours in the last 30 days',
    pie: 'Tasks by status in Mobile Banking',
    list: 'What are my open tasks?',
    passage: 'How many days of annual leave do I get?',
    choices: 'Who is on the project?',
    unsure: 'The weekly one',
    'out-of-scope': 'Tell me a joke',
  },
  noura: {
    'arabic-bar': 'كم ساعة سجّلت لكل مشروع هذا الشهر؟',
    'arabic-pie': 'كرسم دائري',
    'arabic-line': 'ساعاتي يوم بيوم الشهر الماضي',
    'arabic-passage': 'كم يوم اجازتي السنوية',
    'arabic-period': 'كم ساعة سجلت في رجب',
    'arabic-summary': 'وش فاتني؟',
    'arabic-progress': 'وين وصلت مشاريعي',
  },
};

for (const [name, questions] of Object.entries(ANSWERS)) {
  test(`answers for ${name}`, async ({ openApp }) => {
    const page = await openAssistant(openApp, name);
    for (const [state, question] of Object.entries(questions)) {
      await askQuestion(page, question);
      await captureScreen(page, `assistant-${state}`);
    }
  });
}

test('chat picker, confirmation, limit and offline', async ({ openApp }) => {
  const page = await openAssistant(openApp, 'sara');
  await askQuestion(page, 'Hours per project this month');
  await capturePrompt(page, 'assistant-clear', getButton(page, 'Clear history'));
  await getButton(page, 'Cancel').last().click();
  await page.getByTestId('assistant-question').fill('How many hours? '.repeat(130));
  await captureScreen(page, 'assistant-too-long');
  await page.getByTestId('assistant-question').fill('');
  await page.context().setOffline(true);
  await captureScreen(page, 'assistant-offline');
  await page.context().setOffline(false);
  await getButton(page, 'Send to chat').click();
  await expect(getText(page, 'Everyone in the chat')).toBeVisible();
  await captureScreen(page, 'assistant-chat-picker');
});

test('loading, error, empty, waiting and timeout', async ({ openApp }) => {
  test.slow();
  const page = await openApp('majed');
  const heldRoutes = [];
  let handleRoute = route => heldRoutes.push(route);
  await page.route('**/assistant/turns*', route => handleRoute(route));
  await page.getByTestId('tab-Assistant').click();
  await captureScreen(page, 'assistant-loading');
  handleRoute = route => route.abort();
  await Promise.all(heldRoutes.map(handleRoute));
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'assistant-error');
  handleRoute = route => route.continue();
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'What did I miss?')).toBeVisible();
  await captureScreen(page, 'assistant-empty');
  await page.route('**/assistant', route => heldRoutes.push(route));
  await submitQuestion(page, 'What did I miss?');
  await captureScreen(page, 'assistant-waiting');
  await expect(getText(page, 'No answer after 30 seconds.')).toBeVisible({ timeout: 40_000 });
  await captureScreen(page, 'assistant-timeout');
});
