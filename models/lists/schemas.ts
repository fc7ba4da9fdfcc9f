import {object, string, ValidationError, type InferType} from 'yup';
import {
  currencyField,
  decimalField,
  moneyField,
  reasonOfInvalid,
  textField,
} from '../fields';
import {MAX_PRODUCT_NAME} from '../products/product';
import {packField, productFormSchema} from '../products/schemas';
import type {Reason} from '../refusal';
import {
  MAX_LIST_AMOUNT,
  MAX_LIST_NAME,
  QUANTITY_PLACES,
  QUANTITY_RANGE,
  type ItemFields,
} from './list';

export const listSchema = object({
  name: textField(MAX_LIST_NAME),
  budget: moneyField({min: 0.01, max: MAX_LIST_AMOUNT}).nullable(),
  currency: currencyField(),
});

export type ListDetails = InferType<typeof listSchema>;

export const quickItemSchema = object({
  label: textField(MAX_PRODUCT_NAME),
  quantity: decimalField(QUANTITY_RANGE, QUANTITY_PLACES),
  estPrice: moneyField({min: 0, max: MAX_LIST_AMOUNT}).nullable(),
});

/** The amount wanted is typed as a product's pack is: a size and a unit. */
export const itemFormSchema = quickItemSchema.concat(
  productFormSchema.pick(['packSize', 'unit']),
);

export const fieldsOfForm = ({
  packSize: size,
  unit,
  ...fields
}: InferType<typeof itemFormSchema>) => ({
  ...fields,
  wanted: size && unit ? {size, unit} : null,
});

/** An empty `listId` asks for a new list, which then needs its name. */
export const addToListSchema = quickItemSchema.omit(['label']).shape({
  listId: string().defined(),
  name: string()
    .defined()
    .when('listId', {is: '', then: () => textField(MAX_LIST_NAME)}),
});

const itemSchema = quickItemSchema.shape({wanted: packField()});

/** Why the server would refuse these fields, if it would. */
export function flawOfItem(fields: Partial<ItemFields>): Reason | null {
  try {
    Object.keys(fields)
      .filter(name => name in itemSchema.fields)
      .forEach(name => itemSchema.validateSyncAt(name, fields));
    return null;
  } catch (error) {
    if (error instanceof ValidationError) {
      return reasonOfInvalid(error);
    }
    throw error;
  }
}
