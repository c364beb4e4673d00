import path from 'node:path';

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const apiUrl = `http://127.0.0.1:${process.env.API_PORT ?? 8000}`;
const listenOptions = {
  host: '127.0.0.1',
  port: Number(process.env.PREVIEW_PORT ?? 5173),
  strictPort: true,
};

// React Native libraries publish their browser code in .web files, and JSX in .js files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

/** Compiles the app's Reanimated worklets, as babel.config.js does for Metro. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /react-native-(reanimated|worklets|gesture-handler)/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          parserOpts: { plugins: ['typescript', 'jsx'] },
          plugins: ['react-native-worklets/plugin'],
          sourceMaps: true,
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [createWorkletsPlugin(), react()],
  define: {
    __API_URL__: JSON.stringify(apiUrl),
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: path.join(import.meta.dirname, '../build/preview'),
    emptyOutDir: true,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes },
  },
  server: {
    ...listenOptions,
    // The checkout adapter can read its iframe's location only on the preview's own origin.
    proxy: { '/checkout/': apiUrl, '/dev/checkout/': apiUrl },
  },
  preview: listenOptions,
}));
