import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import path from 'node:path';
import type { InlineConfig, Plugin } from 'vite';

export type Mode = 'development' | 'production';

export const CHECKOUT = path.resolve(__dirname, '../..');

// The libraries ship their own web builds under these names. The project has no such files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const MOTION_LIBRARY = /node_modules\/react-native-(reanimated|worklets|gesture-handler)\//;
const MAY_HOLD_WORKLETS = /['"]worklet['"]|react-native-(reanimated|gesture-handler)/;

/** Runs the same Babel plugin as the phone's bundle, which finds what each worklet captures. */
function worklets(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: /\.[jt]sx?$/, code: MAY_HOLD_WORKLETS },
      async handler(code, filename) {
        if (filename.includes('node_modules') && !MOTION_LIBRARY.test(filename)) return null;
        const result = await transformAsync(code, {
          filename,
          cwd: CHECKOUT,
          configFile: false,
          babelrc: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

/** Builds a page of React Native code for the browser. `root` holds its index.html. */
export function viteConfig(mode: Mode, root = path.join(CHECKOUT, 'dev/browser')): InlineConfig {
  return {
    root,
    mode,
    configFile: false,
    envDir: false,
    logLevel: 'warn',
    plugins: [react(), worklets()],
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
        plugins: [worklets()],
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
