// Makes each `allow` and each function in firestore.rules true in turn, and
// reports any for which the rules' tests stay green.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync, writeFileSync} from 'node:fs';
import {runCommand} from '../../dev/stack/lifetime';
import {testStack} from '../emulator/settings';
import {startTestStack} from '../emulator/start';

const rules = readFileSync('firestore.rules', 'utf8');
const RULES_FILE = `${testStack.folder}/mutant.rules`;

async function testsPassWith(mutant) {
  writeFileSync(RULES_FILE, mutant);
  const jest = spawn(
    'node_modules/.bin/jest',
    ['--selectProjects=rules', '--bail', '--maxWorkers=3'],
    {env: {...process.env, RULES_FILE}},
  );
  let output = '';
  jest.stderr.on('data', text => (output += text));
  const [code] = await once(jest, 'close');
  if (output.includes("The rules don't compile: {")) {
    throw new Error(output);
  }
  return code === 0;
}

runCommand(async () => {
  await startTestStack({preview: false});
  if (!(await testsPassWith(rules))) {
    throw new Error('The tests fail on the rules as they are.');
  }
  let unnoticed = 0;
  for (const {0: statement, 1: opening, index} of rules.matchAll(
    /(allow [a-z, ]+: if|return) [^;]+;/g,
  )) {
    const before = rules.slice(0, index);
    const passed = await testsPassWith(
      `${before}${opening} true;${rules.slice(index + statement.length)}`,
    );
    unnoticed += Number(passed);
    console.log(
      `${passed ? 'UNNOTICED' : 'caught   '} line ${before.split('\n').length}: ${statement.split('\n')[0]}`,
    );
  }
  return Math.min(1, unnoticed);
});
