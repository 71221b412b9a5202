import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** These packages publish JSX or Flow in `.js` files. */
const UNTRANSPILED_FILE_PATTERN =
  /node_modules\/(react-native-qrcode-svg|react-native-swipe-list-view|rn-swipe-button)\/.*\.js$/;

const toPath = (relativePath: string) => fileURLToPath(new URL(relativePath, import.meta.url));

const transpilePackages: Plugin = {
  name: 'transpile-react-native-packages',
  enforce: 'pre',
  transform: {
    filter: { id: UNTRANSPILED_FILE_PATTERN },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        presets: [
          [
            'module:@react-native/babel-preset',
            { disableImportExportTransform: true, enableBabelRuntime: false, dev: false },
          ],
        ],
      });
      return result?.code;
    },
  },
};

export default defineConfig({
  root: toPath('.'),
  cacheDir: toPath('../output/vite-cache'),
  plugins: [transpilePackages],
  define: { global: 'globalThis', __DEV__: 'true' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  build: { rolldownOptions: { input: [toPath('index.html'), toPath('phone.html')] } },
  optimizeDeps: {
    entries: ['*.html'],
    rolldownOptions: { plugins: [transpilePackages], resolve: { extensions: EXTENSIONS } },
  },
});
