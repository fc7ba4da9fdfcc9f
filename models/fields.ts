// The fields that every schema is built from. A form validates with the
// user's decimal sign in its context, and the server with none, so one schema
// reads typed text in the app and accepts only plain values on the server.
import Big from 'big.js';
import {number, string, type TestContext, type ValidationError} from 'yup';
import {MONEY_PLACES, roundMoney} from './money/decimal';
import type {DecimalSign} from './money/format';
import {parseTypedNumber, type TypedNumber} from './money/typedNumber';
import {isReason, reason, type Reason} from './refusal';
import {COUNTRY_CODES, CURRENCY_CODES} from './regions/regions';
import {withoutInvisible} from './text';

export interface FormContext {
  decimalSign: DecimalSign;
}

export interface Range {
  min: number;
  max: number;
}

export const REQUIRED = reason('common.refusals.required');
const CHOOSE_ONE = reason('common.refusals.chooseOne');
const PLAIN_NUMBER = /^-?\d+(\.\d+)?$/;

export const tooMany = (max: number) =>
  reason('common.refusals.tooMany', {max});

export const optionalTextField = (max: number) =>
  string()
    .transform((text: unknown) =>
      typeof text === 'string' ? withoutInvisible(text) : text,
    )
    .trim()
    .max(max, reason('common.refusals.tooLong', {max}))
    .defined();

export const textField = (max: number) =>
  optionalTextField(max).required(REQUIRED);

export const choiceField = <Choice extends string>(
  choices: readonly Choice[],
) => string<Choice>().oneOf(choices, CHOOSE_ONE).required(CHOOSE_ONE);

export const currencyField = () => choiceField(CURRENCY_CODES);
export const countryField = () => choiceField(COUNTRY_CODES);

/** Safe as one segment of a document path. */
export const idField = () =>
  string()
    .matches(/^[A-Za-z0-9][\w-]{0,127}$/)
    .required();

function readNumber(
  raw: unknown,
  decimalSign: DecimalSign | undefined,
  places: number,
): TypedNumber {
  if (decimalSign && typeof raw === 'string') {
    return parseTypedNumber(raw, decimalSign, places);
  }
  const text = typeof raw === 'number' ? String(raw) : raw;
  // The leading zero keeps a plain "2.500" from reading two ways.
  return typeof text === 'string' && PLAIN_NUMBER.test(text)
    ? parseTypedNumber(text.replace(/\d/, '0$&'), '.', places)
    : {problem: 'notANumber'};
}

const isBlank = (raw: unknown) =>
  raw === null || (typeof raw === 'string' && raw.trim() === '');

function numberRules(range: Range, places: number) {
  const read = (raw: unknown, context: Partial<FormContext> | undefined) =>
    readNumber(raw, context?.decimalSign, places);
  return {
    // Unreadable text casts to zero, so that `test` gets to name the cause.
    cast: (raw: unknown, context: Partial<FormContext> | undefined) =>
      isBlank(raw) ? null : (read(raw, context).value ?? '0'),
    test(cast: unknown, {originalValue, options, createError}: TestContext) {
      if (cast === null || cast === undefined) {
        return true;
      }
      const {value, problem} = read(originalValue, options.context);
      if (problem) {
        const typed = String(originalValue).trim().slice(0, 20);
        const params = {places, typed, digits: typed.replace(/\D/g, '')};
        return createError({
          message: reason(`common.refusals.${problem}`, params),
        });
      }
      return (
        (Big(value).gte(range.min) && Big(value).lte(range.max)) ||
        createError({message: reason('common.refusals.outOfRange', {...range})})
      );
    },
  };
}

/** Decimal text without trailing zeros. Add `.nullable()` to allow a blank. */
export function decimalField(range: Range, places: number) {
  const {cast, test} = numberRules(range, places);
  return string()
    .transform((_, raw, _schema, {context}) => cast(raw, context))
    .test(test)
    .required(REQUIRED);
}

/** Decimal text with exactly two places. */
export const moneyField = (range: Range) =>
  decimalField(range, MONEY_PLACES).transform(
    (value: string | null) => value && roundMoney(value),
  );

export function wholeField(range: Range) {
  const {cast, test} = numberRules(range, 0);
  return number()
    .transform((_, raw, _schema, {context}) => {
      const value = cast(raw, context);
      return value === null ? null : Number(value);
    })
    .test(test)
    .required(REQUIRED);
}

export function reasonOfInvalid(error: ValidationError): Reason {
  const message: unknown = error.errors[0];
  return isReason(message)
    ? message
    : reason('common.refusals.invalidInput', {field: error.path || 'input'});
}
