import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import path from 'node:path';
import { defineConfig } from 'vite';

const EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.jsx', '.json'];
const PAGES = ['index.html', 'phone.html', 'callback.html'];

// React Native libraries publish their browser code as `.web.js` files, some of it with JSX.
const extensions = [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS];
const moduleTypes = { '.js': 'jsx' } as const;

function createWorkletsPlugin(): ReturnType<typeof babel> {
  return babel({
    exclude: /\0|\/\.vite\//,
    presets: [
      {
        preset: () => ({ plugins: ['react-native-worklets/plugin'] }),
        rolldown: { filter: { code: /['"](worklet|react-native-reanimated)['"]/ } },
      },
    ],
  });
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  publicDir: path.join(import.meta.dirname, '../../mobile/assets/brand'),
  appType: 'mpa',
  plugins: [react(), createWorkletsPlugin()],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    // Pre-bundling would move these modules away from the worker and WebAssembly files they load.
    exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'],
    rolldownOptions: { moduleTypes, resolve: { extensions }, plugins: [createWorkletsPlugin()] },
  },
  // op-sqlite's worker requires this module only under Metro.
  worker: { format: 'es', rolldownOptions: { external: [/opsqlite-web-wasm-asset/] } },
  build: {
    // The build serves tests and profiles, which need readable function names.
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes,
      checks: { bundlerTimings: false },
      input: PAGES.map(page => path.join(import.meta.dirname, page)),
    },
  },
}));
