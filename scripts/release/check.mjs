// Checks all of a release that can be built without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {bundleRelease, FOLDER, readJson, run} from './bundle.mjs';
import {BUDGET_BYTES, sizeOf} from './bundleSize.mjs';
import {walkThrough} from './walkThrough.mjs';

const PLATFORMS = ['android', 'ios'];

const HERMESC = `node_modules/hermes-compiler/hermesc/${
  {darwin: 'osx', linux: 'linux64', win32: 'win64'}[process.platform]
}-bin/hermesc`;

const assertNone = (found, problem) =>
  assert(found.length === 0, `${problem}: ${found.join(', ')}`);

function assertBuiltFrom(sources, entry, folders) {
  assert(sources.includes(entry), `The build lacks ${entry}`);
  assertNone(
    sources.filter(
      path => path !== entry && !folders.includes(path.split('/')[0]),
    ),
    `These don't belong in the release of ${entry}`,
  );
}

function checkFunctions() {
  run('npm', ['run', 'build:functions']);
  const {sources} = readJson('functions/lib/index.js.map');
  assertBuiltFrom(
    sources.map(path => join('functions/lib', path)),
    'functions/index.ts',
    ['functions', 'models', 'node_modules'],
  );
  return run(
    process.execPath,
    ['-p', "Object.keys(require('./functions').caserito).join(', ')"],
    {GCLOUD_PROJECT: 'demo-release-check', METADATA_SERVER_DETECTION: 'none'},
  ).trim();
}

function checkAutolinking() {
  const {dependencies: linked} = JSON.parse(
    run('node_modules/.bin/react-native', ['config']),
  );
  const withNativeCode = Object.keys(
    readJson('package.json').dependencies,
  ).filter(
    name =>
      name !== 'react-native' &&
      (existsSync(`node_modules/${name}/android`) ||
        readdirSync(`node_modules/${name}`).some(file =>
          file.endsWith('.podspec'),
        )),
  );
  for (const platform of PLATFORMS) {
    assertNone(
      withNativeCode.filter(name => !linked[name]?.platforms[platform]),
      `Not linked on ${platform}`,
    );
  }
  return `${withNativeCode.length} libraries`;
}

function checkCodegen(platform) {
  const log = run(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${FOLDER}/codegen`,
    '--forceOutputPath',
  ]);
  const libraries = log.match(/Generating Native Code/g) ?? [];
  assert(libraries.length > 0, `Codegen wrote nothing:\n${log}`);
  return `${libraries.length} libraries`;
}

async function checkBundle(platform) {
  const {file, sources} = bundleRelease(platform);
  assertBuiltFrom(sources, 'index.js', [
    '__prelude__',
    'app.json',
    'models',
    'native',
    'node_modules',
    'src',
  ]);
  const {bytes} = sizeOf({file, sources});
  assert(
    platform !== 'android' || bytes <= BUDGET_BYTES,
    `The bundle is ${bytes - BUDGET_BYTES} bytes over its budget`,
  );
  await walkThrough(file);
  run(HERMESC, ['-emit-binary', '-O', '-w', '-out', `${file}.hbc`, file]);
  return `opens every tab, ${bytes} bytes without the place table`;
}

console.log(`Functions: ${checkFunctions()}`);
console.log(`Autolinking: ${checkAutolinking()}`);
for (const platform of PLATFORMS) {
  console.log(`Codegen, ${platform}: ${checkCodegen(platform)}`);
  console.log(`Bundle, ${platform}: ${await checkBundle(platform)}`);
}
