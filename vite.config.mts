import { defineConfig } from 'vite';

import { createServerProxy, PREVIEW_BASE_PATH } from './dev/serverProxy.mts';

// UI libraries publish their react-native-web renderers as `.web.js`, and some leave JSX in `.js`.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: 'dev',
  base: PREVIEW_BASE_PATH,
  cacheDir: '../.cache/vite',
  clearScreen: false,
  // React Native defines both globals.
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { entries: '*.html', rolldownOptions: { resolve: { extensions }, moduleTypes } },
  // scripts/dev.ts sets LISTEN_ADDRESS.
  server: { proxy: createServerProxy(`http://${process.env.LISTEN_ADDRESS}`) },
  build: {
    outDir: '../.cache/preview',
    emptyOutDir: true,
    // The build serves only the end-to-end tests, whose failures need readable stack traces.
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: { input: ['dev/index.html', 'dev/phone.html'], moduleTypes },
  },
}));
