import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import {relative} from 'node:path';

export const FOLDER = 'tmp/release';

// Gradle and Xcode reset Metro's cache, so these never reach a real build.
const SETTINGS = {
  FIREBASE_API_KEY: 'release-check',
  FIREBASE_APP_ID: 'release-check',
  FIREBASE_PROJECT_ID: 'demo-release-check',
  PRIVACY_URL: 'https://caserito.example/privacy',
  TERMS_URL: 'https://caserito.example/terms',
};

/** Returns the program's output, and throws with it if the program fails. */
export function run(program, args, env = {}) {
  try {
    return execFileSync(program, args, {
      env: {...process.env, ...env},
      encoding: 'utf8',
      maxBuffer: Infinity,
      stdio: 'pipe',
    });
  } catch (error) {
    throw new Error(`${error.message}\n${error.stdout ?? ''}`);
  }
}

export const readJson = path => JSON.parse(readFileSync(path, 'utf8'));

/** Bundles index.js with Metro. `sources` are relative to the project. */
export function bundleRelease(platform) {
  const file = `${FOLDER}/${platform}.js`;
  mkdirSync(FOLDER, {recursive: true});
  run(
    'node_modules/.bin/react-native',
    [
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=true',
      '--max-workers=2',
      `--bundle-output=${file}`,
      `--sourcemap-output=${file}.map`,
    ],
    SETTINGS,
  );
  const {sources} = readJson(`${file}.map`);
  return {file, sources: sources.map(path => relative('.', path))};
}
