import type {Caller} from '../../functions/core/area';
import {dayIn} from '../../functions/core/calendar';
import {requests} from '../../functions/core/collections';
import {messages} from '../../functions/messages/threads';
import {createPromotion} from '../../functions/plans/promotions';
import {addViews} from '../../functions/statistics/countView';
import {indexById} from '../../models/collections';
import type {Conversion} from '../../models/money/conversion';
import {freezeRequest} from '../../models/requests/freeze';
import type {RequestStatus} from '../../models/requests/request';
import {
  addDays,
  DAY,
  HOUR,
  MINUTE,
  utcDayOf,
  type Instant,
} from '../../models/time';
import {sampleId} from './accounts';
import type {Sampling, Shop} from './shops';

const NOTES = [
  '',
  '',
  'Entregar antes de las 9, por la puerta de servicio.',
  'Con factura, por favor.',
];
const ENDINGS: RequestStatus[] = [
  ...Array<RequestStatus>(8).fill('fulfilled'),
  'rejected',
  'cancelled',
];
const OPEN: RequestStatus[] = ['pending', 'accepted', 'pending'];
const DAYS_OF_TRADE = 120;

/** A shop that can be signed in to gets months of requests, and some still open. */
export async function addRequests(
  {server, random, rates}: Sampling,
  {supplier, catalog}: Shop,
  buyers: Caller[],
  isBusy: boolean,
) {
  const inStock = catalog.filter(product => product.stock > 20);
  const batch = server.db.batch();
  for (let index = 0; index < (isBusy ? 160 : 3); index++) {
    const open = isBusy ? OPEN[index] : undefined;
    const now = Math.round(
      server.now() -
        (open
          ? random.between(2, 20) * HOUR
          : (0.3 + random.next() ** 1.5 * DAYS_OF_TRADE) * DAY),
    );
    const lines = random
      .shuffled(inStock)
      .slice(0, random.whole(1, 4))
      .map(({id}) => ({productId: id, quantity: random.whole(1, 8)}));
    const buyer = random.pick(
      index < 2 && isBusy ? buyers.slice(0, 1) : buyers,
    );
    const request = freezeRequest(
      {
        id: sampleId(random),
        note: random.pick(NOTES),
        localCurrency: 'PEN',
        lines,
      },
      {buyer, supplier, products: indexById(catalog), rates, now},
    );
    const status = open ?? random.pick(ENDINGS);
    batch.set(requests(server).doc(request.id), {
      ...request,
      status,
      reason: status === 'rejected' ? 'Ese día no tenemos reparto.' : null,
      updatedAt: status === 'pending' ? now : now + HOUR,
      conversion: datedBack(request.conversion, now),
    });
  }
  await batch.commit();
}

function datedBack(conversion: Conversion, instant: Instant): Conversion {
  if (conversion.source === 'market') {
    return {...conversion, date: utcDayOf(instant)};
  }
  return conversion.source === 'supplier'
    ? {...conversion, setAt: instant}
    : conversion;
}

export const addPastViews = (
  {server, random}: Sampling,
  {supplier, catalog}: Shop,
) =>
  server.db.runTransaction(async transaction => {
    for (let daysAgo = 0; daysAgo < DAYS_OF_TRADE; daysAgo++) {
      const viewed = random
        .shuffled(catalog)
        .slice(0, 3)
        .map(({id}) => [id, random.whole(3, 12)] as const);
      addViews(
        server,
        transaction,
        supplier.id,
        dayIn(supplier.timeZone, server.now() - daysAgo * DAY),
        Object.fromEntries(viewed),
      );
    }
  });

export async function addPromotions(
  {server, random}: Sampling,
  {supplier, catalog}: Shop,
) {
  const today = dayIn(supplier.timeZone, server.now());
  for (const {id} of catalog.slice(-2)) {
    await createPromotion(server, supplier, {
      productId: id,
      discountPct: random.pick([10, 15, 20]),
      firstDay: today,
      lastDay: addDays(today, random.whole(7, 30)),
    });
  }
}

export function addConversation(
  {server, random}: Sampling,
  buyerId: string,
  supplierId: string,
) {
  const said = [
    'Buenos días, ¿hacen reparto mañana al Centro?',
    'Sí, casero. Salimos a las 7 y llegamos antes de las 9.',
  ];
  return Promise.all(
    said.map((body, turn) => {
      const id = sampleId(random);
      const senderId = turn === 0 ? buyerId : supplierId;
      return messages(server)
        .doc(id)
        .set({
          id,
          buyerId,
          supplierId,
          senderId,
          body,
          sentAt: server.now() - HOUR + turn * 9 * MINUTE,
        });
    }),
  );
}
