// Hides what Hermes lacks from the code that runs on a phone. Test tools, the
// server and Firebase's Node build share this process, and still see all of it.
const {relative} = require('node:path');
const {dependencies} = require('../../package.json');
const {HERMES_GAPS} = require('../../scripts/release/hermesGaps');

const PHONE_LIBRARIES = [
  ...Object.keys(dependencies).filter(name => name !== 'firebase'),
  'immer',
  'redux',
  'reselect',
];
const ON_PHONE = new RegExp(
  `^(src|models|native|node_modules/(${PHONE_LIBRARIES.join('|')}))/`,
);

function isCalledOnPhone(callee) {
  const {prepareStackTrace, stackTraceLimit} = Error;
  const trace = {};
  Error.stackTraceLimit = 1;
  Error.prepareStackTrace = (_, [caller]) => caller?.getFileName() ?? '.';
  Error.captureStackTrace(trace, callee);
  const file = trace.stack;
  Object.assign(Error, {prepareStackTrace, stackTraceLimit});
  return ON_PHONE.test(relative('.', file));
}

function replaceOnPhone(owner, name, onPhone) {
  let elsewhere = owner[name];
  Object.defineProperty(owner, name, {
    configurable: true,
    get: function get() {
      return isCalledOnPhone(get) ? onPhone : elsewhere;
    },
    // A polyfill's.
    set(value) {
      onPhone = elsewhere = value;
    },
  });
}

for (const path of HERMES_GAPS) {
  const names = path.split('.');
  const name = names.pop();
  const owner = names.reduce((parent, key) => parent[key], globalThis);
  if (name in owner) {
    replaceOnPhone(owner, name, undefined);
  }
}

// All that react-native-get-random-values provides.
const {crypto} = globalThis;
replaceOnPhone(globalThis, 'crypto', {
  getRandomValues: array => crypto.getRandomValues(array),
});
