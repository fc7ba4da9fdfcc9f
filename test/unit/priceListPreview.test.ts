import fc from 'fast-check';
import {importOf, previewImport} from '../../models/priceLists/preview';
import {productDetailsSchema} from '../../models/products/schemas';
import {readRows} from '../support/tables';

const product = (id, code, name, fields) => ({
  id,
  code,
  name,
  description: '',
  category: 'pantry',
  pack: null,
  price: '10.00',
  currency: 'USD',
  stock: 20,
  ...fields,
});

function preview(catalog, lines, answer) {
  const reading = readRows(lines.map(line => line.split('|')));
  const result = previewImport(reading, catalog, {
    currency: 'USD',
    forAll: false,
    ...answer,
  });
  return {
    result,
    added: result.added.map(({name}) => name),
    changed: Object.fromEntries(
      result.changed.map(match => [match.product.id, match.to]),
    ),
    problems: result.problems.map(({row, cause}) => `${row} ${cause}`),
  };
}

const HEADER = 'Code|Name|Price';

test('matches by code, else by name whatever its case or spacing', () => {
  const catalog = [
    product('a', '01', 'Rice'),
    product('b', '', 'Sal fina'),
    product('c', '00213', 'Oil'),
  ];
  expect(
    preview(catalog, [
      HEADER,
      '01|White rice|10',
      '|SAL  FINA|11',
      '213|Oil|12',
      '9|Tea|1',
    ]),
  ).toEqual({
    result: expect.anything(),
    added: ['Tea'],
    changed: {
      a: {name: 'White rice'},
      b: {price: '11.00'},
      c: {price: '12.00'},
    },
    problems: [],
  });
});

test('a code repeated in the file matches by code and name, and is noted', () => {
  const catalog = [product('a', '7', 'Tea'), product('b', '7', 'Green tea')];
  const {changed, added, result} = preview(catalog, [
    HEADER,
    '7|Green tea|12',
    '7|Tea|11',
    '7|Mint|3',
  ]);
  expect([changed, added]).toEqual([
    {a: {price: '11.00'}, b: {price: '12.00'}},
    ['Mint'],
  ]);
  expect(result.notes.map(({cause}) => cause)).toEqual(
    Array(3).fill('codeRepeated'),
  );
});

test('a repeated row, or one that fits two products, is a problem', () => {
  const catalog = [product('a', '1', 'Bolt'), product('b', '2', 'Bolt')];
  expect(
    preview(catalog, [HEADER, '|Bolt|3', '|Nut|1', '|nut|2']),
  ).toMatchObject({
    added: ['Nut'],
    problems: ['2 matchesSeveral', '4 repeatsRow'],
  });
});

test('barcodes that Excel shortened never match each other or replace a code', () => {
  const catalog = [product('a', '7591234567890', 'Rice')];
  const {changed, added} = preview(catalog, [
    HEADER,
    '7,59E+12|Oil|3',
    '7,59E+12|Rice|11',
  ]);
  expect([changed, added]).toEqual([{a: {price: '11.00'}}, ['Oil']]);
});

test('a pack set by hand stays, until the name gives another', () => {
  const pack = {size: '20', unit: 'kg'};
  const catalog = [
    product('a', '1', 'Flour 1 kg', {pack}),
    product('b', '2', 'Rice 20 kg', {pack}),
  ];
  expect(
    preview(catalog, [HEADER, '1|Flour 1 kg|10', '2|Rice 18 kg|10']).changed,
  ).toEqual({
    b: {name: 'Rice 18 kg', pack: {size: '18', unit: 'kg'}},
  });
});

test.each([
  ['Price', '10', 'VES', {}, undefined],
  ['Price', '10', 'VES', {forAll: true}, 'USD'],
  ['Price', '$10', 'VES', {}, 'USD'],
  ['Price', '$10', 'COP', {}, undefined],
  ['Price', '$10', 'PEN', {currency: 'MXN'}, 'MXN'],
  ['Precio Bs.', '10', 'USD', {forAll: true}, 'VES'],
  ['Precio Bs.', '10', 'BOB', {}, undefined],
])(
  '%s "%s" for a product in %s with %j changes it to %s',
  (header, cell, currency, answer, to) => {
    const {changed, result} = preview(
      [product('a', '', 'Rice', {currency})],
      [`Name|${header}`, `Rice|${cell}`],
      answer,
    );
    expect([changed.a?.currency, result.suspectCount]).toEqual([
      to,
      to ? 1 : 0,
    ]);
  },
);

test('prices that jump come first', () => {
  const catalog = [product('a', '', 'Rice'), product('b', '', 'Oil')];
  const {changed, result} = preview(catalog, [
    'Name|Price',
    'Rice|11',
    'Oil|365',
  ]);
  expect([Object.keys(changed), result.suspectCount]).toEqual([['b', 'a'], 1]);
});

test('whatever was imported before, importing a list twice changes nothing the second time', () => {
  const line = fc
    .tuple(
      fc.constantFrom('', '', '1', '01', '2', '3'),
      fc.constantFrom('Rice', 'RICE', 'Rice 5 kg', 'Oil', 'Salt'),
      fc.constantFrom('1', '2', 'ask'),
      fc.constantFrom('', '', 'un', '1 kg', '5 kg'),
    )
    .map(cells => cells.join('|'));
  const list = fc
    .array(line, {maxLength: 6})
    .map(lines => [`${HEADER}|Unit`, ...lines]);
  const defaults = {
    currency: 'USD',
    category: 'other',
    stock: 1,
    publish: true,
  };
  const inputOf = (catalog, lines) =>
    importOf(preview(catalog, lines).result, defaults, Infinity);
  fc.assert(
    fc.property(fc.array(list, {maxLength: 3}), lists => {
      let catalog = [];
      for (const lines of lists) {
        const {added, changes} = inputOf(catalog, lines);
        catalog = [...catalog, ...added].map((each, id) => ({
          ...each,
          ...changes.find(change => change.id === id)?.to,
          id,
        }));
        expect(inputOf(catalog, lines)).toEqual({added: [], changes: []});
      }
    }),
    {seed: 6, numRuns: 1500},
  );
});

test('a name pasted with an invisible character matches its exported row', () => {
  const name = productDetailsSchema.validateSyncAt('name', {
    name: 'Arroz\u200b extra',
  });
  const {added, changed} = preview(
    [product('a', '', name)],
    [HEADER, '|Arroz extra|11'],
  );
  expect([added, changed]).toEqual([[], {a: {price: '11.00'}}]);
});

test('a row marked as not published says that its product stays on sale', () => {
  const {result} = preview(
    [product('a', '', 'Rice', {status: 'published'})],
    ['Name|Price|Published', 'Rice|10|No'],
  );
  expect(result.notes).toMatchObject([{row: 2, cause: 'staysPublished'}]);
});
