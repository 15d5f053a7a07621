import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Runs Reanimated's Babel plugin over the app's source, as Metro does. */
export function transformWorklets(): Plugin {
  return {
    name: 'transform-worklets',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /react-native-(reanimated|worklets|gesture-handler)/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          sourceMaps: true,
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}
