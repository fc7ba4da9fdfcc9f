import {boolean, object, string, type InferType} from 'yup';
import {choiceField, currencyField, textField, wholeField} from '../fields';
import {changesField, manyOf, valuesSchema} from '../products/bulk';
import {CATEGORIES} from '../products/category';
import {UNITS} from '../products/pack';
import {STOCK_RANGE} from '../products/product';
import {reason} from '../refusal';
import {REQUEST_STATUSES} from '../requests/request';
import {MAX_FILE_BYTES, MAX_FILE_MEGABYTES} from './limits';

export const FILE_TOO_LARGE = reason('priceLists.refusals.fileTooLarge', {
  max: MAX_FILE_MEGABYTES,
});

export const fileSchema = object({
  base64: string()
    .max(Math.ceil(MAX_FILE_BYTES / 3) * 4, FILE_TOO_LARGE)
    .defined(),
});

const addedSchema = valuesSchema.shape({publish: boolean().required()});

export type AddedProduct = InferType<typeof addedSchema>;

export const importSchema = object({
  added: manyOf(addedSchema),
  changes: changesField(),
});

export type Import = InferType<typeof importSchema>;

export const answersSchema = object({
  currency: currencyField(),
  forAll: boolean().required(),
  category: choiceField(CATEGORIES),
  stock: wholeField(STOCK_RANGE).nullable(),
  publish: boolean().required(),
});

export type Answers = InferType<typeof answersSchema>;

export const PERIODS = [
  'week',
  'thisMonth',
  'lastMonth',
  'quarter',
  'year',
] as const;

export type Period = (typeof PERIODS)[number];

const SHEET_LABELS = [
  'code',
  'name',
  'price',
  'currency',
  'stock',
  'packSize',
  'unit',
  'category',
  'description',
  'published',
  'yes',
  'no',
  'products',
  'requests',
  'request',
  'date',
  'buyer',
  'deletedBuyer',
  'status',
  'quantity',
  'discount',
  'total',
  'localTotal',
  'localCurrency',
  'note',
  'reason',
] as const;

const wordsFor = <Key extends string>(keys: readonly Key[]) =>
  object(
    Object.fromEntries(keys.map(key => [key, textField(31)])) as Record<
      Key,
      ReturnType<typeof textField>
    >,
  );

/** The server has no translations, so the app sends the words for a file. */
const wordsSchema = object({
  labels: wordsFor(SHEET_LABELS),
  categories: wordsFor(CATEGORIES),
  units: wordsFor(UNITS),
  statuses: wordsFor(REQUEST_STATUSES),
});

export type SheetWords = InferType<typeof wordsSchema>;

export const exportSchema = object({words: wordsSchema});

export const requestsExportSchema = exportSchema.shape({
  period: choiceField(PERIODS),
});
