import {matchingProducts} from '../../models/products/catalogSearch';

const catalog = [
  {id: 'five', name: 'Arroz Extra 5 kg', code: 'AR-0021'},
  {id: 'fifty', name: 'Arroz Extra 50 kg', code: '7591234'},
  {id: 'cabbage', name: 'Repollo de Mérida', code: ''},
];

test.each([
  ['', ['five', 'fifty', 'cabbage']],
  ['arros', ['five', 'fifty']],
  ['extra arroz 5kg', ['five']],
  ['ar-002', ['five']],
  ['7591', ['fifty']],
  ['MERI', ['cabbage']],
  ['pollo', []],
])('"%s" finds %j', (text, ids) => {
  expect(matchingProducts(catalog, text).map(({id}) => id)).toEqual(ids);
});
