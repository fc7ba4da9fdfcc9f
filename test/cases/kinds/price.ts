import {quotePrice} from '../../../models/money/quote';
import {ratesOf} from '../../support/samples';

export function run({
  price,
  currency,
  discountPct,
  buyerCurrency,
  supplier,
  rates,
}) {
  const promotion =
    discountPct > 0 ? {discountPct, startsAt: 0, endsAt: 2} : null;
  const {original, local, conversion} = quotePrice(
    {price, currency, promotion},
    supplier,
    {currency: buyerCurrency, rates: ratesOf(rates), now: 1},
  );
  return {original, local, source: conversion.source};
}
