import {listings, products} from '../../functions/core/collections';
import {isProjected} from '../../functions/products/bulkWrite';
import {changeOf} from '../../models/products/bulk';
import {editProduct} from '../../src/services/products.service';
import {addProduct, addSupplier, stored} from '../support/market';
import {act, backendOf, isolatedServer, refusalOf} from '../support/servers';

const server = isolatedServer();

test('a price change that arrives again, even late, is applied once', async () => {
  const supplier = await addSupplier(server);
  const product = await addProduct(server, supplier);
  const send = () =>
    act(server, supplier, 'changeProducts', {
      changes: [changeOf(product, {price: '11.00'})],
    });
  await send();
  expect(await send()).toEqual({changed: 1, skipped: 0});
  expect((await stored(listings(server), product)).price).toBe('11.00');

  await products(server).doc(product.id).update({price: '15.00'});
  expect(await send()).toEqual({changed: 0, skipped: 1});
  expect((await stored(products(server), product)).price).toBe('15.00');
});

test('unpublishing takes the listings away, and only the owner can', async () => {
  const supplier = await addSupplier(server);
  const product = await addProduct(server, supplier, {status: 'draft'});
  const ids = [product.id];
  await act(server, supplier, 'publishProducts', {ids});
  expect(
    (
      await refusalOf(
        act(server, await addSupplier(server), 'unpublishProducts', {ids}),
      )
    ).code,
  ).toBe('common.refusals.notAllowed');
  expect(await stored(listings(server), product)).toBeDefined();

  await act(server, supplier, 'unpublishProducts', {ids});
  expect(await stored(listings(server), product)).toBeUndefined();
  expect((await stored(products(server), product)).status).toBe('draft');
});

test('a bulk write spares its own trigger, but not that of the next edit', async () => {
  const supplier = await addSupplier(server);
  const {id} = await addProduct(server, supplier, {status: 'draft'});
  const raw = async () => (await server.db.doc(`products/${id}`).get()).data();
  const draft = await raw();
  await act(server, supplier, 'publishProducts', {ids: [id]});
  const published = await raw();
  await editProduct(await backendOf(server, supplier), {
    id,
    seenStock: 20,
    changes: {price: '3.00'},
  });

  expect(isProjected({before: draft, after: published})).toBe(true);
  expect(isProjected({before: published, after: await raw()})).toBe(false);
  expect(isProjected({before: published, after: undefined})).toBe(false);
});
