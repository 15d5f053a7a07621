import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

import { serveDeviceFiles } from './vite/serveDeviceFiles.mts';
import { transformWorklets } from './vite/transformWorklets.mts';

const resolvePath = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

const PAGES = [resolvePath('index.html'), resolvePath('phone.html')];
const BASE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
// React Native libraries keep their browser code in `.web.*` files.
const extensions = [
  ...BASE_EXTENSIONS.map(extension => `.web${extension}`),
  ...BASE_EXTENSIONS,
  '.json',
];
// They also publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ command }) => ({
  root: resolvePath('.'),
  appType: 'mpa',
  // Vite allows one running server per cache directory.
  cacheDir: process.env.PREVIEW_CACHE_DIRECTORY,
  clearScreen: false,
  plugins: [
    react(),
    transformWorklets(),
    serveDeviceFiles(resolvePath('../../.local/device-files')),
  ],
  envPrefix: 'NEARISH_',
  define: {
    __DEV__: JSON.stringify(command === 'serve'),
    global: 'globalThis',
    'process.env': '{}',
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    entries: PAGES,
    rolldownOptions: { moduleTypes, resolve: { extensions } },
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { input: PAGES, moduleTypes },
  },
  server: { strictPort: true },
}));
