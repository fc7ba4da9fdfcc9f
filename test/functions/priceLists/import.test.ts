import {listings, products} from '../../../functions/core/collections';
import {syncAllListings} from '../../../functions/listings/syncListings';
import {priceHistories} from '../../../functions/priceHistory/recordPrice';
import {importFile, storedCatalog} from '../../support/catalogs';
import {addProduct, addSupplier, addUser, stored} from '../../support/market';
import {csvOf, listRows, previewOf} from '../../support/priceLists';
import {onPlan} from '../../support/samples';
import {act, isolatedServer, refusalOf} from '../../support/servers';

let server;
beforeEach(() => {
  server = isolatedServer();
});

async function draftsOf(count) {
  const {added} = (await previewOf(csvOf(listRows(count)))).input;
  return {added: added.map(each => ({...each, publish: false})), changes: []};
}

test('importing again changes the price for buyers, and keeps photos and stock', async () => {
  const supplier = await addSupplier(server);
  await importFile(
    server,
    supplier,
    'Código;Nombre;Precio\n01;Arroz 5 kg;6,50\n02;Sal;1,00',
  );
  const [rice, salt] = await storedCatalog(server, supplier);
  const byHand = {stock: 3, photoKeys: [`${supplier.id}/a.jpg`]};
  await products(server).doc(rice.id).update(byHand);

  const {outcome} = await importFile(
    server,
    supplier,
    'Código;Nombre;Precio\n01;Arroz 5 kg;7,25\n02;Sal;1',
  );

  expect(outcome).toEqual({added: 0, changed: 1, skipped: 0});
  expect(await storedCatalog(server, supplier)).toMatchObject([
    {id: rice.id, price: '7.25', ...byHand},
    salt,
  ]);
  const listing = await stored(listings(server), rice);
  expect(listing).toMatchObject({price: '7.25', stock: 3});
  await syncAllListings(server);
  expect(await stored(listings(server), rice)).toEqual(listing);
  expect((await stored(priceHistories(server), rice)).points).toMatchObject([
    {price: '6.50'},
    {price: '7.25'},
  ]);
});

test.each([31, 410])(
  'Free refuses %d products, and writes none',
  async count => {
    const supplier = await addSupplier(server);
    expect(
      await refusalOf(
        act(server, supplier, 'importProducts', await draftsOf(count)),
      ),
    ).toEqual({
      code: 'products.refusals.catalogFull',
      params: {limit: 30, room: 30},
    });
    expect(await storedCatalog(server, supplier)).toEqual([]);
  },
);

test('an import racing the editor never passes the limit', async () => {
  const supplier = await addSupplier(server);
  const input = await draftsOf(30);
  await Promise.allSettled([
    act(server, supplier, 'importProducts', input),
    act({...server}, supplier, 'createProduct', {
      ...input.added[0],
      name: 'Sal',
      id: 'salt',
      photoKeys: [],
    }),
  ]);
  expect([1, 30]).toContain((await storedCatalog(server, supplier)).length);
});

test('a repeat on a full plan succeeds and adds nothing', async () => {
  const supplier = await addSupplier(server);
  const input = await draftsOf(30);
  await act(server, supplier, 'importProducts', input);
  const first = await storedCatalog(server, supplier);
  await act(server, supplier, 'importProducts', input);
  expect(first.map(({name}) => name)).toEqual(
    input.added.map(({name}) => name),
  );
  expect(await storedCatalog(server, supplier)).toEqual(first);
});

test('an import that dies halfway is completed by running it again', async () => {
  const supplier = await addSupplier(server, onPlan('diamond'));
  const input = await draftsOf(450);
  const real = server.db.runTransaction.bind(server.db);
  const dying = jest
    .spyOn(server.db, 'runTransaction')
    .mockRejectedValue(new Error('Gone'))
    .mockImplementationOnce(real)
    .mockImplementationOnce(real);
  await expect(act(server, supplier, 'importProducts', input)).rejects.toThrow(
    'Gone',
  );
  dying.mockRestore();
  expect(await storedCatalog(server, supplier)).toHaveLength(400);

  await act(server, supplier, 'importProducts', input);
  expect(await storedCatalog(server, supplier)).toHaveLength(450);
});

test('the same import from two phones at once adds each product once', async () => {
  const supplier = await addSupplier(server, onPlan('diamond'));
  const input = await draftsOf(450);
  await Promise.allSettled(
    [server, {...server}].map(each =>
      act(each, supplier, 'importProducts', input),
    ),
  );
  expect(await storedCatalog(server, supplier)).toHaveLength(450);
});

test('a sale or an edit made after the preview is not written over', async () => {
  const supplier = await addSupplier(server);
  const catalog = await Promise.all(
    ['Arroz', 'Sal', 'Café'].map(name => addProduct(server, supplier, {name})),
  );
  const {input} = await previewOf(
    'Nombre;Precio;Stock\nArroz;10;50\nSal;11;20\nCafé;12;20',
    {catalog},
  );
  await products(server).doc(catalog[0].id).update({stock: 15});
  await products(server).doc(catalog[1].id).update({currency: 'VES'});
  await products(server).doc(catalog[2].id).update({stock: 15});

  expect(await act(server, supplier, 'importProducts', input)).toEqual({
    added: 0,
    changed: 1,
    skipped: 2,
  });
  expect(
    await Promise.all(catalog.map(each => stored(products(server), each))),
  ).toMatchObject([
    {stock: 15},
    {price: '10.00', currency: 'VES'},
    {price: '12.00', stock: 15},
  ]);
});

test("only a supplier imports, and only into their own products' own fields", async () => {
  const [supplier, rival] = [
    await addSupplier(server),
    await addSupplier(server),
  ];
  const own = await addProduct(server, supplier, {status: 'draft'});
  const theirs = await addProduct(server, rival);
  const change = (caller, {id}, to) =>
    act(server, caller, 'importProducts', {
      added: [],
      changes: [{id, from: {}, to}],
    });

  expect(
    (await refusalOf(change(supplier, theirs, {price: '1.00'}))).code,
  ).toBe('common.refusals.notAllowed');
  expect((await refusalOf(change(await addUser(server), own, {}))).code).toBe(
    'common.refusals.needsBusiness',
  );
  expect((await refusalOf(change(supplier, own, {price: '0'}))).code).toBe(
    'common.refusals.outOfRange',
  );
  for (const blank of [
    {name: ' '},
    {price: ''},
    {stock: null},
    {currency: ''},
    {pack: {}},
  ]) {
    expect((await refusalOf(change(supplier, own, blank))).code).toMatch(
      /required|chooseOne/,
    );
  }
  await change(supplier, own, {
    price: '2.00',
    status: 'published',
    supplierId: rival.id,
  });
  expect(await stored(products(server), theirs)).toEqual(theirs);
  expect(await stored(products(server), own)).toMatchObject({
    price: '2.00',
    status: 'draft',
    supplierId: supplier.id,
    pack: own.pack,
  });
});

test('a file over 5 MB is refused unread', async () => {
  const base64 = Buffer.alloc(5 * 2 ** 20 + 3).toString('base64');
  expect(
    await refusalOf(
      act(server, await addSupplier(server), 'readPriceList', {base64}),
    ),
  ).toEqual({
    code: 'priceLists.refusals.fileTooLarge',
    params: {max: 5},
  });
});
