import {
  findConversion,
  type Conversion,
  type MarketRates,
  type RateSettings,
} from '../money/conversion';
import {quoteThrough} from '../money/quote';
import type {Instant} from '../time';
import type {Listing} from './listing';

/** A listing with the rate that turns its price into one buyer's currency. */
export interface Offer extends Listing {
  localCurrency: string;
  conversion: Conversion;
}

export const offerOf = (
  listing: Listing,
  localCurrency: string,
  rates: MarketRates,
  supplier: RateSettings | null,
): Offer => ({
  ...listing,
  localCurrency,
  conversion: findConversion(listing.currency, localCurrency, rates, supplier),
});

export const quoteOffer = (offer: Offer, now: Instant) =>
  quoteThrough(offer, offer, now);
