import {array, object, string, type InferType, type Schema} from 'yup';
import {
  currencyField,
  idField,
  optionalTextField,
  textField,
  tooMany,
  wholeField,
} from '../fields';
import {MAX_LIST_ITEMS} from '../lists/list';
import {packField} from '../products/schemas';
import {MAX_REQUEST_LINES, PACKS_RANGE} from './request';

const MAX_NOTE = 500;
const MAX_REASON = 300;
const MAX_AMOUNT_LENGTH = 40;

const note = optionalTextField(MAX_NOTE);
const quantity = wholeField(PACKS_RANGE);
const amount = string().max(MAX_AMOUNT_LENGTH).required();

/** The prices in it are only what the buyer saw. The server charges its own. */
export const orderSchema = object({
  id: idField(),
  supplierId: idField(),
  note,
  currency: currencyField(),
  localCurrency: currencyField(),
  listItemIds: array(idField()).max(MAX_LIST_ITEMS, tooMany(MAX_LIST_ITEMS)),
  lines: array(
    object({
      productId: idField(),
      quantity,
      pack: packField(),
      unitPrice: amount,
      unitPriceLocal: amount.nullable(),
    }).required(),
  )
    .min(1)
    .max(MAX_REQUEST_LINES, tooMany(MAX_REQUEST_LINES))
    .required(),
});

export type Order = InferType<typeof orderSchema>;

/** When ordering again, a quantity of zero leaves the product out. */
export const REORDER_RANGE = {...PACKS_RANGE, min: 0};

export type ReorderForm<Quantity> = {note: string} & Record<
  `packs_${string}`,
  Quantity
>;

export const reorderSchema = (productIds: string[]) =>
  object({
    note,
    ...Object.fromEntries(
      productIds.map(id => [`packs_${id}`, wholeField(REORDER_RANGE)]),
    ),
  }) as Schema<ReorderForm<number>>;

export const quickOrderSchema = object({quantity, note});
export const rejectionSchema = object({reason: textField(MAX_REASON)});
export const requestIdSchema = object({id: idField()});
