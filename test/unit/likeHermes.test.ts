import {resolve} from 'node:path';
import {compileFunction} from 'node:vm';

const typesSeenFrom = file =>
  compileFunction(
    `return [
      realm.TextDecoder,
      realm.structuredClone,
      realm.Array.prototype.toSorted,
      realm.Intl.RelativeTimeFormat,
      realm.crypto.randomUUID,
    ].map(each => typeof each)`,
    ['realm'],
    {filename: resolve(file)},
  )(globalThis);

test.each([
  ['models/any.ts', 'undefined'],
  ['src/any.ts', 'undefined'],
  ['node_modules/yup/index.js', 'undefined'],
  ['functions/any.ts', 'function'],
])('to %s, what Hermes lacks is %s', (file, type) => {
  expect(new Set(typesSeenFrom(file))).toEqual(new Set([type]));
});
