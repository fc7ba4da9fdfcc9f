// Stands in for @dr.pogodin/react-native-fs, on a real folder. Like the library,
// it strips `file://` without unescaping, and rejects for a missing file.
const {mkdirSync, rmSync} = require('node:fs');
const fs = require('node:fs/promises');
const {resolve} = require('node:path');

function emptyFolder(name) {
  const path = resolve('tmp/phone-disk', process.env.JEST_WORKER_ID, name);
  rmSync(path, {recursive: true, force: true});
  mkdirSync(path, {recursive: true});
  return path;
}

const pathOf = uri => uri.replace(/^file:\/\//, '');

module.exports = {
  DocumentDirectoryPath: emptyFolder('documents'),
  CachesDirectoryPath: emptyFolder('caches'),
  copyFile: (from, to) => fs.copyFile(pathOf(from), pathOf(to)),
  exists: uri => fs.stat(pathOf(uri)).then(Boolean, () => false),
  mkdir: uri => fs.mkdir(pathOf(uri), {recursive: true}),
  readFile: (uri, encoding) => fs.readFile(pathOf(uri), encoding),
  stat: uri => fs.stat(pathOf(uri)),
  unlink: uri => fs.rm(pathOf(uri), {recursive: true}),
  writeFile: (uri, text, encoding) => fs.writeFile(pathOf(uri), text, encoding),
};
