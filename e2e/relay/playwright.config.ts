import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import { API_PORT } from '../support/environment';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const TURN_PORT = API_PORT + 20_000;
const TURN_SECRET = randomBytes(16).toString('hex');

const TURN_OPTIONS = [
  '-n',
  '--listening-ip=127.0.0.1',
  '--relay-ip=127.0.0.1',
  `--listening-port=${TURN_PORT}`,
  '--allow-loopback-peers',
  '--use-auth-secret',
  `--static-auth-secret=${TURN_SECRET}`,
  '--realm=sadu.test',
  '--no-cli',
  '--no-tls',
  '--no-dtls',
  '--log-file=stdout',
  '--pidfile=',
  '--userdb=:memory:',
];

const TURN_SETTINGS = {
  TURN_URLS: JSON.stringify([`turn:127.0.0.1:${TURN_PORT}`]),
  TURN_SECRET,
  TURN_RELAY_ONLY: 'true',
};

const { launchOptions } = baseConfig.use;

/** The same servers as the journeys, and a coturn on loopback through which all media must pass. */
export default defineConfig({
  ...baseConfig,
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results'),
  use: {
    ...baseConfig.use,
    launchOptions: { ...launchOptions, args: [...launchOptions.args, '--allow-loopback-in-peer-connection'] },
  },
  projects: [{ name: 'relay', testDir: '.' }],
  webServer: [
    { command: `turnserver ${TURN_OPTIONS.join(' ')}`, port: TURN_PORT },
    ...baseConfig.webServer.map(server => ({
      ...server,
      cwd: path.join(PROJECT_DIRECTORY, server.cwd ?? ''),
      env: { ...server.env, ...TURN_SETTINGS },
    })),
  ],
});
