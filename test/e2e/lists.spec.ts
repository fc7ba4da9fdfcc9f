import {
  listings,
  requests,
  suppliers,
  users,
} from '../../functions/core/collections';
import {addList, itemFor, openList, storedLists} from '../support/lists';
import {
  addProduct,
  addSupplier,
  addUser,
  newTown,
  stored,
} from '../support/market';
import {ownRate} from '../support/samples';
import {expect, test} from './fixtures';

const figure = (phone, name) =>
  phone.page.getByRole('group', {name, exact: true});
const itemsOnServer = async (server, user) =>
  (await storedLists(server, user))[0]?.items;
const labelsOnServer = async (server, user) =>
  (await itemsOnServer(server, user))?.map(item => item.label);
const requestsOf = async (server, {id}) =>
  (await requests(server).where('buyerId', '==', id).get()).docs.map(each =>
    each.data(),
  );

async function fromMenu(phone, action) {
  await phone.tap('More actions');
  await phone.tap(action);
}

async function deleteItem(phone, label) {
  await phone.tap(label);
  await phone.confirm('Delete');
}

/** With a finger, which Playwright itself can only tap with. */
async function drag(phone, target, right, down) {
  await target.hover();
  const {x, y, width, height} = await target.boundingBox();
  const input = await phone.context.newCDPSession(phone.page);
  const touch = (type, ...touchPoints) =>
    input.send('Input.dispatchTouchEvent', {type, touchPoints});
  for (let step = 0; step <= 20; step++) {
    await touch(step ? 'touchMove' : 'touchStart', {
      x: x + width / 2 + (right * step) / 20,
      y: y + height / 2 + (down * step) / 20,
    });
    // A row is picked up, and finds its new place, a few frames after the touch.
    for (let frame = 0; down && step % 20 === 0 && frame < 5; frame++) {
      await phone.page.evaluate('new Promise(requestAnimationFrame)');
    }
  }
  await touch('touchEnd');
}

async function onSale(server, supplier, fields) {
  const product = await addProduct(server, supplier, fields);
  await expect.poll(() => stored(listings(server), product)).toBeTruthy();
  return product;
}

test('check 1: a new account has no lists, and a new one shows 0 of its budget', async ({
  server,
  open,
}) => {
  const user = await addUser(server);
  const phone = await open({user});
  await phone.tab('Lists');
  await expect(phone.text('No lists yet')).toBeVisible();
  await phone.tap('Create your first list');
  await phone.fill('Name', 'Market');
  await phone.fill('Budget', '200');
  await phone.tap('Create list');
  await expect(phone.button(/^Market/)).toContainText('0.00 / 200.00 PEN');

  await users(server).doc(user.id).update({localCurrency: 'USD'});
  await phone.tap('Actions for Market');
  await phone.tap('Name and budget');
  await phone.fill('Name', 'Feria');
  await phone.fill('Budget', '250,5');
  await phone.tap('Save');
  await phone.tap('Actions for Feria');
  await phone.tap('Delete list');
  await expect(phone.text('No lists yet')).toBeVisible();
  await phone.tap('Undo');
  await expect(phone.button(/^Feria/)).toContainText('0.00 / 250.50 PEN');
  await expect
    .poll(() => storedLists(server, user))
    .toMatchObject([
      {list: {name: 'Feria', budget: '250.50', currency: 'PEN'}},
    ]);
});

test('check 2: three at 40 is over a budget of 100', async ({server, open}) => {
  const user = await addUser(server);
  await addList(server, user, {budget: '100.00'});
  const phone = await openList(await open({user}));

  async function add(label, quantity, price) {
    await phone.fill('New item', label);
    await phone.fill('Quantity', quantity);
    await phone.fill('Price each', price);
    await phone.page.keyboard.press('Enter');
    await expect(phone.field('New item')).toBeFocused();
  }

  await add('Limón', '1,5', '4,20');
  await expect(figure(phone, 'Planned 6.30 PEN')).toBeVisible();
  await deleteItem(phone, /^Limón/);

  await add('Aceite', '3', '40');
  await expect(figure(phone, 'Planned 120.00 PEN')).toBeVisible();
  await expect(figure(phone, 'Remaining -20.00 PEN')).toBeVisible();
  await expect(phone.text('over budget')).toHaveCSS(
    'color',
    'rgb(190, 18, 60)',
  );

  await phone.checkbox('Aceite').click();
  await phone.tap('Edit price: Aceite');
  await phone.fill('Price each', '32');
  await phone.tap('Save');
  await expect(figure(phone, 'Bought 96.00 PEN')).toBeVisible();
  await expect(phone.text('over budget')).toBeHidden();
});

test('check 10: a tick and two deletions made offline outlast a restart and reach a second phone', async ({
  server,
  open,
}) => {
  const user = await addUser(server);
  await addList(server, user, {}, ['Sal', 'Ajo', 'Pan']);
  const [first, second] = [
    await openList(await open({user})),
    await openList(await open({user})),
  ];

  first.network.set('cut');
  await first.checkbox('Sal').click();
  await deleteItem(first, 'Ajo');
  await deleteItem(first, 'Pan');
  await expect(first.text('3 changes to sync')).toBeVisible();
  await first.restart();
  await openList(first);
  await expect(first.checkbox('Sal')).toBeChecked();
  await expect(first.button('Best basket')).toBeDisabled();
  await expect(second.checkbox('Sal')).not.toBeChecked();

  first.network.set('up');
  await expect(second.checkbox('Sal')).toBeChecked();
  for (const phone of [first, second]) {
    await expect(phone.page.getByRole('checkbox')).toHaveCount(1);
  }
  await expect(first.text(/to sync/)).toBeHidden();
});

test('with a server that hangs, all 40 items stay and a tick syncs later', async ({
  server,
  open,
}) => {
  const user = await addUser(server);
  await addList(
    server,
    user,
    {},
    Array.from({length: 40}, (_, index) => ({
      label: `Item ${index}`,
      estPrice: '1.00',
    })),
  );
  const phone = await openList(await open({user}));
  await expect(phone.text('0 of 40 bought')).toBeVisible();

  phone.network.set('hang');
  await phone.restart();
  await openList(phone);
  await expect(phone.text('Updating…')).toBeVisible();
  await phone.checkbox('Item 1').click();
  await expect(phone.text(phone.t('common.unreachableBanner'))).toBeVisible();
  await expect(phone.text('1 of 40 bought')).toBeVisible();

  phone.network.set('up');
  await expect
    .poll(async () => (await itemsOnServer(server, user))[1].bought)
    .toBe(true);
  await expect(phone.text('1 of 40 bought')).toBeVisible();
});

test('an unsent edit waits out another account’s visit, unseen', async ({
  server,
  open,
}) => {
  const [user, other] = [await addUser(server), await addUser(server)];
  await addList(server, user, {}, ['Sal']);
  const phone = await openList(await open({user}));
  await phone.checkbox('Sal').waitFor();
  phone.network.set('cut');
  await phone.field('New item').pressSequentially('Ajo\n');
  await expect(phone.checkbox('Ajo')).toBeVisible();
  await phone.back();
  await phone.signOut();
  await phone.field('Password').waitFor();
  await phone.restart();

  phone.network.set('up');
  await phone.signIn(other);
  await phone.tab('Lists');
  await expect(phone.text('No lists yet')).toBeVisible();
  await phone.signOut();
  expect(await labelsOnServer(server, user)).toEqual(['Sal']);

  await phone.signIn(user);
  await expect.poll(() => labelsOnServer(server, user)).toEqual(['Sal', 'Ajo']);
});

test('lines pasted into quick entry are previewed, added, dragged and swiped away', async ({
  server,
  open,
}) => {
  const user = await addUser(server);
  await addList(server, user);
  const phone = await openList(await open({user, hasTouch: true}));
  await phone.fill(
    'New item',
    'Para hoy:\n2,5 kg arroz\naceite x3\n1,500 kg sal\n- 12 huevos',
  );
  await expect(phone.text(/can be read two ways/)).toBeVisible();
  await phone.tap('Add 3 items');
  await expect(phone.field('Your list')).toHaveValue('1,500 kg sal');
  await phone.fill('Your list', '1,5 kg sal');
  await phone.tap('Add 1 item');
  await expect
    .poll(() => itemsOnServer(server, user))
    .toMatchObject([
      {label: 'arroz', quantity: '1', wanted: {size: '2.5', unit: 'kg'}},
      {label: 'aceite', quantity: '3', wanted: null},
      {label: 'huevos', quantity: '1', wanted: {size: '12', unit: 'piece'}},
      {label: 'sal'},
    ]);
  await fromMenu(phone, 'Paste a list');
  await expect(phone.field('Your list')).toHaveValue('');
  await phone.back();

  await fromMenu(phone, 'Reorder items');
  await phone.tap('Move sal up');
  await drag(phone, phone.page.getByTestId('handle arroz'), 0, 70);
  await expect
    .poll(() => labelsOnServer(server, user))
    .toEqual(['aceite', 'arroz', 'sal', 'huevos']);
  await phone.tap('Done');

  await drag(phone, phone.button('aceite'), -110, 0);
  await phone.page
    .getByText('Delete', {exact: true})
    .filter({visible: true})
    .first()
    .click();
  await expect
    .poll(() => labelsOnServer(server, user))
    .toEqual(['arroz', 'sal', 'huevos']);
});

test('a product is added at the list’s own price, and follows the rate in one tap', async ({
  server,
  open,
}) => {
  const {city, point} = newTown();
  const user = await addUser(server, {city});
  const supplier = await addSupplier(server, {...point, ...ownRate('3.8')});
  const rice = await onSale(server, supplier);
  await addList(server, user, {name: 'Trip', currency: 'KPW'});
  const phone = await open({user});
  await phone.tap(/Arroz extra/);

  await phone.tap('Add to list');
  await phone.fill('Estimated price each', '9000');
  await phone.tap('Add');
  await expect
    .poll(() => itemsOnServer(server, user))
    .toMatchObject([{estPrice: '9000.00', link: {productId: rice.id}}]);

  await phone.tap('Add to list');
  await phone.choose('List', '');
  await phone.fill('Name of the new list', 'Market');
  await phone.fill('Quantity', '2');
  await expect(phone.text('Total: 76.00 PEN')).toBeVisible();
  await phone.tap('Add');
  await phone.text('Added to “Market”').waitFor();
  await suppliers(server).doc(supplier.id).update({customRate: '4'});
  await phone.back();
  await openList(phone);
  await expect(
    phone.text('1 price changed: 4.00 PEN more in all'),
  ).toBeVisible();
  await phone.tap('Update');
  await expect(figure(phone, 'Planned 80.00 PEN')).toBeVisible();
});

test('a list’s requests go once each, through a refusal, a lost reply and a restart', async ({
  server,
  open,
}) => {
  const user = await addUser(server);
  const {point} = newTown();
  const [north, south] = await Promise.all(
    ['North', 'South'].map(name => addSupplier(server, {name, ...point})),
  );
  const [rice, oil, milk] = await Promise.all([
    onSale(server, north, {name: 'Arroz', currency: 'PEN'}),
    onSale(server, south, {name: 'Aceite', currency: 'PEN'}),
    onSale(server, south, {name: 'Leche', currency: 'PEN', stock: 0}),
  ]);
  await addList(server, user, {}, [
    itemFor(rice, north, {quantity: '2.5'}),
    itemFor(oil, south),
    itemFor(milk, south),
    'Sal',
  ]);
  const phone = await openList(await open({user}));
  await expect(phone.button(/^Leche/)).toContainText('Out of stock');
  await phone.tap('Send requests');
  await expect(phone.text(/2.5 on your list, rounded up to 3/)).toBeVisible();
  await expect(phone.text('No supplier chosen')).toBeVisible();

  const block = server.db.doc(`users/${north.id}/blocks/${user.id}`);
  await block.set({otherId: user.id});
  await phone.fill('Note', 'Before 9');
  await phone.tap('Send 2 requests');
  await expect(phone.button(/^South Pending/)).toBeVisible();
  await block.delete();

  await expect(phone.button('Try again: North')).toBeEnabled();
  phone.network.setAt(/sendRequest/, 'loseReplies');
  await phone.tap('Try again: North');
  await expect.poll(() => requestsOf(server, user)).toHaveLength(2);
  await phone.restart();
  phone.network.set('up');
  await openList(phone);
  await expect(phone.button(/^Arroz/)).toContainText('Pending');
  await expect(phone.button(/^Arroz/)).toContainText('3 × 10.00');
  await phone.tap('Send requests');
  await expect(phone.text(/^Some items still need a supplier/)).toBeVisible();
  const sent = await requestsOf(server, user);
  expect(
    sent.map(({totalLocal, note}) => `${totalLocal} ${note}`).sort(),
  ).toEqual(['10.00 Before 9', '30.00 Before 9']);

  await requests(server)
    .doc(sent[0].id)
    .update({status: 'rejected', reason: 'Closed'});
  await expect(phone.button('Send 1 request')).toBeEnabled();
});

test('packs added after sending are shown as not ordered, and can be', async ({
  server,
  open,
}) => {
  const user = await addUser(server);
  const supplier = await addSupplier(server, newTown().point);
  const rice = await onSale(server, supplier, {name: 'Arroz', currency: 'PEN'});
  await addList(server, user, {}, [itemFor(rice, supplier, {quantity: '2'})]);
  const phone = await openList(await open({user}));
  await phone.tap('Send requests');
  await phone.tap('Send 1 request');
  await phone.text('Nothing on this list is left to send.').waitFor();
  await phone.back();
  for (let step = 0; step < 3; step++) {
    await phone.tap('Increase Arroz');
  }
  await expect(phone.button(/^Arroz/)).toContainText('You ordered 2');
  await phone.tap('Order 3 more');
  await phone.tap('Send 1 request');
  await expect
    .poll(async () =>
      (await requestsOf(server, user))
        .map(({lines}) => lines[0].quantity)
        .sort(),
    )
    .toEqual([2, 3]);
});
