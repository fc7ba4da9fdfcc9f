import {messages} from '../../functions/messages/threads';
import {addSupplier, addUser, newTown} from '../support/market';
import {addMessage, aMessage, pairOf, storedBodies} from '../support/messages';
import {expect, test} from './fixtures';

async function openThread(phone, name) {
  await phone.tap(/^Messages/);
  await phone.tap(new RegExp(`^${name}`));
}

async function send(phone, text) {
  await phone.fill('Write a message', text);
  await phone.tap('Send');
}

/** A buyer's phone, in a thread that the supplier began. */
async function inThread(open, server) {
  const user = await addUser(server);
  const supplier = await addSupplier(server, newTown().point);
  const pair = pairOf(user, supplier);
  await addMessage(server, pair, supplier, 'Rice is in');
  const phone = await open({user});
  await expect(phone.button('Messages, 1 unread')).toBeVisible();
  await openThread(phone, supplier.name);
  await expect(phone.text(/^(Today|Yesterday)$/)).toBeVisible();
  return {phone, supplier, pair};
}

test('two phones talk live, count what is unread, and a block stops them', async ({
  open,
  server,
}) => {
  const {phone: buyer, supplier, pair} = await inThread(open, server);
  const seller = await open({user: supplier.owner, role: 'supplier'});
  await send(buyer, '<b>Two</b> sacks');
  await expect(seller.button('Messages, 1 unread')).toBeVisible();
  await openThread(seller, 'Test Kitchen');
  await expect(seller.text('<b>Two</b> sacks')).toBeVisible();
  await send(seller, 'Tomorrow');
  await expect(buyer.text('Tomorrow')).toBeVisible();

  await seller.tap('More actions');
  await seller.tap('Block');
  await seller.confirm('Block');
  await expect(seller.text(/^You blocked Test Kitchen/)).toBeVisible();
  await send(buyer, 'And oil');
  await expect(buyer.text(/One of you has blocked the other/)).toBeVisible();
  await expect(buyer.text('And oil')).toBeVisible();

  await seller.tap('Unblock');
  await expect(seller.field('Write a message')).toBeVisible();
  await buyer.tap('Try again');
  await expect(seller.text('And oil')).toBeVisible();
  expect(await storedBodies(server, pair)).toHaveLength(4);

  await buyer.back();
  await expect(buyer.text('You: And oil')).toBeVisible();
  await buyer.back();
  await expect(buyer.button('Messages')).toBeVisible();
});

test('through a lost reply, a silent server and a restart, each message arrives once and in order', async ({
  open,
  server,
}) => {
  const {phone, supplier, pair} = await inThread(open, server);
  const arrived = () =>
    expect.poll(async () => (await storedBodies(server, pair)).slice(1));
  await send(phone, 'One');
  await arrived().toEqual(['One']);
  await expect(phone.text('Sending…')).toBeHidden();

  phone.network.set('loseReplies');
  await send(phone, 'Two');
  await arrived().toEqual(['One', 'Two']);
  phone.network.set('hang');
  await send(phone, 'Three');
  await send(phone, 'Four');
  await phone.fill('Write a message', 'Half a thou');

  phone.network.set('cut');
  await phone.restart();
  await openThread(phone, supplier.name);
  await expect(phone.text('Will be sent when you’re back online')).toHaveCount(
    3,
  );
  await expect(phone.text('Rice is in')).toBeVisible();
  await expect(phone.field('Write a message')).toHaveValue('Half a thou');
  await expect(phone.button('Send')).toBeDisabled();

  await phone.back();
  await expect(phone.text('Not sent')).toBeVisible();
  phone.network.set('up');
  await expect(phone.text('Not sent')).toBeHidden();
  await arrived().toEqual(['One', 'Two', 'Three', 'Four']);
});

test('a long thread opens on its latest page and scrolls back to its start', async ({
  open,
  server,
}) => {
  const user = await addUser(server);
  const supplier = await addSupplier(server, newTown().point);
  const pair = pairOf(user, supplier);
  const batch = server.db.batch();
  for (let line = 1; line <= 21; line++) {
    batch.set(
      messages(server).doc(),
      aMessage(pair, supplier, `Line ${line}`, {sentAt: line}),
    );
  }
  await batch.commit();
  const phone = await open({user});
  await openThread(phone, supplier.name);
  await phone.text('Line 20').hover();
  await expect(phone.text('Line 1')).toBeHidden();
  await expect(async () => {
    await phone.page.mouse.wheel(0, -600);
    await expect(phone.text('Line 1')).toBeInViewport({timeout: 500});
  }).toPass();
});

test('a report whose reply is lost is filed once, and blocks', async ({
  open,
  server,
}) => {
  const {phone, pair} = await inThread(open, server);
  await phone.tap('More actions');
  await phone.tap('Report');
  await phone.radio('Scam or fraud').click();
  await phone.fill('Details (optional)', 'Asked for a deposit');
  phone.network.setAt(/reportAccount/, 'loseReplies');
  await phone.tap('Send report');
  await expect(phone.text(/^Can’t reach the server/)).toBeVisible();

  phone.network.set('up');
  await phone.tap('Send report');
  await expect(phone.button('Send report')).toBeHidden();
  await expect(phone.text(/^You blocked/)).toBeVisible();
  const {docs} = await server.db
    .collection('reports')
    .where('reporterId', '==', pair.buyerId)
    .get();
  expect(docs.map(each => each.get('note'))).toEqual(['Asked for a deposit']);
});
