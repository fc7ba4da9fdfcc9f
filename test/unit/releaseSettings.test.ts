import {spawnSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';

const FILE = resolve('native/releaseSettings.ts');
const EXAMPLE = Object.fromEntries(
  readFileSync('.env.example', 'utf8')
    .match(/^\w+(?==)/gm)
    .map(name => [name, `my-${name}`]),
);

/** Compiles as a release does, from a folder that has no .env. */
function compile(settings, source = readFileSync(FILE, 'utf8')) {
  const options = {filename: FILE, root: resolve(), envName: 'production'};
  return spawnSync(process.execPath, ['-p'], {
    input: `require('@babel/core').transformSync(...${JSON.stringify([source, options])}).code`,
    cwd: __dirname,
    env: settings,
    encoding: 'utf8',
  });
}

test('the settings in .env.example are all that a release needs', () => {
  expect(compile(EXAMPLE).stdout).toContain('my-FIREBASE_PROJECT_ID');
});

test('a release without a setting fails, and names it', () => {
  const {status, stderr} = compile({...EXAMPLE, FIREBASE_PROJECT_ID: ''});
  expect(status).toBe(1);
  expect(stderr).toContain('"FIREBASE_PROJECT_ID" is not defined in .env');
});

test("a server's secret can't be built into the app", () => {
  const secret = {RATE_FEED_URL: 'https://rates.example/?key=secret'};
  expect(
    compile(secret, "import {RATE_FEED_URL} from '@env'; RATE_FEED_URL").stderr,
  ).toContain('not present in allowlist');
  expect(compile(secret, 'process.env.RATE_FEED_URL').stdout.trim()).toBe(
    'process.env.RATE_FEED_URL;',
  );
});
