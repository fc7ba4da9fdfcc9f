import Big from 'big.js';
import {boolean, object, type InferType} from 'yup';
import {currencyField, decimalField} from '../fields';
import type {Decimal} from '../money/decimal';
import {reason} from '../refusal';

const CUSTOM_RATE_RANGE = {min: 0.000001, max: 1_000_000};
const CUSTOM_RATE_PLACES = 6;

/** A custom rate further than this from the market's gets a check question. */
const USUAL_GAP_PERCENT = 20;

export const rateChoiceSchema = object({
  priceCurrency: currencyField(),
  localCurrency: currencyField(),
  useCustomRate: boolean().required(),
  customRate: decimalField(CUSTOM_RATE_RANGE, CUSTOM_RATE_PLACES)
    .nullable()
    .when('useCustomRate', {
      is: true,
      then: rate => rate.required(reason('suppliers.refusals.rateNeeded')),
    }),
});

export type RateChoice = InferType<typeof rateChoiceSchema>;

/** Above zero when the custom rate is the higher. */
export const gapPercent = (custom: Decimal, market: Decimal) =>
  Big(custom).minus(market).times(100).div(market).round(1).toNumber();

export const isUnusualGap = (percent: number) =>
  Math.abs(percent) > USUAL_GAP_PERCENT;
