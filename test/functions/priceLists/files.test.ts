import fc from 'fast-check';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {importSchema} from '../../../models/priceLists/schemas';
import {csvOf, listRows, previewOf, xlsxOf} from '../../support/priceLists';
import {refusalOf} from '../../support/servers';

const ROWS = [
  ['Código', 'Nombre', 'Costo', 'Precio', 'Stock'],
  ['00213', 'Piña', '1,10', '6,50', '40'],
  ['00214', 'Azúcar rubia 1,5 kg', '900,00', '1.204,00', '1.200'],
];
const quoted = ROWS.map(row => row.map(cell => `"${cell}"`));
const clean = csvOf(ROWS);

const productsOf = async file =>
  (await previewOf(file)).input.added.map(
    ({code, name, price, stock, pack}) => [
      code,
      name.toLowerCase(),
      price,
      stock,
      pack,
    ],
  );

const withSheetXml = async change => {
  const parts = unzipSync(await xlsxOf(ROWS));
  const sheet = 'xl/worksheets/sheet1.xml';
  return zipSync({...parts, [sheet]: strToU8(change(strFromU8(parts[sheet])))});
};

test.each([
  ['semicolons', () => clean],
  ['commas', () => csvOf(quoted, ',')],
  ['tabs', () => csvOf(ROWS, '\t')],
  ['bars', () => csvOf(ROWS, '|')],
  ['a separator hint', () => `sep=;\n${clean}`],
  ['a byte-order mark', () => `\ufeff${clean}`],
  ['Windows-1252', () => Buffer.from(clean, 'latin1')],
  ['UTF-16', () => Buffer.from(`\ufeff${csvOf(ROWS, '\t')}`, 'utf16le')],
  ['decomposed accents', () => clean.normalize('NFD')],
  ['Windows line ends', () => clean.replaceAll('\n', '\r\n')],
  ['old Mac line ends', () => clean.replaceAll('\n', '\r')],
  ['capitals', () => clean.toUpperCase()],
  ['empty rows', () => clean.replaceAll('\n', '\n\n;;;;\n')],
  [
    'padding and control characters',
    () => clean.replaceAll(';', '\0\u00a0;\u200b '),
  ],
  ['titles', () => `Lista de precios, enero\nProductos;Tasa 36,50\n\n${clean}`],
  [
    'the header on each page',
    () => csvOf([ROWS[0], ROWS[1], ROWS[0], ROWS[2]]),
  ],
  ['a total', () => `${clean}\n;TOTAL;901,10;1.210,50;1.240`],
  ['a workbook of texts', () => xlsxOf(ROWS)],
  [
    'a workbook of numbers, behind a cover sheet',
    () =>
      xlsxOf([
        {sheet: 'Portada', data: [['Distribuidora']]},
        {
          sheet: 'Lista',
          data: [
            ROWS[0],
            [{value: 213, format: '00000'}, 'Piña', 1.1, 6.5, 40],
            [
              {value: 214, format: '00000'},
              ROWS[2][1],
              900,
              1203.9999999999998,
              1200,
            ],
          ],
        },
      ]),
  ],
])('a list saved with %s gives the same products', async (_, fileOf) => {
  const file = await fileOf();
  expect(await productsOf(file)).toEqual([
    ['00213', 'piña', '6.50', 40, null],
    [
      '00214',
      'azúcar rubia 1,5 kg',
      '1204.00',
      1200,
      {size: '1.5', unit: 'kg'},
    ],
  ]);
  expect((await previewOf(file)).problems).toEqual([]);
});

test('titles give their currency to the rows under them', async () => {
  const {input} = await previewOf(
    'Precios en Bs\nNombre;Precio\nSal;40\nPrecios en euros\nTé;2',
  );
  expect(input.added).toMatchObject([{currency: 'VES'}, {currency: 'EUR'}]);
});

test('an accent far into a Windows file is still read', async () => {
  const plain = Array.from(
    {length: 3000},
    (_, row) => `${'Arroz '.repeat(15)}${row};1`,
  );
  const file = Buffer.from(
    ['Nombre;Precio', ...plain, 'Piña;2'].join('\n'),
    'latin1',
  );
  expect((await previewOf(file)).added.at(-1).name).toBe('Piña');
});

test('variants are named from their parent, and HTML becomes text', async () => {
  const {added, problems} = await previewOf(
    [
      'Handle,Title,Body (HTML),Option1 Value,Option2 Value,Variant Compare At Price,Variant Price,Image',
      'cup,Cup,"<p>Caf&eacute; &amp; tea</p>\n<script>x()</script>",Blue,Small,9,4.50,a.jpg',
      'cup,,,Red,Large,9,5.50,',
      'cup,,,,,,,b.jpg',
      'tray,Tray,Holds < 5 cups,Default Title,,,7,',
      'lost,,,Green,,,3,',
    ].join('\n'),
  );
  expect(
    added.map(({name, price, description}) => [name, price, description]),
  ).toEqual([
    ['Cup · Blue / Small', '4.50', 'Café & tea'],
    ['Cup · Red / Large', '5.50', 'Café & tea'],
    ['Tray', '7.00', 'Holds < 5 cups'],
  ]);
  expect(problems).toMatchObject([{row: 6, cause: 'noName'}]);
});

test('an unquoted decimal comma is a problem, not a lower price', async () => {
  const {added, problems} = await previewOf(
    'name,price,note\nRice,4,10,\nOil,7,25,new\nSalt,1,',
  );
  expect(added).toMatchObject([{name: 'Salt'}]);
  expect(problems).toMatchObject([
    {row: 2, cause: 'extraCells'},
    {row: 3, cause: 'extraCells'},
  ]);
});

test('a price that Excel took for a date is a problem', async () => {
  const date = {value: new Date('2027-05-03'), format: 'd-mmm'};
  const {problems} = await previewOf(
    await xlsxOf([['Name', 'Price'], [], ['Rice', date]]),
  );
  expect(problems).toMatchObject([
    {row: 3, cause: 'priceUnreadable', value: '2027-05-03'},
  ]);
});

test.each([
  ['emptyFile', () => ''],
  ['emptyFile', () => '\ufeff;;\r\n'],
  ['pdf', () => '%PDF-1.7\n'],
  ['oldExcel', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['oldExcel', () => '<html><table><tr><td>Nombre'],
  ['notASpreadsheet', () => Buffer.from('89504e470d0a1a0a0000000d', 'hex')],
  ['notASpreadsheet', () => zipSync({'word/document.xml': strToU8('<w/>')})],
  ['notASpreadsheet', async () => (await xlsxOf(ROWS)).subarray(0, 900)],
  ['noHeader', () => 'OFERTAS,,\nArroz,,$4\n,Aceite,$9'],
  ['noProducts', () => 'name,price\n'],
  ['brokenQuotes', () => 'name,price\n"Rice,4\nOil,9'],
  ['tooManyRows', () => csvOf(listRows(20_001))],
  [
    'tooManyCells',
    () => withSheetXml(xml => xml.replace('"E3"', '"XFD1048576"')),
  ],
  [
    'unpacksTooLarge',
    () => zipSync({'xl/sheet.xml': new Uint8Array(51 * 2 ** 20)}, {level: 1}),
  ],
])('refuses with %s (%#)', async (code, fileOf) => {
  expect((await refusalOf(previewOf(await fileOf()))).code).toBe(
    `priceLists.refusals.${code}`,
  );
});

test('any bytes give products that the server takes, or a clear refusal', async () => {
  const damaged = bytes =>
    fc
      .array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), {maxLength: 6})
      .map(flips => {
        const copy = Uint8Array.from(bytes);
        flips.forEach(([at, byte]) => (copy[at] = byte));
        return copy;
      });
  const pieces = [...'0159.,;;"\n -/x$e+½', ' kg', 'Bs', '<p>', '&amp;', '😀'];
  const cell = fc.string({unit: fc.constantFrom(...pieces), maxLength: 6});
  const typed = fc
    .array(
      fc.tuple(
        cell,
        fc.oneof(cell, fc.double(), fc.nat(999)),
        cell,
        cell,
        cell,
        cell,
      ),
    )
    .map(rows =>
      csvOf([['Name', 'Price', 'Stock', 'Code', 'Pack size', 'Unit'], ...rows]),
    );
  const files = fc.oneof(
    fc.uint8Array({maxLength: 400, size: 'max'}),
    damaged(Buffer.from(clean)),
    damaged(await xlsxOf(ROWS)),
    typed,
  );
  await fc.assert(
    fc.asyncProperty(files, file =>
      previewOf(file).then(
        ({input}) => expect(importSchema.validateSync(input)).toEqual(input),
        error =>
          expect(error.reason?.code ?? error).toMatch(
            /^priceLists\.refusals\./,
          ),
      ),
    ),
    {seed: 6, numRuns: 1200},
  );
});
