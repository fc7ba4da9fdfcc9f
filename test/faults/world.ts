import {addRequest} from '../support/market';
import {addMessage, pairOf} from '../support/messages';
import {anOrder} from '../support/orders';
import {onPlan} from '../support/samples';
import {aTown} from '../support/town';

/** A Gold supplier with rice on sale and a draft, and a buyer nearby. */
export async function aWorld(server) {
  const town = await aTown(server);
  const {buyer} = town;
  const {supplier, product} = await town.shop(
    onPlan('gold'),
    {},
    {name: 'Sal', status: 'draft'},
  );
  const valuesOf = async (collection, field, owner = 'supplierId') =>
    (
      await server.db
        .collection(collection)
        .where(owner, '==', supplier.id)
        .get()
    ).docs
      .map(each => each.get(field))
      .sort();
  return {
    ...{server, buyer, supplier, product, valuesOf},
    valueAt: async (path, field) =>
      (await server.db.doc(path).get()).get(field) ?? null,
    addRequest: status =>
      addRequest(server, buyer, supplier, {
        lines: anOrder(supplier, [[product, 5]]).lines,
        status,
      }),
    addThread: () =>
      addMessage(server, pairOf(buyer, supplier), supplier, 'Rice is in'),
  };
}
