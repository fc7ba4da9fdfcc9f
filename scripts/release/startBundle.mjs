import {readFileSync} from 'node:fs';
import {SourceMap} from 'node:module';
import {createContext, runInContext} from 'node:vm';
import {readJson} from './bundle.mjs';
import {fakeModules} from './fakeModules.mjs';
import {fakeScreen} from './fakeScreen.mjs';
import {HERMES_GAPS} from './hermesGaps.js';

function describe({message, stack}, file) {
  const map = new SourceMap(readJson(`${file}.map`));
  const places = stack.map(({lineNumber, column}) => {
    const place = map.findOrigin(lineNumber, column + 1);
    return `    at ${place.fileName}:${place.lineNumber}`;
  });
  return [message.split('\n')[0], ...places].join('\n');
}

/**
 * Runs a release bundle in an engine with nothing of Node's or a browser's, and
 * so no network. `stored` is what AsyncStorage holds.
 */
export function startBundle(file, stored = {}) {
  const errors = [];
  const engine = createContext();
  let isRunning = true;

  const timer = start => (callback, ms) =>
    Number(start(() => isRunning && callback(performance.now()), ms).unref());
  const later = timer(setTimeout);
  const install = globals => Boolean(Object.assign(engine, globals));
  const {manager, ...screen} = fakeScreen(later);

  install({
    HermesInternal: {hasPromise: () => true},
    RN$Bridgeless: true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
    RN$registerCallableModule() {},
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: manager,
    nativeLoggingHook() {},
    nativeModuleProxy: fakeModules({
      stored,
      install,
      emit: (...event) =>
        later(() => engine.__rctDeviceEventEmitter.emit(...event)),
      report: error => errors.push(describe(error, file)),
    }),
    setTimeout: later,
    setInterval: timer(setInterval),
    requestAnimationFrame: callback => later(callback, 16),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
  });

  HERMES_GAPS.forEach(gap => runInContext(`delete ${gap}`, engine));
  runInContext(readFileSync(file, 'utf8'), engine, {
    filename: file,
    displayErrors: false,
  });
  engine.RN$AppRegistry.runApplication(readJson('app.json').name, {
    rootTag: 1,
    fabric: true,
  });
  return {...screen, errors, stop: () => (isRunning = false)};
}
