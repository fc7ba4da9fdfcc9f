import {randomBytes} from 'node:crypto';

export const WINDOW = {width: 390, height: 800, scale: 2, fontScale: 1};

/** Libraries look for these, and do without them. */
const ABSENT = /^(__esModule|UIManager)$|Expo|Performance/;

/** A native object whose other methods do nothing. */
export const lenient = methods =>
  new Proxy(
    {then: undefined, __esModule: false, getConstants: () => ({}), ...methods},
    {get: (known, name) => (name in known ? known[name] : () => {})},
  );

/** No worklet runs: each call gives an opaque handle, and shared values never change. */
const worklets = new Proxy(
  {synchronizableGetDirty: () => false},
  {get: (known, name) => known[name] ?? (() => ({}))},
);

const withConstants = constants => ({getConstants: () => constants});

/** The native modules of a phone whose every request fails. */
export function fakeModules({stored, emit, report, install}) {
  const disk = new Map(Object.entries(stored));
  // Firebase ends its key with the project's, which is left out here.
  const read = key => disk.get(key.replace(/(?<=authUser).*/, ''));
  const noLink = {getInitialURL: async () => null};
  let lastRequest = 0;

  const modules = {
    AppState: withConstants({initialAppState: 'active'}),
    DeviceInfo: withConstants({Dimensions: {window: WINDOW, screen: WINDOW}}),
    ExceptionsManager: {reportException: report},
    IntentAndroid: noLink,
    LinkingManager: noLink,
    NativeMicrotasksCxx: {queueMicrotask},
    Networking: {
      // Android is told the request's number, and iOS hands it back.
      sendRequest(_, urlOrCallback, id = ++lastRequest) {
        if (typeof urlOrCallback === 'function') {
          urlOrCallback(id);
        }
        emit('didCompleteNetworkResponse', [id, 'No signal', false]);
      },
    },
    PlatformConstants: withConstants({
      reactNativeVersion: {major: 0, minor: 86, patch: 0},
      Version: 36,
      osVersion: '26.0',
    }),
    ReanimatedModule: {
      installTurboModule: () => install({__reanimatedModuleProxy: lenient()}),
    },
    RNAsyncStorage: {
      legacy_getAllKeys: async () => [...disk.keys()],
      legacy_multiGet: async keys => keys.map(key => [key, read(key)]),
      legacy_multiRemove: async keys => keys.forEach(key => disk.delete(key)),
      legacy_multiSet: async pairs => pairs.forEach(pair => disk.set(...pair)),
    },
    RNCNetInfo: {getCurrentState: async () => ({isConnected: true})},
    RNGetRandomValues: {
      getRandomBase64: length => randomBytes(length).toString('base64'),
    },
    SourceCode: withConstants({scriptURL: 'assets://bundle'}),
    WorkletsModule: {
      installTurboModule: () => install({__workletsModuleProxy: worklets}),
    },
  };
  return new Proxy(modules, {
    get: (_, name) => (ABSENT.test(name) ? null : lenient(modules[name])),
  });
}
