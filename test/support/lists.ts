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

export async function listSnapshots(server, user) {
  const found = await Promise.all(
    LIST_COLLECTIONS.map(name =>
      server.db.collection(`users/${user.id}/${name}`).get(),
    ),
  );
  return found.flatMap(({docs}) => docs);
}

/** A user's lists as the server has them. */
export const storedLists = async (server, user) =>
  listsOfDocuments(await listSnapshots(server, user));

/** Opens the list that `addList` names by default, on a phone in the browser. */
export async function openList(phone, name = 'Market') {
  await phone.tab('Lists');
  await phone.tap(new RegExp(`^${name}`));
  await phone.heading(name).waitFor();
  return phone;
}
