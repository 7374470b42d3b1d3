import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const WORKLET_SOURCES =
  /\/src\/|react-native-(reanimated|worklets|gesture-handler|keyboard-controller)|bottom-sheet/;
const WORKLET_MARKERS = /worklet|useAnimated|useDerivedValue|Gesture\.|with(Timing|Spring)/;
// Libraries ship their browser implementation in `.web.*` files. The app has none.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const MODULE_TYPES = { '.js': 'jsx' } as const;

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: { include: WORKLET_SOURCES, exclude: /\.json|\.cache/ }, code: WORKLET_MARKERS },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
};

export default defineConfig(({ mode }) => {
  const globals = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  const server = { host: '127.0.0.1', port: Number(process.env.PREVIEW_PORT ?? 5173), strictPort: true };
  return {
    root: 'dev',
    cacheDir: '../.cache/vite',
    plugins: [workletsPlugin],
    define: {
      ...globals,
      TEXT_SCALE: process.env.TEXT_SCALE ?? '1',
      SERVER_URL: JSON.stringify(`http://127.0.0.1:${process.env.API_PORT ?? 8000}`),
    },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS, tsconfigPaths: true },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [workletsPlugin],
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
        transform: { define: globals },
      },
    },
    build: {
      outDir: `../.cache/preview-${server.port}`,
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
    server,
    preview: server,
  };
});
