import Big from 'big.js';
import {changedFields} from '../collections';
import {changeOf, type Values} from '../products/bulk';
import type {Category} from '../products/category';
import {samePack, unitNamed} from '../products/pack';
import type {Product} from '../products/product';
import {foldText} from '../text';
import type {Item} from './item';
import {matchItems} from './matching';
import {namesCase, packIn} from './packs';
import type {Reading} from './readTable';
import {remarkOn, type Remark} from './remarks';
import type {AddedProduct} from './schemas';
import {oneLine} from './table';

/** A price this many times higher or lower is more likely a misreading than a change. */
export const SUSPECT_FACTOR = 5;

export interface CurrencyAnswer {
  currency: string;
  /** Products in another currency change to it too. */
  forAll: boolean;
}

/** What new products get where the file is silent. */
export interface Defaults {
  currency: string;
  category: Category;
  stock: number;
  publish: boolean;
}

export interface Match {
  item: Item;
  product: Product;
  /** Empty when the row changes nothing. */
  to: Partial<Values>;
}

const currencyOf = ({currencies}: Item, first: string, second = first) =>
  [first, second].find(code => currencies?.includes(code)) ??
  currencies?.[0] ??
  first;

/** An empty cell, other spacing or another letter case is no change. */
const newerText = (known: string, text: string) =>
  text === '' ||
  oneLine(text).toLowerCase() === oneLine(known).normalize().toLowerCase()
    ? known
    : text;

const timesApart = (a: string, b: string) =>
  Math.max(Number(a) / Number(b), Number(b) / Number(a));

/** A price that moves this much, beside a unit, is likely for another amount. */
const REPACKED_FACTOR = 1.5;

/** Whether a row that gives a unit but no amount rules out the product's pack. */
function isRepacked({soldBy, price}: Item, product: Product, currency: string) {
  const {pack, name} = product;
  return (
    ((soldBy === 'piece' || soldBy === 'case') &&
      (pack?.size === '1' || samePack(pack, packIn(name)))) ||
    (soldBy &&
      currency === product.currency &&
      timesApart(price, product.price) >= REPACKED_FACTOR)
  );
}

function changesOf(
  item: Item,
  product: Product,
  {currency, forAll}: CurrencyAnswer,
) {
  const name = newerText(product.name, item.name);
  const namesNewPack =
    name !== product.name && !samePack(packIn(name), packIn(product.name));
  const newCurrency = currencyOf(
    item,
    forAll ? currency : product.currency,
    currency,
  );
  const pack =
    item.pack ??
    (namesNewPack || isRepacked(item, product, newCurrency)
      ? item.likelyPack
      : product.pack);
  const lostItsZeros = item.code === product.code.replace(/^0+/, '');
  return changedFields<Values>(product, {
    name,
    code: lostItsZeros ? product.code : newerText(product.code, item.code),
    description: newerText(product.description, item.description),
    category: item.category ?? product.category,
    pack: samePack(pack, product.pack) ? product.pack : pack,
    price: Big(item.price).eq(product.price) ? product.price : item.price,
    currency: newCurrency,
    stock: item.stock ?? product.stock,
  });
}

/** Without amounts, packaging and joining words, which unrelated products share. */
const tellingWords = (name: string) =>
  foldText(name)
    .split(/[^a-z]+/)
    .filter(
      word =>
        !/^(.?|del?|en|el|la|con|sin|para|of|the|and|with)$/.test(word) &&
        !unitNamed(word) &&
        !namesCase(word),
    );

export const isSuspect = ({product: {name, price}, to}: Match) =>
  'currency' in to ||
  timesApart(to.price ?? price, price) >= SUSPECT_FACTOR ||
  (to.name !== undefined &&
    !tellingWords(to.name).some(word => tellingWords(name).includes(word)));

const inRowOrder = (remarks: Remark[]) => remarks.sort((a, b) => a.row - b.row);
const isChanged = ({to}: Match) => Object.keys(to).length > 0;

/** What importing would do to the catalog. */
export function previewImport(
  reading: Reading,
  catalog: Product[],
  answer: CurrencyAnswer,
) {
  const {matches, added, problems, notes} = matchItems(reading.items, catalog);
  const matched = reading.items.flatMap((item): Match | [] => {
    const product = matches.get(item);
    return product ? {item, product, to: changesOf(item, product, answer)} : [];
  });
  const changed = matched.filter(isChanged);
  const stillOnSale = matched
    .filter(({item, product}) => item.hidden && product.status === 'published')
    .map(({item}) => remarkOn(item, 'staysPublished'));
  const suspect = changed.filter(isSuspect);
  return {
    added,
    changed: [...suspect, ...changed.filter(match => !isSuspect(match))],
    unchanged: matched.filter(match => !isChanged(match)),
    problems: inRowOrder([...reading.problems, ...problems]),
    notes: inRowOrder([...reading.notes, ...notes, ...stillOnSale]),
    suspectCount: suspect.length,
    /** Products whose currency hangs on `forAll`. */
    otherCurrencyCount: matched.filter(
      ({item, product}) =>
        currencyOf(item, product.currency, answer.currency) !==
        currencyOf(item, answer.currency),
    ).length,
    lacks: {
      currency: reading.items.some(item => item.currencies?.length !== 1),
      category: added.some(item => !item.category),
      stock: added.some(item => item.stock === undefined),
    },
  };
}

export type Preview = ReturnType<typeof previewImport>;

export const productOf = (item: Item, defaults: Defaults): AddedProduct => ({
  name: item.name,
  code: item.code,
  description: item.description,
  category: item.category ?? defaults.category,
  pack: item.likelyPack,
  price: item.price,
  currency: currencyOf(item, defaults.currency),
  stock: item.stock ?? defaults.stock,
  publish: defaults.publish && !item.hidden,
});

/** All that the server needs: the new products that the plan has `room` for, and the changes. */
export const importOf = (
  preview: Preview,
  defaults: Defaults,
  room: number,
) => ({
  added: preview.added.slice(0, room).map(item => productOf(item, defaults)),
  changes: preview.changed.map(({product, to}) => changeOf(product, to)),
});
