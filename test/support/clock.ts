import {isolatedServer} from './servers';

/** An isolated server whose time stands still until the test moves it. */
export function serverAt(time, overrides) {
  let now = new Date(time).getTime();
  return isolatedServer({
    now: () => now,
    setTime: next => (now = new Date(next).getTime()),
    advance: ms => (now += ms),
    ...overrides,
  });
}
