import fc from 'fast-check';
import {strFromU8, unzipSync} from 'fflate';
import readWorkbook from 'read-excel-file/node';
import {suggestColumns} from '../../../models/priceLists/columns';
import {CATEGORIES} from '../../../models/products/category';
import {UNITS} from '../../../models/products/pack';
import {DELETED_PARTY} from '../../../models/requests/request';
import {sheetWordsOf} from '../../../src/features/priceLists/sheetWords';
import {createTranslator} from '../../../src/i18n/i18n';
import {addProduct, addRequest, addSupplier} from '../../support/market';
import {previewOf} from '../../support/priceLists';
import {aUser} from '../../support/samples';
import {act, isolatedServer, refusalOf} from '../../support/servers';

const server = isolatedServer({now: () => Date.parse('2027-02-10T15:00Z')});

async function exported(supplier, action, {language = 'en', period} = {}) {
  const words = sheetWordsOf(createTranslator(language).t);
  return Buffer.from(
    (await act(server, supplier, action, {words, period})).base64,
    'base64',
  );
}

const awkwardProduct = fc.record({
  name: fc.constantFrom(
    '=1+1',
    '@Piña  ñandú',
    'Arroz 5 kg',
    'ARROZ 5 KG',
    'Total',
    '007',
    'a_x0041_b',
    'Té "verde" & <b>más</b> 🍵',
  ),
  code: fc.constantFrom('', '', '00213', '213', '=A1', '7591234567890'),
  description: fc.constantFrom('', 'Dos\r\nlíneas', '<p>&amp;</p>', '-5'),
  price: fc.constantFrom('0.01', '2.50', '1204.10', '9999999.00'),
  currency: fc.constantFrom('USD', 'VES', 'ALL'),
  stock: fc.constantFrom(0, 1200),
  category: fc.constantFrom(...CATEGORIES),
  status: fc.constantFrom('draft', 'published'),
  pack: fc.option(
    fc.record(
      {
        size: fc.constantFrom('1', '1.125', '2500'),
        unit: fc.constantFrom(...UNITS),
      },
      {noNullPrototype: true},
    ),
  ),
});

test.each(['en', 'es'])(
  'a catalog exported in %s imports back with no changes',
  async language => {
    const supplier = await addSupplier(server);
    const catalog = await Promise.all(
      fc
        .sample(awkwardProduct, {seed: 6, numRuns: 200})
        .map(fields => addProduct(server, supplier, fields)),
    );
    await addProduct(server, await addSupplier(server));
    const file = await exported(supplier, 'exportCatalog', {language});

    const preview = await previewOf(file, {catalog, country: ','});
    expect(preview.problems).toEqual([]);
    expect(preview.input).toEqual({added: [], changes: []});
    expect(preview.unchanged).toHaveLength(200);
    expect(Object.keys(preview.columns)).toHaveLength(
      preview.table.headers.length,
    );
    expect(
      preview.unchanged.filter(
        ({item, product}) => item.category !== product.category,
      ),
    ).toEqual([]);
    expect(strFromU8(unzipSync(file)['xl/worksheets/sheet1.xml'])).not.toMatch(
      /<f[ >]/,
    );
  },
);

test('the template has only a header, all of which the import knows', async () => {
  const file = await exported(await addSupplier(server), 'exportTemplate', {
    language: 'es',
  });
  const [{data}] = await readWorkbook(file);
  expect(data).toHaveLength(1);
  expect(Object.keys(suggestColumns(data[0]))).toHaveLength(data[0].length);
  // The style that keeps a typed code's zeros.
  expect(strFromU8(unzipSync(file)['xl/worksheets/sheet1.xml'])).toMatch(
    /<c r="A2" s="\d"/,
  );
});

test("last month's requests are those of the supplier's own calendar", async () => {
  const supplier = await addSupplier(server, {timeZone: 'America/Caracas'});
  const buyer = aUser({displayName: '=Panadería'});
  const sent = (time, fields, to = supplier) =>
    addRequest(server, buyer, to, {createdAt: Date.parse(time), ...fields});
  await sent('2027-01-01T03:59Z');
  await sent('2027-01-01T04:00Z', {
    id: 'abc123x',
    totalOriginal: '99989990001234567.89',
  });
  await sent('2027-02-01T01:00Z', {
    id: 'def456x',
    buyerId: DELETED_PARTY,
    buyerName: '',
    totalSupplier: null,
  });
  await sent('2027-02-01T04:00Z');
  await sent('2027-01-15T12:00Z', {}, await addSupplier(server));

  const [totals, lines] = await readWorkbook(
    await exported(supplier, 'exportRequests', {period: 'lastMonth'}),
  );
  const {t} = createTranslator('en');
  expect(totals.data.slice(1).map(row => row.slice(0, 7))).toEqual([
    [
      '#ABC123',
      new Date('2027-01-01T00:00Z'),
      '=Panadería',
      'Pending',
      '99989990001234567.89',
      'PEN',
      10,
    ],
    [
      '#DEF456',
      new Date('2027-01-31T21:00Z'),
      t('requests.deletedParty'),
      'Pending',
      10,
      'PEN',
      null,
    ],
  ]);
  expect(lines.data[1].slice(4)).toEqual([
    'Arroz extra',
    1,
    'kg',
    2,
    null,
    5,
    10,
    'PEN',
    10,
    'PEN',
  ]);
  expect(
    (await refusalOf(exported(supplier, 'exportRequests', {period: 'week'})))
      .code,
  ).toBe('priceLists.refusals.noRequests');
});
