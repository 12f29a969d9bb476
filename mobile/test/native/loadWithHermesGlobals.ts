import { createRequire } from 'node:module';
import vm from 'node:vm';
import { build } from 'esbuild';
import { getMobilePath } from './projectFiles';

/** Built-ins of V8 that the app may not rely on. A new context already lacks Node's globals. */
const MISSING_BUILT_INS = [
  'Array.prototype.toSorted',
  'Array.fromAsync',
  'Object.groupBy',
  'Map.groupBy',
  'Promise.withResolvers',
  'String.prototype.isWellFormed',
  'String.prototype.toWellFormed',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Atomics',
  'FinalizationRegistry',
  'Iterator',
  'SharedArrayBuffer',
  'WebAssembly',
];

function createHermesContext() {
  // React Native's polyfill has no `reason`, `throwIfAborted`, `any` or `timeout`.
  const { AbortController, AbortSignal } = createRequire(require.resolve('react-native'))(
    'abort-controller',
  );
  const context = vm.createContext({
    AbortController,
    AbortSignal,
    TextEncoder,
    // React Native's URL and URLSearchParams implement only part of the standard.
    ...jest.requireActual('react-native/Libraries/Blob/URL'),
    atob,
    btoa,
    clearTimeout,
    console,
    crypto: { getRandomValues: (bytes: Uint8Array) => crypto.getRandomValues(bytes) },
    navigator: { product: 'ReactNative' },
    queueMicrotask,
    requestAnimationFrame,
    cancelAnimationFrame,
    setTimeout,
    // Shared with the fakes, so that `instanceof` accepts their values.
    ArrayBuffer,
    Error,
    Uint8Array,
  });
  const deletions = MISSING_BUILT_INS.map(name => `delete globalThis.${name};`).join('');
  vm.runInContext(`global = window = self = globalThis; ${deletions}`, context);
  return context;
}

/** Bundles a module with Metro's package resolution and runs it with only a phone's globals. */
export async function loadWithHermesGlobals<Exports>(source: string): Promise<Exports> {
  const { outputFiles } = await build({
    stdin: { contents: source, resolveDir: getMobilePath() },
    bundle: true,
    write: false,
    platform: 'neutral',
    format: 'iife',
    globalName: 'moduleExports',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    define: { 'process.env.NODE_ENV': '"production"' },
    logLevel: 'error',
  });
  return vm.runInContext(`${outputFiles[0].text}; moduleExports`, createHermesContext());
}
