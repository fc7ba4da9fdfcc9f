import {transformAsync} from '@babel/core';
import type {Plugin} from 'vite';

const SCRIPT = /\.m?[jt]sx?$/;
const MAY_HOLD_WORKLETS =
  /['"]worklet['"]|react-native-(reanimated|gesture-handler)['"]/;

/** Without Babel's pass over worklets, drag, swipe and animation do nothing. */
export const worklets = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {id: SCRIPT, code: MAY_HOLD_WORKLETS},
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return {code: result?.code ?? source, map: result?.map};
    },
  },
});
