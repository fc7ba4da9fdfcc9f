import type {ItemEdit} from '../lists/list';
import {linkedTo} from '../lists/prices';
import {amountNeeded} from '../lists/quantity';
import {samePack} from '../products/pack';
import {packField} from '../products/schemas';
import type {Instant} from '../time';
import type {BasketPlan} from './plan';

/** The edits that put a plan on its list. Items keep the buyer's own words. */
export const editsFor = (plan: BasketPlan, now: Instant): ItemEdit[] =>
  plan.stops
    .flatMap(stop => stop.lines)
    .map(({item, offer, packs}) => {
      // Or a larger pack's surplus would count as needed the next time.
      const wanted = amountNeeded(item);
      const keepsNeed =
        (!item.link || !samePack(item.link.pack, offer.pack)) &&
        packField().isValidSync(wanted);
      return {
        id: item.id,
        ...linkedTo(offer, now),
        quantity: String(packs),
        ...(keepsNeed && {wanted}),
      };
    });
