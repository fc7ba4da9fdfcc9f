import {
  matchesKeys,
  queryKeysOf,
  searchKeysOf,
  type SearchKeys,
} from '../search/keys';
import {amountKeyOf, isNumber, keyOf, wordsOf} from '../search/words';
import type {Product} from './product';

// A catalog has far fewer different words than products, and keys are slow to make.
const keysByWord = new Map<string, SearchKeys>();
const wordsByProduct = new WeakMap<Product, string[]>();

function begins(word: string, key: string) {
  if (isNumber(word) || isNumber(key)) {
    return isNumber(word) && keyOf(word).startsWith(key);
  }
  const keys = keysByWord.get(word) ?? searchKeysOf(word);
  keysByWord.set(word, keys);
  return matchesKeys(keys, [key]);
}

function hasKey(product: Product, key: string) {
  const words =
    wordsByProduct.get(product) ?? wordsOf(`${product.name} ${product.code}`);
  wordsByProduct.set(product, words);
  return words.some(
    (word, index) =>
      begins(word, key) ||
      (isNumber(key) && amountKeyOf(word, words[index + 1]) === key),
  );
}

/** By name or code, as forgiving of spelling as the buyers' search. */
export function matchingProducts(products: Product[], text: string) {
  const keys = queryKeysOf(text);
  return products.filter(product => keys.every(key => hasKey(product, key)));
}
