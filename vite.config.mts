import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];
/** Libraries publish their browser builds as `.web.*` files. `src/` has none. */
const RESOLVED_EXTENSIONS = [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS];

const WORKLET_SOURCE =
  /(\/src\/(screens|components)\/.*\.tsx?|react-native-(reanimated|worklets|gesture-handler|sortables|keyboard-controller)\/.*\.js)$/;

/** Runs Reanimated's Babel plugin, as `babel-preset-expo` does for the phone. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    async transform(code, id) {
      if (!WORKLET_SOURCE.test(id) || !/worklet|reanimated/i.test(code)) return null;
      const result = await transformAsync(code, {
        filename: id,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: id.endsWith('.js') ? ['jsx'] : ['jsx', 'typescript'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  // `expo-font` is an optional dependency of the icon package, for fonts loaded at run time.
  const rolldownOptions = { external: ['expo-font'], moduleTypes: { '.js': 'jsx' as const } };

  return {
    root: 'dev',
    plugins: [react(), createWorkletsPlugin()],
    define,
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: RESOLVED_EXTENSIONS },
    server: { port: 5173, strictPort: true },
    build: { outDir: '../build/preview', emptyOutDir: true, rolldownOptions },
    optimizeDeps: {
      rolldownOptions: {
        ...rolldownOptions,
        plugins: [createWorkletsPlugin()],
        resolve: { extensions: RESOLVED_EXTENSIONS },
        transform: { define },
      },
    },
  };
});
