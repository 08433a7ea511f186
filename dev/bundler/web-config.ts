import { join } from 'node:path';
import react from '@vitejs/plugin-react';
import tailwind from 'tailwindcss';
import type { InlineConfig } from 'vite';
import { repositoryRoot } from '../settings';
import { WEB_BUILD_DIR } from './serve-build';
import { workletsPlugin } from './worklets-plugin';

const at = (path: string) => join(repositoryRoot, path);

/** The phone app on react-native-web. Stand-ins come from the entry point, never from here. */
export function webConfig(mode: 'development' | 'production'): InlineConfig {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  // The drawing libraries ship their own browser files, and JSX in files that end in .js.
  const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
  const moduleTypes = { '.js': 'jsx' } as const;
  const worklets = workletsPlugin(at('.dev/cache/worklets'));
  return {
    configFile: false,
    mode,
    root: at('dev/web'),
    cacheDir: at('.dev/cache/node_modules/vite'),
    logLevel: 'error',
    define,
    plugins: [worklets, react({ jsxImportSource: 'nativewind' })],
    css: { postcss: { plugins: [tailwind(at('app/tailwind.config.js'))] } },
    resolve: {
      extensions,
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        { find: /^@\//, replacement: at('app/src/') },
      ],
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes,
        transform: { define },
        plugins: [worklets],
      },
    },
    build: {
      outDir: WEB_BUILD_DIR,
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: { input: at('dev/web/app.html'), moduleTypes },
    },
  };
}
