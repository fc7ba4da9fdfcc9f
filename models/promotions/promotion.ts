import type {PromotionWindow} from '../money/quote';
import type {Day, Instant} from '../time';

export const DISCOUNT_RANGE = {min: 1, max: 90};
export const MAX_DAYS_AHEAD = 730;

export interface Promotion extends PromotionWindow {
  id: string;
  supplierId: string;
  productId: string;
  /** As it was at the start, since the record outlives the product. */
  productName: string;
  /** As chosen, in the supplier's time zone. Ending early moves only `endsAt`. */
  firstDay: Day;
  lastDay: Day;
  /** Null for as long as the product carries its copy. */
  endedBy: 'calendar' | 'supplier' | 'plan' | 'deletion' | null;
}

const PHASES = ['running', 'scheduled', 'ended'] as const;

export function phaseOf(promotion: Promotion, now: Instant) {
  if (promotion.endedBy || promotion.endsAt <= now) {
    return 'ended';
  }
  return now < promotion.startsAt ? 'scheduled' : 'running';
}

export function runningFirst(promotions: Promotion[], now: Instant) {
  const placeOf = (each: Promotion) => PHASES.indexOf(phaseOf(each, now));
  return [...promotions].sort(
    (a, b) => placeOf(a) - placeOf(b) || b.endsAt - a.endsAt,
  );
}

/** A product takes one promotion at a time, be it running or scheduled. */
export const isPromoted = (
  {promotion}: {promotion: PromotionWindow | null},
  now: Instant,
) => promotion !== null && now < promotion.endsAt;
