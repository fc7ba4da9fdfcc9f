import {v4 as uuid} from 'uuid';
import {
  documentsOfList,
  LIST_COLLECTIONS,
  listsOfDocuments,
} from '../../models/lists/documents';
import {BLANK_ITEM} from '../../models/lists/list';

/** A list and its items. An item is its fields, or only its label. */
export function aList(fields = {}, items = []) {
  const list = {
    id: uuid(),
    name: 'Market',
    budget: null,
    currency: 'PEN',
    position: 1,
    ...fields,
  };
  return {
    list,
    items: items.map((item, index) => ({
      ...BLANK_ITEM,
      id: uuid(),
      listId: list.id,
      position: index + 1,
      ...(typeof item === 'string' ? {label: item} : item),
    })),
  };
}

/** The fields of an item that is linked to a product, at the product's price. */
export const itemFor = (product, supplier, fields = {}) => ({
  label: product.name,
  estPrice: product.price,
  link: {
    productId: product.id,
    productName: product.name,
    supplierId: supplier.id,
    supplierName: supplier.name,
    pack: product.pack,
  },
  ...fields,
});

export async function addList(server, user, listFields, items) {
  const added = aList(listFields, items);
  const batch = server.db.batch();
  for (const {path, data} of documentsOfList(user.id, added, server.now())) {
    batch.set(server.db.doc(path), data);
  }
  await batch.commit();
  return added;
}

/** A user's lists as the server has them. */
export async function storedLists(server, user) {
  const found = await Promise.all(
    LIST_COLLECTIONS.map(name =>
      server.db.collection(`users/${user.id}/${name}`).get(),
    ),
  );
  return listsOfDocuments(found.flatMap(({docs}) => docs));
}
