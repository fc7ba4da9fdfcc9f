import {parseTypedNumber} from '../../../models/money/typedNumber';

export const run = ({text, decimalSign, maxDecimals}) =>
  parseTypedNumber(text, decimalSign, maxDecimals).value ?? null;
