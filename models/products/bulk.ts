// Work on many products at once.
import {array, object, type InferType, type ISchema} from 'yup';
import {changedFields} from '../collections';
import {idField, tooMany} from '../fields';
import {samePack} from './pack';
import type {Product} from './product';
import {packField, productDetailsSchema} from './schemas';

const MAX_PRODUCTS_AT_ONCE = 20_000;

export const valuesSchema = productDetailsSchema.omit(['photoKeys']);

export type Values = InferType<typeof valuesSchema>;

/** Applies only while the product is as it was seen, so a repeat does nothing. */
export interface ProductChange {
  id: string;
  from: Partial<Values>;
  to: Partial<Values>;
}

export interface ChangeOutcome {
  /** Those that now have the new values, by this call or an earlier one. */
  changed: number;
  /** Those left alone, because they were edited or deleted meanwhile. */
  skipped: number;
}

/** A price means nothing without its currency and pack, so they are checked together. */
const PRICE_FIELDS = ['price', 'currency', 'pack'];

export function changeOf(product: Product, to: Partial<Values>): ProductChange {
  const reprices = PRICE_FIELDS.some(field => field in to);
  const seen = Object.entries(product).filter(
    ([field]) => field in to || (reprices && PRICE_FIELDS.includes(field)),
  );
  return {id: product.id, from: Object.fromEntries(seen), to};
}

export const hasValues = (
  product: Values,
  {pack, ...values}: Partial<Values>,
) =>
  (pack === undefined || samePack(pack, product.pack)) &&
  Object.keys(changedFields(product, values)).length === 0;

export function applyChanges(products: Product[], changes: ProductChange[]) {
  const byId = new Map(products.map(product => [product.id, product]));
  const edited: Product[] = [];
  let doneBefore = 0;
  for (const {id, from, to} of changes) {
    const product = byId.get(id);
    if (product && hasValues(product, to)) {
      doneBefore++;
    } else if (product && hasValues(product, from)) {
      edited.push({...product, ...to});
    }
  }
  return {edited, doneBefore};
}

export const manyOf = <Each>(each: ISchema<Each>) =>
  array(each)
    .max(MAX_PRODUCTS_AT_ONCE, tooMany(MAX_PRODUCTS_AT_ONCE))
    .required();

const someValues = valuesSchema
  .partial()
  .shape({pack: packField().default(undefined)})
  .required();

export const changesField = () =>
  manyOf<ProductChange>(
    object({id: idField(), from: someValues, to: someValues}),
  );

export const changesSchema = object({changes: changesField()});

export const selectionSchema = object({ids: manyOf(idField()).min(1)});
