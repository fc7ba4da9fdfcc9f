import fc from 'fast-check';
import {formatNumber} from '../../models/money/format';
import {suggestColumns} from '../../models/priceLists/columns';
import {findHeader} from '../../models/priceLists/header';
import {packIn} from '../../models/priceLists/packs';
import {readRows} from '../support/tables';

const pricesOf = (cells, signs) =>
  readRows([['Name', 'Price'], ...cells.map(cell => ['Rice', cell])], signs);
const shown = pack => pack && `${pack.size} ${pack.unit}`;

test.each([
  [
    'Item|Descripción|Precio de costo|Precio de venta',
    'Descripción',
    'Precio de venta',
  ],
  [
    'Cod. Producto|Nombre del producto|Precio compra|P.V.P.',
    'Nombre del producto',
    'P.V.P.',
  ],
  ['Artículo|Precio Bs|Precio $', 'Artículo', 'Precio $'],
  ['Producto|Costo USD|Bs.|USD', 'Producto', 'USD'],
  [
    'Name *|Wholesale price|Price tax excluded|Unit price',
    'Name *',
    'Price tax excluded',
  ],
  ['Name|Sale price|Regular price', 'Name', 'Regular price'],
  ['ProductName|UnitCost|UnitPrice', 'ProductName', 'UnitPrice'],
  ['Nombre|Precio (costo)|Precio [La Costa]', 'Nombre', 'Precio [La Costa]'],
  ['Producto|Precio oferta|Precio lista', 'Producto', 'Precio lista'],
  ['Producto|Peso|Costo', 'Producto', undefined],
  ['Producto|Ganancia ($)|IVA $', 'Producto', undefined],
])('in %s the name is %s and the price %s', (row, name, price) => {
  const headers = row.split('|');
  const columns = suggestColumns(headers, 'USD');
  expect([headers[columns.name], headers[columns.price]]).toEqual([
    name,
    price,
  ]);
});

test('one known column makes a header, so that the supplier can pick the other', () => {
  const rows = [['Enero'], ['Género', 'Precio'], ['Arroz', '4']].map(
    (cells, index) => ({number: index + 1, cells}),
  );
  expect(findHeader(rows).header.number).toBe(2);
});

test.each([
  [['1.204', '6,50'], {fallback: '.'}, '1204.00'],
  [['1.204', '1.250.000'], {fallback: '.'}, '1204.00'],
  [['1.204', '0.125', '2.5'], {fallback: ','}, '1.20'],
  [['1.204', '900'], {fallback: ','}, '1204.00'],
  [['1.204', '900'], {fallback: '.'}, '1.20'],
  [['1.204', '2.5'], {fallback: '.', chosen: ','}, '1204.00'],
])('%j with %j starts at %s, and says so', (cells, signs, price) => {
  const {items, twoWays} = pricesOf(cells, signs);
  expect(items[0].price).toBe(price);
  expect(twoWays.example).toBe('1.204');
});

test('a column of prices reads the same in any style and country', () => {
  const styles = ['.,', ',.', ', ', ".'", '.', ','].map(
    ([decimalSign, groupSign = '']) => ({decimalSign, groupSign}),
  );
  const price = fc
    .integer({min: 1, max: 999_999_900})
    .map(cents => (cents / 100).toFixed(2));
  fc.assert(
    fc.property(
      fc.array(price),
      fc.constantFrom(...styles),
      fc.constantFrom('#', '$#', 'Bs.#', 'S/. #', '# €'),
      fc.constantFrom('.', ','),
      (prices, style, frame, fallback) => {
        const cells = prices.map(each =>
          frame.replace('#', formatNumber(each, style)),
        );
        expect(
          pricesOf(cells, {fallback}).items.map(item => item.price),
        ).toEqual(prices);
      },
    ),
    {seed: 6},
  );
});

test.each([
  ['S/.50', '50.00', 'PEN'],
  ['$.50', '0.50', 'USD'],
  ['Ref. 3,50', '3.50', 'USD'],
  ['Bs.S 1.250,5', '1250.50', 'VES'],
  ['12 eur', '12.00', 'EUR'],
  ['1500.-', '1500.00', undefined],
  ['2.500E+03', '2500.00', undefined],
  ['１２', '12.00', undefined],
  [1.005, '1.01', undefined],
])('%s is %s %s', (cell, price, currency) => {
  const [item] = pricesOf([cell]).items;
  expect([item.price, item.currencies?.[0]]).toEqual([price, currency]);
});

test.each([
  ['', 'noPrice'],
  ...['3x1000', '10-12', '15%', '4 / kg', '(5.00)', '#REF!', '1,2,3'].map(
    cell => [cell, 'priceUnreadable'],
  ),
  ...['-4', '0.004', '10000000'].map(cell => [cell, 'priceOutOfRange']),
  ['€ 4 USD', 'currencyConflict'],
])('the price "%s" is the problem %s', (cell, cause) => {
  expect(pricesOf([cell])).toMatchObject({
    items: [],
    problems: [{row: 2, cause}],
  });
});

test('a currency under the header belongs to it', () => {
  expect(
    readRows([
      ['Producto', 'Precio'],
      ['', '(€)'],
      ['Sal', '4'],
    ]),
  ).toMatchObject({
    items: [{currencies: ['EUR']}],
    problems: [],
  });
});

test.each([
  ['12 und', 12, []],
  ['12,7', 12, ['stockAdjusted']],
  ['-3', 0, ['stockAdjusted']],
  ['SI', undefined, []],
  ['Agotado', 0, []],
  ['muchos', undefined, ['stockUnreadable']],
])('the stock "%s" is %s', (cell, stock, causes) => {
  const {items, notes} = readRows([
    ['Name', 'Price', 'Stock'],
    ['Rice', '4', cell],
  ]);
  expect([items[0].stock, notes.map(note => note.cause)]).toEqual([
    stock,
    causes,
  ]);
});

test.each([
  ['Arroz 5 kg', '5 kg'],
  ['Agua 1,5 Lt', '1.5 l'],
  ['Jugo 1.500 ml', '1500 ml'],
  ['Refresco 2.250 L', '2.25 l'],
  ['Queso 1/2 kg', '0.5 kg'],
  ['Queso 1½ kg', '1.5 kg'],
  ['Crema x40gr.', '40 g'],
  ['Aceite bot.900ml', '900 ml'],
  ['Agua 6 x 1,5 L', '9 l'],
  ['Vasos x 50 und', '50 piece'],
  ['Fresa caja 250 g', '250 g'],
  ['Bulto harina 20 x 1 kg', '20 kg'],
  ['Cartón de huevos 30 und', '30 piece'],
  ['Agua 2 L c/gas', '2 l'],
  ['Jamón 3/4 lb', '0.75 lb'],
  ...[
    'Aspirina x 20',
    'Cheese 4/8 lb',
    'Butter 6/2 lb',
    'BULTO HARINA PAN 1KG',
    'Harina PAN 1kg (20)',
    'Aceite 1L c/12',
    'Aceite 1L cja 12',
    'Leche 400 g plancha 24',
    'Malta 250 ml gavera 36',
    'Harina 1 kg x 20',
    'Caja 12 vino 750 ml',
    'Atún 24/170 g',
    'Pollo 2-3 kg',
    'Vasos 200 ml 50 und',
    'Cinta 3M',
    'Tornillo M6',
    'Arroz 3 Leones',
  ].map(name => [name, null]),
])('"%s" names the pack %s', (name, pack) => {
  expect(shown(packIn(name))).toBe(pack);
});

test.each([
  ['Palta', '', 'KL', '1 kg'],
  ['Agua 2 L', '', 'UN', '2 l'],
  ['Arroz', '2,5', 'kg', '2.5 kg'],
  ['Harina 1 kg', '20 x 1 kg', '', '20 kg'],
  ['Harina 1 kg', '', 'Bulto', null],
  ['Harina 1 kg', 'x 20', '', null],
])('%s with size "%s" and unit "%s" holds %s', (name, size, unit, pack) => {
  const {items} = readRows([
    ['Nombre', 'Precio', 'Presentación', 'Unidad'],
    [name, '4', size, unit],
  ]);
  expect(shown(items[0].likelyPack)).toBe(pack);
});
