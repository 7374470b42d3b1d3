import { expect } from '@playwright/test';
import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { API_PORT, API_URL, PREVIEW_URL } from './environment';

const PYTHON = '.venv/bin/python';
const PRODUCTION_PORT = API_PORT + 1;
const SMTP_PORT = API_PORT + 2;
const STARTUP_TIMEOUT_MS = 120_000;

export const PRODUCTION_URL = `http://127.0.0.1:${PRODUCTION_PORT}`;

/** The production entry point on an empty database, with a real SMTP listener. */
export class Deployment {
  processes = [];
  mails = [];
  env = process.env;

  constructor() {
    this.env = {
      ...process.env,
      ...JSON.parse(this.runCommand(['dev', 'empty-database', 'production'])),
      SECRET_KEY: randomBytes(32).toString('hex'),
      PUBLIC_URL: PRODUCTION_URL,
      CORS_ORIGINS: JSON.stringify([PREVIEW_URL]),
      LOG_LEVEL: 'warning',
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(SMTP_PORT),
      SMTP_STARTTLS: 'false',
    };
  }

  runCommand(moduleArguments, input = '') {
    // In a session of its own the command has no terminal, so its prompts read `input`.
    const options = { cwd: 'server', env: this.env, input, detached: true, stdio: 'pipe', encoding: 'utf8' };
    return execFileSync(PYTHON, ['-m', ...moduleArguments], options);
  }

  startProcess(moduleArguments, output = 'inherit') {
    const options = { cwd: 'server', env: this.env, stdio: ['ignore', output, 'inherit'] };
    const child = spawn(PYTHON, ['-m', ...moduleArguments], options);
    this.processes.push({ child, exited: once(child, 'exit') });
    return child;
  }

  async start() {
    const smtpListener = this.startProcess(['dev', 'smtp', String(SMTP_PORT)], 'pipe');
    createInterface(smtpListener.stdout).on('line', line => this.mails.push(JSON.parse(line)));
    this.startProcess(['sadu', 'serve', `--port=${PRODUCTION_PORT}`, '--processes=2']);
    this.startProcess(['sadu', 'worker', '--processes=1']);
    this.startProcess(['sadu', 'scheduler']);
    await expect(async () => expect((await fetch(`${PRODUCTION_URL}/health`)).ok).toBe(true)).toPass({
      timeout: STARTUP_TIMEOUT_MS,
    });
  }

  /** Waits for the next mail to `recipient`, and returns its body. */
  async takeMail(recipient) {
    const findIndex = () => this.mails.findIndex(mail => mail.recipient === recipient);
    await expect.poll(findIndex, { timeout: STARTUP_TIMEOUT_MS }).not.toBe(-1);
    return this.mails.splice(findIndex(), 1)[0].body;
  }

  async stop() {
    this.processes.forEach(({ child }) => child.kill('SIGTERM'));
    await Promise.all(this.processes.map(({ exited }) => exited));
  }
}

/** The server's address is a build setting, and the preview was built for the dev server. */
export async function pointAppAtProduction(page) {
  await page.route(`${PREVIEW_URL}/assets/*.js`, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replaceAll(API_URL, PRODUCTION_URL) });
  });
}
