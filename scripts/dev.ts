/** `npm run dev`: prepares the database, then runs the API, the worker, Metro and the preview. */
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import concurrently from 'concurrently';

const PYTHON = path.resolve('server/.venv/bin/python');
const { API_PORT = '8000', PREVIEW_PORT = '5173', METRO_PORT = '8081' } = process.env;

if (spawnSync(PYTHON, ['-c', 'import fastapi']).status !== 0) {
  console.error(
    "The server's packages are missing: run python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock",
  );
  process.exit(1);
}

const preparation = spawnSync(PYTHON, ['-m', 'dev', 'prepare', ...process.argv.slice(2)], {
  cwd: 'server',
  stdio: 'inherit',
});
if (preparation.status !== 0) {
  process.exit(1);
}

console.log(`
  Preview  http://127.0.0.1:${PREVIEW_PORT}
  API      http://127.0.0.1:${API_PORT}
  Console  http://127.0.0.1:${API_PORT}/admin
  Metro    http://127.0.0.1:${METRO_PORT}
  Logins   dev/logins.json (mail and one-time codes are printed here)
`);

const { result } = concurrently(
  [
    { name: 'api', command: '.venv/bin/python -m dev api', cwd: 'server' },
    { name: 'worker', command: '.venv/bin/python -m dev worker', cwd: 'server' },
    { name: 'metro', command: `react-native start --host 127.0.0.1 --port ${METRO_PORT} --no-interactive` },
    { name: 'preview', command: 'vite --clearScreen false' },
  ],
  { prefix: 'name', killOthersOn: ['failure', 'success'] },
);
result.catch(() => process.exit(1));
