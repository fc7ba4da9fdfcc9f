import {array, boolean, object, string, type InferType} from 'yup';
import {
  choiceField,
  currencyField,
  decimalField,
  idField,
  moneyField,
  optionalTextField,
  REQUIRED,
  textField,
  tooMany,
  wholeField,
} from '../fields';
import {reason} from '../refusal';
import {CATEGORIES} from './category';
import {UNITS, type Unit} from './pack';
import {
  MAX_CODE,
  MAX_DESCRIPTION,
  MAX_PHOTOS,
  MAX_PRODUCT_NAME,
  PACK_PLACES,
  PACK_RANGE,
  PRICE_RANGE,
  STOCK_RANGE,
} from './product';

const packSize = () => decimalField(PACK_RANGE, PACK_PLACES);

export const packField = () =>
  object({size: packSize(), unit: choiceField(UNITS)})
    .nullable()
    .default(null);

const detailsButPack = object({
  name: textField(MAX_PRODUCT_NAME),
  description: optionalTextField(MAX_DESCRIPTION),
  category: choiceField(CATEGORIES),
  code: optionalTextField(MAX_CODE),
  price: moneyField(PRICE_RANGE),
  currency: currencyField(),
  stock: wholeField(STOCK_RANGE),
  photoKeys: array(
    string()
      .matches(/^[\w-]+\/[A-Za-z0-9][\w.-]{0,99}$/)
      .required(),
  )
    .max(MAX_PHOTOS, tooMany(MAX_PHOTOS))
    .required(),
});

export const productDetailsSchema = detailsButPack.shape({pack: packField()});

/** What a supplier says of a product. */
export type ProductDetails = InferType<typeof productDetailsSchema>;

/** The editor has two inputs for the pack, to be filled together or not at all. */
export const productFormSchema = detailsButPack.shape({
  unit: string<Unit | ''>()
    .defined()
    .test({
      message: reason('common.refusals.chooseOne'),
      test: (unit, {parent}) => unit !== '' || parent.packSize === null,
    }),
  packSize: packSize()
    .nullable()
    .when('unit', {is: '', otherwise: size => size.required(REQUIRED)}),
});

export const detailsOfForm = ({
  packSize: size,
  unit,
  ...details
}: InferType<typeof productFormSchema>): ProductDetails => ({
  ...details,
  pack: size && unit ? {size, unit} : null,
});

export const newProductSchema = productDetailsSchema.shape({
  id: idField(),
  publish: boolean().required(),
});

export type NewProduct = InferType<typeof newProductSchema>;

export const restockSchema = (stock: number) =>
  object({added: wholeField({min: 1, max: STOCK_RANGE.max - stock})});
