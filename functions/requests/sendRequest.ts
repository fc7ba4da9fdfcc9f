import type {Transaction} from 'firebase-admin/firestore';
import {chunked, indexById, unique} from '../../models/collections';
import {Refusal} from '../../models/refusal';
import {changedLines} from '../../models/requests/draft';
import {freezeRequest} from '../../models/requests/freeze';
import {stands, type OrderRequest} from '../../models/requests/request';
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

/** Takes no locks, so that buyers never hold up a supplier's own edits. */
async function priceOrder(server: Server, buyer: Caller, order: Order) {
  const [business, rateTable, ordered, blocks] = await server.db.runTransaction(
    snapshot =>
      Promise.all([
        snapshot.get(suppliers(server).doc(order.supplierId)),
        snapshot.get(currentRates(server)),
        readEach(
          snapshot,
          products(server),
          unique(order.lines.map(line => line.productId)),
        ),
        snapshot.getAll(
          server.db.doc(`users/${buyer.id}/blocks/${order.supplierId}`),
          server.db.doc(`users/${order.supplierId}/blocks/${buyer.id}`),
        ),
      ]),
    {readOnly: true},
  );
  const supplier = business.data();
  if (!supplier?.published) {
    throw new Refusal('requests.refusals.supplierGone');
  }
  if (blocks.some(block => block.exists)) {
    throw new Refusal('requests.refusals.blocked');
  }
  return freezeRequest(order, {
    buyer,
    supplier,
    products: indexById(ordered.filter(product => product !== undefined)),
    rates: rateTable.data()?.rates ?? {},
    now: server.now(),
  });
}

function repeated(request: OrderRequest, buyer: Caller) {
  if (request.buyerId !== buyer.id) {
    throw new Refusal('common.refusals.notAllowed');
  }
  return {sent: true, request};
}

/** The app makes the id, so a double tap or a retry finds the first request. */
export async function sendRequest(server: Server, buyer: Caller, order: Order) {
  if (order.supplierId === buyer.id) {
    throw new Refusal('requests.refusals.ownBusiness');
  }
  const reference = requests(server).doc(order.id);
  const earlier = (await reference.get()).data();
  if (earlier) {
    return repeated(earlier, buyer);
  }

  const request = await priceOrder(server, buyer, order);
  if (changedLines(order, request).length > 0) {
    return {sent: false, request};
  }

  const {listItemIds} = order;
  return server.db.runTransaction(async transaction => {
    const twin = (await transaction.get(reference)).data();
    if (twin) {
      return repeated(twin, buyer);
    }
    await refuseSentItems(server, transaction, buyer, listItemIds ?? []);
    transaction.create(
      reference,
      listItemIds ? {...request, listItemIds} : request,
    );
    return {sent: true, request};
  });
}
