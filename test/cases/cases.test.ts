// Runs each <kind>.json through kinds/<kind>.ts, which calls the product's code.
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {basename, join, resolve} from 'node:path';

const folder = resolve(process.env.CASES_DIR ?? __dirname);
const files = readdirSync(folder).filter(name => name.endsWith('.json'));

describe.each(files)('%s', file => {
  const kind = basename(file, '.json');
  const runner = join(__dirname, 'kinds', `${kind}.ts`);
  if (!existsSync(runner)) {
    test('is a known kind', () => {
      throw new Error(`Unknown kind of case: ${kind}`);
    });
    return;
  }
  const {cases} = JSON.parse(readFileSync(join(folder, file), 'utf8'));
  test.each(cases)('$name', async given => {
    expect(await require(runner).run(given, folder)).toEqual(given.expect);
  });
});
