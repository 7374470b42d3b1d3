/**
 * `tsx start-app.ts <bundle>`: starts a release bundle in Node, and fails unless it draws the sign-in screen with
 * no warning. Unlike Jest and the preview, this has Metro's module order and the libraries' native entry points.
 */
import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';
import { name as appName } from '../../app.json';
import { ar } from '../../src/shared/i18n/ar';
import { en } from '../../src/shared/i18n/en';
import { createNativeGlobals, type ShadowNode } from './native-runtime';

const TIMEOUT_MS = 60_000;
const WARNING_LEVEL = 2;
const REMOVE_MISSING_APIS = `
  for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']) {
    delete Intl[name];
  }
`;

const [, , bundlePath = ''] = process.argv;
let visibleTexts: string[] = [];

function listTexts(nodes: ShadowNode[]): string[] {
  return nodes.flatMap(({ props, children }) => props?.text ?? listTexts(children));
}

function exitWithError(message: string): void {
  console.error(`${bundlePath} failed to start: ${message}`);
  process.exit(1);
}

const context = createContext(
  createNativeGlobals({
    onCommit(rootNodes) {
      visibleTexts = listTexts(rootNodes);
      if ([ar, en].some(({ signIn }) => visibleTexts.includes(signIn.submit))) {
        // The delay lets the screen's effects run.
        setTimeout(() => process.exit(0), 1000);
      }
    },
    onLog: (message, level) => level >= WARNING_LEVEL && exitWithError(message),
  }),
);
runInContext(REMOVE_MISSING_APIS, context);
runInContext(readFileSync(bundlePath, 'utf8'), context, { filename: bundlePath });
context.RN$AppRegistry.runApplication(appName, { rootTag: 1, initialProps: {}, fabric: true });
setTimeout(() => exitWithError(`the screen shows ${JSON.stringify(visibleTexts)}`), TIMEOUT_MS);
