import {tablesOf} from '../../functions/priceLists/sheetTables';
import {suggestColumns} from '../../models/priceLists/columns';
import {previewImport, productOf} from '../../models/priceLists/preview';
import {readTable} from '../../models/priceLists/readTable';

const tablesIn = text =>
  tablesOf({
    name: '',
    rows: text
      .split(' ⏎ ')
      .map((line, index) => ({number: index + 1, cells: line.split(';')})),
  });

function read(text, {currency = 'USD', catalog = [], columns, signs} = {}) {
  const [table] = tablesIn(text);
  const reading = readTable(
    table,
    {...suggestColumns(table.headers, currency, table.rows), ...columns},
    {fallback: ',', ...signs},
    currency,
  );
  const preview = previewImport(reading, catalog, {currency, forAll: false});
  const products = preview.added.map(item =>
    productOf(item, {currency, stock: 7}),
  );
  return {
    ...preview,
    twoWays: reading.twoWays,
    products,
    offers: products.map(offerOf).join(', '),
    causes: [...preview.problems, ...preview.notes].map(({cause}) => cause),
  };
}

const offerOf = ({price, currency, pack}) =>
  `${price} ${currency}${pack ? `/${pack.size} ${pack.unit}` : ''}`;

describe('the price and its currency', () => {
  test.each([
    ['USD', 'Producto;Ref;Bs ⏎ Harina;1,20;45,50', '1.20 USD'],
    ['USD', 'Producto;Precio;REF. ⏎ Harina;45,50;1,20', '1.20 USD'],
    ['USD', 'Producto;Bs;Ref $ ⏎ Harina;73;2', '2.00 USD'],
    ['USD', 'Producto;Precio Bs;Precio Ref ⏎ Harina;73;2', '2.00 USD'],
    ['VES', 'Producto;Ref;Bs ⏎ Harina;1,20;45,50', '45.50 VES'],
    ['VES', 'Producto;Ref ⏎ Harina;1,20', '1.20 USD'],
    ['VES', 'Producto;Precio Ref ⏎ Harina;1,20', '1.20 USD'],
    ['PEN', 'Producto;Precio Ref ⏎ Harina;1,20', '1.20 PEN'],
    ['USD', 'Producto;Ref;Bs ⏎ Harina;10046;45,50', '45.50 VES'],
    ['USD', 'Ref;Producto;Precio ⏎ 1.01;Harina;3', '3.00 USD'],
    ['USD', 'Producto;Precio Bs;$ ⏎ Sal;73;2', '2.00 USD'],
    ['USD', 'Producto;Precio Bs;USD ⏎ Sal;73;2', '2.00 USD'],
    ['USD', 'Producto;PVP Bs;Precio $ ⏎ Sal;73;2', '2.00 USD'],
    ['USD', 'Producto;PVP Bs;Detal $ ⏎ Sal;73;2', '2.00 USD'],
    ['USD', 'Producto;Precio;Precio oferta $ ⏎ Sal;3;2', '3.00 USD'],
    ['CLP', 'Producto;Precio USD ⏎ Sal;$ 12,50', '12.50 USD'],
    ['CLP', 'Precios en dólares ⏎ Producto;Precio $ ⏎ Sal;$ 2', '2.00 USD'],
    ['USD', 'Producto;Precio $ ⏎ Sal;Bs 73', '73.00 VES'],
    ['USD', 'Producto;Precio;Precio IVA ⏎ Sal;10;1,60', '10.00 USD'],
    [
      'USD',
      'Producto;Ref ⏎ Sal;1,20 ⏎ Producto;Bs ⏎ Té;90',
      '1.20 USD, 90.00 VES',
    ],
    ['USD', 'Producto;Precio;Foto ⏎ Sal;9; ⏎ ;;sal.jpg', '9.00 USD'],
    ['ARS', 'Producto;Precio s/ IVA ⏎ Sal;9', '9.00 ARS'],
    ['USD', 'Producto;Precio S/ IGV incluido ⏎ Sal;9', '9.00 PEN'],
  ])('in %s, %s gives %s', (currency, text, offers) => {
    expect(read(text, {currency})).toMatchObject({offers, causes: []});
  });

  test('a Ref of dollars is never the code', () => {
    const text = 'Producto;Ref;Bs ⏎ Harina;1,20;45,50';
    expect(read(text, {currency: 'VES'}).products[0].code).toBe('');
  });

  test.each([
    'Valor Venta;IGV;Precio Venta',
    'Valor Unitario;IGV;P. Unit',
    'Precio s/IGV;;Precio c/IGV',
    'Precio Neto;IVA;Precio Bruto',
    'Precio;IVA;Total',
    'Precio sin IVA;;Precio IVA incluido',
    'Precio;IVA;Precio (con IVA)',
    'Precio + IVA;;Precio lista',
    'Price excl. VAT;VAT;Price incl. VAT',
  ])('of %s, the taxed one is read', headers => {
    expect(read(`Producto;${headers} ⏎ Sal;10;2;12`).offers).toBe('12.00 USD');
  });

  test.each([
    ['Precios en Bs', 'VES'],
    ['LISTA DE PRECIOS (Bs.)', 'VES'],
    ['Tasa 36,50. Precios expresados en bolívares', 'VES'],
    ['Moneda: EUR', 'EUR'],
    ['Precios en $, pago en Bs', 'USD'],
    ['Aceptamos pagos en Bs', 'USD'],
    ['Tasa BCV (Bs);36,50', 'USD'],
    ['Distribuidora El Sol, entregas en Bolívar', 'USD'],
  ])('under the title "%s" prices are in %s', (title, currency) => {
    expect(read(`${title} ⏎ Producto;Precio ⏎ Sal;9`).offers).toBe(
      `9.00 ${currency}`,
    );
  });

  test.each([
    'Producto;Precio Bs ⏎ Queso;250,00',
    'Producto;Bs ⏎ Queso;250,00',
    'LÁCTEOS;Precio Bs ⏎ Queso;250,00',
    'Precios en Bs ⏎ Queso;250,00',
    'Precios en Bs ⏎ Producto;Precio ⏎ Queso;250,00',
    'Producto;Costo;Precio Bs ⏎ Queso;200,00;250,00',
    'Precio Bs;Producto ⏎ 250,00;Queso',
  ])('a list may go on with %s', rest => {
    expect(read(`Producto;Precio $ ⏎ Arroz;1,20 ⏎ ${rest}`)).toMatchObject({
      offers: '1.20 USD, 250.00 VES',
      causes: [],
    });
  });

  test.each([
    ['1.500 12.990 990.5', {}, '1500.00', true],
    ['1.500 990.5', {}, '1500.00', true],
    ['1.500 2.250 6,5', {fallback: '.'}, '1.50', true],
    ['1.500 12.990 990.5', {chosen: '.'}, '1.50', false],
    ['1.500 2.25 990.5', {}, '1.50', false],
    ['1.500 12.990 990', {}, '1500.00', false],
  ])(
    '%s with %j starts at %s, and asking is %s',
    (cells, signs, price, asks) => {
      const rows = cells
        .split(' ')
        .map((cell, index) => `Sal ${index};${cell}`);
      const {products, twoWays} = read(
        ['Producto;Precio', ...rows].join(' ⏎ '),
        {signs},
      );
      expect([products[0].price, twoWays.isDisputed]).toEqual([price, asks]);
    },
  );
});

describe('what the price buys', () => {
  test.each([
    [
      'Unid x Bulto;Precio Bulto;Precio Unidad ⏎ Harina 1 kg;20;24;1,20',
      '1.20 USD/1 kg',
    ],
    ['Case Price;Unit Price ⏎ Flour 1 kg;24;1.20', '1.20 USD/1 kg'],
    [
      'Empaque;Precio Caja;Precio Und ⏎ Harina 1 kg;20 x 1 kg;24;1,20',
      '1.20 USD/1 kg',
    ],
    ['Precio Caja;Precio Und ⏎ Harina 20 x 1 kg;24;1,20', '1.20 USD'],
    [
      'Precio; ⏎ ;Bulto;Unidad ⏎ Harina 1 kg;24;1,20 ⏎ Producto;Precio; ⏎ ;Bulto;Unidad ⏎ Sal;9;1',
      '1.20 USD/1 kg, 1.00 USD',
    ],
    ['Unid x Bulto;Precio ⏎ Harina 1 kg;20;24', '24.00 USD'],
    ['Precio Bulto ⏎ Harina 1 kg;24', '24.00 USD'],
    ['Precio Bulto ⏎ Harina 20 x 1 kg;24', '24.00 USD/20 kg'],
    ['Precio x Kg ⏎ Queso barra 3 kg;6,50', '6.50 USD/1 kg'],
    ['Precio Bs/Kg ⏎ Queso barra 3 kg;250', '250.00 VES/1 kg'],
    ['Price per 100 g ⏎ Ham 3 kg;2', '2.00 USD/100 g'],
    ['Unidad;Precio ⏎ Harina 1 kg;KG;2', '2.00 USD/1 kg'],
    ['Unidad;Precio ⏎ Aceite 900 ml;ML;2', '2.00 USD/900 ml'],
    ['Unidad;Precio ⏎ Aceite 1L;Botella;2', '2.00 USD/1 l'],
    ['Unidad;Precio ⏎ Aceite 1L;CS;24', '24.00 USD'],
    ['Unidad;Precio ⏎ Leche 400 g;PLANCHA;24', '24.00 USD'],
    ['Unidad;Precio ⏎ Malta 250 ml;GAVERA;24', '24.00 USD'],
    ['Presentación;Unidad;Precio ⏎ Harina;1 kg;Bulto;24', '24.00 USD'],
    [
      'Cantidad;Unidad;Precio ⏎ Sal;500;g;1.50 ⏎ Arroz;50;kg;180.00',
      '1.50 USD/500 g, 180.00 USD/50 kg',
    ],
    ['Existencia;Unidad;Precio ⏎ Arroz;50;kg;2', '2.00 USD/1 kg'],
  ])('%s gives %s', (text, offers) => {
    expect(read(`Producto;${text}`)).toMatchObject({offers, causes: []});
  });

  test('a name and a unit that disagree give no pack, and a note', () => {
    expect(
      read('Producto;Unidad;Precio ⏎ Queso barra 3 kg;KG;6,50'),
    ).toMatchObject({offers: '6.50 USD', causes: ['packUnclear']});
  });

  test.each([
    [{}, '180.00 USD', 7, ['packUnclear']],
    [{packSize: 1}, '180.00 USD/50 kg', 7, []],
    [{stock: 1}, '180.00 USD/1 kg', 50, []],
  ])(
    'a Cantidad of kilos, with %j chosen, gives %s',
    (columns, offers, stock, causes) => {
      expect(
        read('Producto;Cantidad;Unidad;Precio ⏎ Arroz;50;kg;180.00', {columns}),
      ).toMatchObject({offers, causes, products: [{stock}]});
    },
  );

  test.each([
    ['Queso;kg;6', 'Queso;und;18', {size: '1', unit: 'piece'}],
    ['Queso;kg;6', 'Queso;und;7', {size: '1', unit: 'piece'}],
    ['Jabón;UND;1', 'Jabón;Pack x 4;1', null],
    ['Jabón 90 g;UND;1', 'Jabón 90 g;Pack x 4;3,60', null],
    ['Jabón;90 g;1', 'Jabón;Pack x 4;3,60', null],
    ['Queso 3 kg;und;18', 'Queso 3 kg;kg;6', null],
    ['Harina 1 kg;20 kg;24', 'Harina 1 kg;Bulto;25', undefined],
    ['Queso 3 kg;1 kg;6', 'Queso 3 kg;kg;7', undefined],
  ])('%s and then %s changes the pack to %j', (first, second, pack) => {
    const header = 'Producto;Unidad;Precio ⏎ ';
    const catalog = read(header + first).products;
    expect(read(header + second, {catalog}).changed[0].to.pack).toEqual(pack);
  });
});

describe('which rows are which products', () => {
  const header = 'Código;Producto;Precio ⏎ ';
  const catalog = read(
    `${header}1;Arroz 1 kg;2 ⏎ 2;Harina de maíz 1 kg;3`,
  ).products;

  test('renumbered products keep their names and prices', () => {
    const {changed, products, causes} = read(
      `${header}1;Aceite 1 l;4 ⏎ 2;Arroz 1 kg;2 ⏎ 3;Harina de maíz 1 kg;3`,
      {catalog},
    );
    expect(changed.map(({to}) => to)).toEqual([{code: '2'}, {code: '3'}]);
    expect([products, causes]).toMatchObject([[{name: 'Aceite 1 l'}], []]);
  });

  test.each([
    ['Sal de mar 1 kg', 1],
    ['Harina PAN 1 kg', 0],
  ])('a rename to %s needs %d confirmation', (name, count) => {
    expect(read(`${header}2;${name};3`, {catalog})).toMatchObject({
      changed: [{to: {name}}],
      suspectCount: count,
    });
  });

  const withRow = name => read(`Producto;Precio;Rubro ⏎ ${name};36,50;Víveres`);

  test.each([
    'Tasa BCV',
    'Tasa del día:',
    'Tipo de cambio',
    'Total',
    'TOTAL VIVERES',
    'Total a pagar',
    'TOTAL $',
    'Sub-total',
    'IVA 16%',
    'I.G.V. (18%)',
  ])('"%s" is no product', name => {
    expect(withRow(name)).toMatchObject({
      products: [],
      causes: ['totalSkipped'],
    });
  });

  test.each(['Colgate Total', 'Total Quartz 1 L', 'Tasa de café', 'Totalín'])(
    '"%s" is a product',
    name => {
      expect(withRow(name).products).toMatchObject([{name}]);
    },
  );

  test.each([
    'Producto;Precio;;Producto;Precio ⏎ Sal;1;;Té;3 ⏎ Ajo;2',
    'Producto;Precio;Producto;Precio;Producto;Precio ⏎ Sal;1;Ajo;2;Té;3',
    'Producto;Ref;;Producto;Ref ⏎ Sal;1,00;;Té;3,00 ⏎ Ajo;2',
    'Cod;Descripción;Precio;Cod;Descripción;Precio ⏎ 7;Sal;1;8;Ajo;2 ⏎ ;;;9;Té;3',
  ])('tables side by side are all read: %s', text => {
    expect(read(text)).toMatchObject({
      offers: '1.00 USD, 2.00 USD, 3.00 USD',
      causes: [],
    });
  });

  test('unlike tables side by side are offered one by one', () => {
    expect(
      tablesIn('Producto;Precio $;;Artículo;Precio Bs ⏎ Sal;1;;Té;90'),
    ).toMatchObject([
      {name: 'A1', rows: [{cells: ['Sal', '1', '']}]},
      {name: 'D1', rows: [{number: 2, cells: ['Té', '90']}]},
    ]);
    expect(tablesIn('Producto;Precio;;Descripción;Precio mayor')).toHaveLength(
      1,
    );
  });
});
