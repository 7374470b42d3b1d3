/** Finds the global variables that a Metro bundle reads and a phone does not define. */
import { SourceMap, type SourceMapPayload } from 'node:module';
import { runInNewContext } from 'node:vm';
import { parseSync, traverse, type Node } from '@babel/core';

const MISSING_ON_HERMES = ['Atomics', 'FinalizationRegistry', 'SharedArrayBuffer', 'WebAssembly'];
const STANDARD_GLOBALS: string[] = runInNewContext('Object.getOwnPropertyNames(globalThis)');
// Hermes, Metro and React Native's start-up code define these.
const RUNTIME_GLOBALS = `
  AbortController AbortSignal Blob ErrorUtils File FileReader FormData HTMLElement Headers RN$Bridgeless Request
  Response TextEncoder URL URLSearchParams WebSocket XMLHttpRequest __METRO_GLOBAL_PREFIX__ __d __r arguments
  atob btoa cancelAnimationFrame cancelIdleCallback clearImmediate clearInterval clearTimeout fetch global
  nativeFabricUIManager nativePerformanceNow navigator performance process queueMicrotask regeneratorRuntime
  requestAnimationFrame requestIdleCallback self setImmediate setInterval setTimeout window
`;
const DEFINED_GLOBALS = new Set([
  ...STANDARD_GLOBALS.filter(name => !MISSING_ON_HERMES.includes(name)),
  ...RUNTIME_GLOBALS.trim().split(/\s+/),
]);

/** Reads that cannot throw on a phone, by directory. Read the code before adding one. */
const SAFE_READS: Record<string, string[]> = {
  // Used only by the server-sent events client, and the API has no such route.
  'src/shared/api/generated': ['TextDecoderStream'],
  // The package defines it.
  'node_modules/@react-navigation/native': ['REACT_NAVIGATION_DEVTOOLS'],
  // Used only to encode a PNG.
  'node_modules/@pdf-lib/upng': ['UZIP'],
  // Used only by the fetch adapter, after a feature test.
  'node_modules/axios': ['ReadableStream'],
  // Read inside `try`.
  'node_modules/debug': ['localStorage'],
  // Used only for a DOM input.
  'node_modules/react-hook-form': ['HTMLFormElement'],
  // Used only on the web, or by the experimental VirtualView.
  'node_modules/react-native': ['document', 'VirtualViewMode', 'VirtualViewRenderState'],
  // Used only on the web or in Jest.
  'node_modules/react-native-reanimated': ['location', 'jest'],
};

type MissingGlobal = { source: string; name: string };

/** Returns one reference for each variable that `moduleCode` does not declare. */
function findGlobalReferences(moduleCode: string): Record<string, Node> {
  const file = parseSync(moduleCode, { babelrc: false, configFile: false, sourceType: 'script' });
  let references = {};
  traverse(file!, {
    Program(program) {
      references = program.scope.globals;
      program.stop();
    },
  });
  return references;
}

function isSafeRead({ source, name }: MissingGlobal): boolean {
  return Object.entries(SAFE_READS).some(
    ([directory, names]) => source.includes(`/${directory}/`) && names.includes(name),
  );
}

/** A module that tests a global with `typeof` is taken to handle its absence. */
export function listMissingGlobals(bundleCode: string, payload: SourceMapPayload): MissingGlobal[] {
  const sourceMap = new SourceMap(payload);
  const missingGlobals: MissingGlobal[] = [];
  let firstLineIndex = 0;
  for (const moduleCode of bundleCode.split(/^(?=__d\()/m)) {
    for (const [name, { loc }] of Object.entries(findGlobalReferences(moduleCode))) {
      if (!DEFINED_GLOBALS.has(name) && !moduleCode.includes(`typeof ${name}`)) {
        const { line, column } = loc!.start;
        const entry = sourceMap.findEntry(firstLineIndex + line - 1, column);
        missingGlobals.push({ source: 'originalSource' in entry ? entry.originalSource : 'unknown', name });
      }
    }
    firstLineIndex += moduleCode.split('\n').length - 1;
  }
  return missingGlobals.filter(missingGlobal => !isSafeRead(missingGlobal));
}
