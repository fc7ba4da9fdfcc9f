// Usage: run.ts all | jest [arguments] | e2e [arguments] | faults [arguments] | emulators
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {onShutdown, runCommand} from '../dev/stack/lifetime';
import {checkIndexes} from './emulator/indexes';
import {startTestStack} from './emulator/start';

const [part, ...passedOn] = process.argv.slice(2);
// Building the preview sets NODE_ENV, which the test runners must not inherit.
const env = {...process.env};

async function exitCodeOf(program, ...args) {
  const child = spawn(`node_modules/.bin/${program}`, [...args, ...passedOn], {
    env,
    stdio: 'inherit',
  });
  onShutdown(() => child.kill());
  const [code] = await once(child, 'exit');
  return code ?? 1;
}

const runJest = () => exitCodeOf('jest');
const runBrowser = (folder = 'e2e') =>
  exitCodeOf('playwright', 'test', `--config=test/${folder}`);

const PARTS = {
  all: {
    preview: true,
    run: async () =>
      Math.max(await runJest(), await runBrowser(), await checkIndexes()),
  },
  jest: {preview: false, run: runJest},
  e2e: {preview: true, run: runBrowser},
  faults: {preview: true, run: () => runBrowser('faults')},
  emulators: {
    preview: false,
    run: async () =>
      console.log('Ready for tests run with TEST_EMULATORS=running.'),
  },
};

runCommand(async () => {
  if (!passedOn.includes('--list')) {
    await startTestStack(PARTS[part]);
  }
  return PARTS[part].run();
});
