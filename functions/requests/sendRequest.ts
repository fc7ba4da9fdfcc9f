import type {Transaction} from 'firebase-admin/firestore';
import {chunked, indexById, unique} from '../../models/collections';
import {Refusal} from '../../models/refusal';
import {changedLines} from '../../models/requests/draft';
import {freezeRequest} from '../../models/requests/freeze';
import {stands} from '../../models/requests/request';
import type {Order} from '../../models/requests/schemas';
import type {Caller} from '../core/area';
import {
  currentRates,
  products,
  readEach,
  requests,
  suppliers,
} from '../core/collections';
import type {Server} from '../core/server';

/** Firestore takes no more in one `array-contains-any` filter. */
const MAX_ANY_VALUES = 30;

/** Two phones can send one list, each unaware of the other. */
async function refuseSentItems(
  server: Server,
  transaction: Transaction,
  buyer: Caller,
  itemIds: string[],
) {
  const earlier = await Promise.all(
    chunked(itemIds, MAX_ANY_VALUES).map(ids =>
      transaction.get(
        requests(server)
          .where('buyerId', '==', buyer.id)
          .where('listItemIds', 'array-contains-any', ids),
      ),
    ),
  );
  if (earlier.some(({docs}) => docs.some(each => stands(each.data())))) {
    throw new Refusal('requests.refusals.itemsAlreadySent');
  }
}

/** The app makes the id, so a double tap or a retry finds the first request. */
export async function sendRequest(server: Server, buyer: Caller, order: Order) {
  if (order.supplierId === buyer.id) {
    throw new Refusal('requests.refusals.ownBusiness');
  }
  const reference = requests(server).doc(order.id);

  return server.db.runTransaction(async transaction => {
    const sent = (await transaction.get(reference)).data();
    if (sent && sent.buyerId !== buyer.id) {
      throw new Refusal('common.refusals.notAllowed');
    }
    if (sent) {
      return {sent: true, request: sent};
    }

    const {listItemIds} = order;
    await refuseSentItems(server, transaction, buyer, listItemIds ?? []);

    const [business, rateTable, ordered, blocks] = await Promise.all([
      transaction.get(suppliers(server).doc(order.supplierId)),
      transaction.get(currentRates(server)),
      readEach(
        transaction,
        products(server),
        unique(order.lines.map(line => line.productId)),
      ),
      transaction.getAll(
        server.db.doc(`users/${buyer.id}/blocks/${order.supplierId}`),
        server.db.doc(`users/${order.supplierId}/blocks/${buyer.id}`),
      ),
    ]);
    const supplier = business.data();
    if (!supplier?.published) {
      throw new Refusal('requests.refusals.supplierGone');
    }
    if (blocks.some(block => block.exists)) {
      throw new Refusal('requests.refusals.blocked');
    }

    const request = freezeRequest(order, {
      buyer,
      supplier,
      products: indexById(ordered.filter(product => product !== undefined)),
      rates: rateTable.data()?.rates ?? {},
      now: server.now(),
    });
    const asSeen = changedLines(order, request).length === 0;
    if (asSeen) {
      transaction.create(
        reference,
        listItemIds ? {...request, listItemIds} : request,
      );
    }
    return {sent: asSeen, request};
  });
}
