/** Writes the licence of each runtime dependency for the Licences screen. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'src/pages/licenses/packages.gen.json';

function readManifest(directory: string): { license?: string; dependencies: Record<string, string> } {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function findCopyright(directory: string): string {
  const fileName = readdirSync(directory).find(name => /^licen[cs]e/i.test(name));
  const text = fileName ? readFileSync(path.join(directory, fileName), 'utf8') : '';
  return /^\s*(Copyright (\(c\)|©|\d).*)$/im.exec(text)?.[1]?.trim() ?? '';
}

const packages = Object.keys(readManifest('.').dependencies).map(name => {
  const directory = path.join('node_modules', name);
  return { name, license: readManifest(directory).license ?? '', copyright: findCopyright(directory) };
});

writeFileSync(OUTPUT_PATH, `${JSON.stringify(packages, null, 2)}\n`);
