import {products} from '../../functions/core/collections';
import {editProduct, restock} from '../../src/services/products.service';
import {addProduct, addSupplier, addUser, stored} from '../support/market';
import {aProduct} from '../support/samples';
import {act, backendOf, isolatedServer, refusalOf} from '../support/servers';

const removed = [];
const server = isolatedServer({
  media: {remove: async key => removed.push(key)},
});

const create = (supplier, fields) =>
  act(server, supplier, 'createProduct', {
    ...aProduct(supplier),
    publish: true,
    ...fields,
  });
const countOf = async ({id}) =>
  (await products(server).where('supplierId', '==', id).get()).size;
const addMany = (supplier, count, fields) =>
  Promise.all(
    Array.from({length: count}, () => addProduct(server, supplier, fields)),
  );
const codeOf = async work => (await refusalOf(work)).code;

test('a product needs a business', async () => {
  expect(await codeOf(create(await addUser(server)))).toBe(
    'common.refusals.needsBusiness',
  );
});

test('a repeated create makes one product, and takes no promotion or owner from the app', async () => {
  const supplier = await addSupplier(server);
  const fields = {
    id: 'repeated',
    supplierId: 'another',
    promotion: {discountPct: 50},
  };
  await create(supplier, fields);
  await create(supplier, {...fields, price: '12.5'});
  expect(await countOf(supplier)).toBe(1);
  expect(await stored(products(server), fields)).toMatchObject({
    supplierId: supplier.id,
    promotion: null,
    price: '12.50',
  });
});

test('50 concurrent creates on Free make exactly 30 products', async () => {
  const supplier = await addSupplier(server);
  const outcomes = await Promise.allSettled(
    Array.from({length: 50}, () => create(supplier, {publish: false})),
  );
  expect(await countOf(supplier)).toBe(30);
  expect(outcomes.flatMap(({reason}) => reason?.message ?? [])).toEqual(
    Array(20).fill('products.refusals.catalogFull'),
  );
});

test('two server instances never both take the last place', async () => {
  const supplier = await addSupplier(server);
  await addMany(supplier, 29);
  const onInstance = () =>
    act({...server}, supplier, 'createProduct', {
      ...aProduct(supplier),
      publish: true,
    });
  await Promise.allSettled([onInstance(), onInstance(), onInstance()]);
  expect(await countOf(supplier)).toBe(30);
});

test('publishing counts the published products', async () => {
  const supplier = await addSupplier(server);
  await addMany(supplier, 29);
  const [first, second] = await addMany(supplier, 2, {status: 'draft'});
  await act(server, supplier, 'publishProducts', {ids: [first.id]});
  expect(
    await codeOf(act(server, supplier, 'publishProducts', {ids: [second.id]})),
  ).toBe('products.refusals.publishedFull');
});

test("nobody overwrites, publishes or deletes another's product, or shows their photo", async () => {
  const [owner, stranger] = await Promise.all([
    addSupplier(server),
    addSupplier(server),
  ]);
  const product = await addProduct(server, owner, {status: 'draft'});
  const attempts = [
    () => create(stranger, {id: product.id}),
    () => create(stranger, {photoKeys: [`${owner.id}/a.jpg`]}),
    () => act(server, stranger, 'publishProducts', {ids: [product.id]}),
    () => act(server, stranger, 'deleteProducts', {ids: [product.id]}),
  ];
  for (const attempt of attempts) {
    expect(await codeOf(attempt())).toBe('common.refusals.notAllowed');
  }
  expect(await stored(products(server), product)).toEqual(product);
});

test('deleting removes the photos too', async () => {
  const supplier = await addSupplier(server);
  const {id, photoKeys} = await addProduct(server, supplier, {
    photoKeys: [`${supplier.id}/a.jpg`],
  });
  await act(server, supplier, 'deleteProducts', {ids: [id]});
  expect([await countOf(supplier), removed]).toEqual([0, photoKeys]);
});

test('an edit never writes over stock that moved since it was seen', async () => {
  const supplier = await addSupplier(server);
  const backend = await backendOf(server, supplier);
  const {id} = await addProduct(server, supplier, {stock: 7});
  await editProduct(backend, {id, seenStock: 12, changes: {name: 'Renamed'}});
  expect(
    await refusalOf(
      editProduct(backend, {id, seenStock: 12, changes: {stock: 20}}),
    ),
  ).toEqual({
    code: 'products.refusals.stockMoved',
    params: {seen: 12, stock: 7},
  });
  expect(await stored(products(server), {id})).toMatchObject({
    name: 'Renamed',
    stock: 7,
  });
});

test('a retried restock adds its last amount once, and two phones’ restocks both count', async () => {
  const supplier = await addSupplier(server);
  const backend = await backendOf(server, supplier);
  const product = await addProduct(server, supplier, {stock: 12});
  for (const [restockId, added, stock] of [
    ['first', 10, 22],
    ['first', 10, 22],
    ['first', 24, 36],
    ['second', 10, 46],
  ]) {
    await restock(backend, {productId: product.id, added, restockId});
    expect(await stored(products(server), product)).toMatchObject({stock});
  }
});
