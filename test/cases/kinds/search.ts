import {
  matchesKeys,
  queryKeysOf,
  searchKeysOf,
} from '../../../models/search/keys';

export const run = ({query, product}) =>
  matchesKeys(searchKeysOf(product), queryKeysOf(query));
