import {products} from '../../functions/core/collections';
import {catalogOf} from '../../functions/products/catalogLock';
import {aProduct} from './samples';

/** Published products named "Product 1" and so on, the oldest first. */
export async function addNumberedProducts(server, supplier, count) {
  const batch = server.db.batch();
  const added = Array.from({length: count}, (_, index) =>
    aProduct(supplier, {name: `Product ${index + 1}`, createdAt: 1e12 + index}),
  );
  added.forEach(each => batch.set(products(server).doc(each.id), each));
  await batch.commit();
  return added;
}

export async function draftNames(server, supplier) {
  const drafts = catalogOf(server, supplier.id).where('status', '==', 'draft');
  return (await drafts.orderBy('createdAt').get()).docs.map(
    each => each.data().name,
  );
}
