import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const WAIT_TIMEOUT_MS = 300_000;

export async function waitUntil(description, isDone) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await isDone())) {
    if (Date.now() > deadline) {
      throw new Error(`Timed out after ${WAIT_TIMEOUT_MS} ms waiting until ${description}`);
    }
    await sleep(50);
  }
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

function isPortOpen(port) {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect').then(
    () => socket.destroy(),
    () => false,
  );
}

/** A server process that this test owns, on a loopback port that it keeps across restarts. */
class ServerProcess {
  constructor(port, command, args, options = {}) {
    Object.assign(this, { port, command, args, options });
  }

  async start() {
    this.child = spawn(this.command, this.args, { stdio: 'ignore', ...this.options });
    this.exited = once(this.child, 'exit');
    await waitUntil(`${this.command} listens on port ${this.port}`, () => isPortOpen(this.port));
  }

  async stop(signal = 'SIGKILL') {
    this.child?.kill(signal);
    await this.exited;
  }

  async restart(signal) {
    await this.stop(signal);
    await this.start();
  }
}

/** PostgreSQL refuses to run as root. */
function getPostgresUser() {
  const readId = flag => Number(execFileSync('id', [flag, 'postgres']));
  return process.getuid() === 0
    ? { uid: readId('-u'), gid: readId('-g') }
    : { uid: process.getuid(), gid: process.getgid() };
}

/** Starts PostgreSQL, Redis and two API processes of its own, with the sample organization. */
export async function startDeployment(registerCleanup) {
  const directory = mkdtempSync(path.join(tmpdir(), 'sadu-faults-'));
  const [postgresPort, redisPort, ...apiPorts] = await Promise.all([0, 1, 2, 3].map(findFreePort));
  const binaryDirectory = execFileSync('pg_config', ['--bindir']).toString().trim();
  const postgresOptions = { ...getPostgresUser(), cwd: directory };
  const env = {
    ...process.env,
    DATABASE_URL: `postgresql://sadu@127.0.0.1:${postgresPort}/sadu_faults`,
    REDIS_URL: `redis://127.0.0.1:${redisPort}`,
  };
  const python = path.resolve('server/.venv/bin/python');

  const postgres = new ServerProcess(
    postgresPort,
    `${binaryDirectory}/postgres`,
    ['-D', 'data', '-p', postgresPort, '-k', directory, '-h', '127.0.0.1'],
    postgresOptions,
  );
  const redis = new ServerProcess(
    redisPort,
    'redis-server',
    ['--port', redisPort, '--bind', '127.0.0.1', '--save', ''],
    { cwd: directory },
  );
  const apis = apiPorts.map(
    port =>
      new ServerProcess(port, python, ['-m', 'dev', 'api'], {
        cwd: 'server',
        env: { ...env, API_PORT: port },
      }),
  );
  registerCleanup(async () => {
    await Promise.all([postgres.stop('SIGQUIT'), redis.stop(), ...apis.map(api => api.stop())]);
    rmSync(directory, { recursive: true, force: true, maxRetries: 5 });
  });

  chownSync(directory, postgresOptions.uid, postgresOptions.gid);
  execFileSync(
    `${binaryDirectory}/initdb`,
    ['-D', 'data', '-U', 'sadu', '-A', 'trust', '--no-sync'],
    postgresOptions,
  );
  await Promise.all([postgres.start(), redis.start()]);
  await waitUntil(
    'PostgreSQL accepts connections',
    () => spawnSync(`${binaryDirectory}/pg_isready`, ['-h', '127.0.0.1', '-p', postgresPort]).status === 0,
  );
  execFileSync(python, ['-m', 'dev', 'prepare', '--reset'], { cwd: 'server', env });
  await Promise.all(apis.map(api => api.start()));
  return { postgres, redis, apis };
}
