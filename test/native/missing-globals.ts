import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listMissingGlobals } from '../../scripts/bundle/missing-globals';

/** Checks a bundle of one-line modules, given as code by source path. */
function checkModules(codeBySource) {
  const sources = Object.keys(codeBySource);
  const bundleCode = Object.values(codeBySource)
    .map(code => `__d(function () { ${code} });\n`)
    .join('');
  // Each `ACAA` maps a line to the next source.
  const mappings = sources.map((_, index) => (index === 0 ? 'AAAA' : 'ACAA')).join(';');
  return listMissingGlobals(bundleCode, { version: 3, sources, names: [], mappings });
}

test('a missing global is reported with the module that reads it', () => {
  const missingGlobals = checkModules({ '/a.js': 'setTimeout(Date.now);', '/b.js': 'Buffer.from("");' });

  assert.deepEqual(missingGlobals, [{ source: '/b.js', name: 'Buffer' }]);
});

test('a module that tests a global with typeof is accepted', () => {
  assert.deepEqual(checkModules({ '/a.js': 'if (typeof Buffer !== "undefined") Buffer.from("");' }), []);
});

test('a local variable with the name of a missing global is accepted', () => {
  assert.deepEqual(checkModules({ '/a.js': 'var document = {}; document.name;' }), []);
});

test('a safe read of one package is still reported in another', () => {
  const missingGlobals = checkModules({
    '/node_modules/debug/index.js': 'localStorage.clear();',
    '/node_modules/other/index.js': 'localStorage.clear();',
  });

  assert.deepEqual(missingGlobals, [{ source: '/node_modules/other/index.js', name: 'localStorage' }]);
});
