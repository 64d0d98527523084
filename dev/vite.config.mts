import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** Libraries ship their own `.web.*` files. The app has none. */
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
const MODULE_TYPES = { '.js': 'jsx' } as const;
const WORKLET_LIBRARIES = /node_modules\/react-native-(gesture-handler|reanimated|worklets)\//;

/** Without this Babel pass, animated styles never update. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  async transform(code, id) {
    const isAppCode = !id.includes('node_modules') && code.includes('react-native-reanimated');
    if (!/\.[jt]sx?$/.test(id) || !(isAppCode || WORKLET_LIBRARIES.test(id))) return null;
    const result = await transformAsync(code, {
      babelrc: false,
      configFile: false,
      cwd: PROJECT_DIRECTORY,
      filename: id,
      parserOpts: { plugins: /\.tsx?$/.test(id) ? ['jsx', 'typescript'] : ['jsx'] },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    });
    return result?.code ? { code: result.code, map: null } : null;
  },
};

export default defineConfig(({ mode }) => ({
  root: `${PROJECT_DIRECTORY}dev`,
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  plugins: [workletsPlugin],
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      plugins: [workletsPlugin],
      resolve: { extensions: EXTENSIONS },
    },
  },
  build: {
    chunkSizeWarningLimit: 3000,
    emptyOutDir: true,
    outDir: `${PROJECT_DIRECTORY}build/preview`,
    rolldownOptions: { moduleTypes: MODULE_TYPES },
  },
}));
