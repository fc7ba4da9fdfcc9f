// Each world gives the buyer and the supplier that a tour signs in as.
import {fillMarket} from '../../dev/market/fillMarket';
import {TEST_LOGINS, TEST_PASSWORD} from '../../dev/market/logins';
import {rebuildProjections} from '../../functions/areas';
import {requests} from '../../functions/core/collections';
import {messages} from '../../functions/messages/threads';
import {addList, itemFor} from '../support/lists';
import {addProduct, addSupplier, addUser, newTown} from '../support/market';
import {anOrder} from '../support/orders';
import {newId, onPlan, ownRate} from '../support/samples';
import {act} from '../support/servers';

const sixtyLong = start =>
  `${start} de primera calidad para hostelería internacional y comercio`.slice(
    0,
    59,
  ) + '.';

async function sample(server, stack) {
  const account = async ({email}) => ({
    id: (await server.auth.getUserByEmail(email)).uid,
    email,
    password: TEST_PASSWORD,
  });
  await account(TEST_LOGINS.buyer).catch(() => fillMarket(server, stack));
  return {
    buyer: await account(TEST_LOGINS.buyer),
    seller: await account(TEST_LOGINS.gold),
  };
}

/** 60-character names and nine-digit prices, in bolívares. */
async function extreme(server) {
  const {point, city} = newTown();
  const profile = {
    displayName: sixtyLong('Restaurante'),
    city,
    country: 'VE',
    localCurrency: 'VES',
  };
  const buyer = await addUser(server, profile);
  const business = {
    ...point,
    ...onPlan('diamond'),
    ...ownRate('856.795082'),
    name: sixtyLong('Distribuidora'),
    localCurrency: 'VES',
  };
  const supplier = await addSupplier(server, business, profile);
  const promotion = {discountPct: 15, startsAt: 0, endsAt: 4e12};
  const catalog = await Promise.all(
    [{promotion}, {stock: 9_999_999}, {stock: 3}].map(fields =>
      addProduct(server, supplier, {
        name: sixtyLong('Arroz'),
        price: '987654.32',
        ...fields,
      }),
    ),
  );
  for (const status of ['fulfilled', 'pending']) {
    const order = anOrder(
      supplier,
      catalog.map(product => [product, 2]),
      {localCurrency: 'VES', note: sixtyLong('Nota')},
    );
    await act(server, buyer, 'sendRequest', order);
    await requests(server).doc(order.id).update({status});
  }
  const list = {
    name: sixtyLong('Compra'),
    currency: 'VES',
    budget: '999999999.00',
  };
  await addList(
    server,
    buyer,
    list,
    catalog.map(product =>
      itemFor(product, supplier, {estPrice: '846217364.09'}),
    ),
  );
  await messages(server)
    .doc(newId())
    .set({
      buyerId: buyer.id,
      supplierId: supplier.id,
      senderId: supplier.id,
      body: 'x'.repeat(90),
      sentAt: Date.now(),
    });
  await rebuildProjections(server);
  return {buyer, seller: supplier.owner};
}

async function empty(server) {
  const {owner} = await addSupplier(server, newTown().point, {
    city: newTown().city,
  });
  return {buyer: owner, seller: owner, isEmpty: true};
}

export const WORLDS = {sample, extreme, empty};
