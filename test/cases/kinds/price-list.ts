import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {sumMoney} from '../../../models/money/decimal';
import {hasNameAndPrice} from '../../../models/priceLists/columns';
import {hasValues} from '../../../models/products/bulk';
import {Refusal} from '../../../models/refusal';
import {previewOf} from '../../support/priceLists';

export async function run({file, decimalSign, expect}, folder) {
  const preview = await previewOf(readFileSync(join(folder, file)), {
    country: decimalSign,
  }).catch(error => (error instanceof Refusal ? null : Promise.reject(error)));
  if (!preview || !hasNameAndPrice(preview.columns)) {
    return null;
  }
  const products = preview.input.added;
  return {
    products: products.length,
    priceSum: sumMoney(products.map(({price}) => price)),
    problems: preview.problems.map(({row}) => row),
    // Those of the wanted products that were really read.
    some: expect?.some?.filter(wanted =>
      products.some(product => hasValues(product, wanted)),
    ),
  };
}
