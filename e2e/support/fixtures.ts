import { test as base, expect } from '@playwright/test';
import logins from '../../dev/logins.json';
import { API_URL } from './environment';

export { expect };

export const PASSWORD = logins[0].password;

export const test = base.extend({
  /** The real server, with a private copy of the sample organization. */
  async server({ playwright }, provide) {
    const request = await playwright.request.newContext({
      baseURL: API_URL,
      timeout: 90_000,
      failOnStatusCode: true,
    });
    const { suffix } = await (await request.post('/dev/organizations')).json();
    const getUsername = name => name + suffix;
    await provide({
      getUsername,
      setClockOffset: seconds => request.put('/dev/clock', { params: { offset_seconds: seconds } }),
      runJobs: () => request.post('/dev/jobs'),
      renameUser: (name, displayName) =>
        request.put(`/dev/users/${getUsername(name)}/name`, { params: { name: displayName } }),
      renameProject: (projectId, name) =>
        request.put(`/dev/projects/${projectId}/name`, { params: { name } }),
      async listMails(name) {
        const params = { recipient: `${getUsername(name)}@alnakheel.example` };
        return (await request.get('/dev/mail', { params })).json();
      },
      /** Returns `callApi(method, path, body)`, signed in as the sample user `name`. */
      async signIn(name) {
        const data = { username: getUsername(name), password: PASSWORD };
        const { accessToken } = await (await request.post('/auth/login', { data })).json();
        return async (method, path, body) => {
          const headers = { Authorization: `Bearer ${accessToken}` };
          const response = await request.fetch(path, { method, headers, data: body });
          return response.status() === 204 ? undefined : response.json();
        };
      },
    });
    await request.put('/dev/clock', { params: { offset_seconds: 0 } });
  },

  /** Each call is one more phone. With a `name` it signs in; `prepare(page)` runs before the app loads. */
  async openApp({ browser, server }, provide) {
    const contexts = [];
    const pageErrors = [];
    await provide(async (name, { language = 'en', prepare } = {}) => {
      const context = await browser.newContext({ locale: language, reducedMotion: 'reduce' });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack ?? error.message));
      await prepare?.(page);
      await page.goto('/');
      if (name) {
        await submitCredentials(page, server.getUsername(name));
        await expect(page.getByTestId('tab-Communication')).toBeVisible();
      }
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export async function submitCredentials(page, username, password = PASSWORD) {
  await page.getByTestId('username').fill(username);
  await page.getByTestId('password').fill(password);
  await page.getByTestId('sign-in').click();
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

/** Screens below the current one stay in the document, so text is matched among visible elements only. */
export function getText(page, text) {
  return page.getByText(text).filter({ visible: true });
}
