import { ar } from '../../src/shared/i18n/ar';
import { en } from '../../src/shared/i18n/en';
import { askQuestion, getLastTurn, openAssistant, submitQuestion } from '../support/assistant';
import { capturePrompt, captureScreen } from '../support/capture';
import { expect, getButton, getText, test } from '../support/fixtures';
import { listStrings } from '../support/screen-checks';

const TRANSLATIONS = { ar, en };
const LONG_PROJECT_NAME = 'Core Banking Modernization and Regulatory Reporting Programme, Phase Two';
const QUESTIONS_BY_STATE = {
  bar: { en: 'Hours per project last month', ar: 'كم ساعة سجّلت لكل مشروع الشهر الماضي؟' },
  line: { en: 'Daily hours in the last 30 days', ar: 'ساعاتي يوم بيوم الشهر الماضي' },
  pie: { en: 'Tasks by status in Mobile Banking', ar: 'توزيع المهام حسب الحالة في بوابة الموظفين' },
  progress: { en: 'How are my projects going?', ar: 'وين وصلت مشاريعي' },
  list: { en: 'What are my open tasks?', ar: 'ما هي مهامي المفتوحة؟' },
  summary: { en: 'What did I miss?', ar: 'وش فاتني؟' },
  passage: { en: 'How many days of annual leave do I get?', ar: 'كم يوم اجازتي السنوية' },
  choices: { en: 'Who is on the project?', ar: 'من أعضاء المشروع؟' },
  unsure: { en: 'The weekly one', ar: 'كم ساعة سجلت في رجب' },
  'out-of-scope': { en: 'Tell me a joke', ar: 'قل لي نكتة' },
};

/** Clears the history first. `language` is the interface's. */
async function askOnlyQuestion(page, language, question) {
  const { clear, emptyMessage } = TRANSLATIONS[language].assistant;
  if (await getButton(page, clear.action).isVisible()) {
    await getButton(page, clear.action).click();
    await getButton(page, clear.confirm).click();
  }
  await expect(getText(page, emptyMessage)).toBeVisible();
  await askQuestion(page, question);
}

test('answers', async ({ openApp }) => {
  const page = await openAssistant(openApp, 'sara');
  for (const [state, questions] of Object.entries(QUESTIONS_BY_STATE)) {
    await captureScreen(page, `assistant-${state}`, language =>
      askOnlyQuestion(page, language, questions[language]),
    );
  }
});

for (const answerLanguage of ['ar', 'en']) {
  test(`answers in ${answerLanguage} under both interface languages`, async ({ openApp, server }) => {
    const callApi = await server.signIn('sara');
    const page = await openAssistant(openApp, 'sara');
    for (const state of ['bar', 'line', 'pie', 'summary', 'passage']) {
      await askOnlyQuestion(page, 'en', QUESTIONS_BY_STATE[state][answerLanguage]);
      const { items: turns } = await callApi('GET', '/assistant/turns');
      await captureScreen(
        page,
        `assistant-asked-in-${answerLanguage}-${state}`,
        () => expect(getLastTurn(page)).toBeVisible(),
        listStrings(turns),
      );
    }
  });
}

test('long names and the chat picker', async ({ openApp, server }) => {
  const callApi = await server.signIn('sara');
  const { items: projects } = await callApi('GET', '/projects');
  await server.renameProject(projects.find(({ name }) => name === 'Mobile Banking').id, LONG_PROJECT_NAME);
  const page = await openAssistant(openApp, 'sara');
  const askForChart = language => askOnlyQuestion(page, language, QUESTIONS_BY_STATE.bar[language]);
  await captureScreen(page, 'assistant-long-names', askForChart);
  await captureScreen(page, 'assistant-chat-picker', async language => {
    const { send, sendNote } = TRANSLATIONS[language].assistant.chart;
    if (language === 'en') {
      await getButton(page, 'Back').click();
    }
    await askForChart(language);
    await getButton(page, send).click();
    await expect(getText(page, sendNote)).toBeVisible();
  });
});

test('confirmation, limit and offline', async ({ openApp }) => {
  const page = await openAssistant(openApp, 'sara');
  await askQuestion(page, QUESTIONS_BY_STATE.choices.en);
  await capturePrompt(page, 'assistant-clear', getButton(page, 'Clear history'));
  await getButton(page, 'Cancel').last().click();
  await page.getByTestId('assistant-question').fill('How many hours? '.repeat(130));
  await captureScreen(page, 'assistant-too-long');
  await page.getByTestId('assistant-question').fill('');
  await page.context().setOffline(true);
  await captureScreen(page, 'assistant-offline');
});

test('loading, error, empty, waiting and timeout', async ({ openApp }) => {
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
  await submitQuestion(page, QUESTIONS_BY_STATE.list.en);
  await captureScreen(page, 'assistant-waiting');
  await expect(getText(page, 'No answer after 30 seconds.')).toBeVisible({ timeout: 40_000 });
  await captureScreen(page, 'assistant-timeout');
});
