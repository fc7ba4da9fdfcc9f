import {products} from '../../functions/core/collections';
import {syncListings} from '../../functions/listings/syncListings';
import {
  addProduct,
  addSupplier,
  addUser,
  newTown,
  stored,
} from '../support/market';

/** A town of its own with one buyer, to which a test adds shops. */
export async function aTown(server, buyerFields) {
  const {point, city} = newTown();
  return {
    point,
    buyer: await addUser(server, {city, ...buyerFields}),
    async shop(supplierFields, ...catalog) {
      const supplier = await addSupplier(
        server,
        {...point, ...supplierFields},
        {city},
      );
      const added = await Promise.all(
        catalog.map(fields => addProduct(server, supplier, fields)),
      );
      await syncListings(
        server,
        added.map(({id}) => id),
      );
      return {
        supplier,
        products: added,
        product: added[0],
        current: () => stored(products(server), added[0]),
      };
    },
  };
}

export const asSupplier = ({owner}) => ({user: owner, role: 'supplier'});

export async function requestOrder(phone, name, quantity) {
  await phone.tap(new RegExp(name));
  await phone.tap('Request order');
  await phone.fill('Quantity', String(quantity));
  await phone.tap('Send request');
}

export async function openRequest(phone, otherParty) {
  await phone.tab('Requests');
  await phone.tap(new RegExp(otherParty));
}
