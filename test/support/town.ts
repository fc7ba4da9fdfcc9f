import {products} from '../../functions/core/collections';
import {syncListings} from '../../functions/listings/syncListings';
import {addProduct, addSupplier, addUser, newTown, stored} from './market';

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
