import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import path from 'node:path';
import type { InlineConfig, Plugin } from 'vite';

export type Mode = 'development' | 'production';

export const CHECKOUT = path.resolve(__dirname, '../..');

// The libraries ship their own web builds under these names. The project has no such files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const WORKLET_LIBRARY_PATTERN =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler)\/.*\.js$/;
const WORKLET_CODE_PATTERN = /['"]worklet['"]|react-native-(reanimated|gesture-handler)/;

/** Applies the phone bundle's worklets Babel plugin to the modules whose id matches `idPattern`. */
function createWorkletsPlugin(idPattern: RegExp): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: idPattern, code: WORKLET_CODE_PATTERN },
      async handler(code, filename) {
        if (filename.includes('node_modules') && !WORKLET_LIBRARY_PATTERN.test(filename))
          return null;
        const result = await transformAsync(code, {
          filename,
          cwd: CHECKOUT,
          configFile: false,
          babelrc: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
          ],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

/** The Vite settings for a page of React Native code. `root` is the directory of its index.html. */
export function createViteConfig(
  mode: Mode,
  root = path.join(CHECKOUT, 'dev/browser'),
): InlineConfig {
  return {
    root,
    mode,
    configFile: false,
    envDir: false,
    logLevel: 'warn',
    plugins: [react(), createWorkletsPlugin(/\.[jt]sx?$/)],
    define: {
      __DEV__: JSON.stringify(mode === 'development'),
      global: 'globalThis',
      'process.env.NODE_ENV': JSON.stringify(mode),
    },
    resolve: {
      extensions: EXTENSIONS,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: { '.js': 'jsx' },
        // The dependency scan also passes the app's untranspiled TypeScript to these plugins.
        plugins: [createWorkletsPlugin(WORKLET_LIBRARY_PATTERN)],
      },
    },
    build: {
      minify: mode === 'production',
      assetsInlineLimit: 0,
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes: { '.js': 'jsx' }, checks: { pluginTimings: false } },
    },
  };
}
