import fc from 'fast-check';
import {
  pasteSchema,
  previewLine,
  previewList,
  quickItem,
} from '../../models/lists/paste';
import {amountNeeded} from '../../models/lists/quantity';
import {flawOfItem} from '../../models/lists/schemas';
import {listTotals} from '../../models/lists/totals';
import {createFormatter} from '../../src/i18n/formatter';
import {createTranslator} from '../../src/i18n/i18n';
import {listText} from '../../src/screens/lists/listText';
import {aList} from '../support/lists';

function summary({item, flaw}) {
  const {label, quantity, wanted} = item ?? {};
  return flaw
    ? flaw.code.split('.').pop()
    : [
        label,
        quantity !== '1' && `×${quantity}`,
        wanted && `${wanted.size} ${wanted.unit}`,
      ]
        .filter(Boolean)
        .join(' | ');
}

test.each([
  ['2,5 kg arroz', 'arroz | 2.5 kg'],
  ['aceite x3', 'aceite | ×3'],
  ['- 12 huevos', 'huevos | 12 piece'],
  ['2.5kg de arroz.', 'arroz | 2.5 kg'],
  ['3 Lts. leche', 'leche | 3 l'],
  ['2 lb of flour', 'flour | 2 lb'],
  ['1/2 kilo de limón', 'limón | 0.5 kg'],
  ['1/4 de kilo de ajo', 'ajo | 0.25 kg'],
  ['1½ kg papa', 'papa | 1.5 kg'],
  ['medio kilo de queso', 'queso | 0.5 kg'],
  ['kilo y medio de pollo', 'pollo | 1.5 kg'],
  ['Dos kilos y medio de carne', 'carne | 2.5 kg'],
  ['media docena de huevos', 'huevos | 0.5 dozen'],
  ['azúcar rubia: 500 g', 'azúcar rubia | 500 g'],
  ['papa 1 1/2 kg', 'papa | 1.5 kg'],
  ['fideos (2 kilos)', 'fideos | 2 kg'],
  ['arroz x 5kg', 'arroz | 5 kg'],
  ['huevos: 12', 'huevos | 12 piece'],
  ['3x leche', 'leche | ×3'],
  ['arroz 5 kg x3', 'arroz | ×3 | 5 kg'],
  ['3 aceite 1 L', 'aceite | ×3 | 1 l'],
  ['2 sacos de arroz 50 kg', 'sacos de arroz | ×2 | 50 kg'],
  ['2 sacos de 50 kg de arroz', 'sacos de arroz | ×2 | 50 kg'],
  ['dos sacos de arroz de 50 kg', 'sacos de arroz | ×2 | 50 kg'],
  ['arroz 2 sacos de 50 kg c/u', 'arroz (sacos) | ×2 | 50 kg'],
  ['arroz 2 sacos de 50 kg', 'arroz (sacos) | ×2 | 50 kg'],
  ['aceite 6 botellas de 1 lt', 'aceite (botellas) | ×6 | 1 l'],
  ['aceite 1 L x 12 botellas', 'aceite (botellas) | ×12 | 1 l'],
  ['aceite 1 L x12', 'aceite | ×12 | 1 l'],
  ['aceite 1Lx12', 'aceite | ×12 | 1 l'],
  ['aceite 1 L: 12', 'aceite | ×12 | 1 l'],
  ['agua 12 x 500 ml', 'agua | ×12 | 500 ml'],
  ['12x500ml agua', 'agua | ×12 | 500 ml'],
  ['agua 500 ml x 12 und', 'agua | ×12 | 500 ml'],
  ['3 cajas leche x 24', 'cajas leche | ×3 | 24 piece'],
  ['leche 3 cajas x 24', 'leche (cajas) | ×3 | 24 piece'],
  ['2 bandejas huevos x 30', 'bandejas huevos | ×2 | 30 piece'],
  ['2 cajas de agua 12 x 500 ml', 'cajas de agua | ×2 | 6000 ml'],
  ['2 cajas de aceite 1 L x 12', 'cajas de aceite | ×2 | 12 l'],
  ['3 leche x 24', 'leche | ×3 | 24 piece'],
  ['agua (12 x 500 ml)', 'agua | ×12 | 500 ml'],
  ['1 saco y medio de papa', 'saco de papa | ×1.5'],
  ['2 kg 1/2 de papa', 'papa | 2.5 kg'],
  ['* 2 kg *papa*', 'papa | 2 kg'],
  ['leche 6 latas', 'leche (latas) | ×6'],
  ['six pack cerveza', 'six pack cerveza'],
  ['2 bultos de harina', 'bultos de harina | ×2'],
  ['2 jabas de huevo', 'jabas de huevo | ×2'],
  ['2 galones de aceite', 'galones de aceite | ×2'],
  ['2 cases tomatoes', 'cases tomatoes | ×2'],
  ['8 oz cheese', 'cheese | 0.5 lb'],
  ['vasos 8 oz', 'vasos 8 oz'],
  ['2 y 1/2 kg papa', 'papa | 2.5 kg'],
  ['2 kg y 1/2 de papa', 'papa | 2.5 kg'],
  ['papa 2 y medio kilos', 'papa | 2.5 kg'],
  ['kilo y cuarto de papa', 'papa | 1.25 kg'],
  ['1 - arroz', 'arroz'],
  ['2 - papa', 'papa'],
  ['Arroz - 18.00', 'Arroz'],
  ['Arroz 5 kg S/ 18', 'Arroz | 5 kg'],
  ['🍅 2 kg tomate', 'tomate | 2 kg'],
  ['- 🍅*tomate* 2 kg 🍅', 'tomate | 2 kg'],
  ['*2 kg* tomate', 'tomate | 2 kg'],
  ['3 latas de atún', 'latas de atún | ×3'],
  ['1/2 pollo', 'pollo | ×0.5'],
  ['2 limones', 'limones | 2 piece'],
  ['1. 2 kg arroz', 'arroz | 2 kg'],
  ['2) sal', 'sal'],
  ['3.- pan', 'pan'],
  ['•\t*pan*', 'pan'],
  ['- [ ] pan', 'pan'],
  ['✔️ 2\u00a0kg\u200e papa', 'papa | 2 kg'],
  ['[8/1/27, 9:15:02] Cocina: 2 kg papa', 'papa | 2 kg'],
  ['8/1/27, 9:15 p. m. - Cocina: pan x6', 'pan | ×6'],
  ['tres leches', 'tres leches'],
  ['harina 000', 'harina 000'],
  ['7up', '7up'],
  ['bolsas 20x30', 'bolsas 20x30'],
  ['bolsas 20 x 30', 'bolsas 20 x 30'],
  ['Clorox 2', 'Clorox 2'],
  ['2 kg', 'noName'],
  ['0 kg arroz', 'outOfRange'],
  ['pan x10000', 'outOfRange'],
  ['a'.repeat(121), 'tooLong'],
])('%j is %s', (line, expected) => {
  expect(['.', ','].map(sign => summary(previewLine(line, sign)))).toEqual([
    expected,
    expected,
  ]);
});

test.each([
  ['1.500 kg sal', '.', 'sal | 1.5 kg'],
  ['1.500 kg sal', ',', 'ambiguousNumber'],
  ['1.500 g sal', ',', 'sal | 1500 g'],
  ['1.500 g sal', '.', 'ambiguousNumber'],
])('%j where the decimal sign is %j is %s', (line, sign, expected) => {
  expect(summary(previewLine(line, sign))).toBe(expected);
});

test.each([
  ['arroz, 2,5 kg papa; aceite x2', ['arroz', 'papa | 2.5 kg', 'aceite | ×2']],
  ['1 - arroz\n2 - papa\n4 - sal', ['arroz', 'papa', 'sal']],
  ['12 - huevos\n6 - panes', ['huevos | 12 piece', 'panes | 6 piece']],
  ['arroz, 2 kg', ['arroz | 2 kg']],
  ['sal, fina\r\n\r\n---\r\npan', ['sal, fina', 'pan']],
])('the text %j holds %j', (text, expected) => {
  expect(previewList(text, '.').map(summary)).toEqual(expected);
});

test.each([
  ['Aceite 1 L', '12', '12', 'l'],
  ['2 sacos de arroz 50 kg', '1', '100', 'kg'],
  ['arroz 5 kg x3', '1', '15', 'kg'],
  ['aceite 1 L x12', '1', '12', 'l'],
])('%j with quantity %s needs %s %s', (label, quantity, size, unit) => {
  expect(
    amountNeeded(quickItem({label, quantity, estPrice: null}, '.')),
  ).toEqual({size, unit});
});

test.each(['PE', 'VE'])(
  'a list shared in %s pastes back as its items',
  country => {
    const {t} = createTranslator('es');
    const format = createFormatter(t, 'es', country);
    const {list, items} = aList({budget: '2000.00'}, [
      {label: 'Limón', quantity: '1.5', estPrice: '1200.00', bought: true},
      {label: 'Arroz', wanted: {size: '2.5', unit: 'kg'}},
      {label: 'Sal', wanted: {size: '1500', unit: 'g'}},
    ]);
    const text = listText(
      {list, items, totals: listTotals(list.budget, items)},
      t,
      format,
    );
    expect(
      previewList(text, format.decimalSign)
        .filter(line => !line.isHeading)
        .map(summary),
    ).toEqual(['Limón | ×1.5', 'Arroz | 2.5 kg', 'Sal | 1500 g']);
  },
);

test('any text gives items that the server would take, or a reason', () => {
  const word = fc.oneof(
    fc.constantFrom(
      ...'2 2,5 1/2 0 kg g x de - ( ) : medio \n'.split(' '),
      ' ',
      ' ',
    ),
    fc.string({unit: 'grapheme', maxLength: 3}),
  );
  fc.assert(
    fc.property(fc.array(word, {maxLength: 12}), words => {
      for (const {item, flaw} of previewList(words.join(''), ',')) {
        expect(
          item ? flawOfItem(item) === null : /\.refusals\./.test(flaw.code),
        ).toBe(true);
      }
    }),
    {seed: 7, numRuns: 1000},
  );
});

test('more lines than a list holds are refused unread', () => {
  expect(
    [500, 501].map(count =>
      pasteSchema.isValidSync({text: 'sal\n'.repeat(count)}),
    ),
  ).toEqual([true, false]);
});
