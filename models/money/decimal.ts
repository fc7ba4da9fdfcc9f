import Big from 'big.js';

/** A number as plain text, such as "1250.50". Totals can pass 2^53 hundredths. */
export type Decimal = string;

export const MONEY_PLACES = 2;

export const roundMoney = (amount: Big.BigSource): Decimal =>
  Big(amount).round(MONEY_PLACES, Big.roundHalfUp).toFixed(MONEY_PLACES);

export const lineTotal = (price: Decimal, quantity: Decimal | number) =>
  roundMoney(Big(price).times(quantity));

export const sumMoney = (amounts: readonly Decimal[]) =>
  roundMoney(amounts.reduce((sum, amount) => sum.plus(amount), Big(0)));

export const subtractMoney = (amount: Decimal, less: Decimal) =>
  roundMoney(Big(amount).minus(less));
