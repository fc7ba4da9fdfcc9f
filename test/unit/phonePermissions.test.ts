import {existsSync, readFileSync} from 'node:fs';
import {dependencies} from '../../package.json';

const matchesIn = (file, pattern) =>
  existsSync(file) ? (readFileSync(file, 'utf8').match(pattern) ?? []) : [];

test("with the libraries' manifests merged in, Android asks only for what is used", () => {
  const tags = [
    'android/app',
    ...Object.keys(dependencies).map(name => `node_modules/${name}/android`),
  ].flatMap(folder =>
    matchesIn(
      `${folder}/src/main/AndroidManifest.xml`,
      /<uses-permission[^>]+>/g,
    ),
  );
  const nameOf = tag => tag.match(/permission\.(\w+)/)[1];
  const removed = tags.filter(tag => tag.includes('"remove"')).map(nameOf);

  expect(
    new Set(tags.map(nameOf).filter(name => !removed.includes(name))),
  ).toEqual(
    new Set([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'WRITE_EXTERNAL_STORAGE',
    ]),
  );
});

test.each([
  'Info.plist',
  'en.lproj/InfoPlist.strings',
  'es.lproj/InfoPlist.strings',
])('%s explains each permission on iOS', file => {
  expect(
    matchesIn(`ios/Caserito/${file}`, /NS\w+(?=UsageDescription)/g),
  ).toEqual(['NSCamera', 'NSLocationWhenInUse', 'NSPhotoLibrary']);
});
