/** `npm run bundle`: builds both release bundles, compiles them to Hermes bytecode, checks and starts them. */
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import type { SourceMapPayload } from 'node:module';
import path from 'node:path';
import logins from '../../dev/logins.json';
import { listMissingGlobals } from './missing-globals';

const OUTPUT_DIRECTORY = '.cache/bundles';
const MAX_BYTECODE_BYTES = 8_000_000;
const HERMES_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY}/hermesc`;
const FORBIDDEN_SOURCE =
  /^(dev|test|e2e)\/|^src\/.*__tests__|node_modules\/(react-dom|react-native-web|sql\.js|pdfjs-dist|html-to-image)\//;

/** The app leaves timers running, so it starts in a process of its own. */
function canStart(bundlePath: string): boolean {
  return spawnSync('tsx', ['scripts/bundle/start-app.ts', bundlePath], { stdio: 'inherit' }).status === 0;
}

function listProblems(bundlePath: string): string[] {
  const sourceMap: SourceMapPayload = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const code = readFileSync(bundlePath, 'utf8');
  return [
    ...sourceMap.sources
      .map(source => path.relative('.', source))
      .filter(source => FORBIDDEN_SOURCE.test(source))
      .map(source => `includes ${source}`),
    ...listMissingGlobals(code, sourceMap).map(
      ({ source, name }) => `${path.relative('.', source)} reads the global ${name}, which Hermes lacks`,
    ),
    ...logins
      .filter(({ password }) => code.includes(password))
      .map(({ username }) => `includes the password of ${username}`),
    ...(statSync(`${bundlePath}.hbc`).size > MAX_BYTECODE_BYTES
      ? [`bytecode exceeds ${MAX_BYTECODE_BYTES} bytes`]
      : []),
    ...(canStart(bundlePath) ? [] : ['does not reach the sign-in screen']),
  ];
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const options = `--platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map`;
  execFileSync('react-native', ['bundle', ...options.split(' ')], { stdio: 'inherit' });
  // The flags of a native release build: the source map takes the debug information out of the bytecode.
  execFileSync(
    HERMES_COMPILER,
    ['-O', '-w', '-emit-binary', '-output-source-map', '-out', `${bundlePath}.hbc`, bundlePath],
    { stdio: 'inherit' },
  );
  console.log(`${platform}: ${(statSync(`${bundlePath}.hbc`).size / 1e6).toFixed(2)} MB of Hermes bytecode`);
  for (const problem of listProblems(bundlePath)) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}
