import {resolve} from 'node:path';
import type {InlineConfig} from 'vite';
import {LOOPBACK, type StackSettings} from '../../stack/settings';
import {standInRoutes} from './standInRoutes';
import {worklets} from './worklets';

// The `.web` files are the libraries' own; the app has none.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const JSX_IN_JS = {'.js': 'jsx'} as const;

export const previewConfig = (
  stack: StackSettings,
  mode: 'development' | 'production',
): InlineConfig => ({
  configFile: false,
  root: 'dev/preview',
  cacheDir: resolve(stack.folder, 'node_modules/.vite'),
  mode,
  logLevel: 'error',
  plugins: [worklets(), standInRoutes(stack)],
  define: {
    global: 'globalThis',
    __DEV__: mode === 'development',
    __STACK__: JSON.stringify(stack),
  },
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [worklets()],
      resolve: {extensions: EXTENSIONS},
      moduleTypes: JSX_IN_JS,
    },
  },
  build: {
    outDir: resolve(stack.folder, 'preview'),
    emptyOutDir: true,
    reportCompressedSize: false,
    rolldownOptions: {moduleTypes: JSX_IN_JS},
  },
  server: {
    host: LOOPBACK,
    port: stack.previewPort,
    strictPort: true,
    warmup: {clientFiles: ['./main.tsx']},
  },
  preview: {port: stack.previewPort},
});
