const presetResolver = require('@react-native/jest-preset/jest/resolver');
const reanimatedResolver = require('react-native-reanimated/jest/resolver');

const FIREBASE = /(^|node_modules\/)@?firebase/;

module.exports = (request, options) =>
  // Firebase's phone builds need XMLHttpRequest; its Node builds reach the emulators.
  FIREBASE.test(request) || FIREBASE.test(options.basedir)
    ? options.defaultResolver(request, {
        ...options,
        conditions: ['node', 'require', 'default'],
      })
    : presetResolver(request, {
        ...options,
        defaultResolver: (path, inner) =>
          reanimatedResolver(path, {
            ...inner,
            defaultResolver: options.defaultResolver,
          }),
      });
