const presetResolver = require('@react-native/jest-preset/jest/resolver');
const reanimatedResolver = require('react-native-reanimated/jest/resolver');

const FOR_PHONES =
  /(^|node_modules\/)(@?react-na(tive|vigation)|@shopify|@dr\.pogodin)/;

// The rest resolve as in Node: Firebase's phone builds need XMLHttpRequest,
// while its Node builds reach the emulators.
module.exports = (request, options) =>
  FOR_PHONES.test(request) || FOR_PHONES.test(options.basedir)
    ? presetResolver(request, {
        ...options,
        defaultResolver: (path, inner) =>
          reanimatedResolver(path, {
            ...inner,
            defaultResolver: options.defaultResolver,
          }),
      })
    : options.defaultResolver(request, {
        ...options,
        conditions: ['node', 'require', 'default'],
      });
