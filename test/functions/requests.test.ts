import {products, requests, suppliers} from '../../functions/core/collections';
import {moveRequest} from '../../src/services/requests.service';
import {
  addProduct,
  addRequest,
  addSupplier,
  addUser,
  setRates,
  stored,
} from '../support/market';
import {anOrder} from '../support/orders';
import {ownRate} from '../support/samples';
import {act, backendOf, isolatedServer, refusalOf} from '../support/servers';

const server = isolatedServer();

beforeAll(() => setRates(server));

async function shop(productFields) {
  const [buyer, supplier] = await Promise.all([
    addUser(server),
    addSupplier(server, ownRate('3.8')),
  ]);
  const product = await addProduct(server, supplier, productFields);
  const send = async order => act(server, buyer, 'sendRequest', order);
  const order = (quantity, fields) =>
    anOrder(supplier, [[product, quantity]], fields);
  const stock = async () => (await stored(products(server), product)).stock;
  const count = async () =>
    (await requests(server).where('buyerId', '==', buyer.id).get()).size;
  return {buyer, supplier, product, send, order, stock, count};
}

describe('sending', () => {
  test("freezes prices, the rate, and the total in the supplier's currency", async () => {
    const {supplier, send, order} = await shop();
    const {request} = await send(
      order(3, {localCurrency: 'EUR', note: ' Before 9 '}),
    );
    await suppliers(server).doc(supplier.id).update({customRate: '9'});
    expect(await stored(requests(server), request)).toMatchObject({
      status: 'pending',
      note: 'Before 9',
      totalOriginal: '30.00',
      totalLocal: '27.60',
      totalSupplier: '114.00',
      conversion: {source: 'market', times: '0.92', over: '1'},
      lines: [
        {name: 'Arroz extra', pack: {size: '1', unit: 'kg'}, quantity: 3},
      ],
    });
  });

  test('with no rate leaves the converted total empty', async () => {
    const {send, order} = await shop();
    const {request} = await send(order(1, {localCurrency: 'CUP'}));
    expect(request).toMatchObject({totalOriginal: '10.00', totalLocal: null});
  });

  test.each([
    ['price', products, {price: '11.00'}, '41.80'],
    ['currency', products, {currency: 'PEN'}, '10.00'],
    ['pack', products, {pack: {size: '0.5', unit: 'kg'}}, '38.00'],
    ['rate', suppliers, {customRate: '3.9'}, '39.00'],
  ])(
    'holds back when the %s is not what the buyer saw',
    async (_, collection, change, totalLocal) => {
      const {supplier, product, send, order, count} = await shop();
      await collection(server)
        .doc((collection === products ? product : supplier).id)
        .update(change);
      const held = await send(order(1));
      expect(held).toMatchObject({sent: false, request: {totalLocal}});
      expect(await count()).toBe(0);
      expect(await send(held.request)).toMatchObject({
        sent: true,
        request: {totalLocal},
      });
    },
  );

  test('twice with one id makes one request, and merges a repeated product', async () => {
    const {send, order, count} = await shop();
    const once = order(2);
    const doubled = {...once, lines: [...once.lines, ...once.lines]};
    const replies = await Promise.all([send(doubled), send(doubled)]);
    expect(
      replies.map(({request}) => request.lines.map(line => line.quantity)),
    ).toEqual([[4], [4]]);
    expect(await count()).toBe(1);
  });

  test.each([
    [{stock: 0}, 'outOfStock'],
    [{status: 'draft'}, 'notOnSale'],
    [{supplierId: 'another'}, 'notOnSale'],
  ])('refuses a product with %j', async (change, code) => {
    const {product, send, order} = await shop();
    await products(server).doc(product.id).update(change);
    expect((await refusalOf(send(order(1)))).code).toBe(
      `requests.refusals.${code}`,
    );
  });

  test("refuses the owner, a blocked buyer, a hidden business, 51 lines and another's id", async () => {
    const {buyer, supplier, send, order} = await shop();
    const codeOf = async work => (await refusalOf(work)).code.split('.').at(-1);
    const sent = order(1);
    await send(sent);
    expect(
      await codeOf(act(server, await addUser(server), 'sendRequest', sent)),
    ).toBe('notAllowed');
    expect(await codeOf(act(server, supplier, 'sendRequest', order(1)))).toBe(
      'ownBusiness',
    );
    expect(
      await codeOf(send({...sent, lines: Array(51).fill(sent.lines[0])})),
    ).toBe('tooMany');
    await server.db.doc(`users/${supplier.id}/blocks/${buyer.id}`).set({});
    expect(await codeOf(send(order(1)))).toBe('blocked');
    await suppliers(server).doc(supplier.id).update({published: false});
    expect(await codeOf(send(order(1)))).toBe('supplierGone');
  });
});

describe('answering', () => {
  test('an accept lowers stock once, and a short product blocks all of it', async () => {
    const {supplier, product, send, order, stock} = await shop();
    const backend = await backendOf(server, supplier);
    const scarce = await addProduct(server, supplier, {
      name: 'Azafrán',
      stock: 2,
    });
    const {request: tooMuch} = await send(
      anOrder(supplier, [
        [product, 1],
        [scarce, 3],
      ]),
    );
    expect(
      await refusalOf(moveRequest(backend, {id: tooMuch.id, move: 'accept'})),
    ).toMatchObject({
      code: 'requests.refusals.stockTooLow',
      params: {name: 'Azafrán', stock: 2, wanted: 3},
    });
    expect(await stock()).toBe(20);

    const {request} = await send(order(5));
    await moveRequest(backend, {id: request.id, move: 'accept'});
    await moveRequest(backend, {id: request.id, move: 'accept'});
    expect(await stock()).toBe(15);
  });

  test('a request for a pack that has since changed is not accepted', async () => {
    const {supplier, product, send, order} = await shop();
    const {request} = await send(order(10));
    await products(server).doc(product.id).update({'pack.size': '50'});
    const accept = moveRequest(await backendOf(server, supplier), {
      id: request.id,
      move: 'accept',
    });
    expect((await refusalOf(accept)).code).toBe(
      'requests.refusals.packChanged',
    );
  });

  test('only its buyer cancels a request', async () => {
    const {supplier, send, order} = await shop();
    const {request} = await send(order(1));
    expect(
      (await refusalOf(act(server, supplier, 'cancelRequest', request))).code,
    ).toBe('common.refusals.notAllowed');
  });

  test('50 concurrent accepts on a stock of 10 accept exactly 10', async () => {
    const {buyer, supplier, order, stock} = await shop({stock: 10});
    const backend = await backendOf(server, supplier);
    const pending = await Promise.all(
      Array.from({length: 50}, () =>
        addRequest(server, buyer, supplier, {lines: order(1).lines}),
      ),
    );
    const outcomes = await Promise.allSettled(
      pending.map(({id}) => moveRequest(backend, {id, move: 'accept'})),
    );

    const accepted = await requests(server)
      .where('supplierId', '==', supplier.id)
      .where('status', '==', 'accepted')
      .get();
    expect([accepted.size, await stock()]).toEqual([10, 0]);
    expect(outcomes.flatMap(({reason}) => reason?.message ?? [])).toEqual(
      Array(40).fill('requests.refusals.stockTooLow'),
    );
  });

  test('an accept racing a cancel never leaves stock lowered on a cancelled request', async () => {
    const races = Array.from({length: 10}, async (_, headStart) => {
      const {buyer, supplier, send, order, stock} = await shop();
      const backend = await backendOf(server, supplier);
      const {request} = await send(order(5));
      const outcomes = await Promise.allSettled([
        act(server, buyer, 'cancelRequest', request),
        new Promise(resolve => setTimeout(resolve, headStart * 15)).then(() =>
          moveRequest(backend, {id: request.id, move: 'accept'}),
        ),
      ]);
      const {status} = await stored(requests(server), request);
      expect(await stock()).toBe({accepted: 15, cancelled: 20}[status]);
      expect(outcomes.flatMap(({reason}) => reason?.message ?? [])).toEqual([
        `requests.refusals.already.${status}`,
      ]);
    });
    await Promise.all(races);
  });
});
