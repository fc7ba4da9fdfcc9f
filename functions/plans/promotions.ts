import {isDeepStrictEqual} from 'node:util';
import {discounted} from '../../models/money/quote';
import {isPaid} from '../../models/plans/plan';
import {isPromoted, MAX_DAYS_AHEAD} from '../../models/promotions/promotion';
import type {NewPromotion} from '../../models/promotions/schemas';
import {Refusal} from '../../models/refusal';
import {addDays, daysBetween, type Instant} from '../../models/time';
import {dayIn, startOfDayIn} from '../core/calendar';
import {products} from '../core/collections';
import type {Server} from '../core/server';
import {withCatalogLock} from '../products/catalogLock';
import {closePromotions} from './closePromotions';
import {promotions} from './collections';
import {settledSupplier} from './expiry';

function scheduleOf(
  {discountPct, lastDay, ...asked}: NewPromotion,
  timeZone: string,
  now: Instant,
) {
  const today = dayIn(timeZone, now);
  if (lastDay < today) {
    throw new Refusal('plans.refusals.endsInThePast');
  }
  if (daysBetween(today, lastDay) > MAX_DAYS_AHEAD) {
    throw new Refusal('plans.refusals.endsTooLate', {days: MAX_DAYS_AHEAD});
  }
  // A form that was opened before midnight still means "from now".
  const firstDay = asked.firstDay < today ? today : asked.firstDay;
  return {
    days: {firstDay, lastDay},
    window: {
      discountPct,
      startsAt: startOfDayIn(timeZone, firstDay),
      endsAt: startOfDayIn(timeZone, addDays(lastDay, 1)),
    },
  };
}

/** Safe to repeat. The lock keeps it from slipping past a plan that is ending. */
export async function createPromotion(
  server: Server,
  {id: supplierId}: {id: string},
  asked: NewPromotion,
) {
  await settledSupplier(server, supplierId);
  await withCatalogLock(server, supplierId, async (transaction, supplier) => {
    if (!isPaid(supplier.plan)) {
      throw new Refusal('plans.refusals.needsPaidPlan');
    }
    const {days, window} = scheduleOf(asked, supplier.timeZone, server.now());
    const reference = products(server).doc(asked.productId);
    const product = (await transaction.get(reference)).data();
    if (product?.supplierId !== supplierId) {
      throw new Refusal('common.refusals.notFound');
    }
    if (isDeepStrictEqual(product.promotion, window)) {
      return;
    }
    if (isPromoted(product, server.now())) {
      throw new Refusal('plans.refusals.alreadyPromoted', {name: product.name});
    }
    if (Number(discounted(product.price, window.discountPct)) === 0) {
      throw new Refusal('plans.refusals.discountedToNothing');
    }
    const record = promotions(server).doc();
    transaction.create(record, {
      id: record.id,
      supplierId,
      productId: product.id,
      productName: product.name,
      ...days,
      ...window,
      endedBy: null,
    });
    transaction.update(reference, {promotion: window});
  });
  return null;
}

export async function endPromotion(
  server: Server,
  caller: {id: string},
  {id}: {id: string},
) {
  await server.db.runTransaction(async transaction => {
    const promotion = (
      await transaction.get(promotions(server).doc(id))
    ).data();
    if (promotion?.supplierId !== caller.id) {
      throw new Refusal('common.refusals.notFound');
    }
    if (!promotion.endedBy) {
      await closePromotions(server, transaction, [promotion], 'supplier');
    }
  });
  return null;
}
