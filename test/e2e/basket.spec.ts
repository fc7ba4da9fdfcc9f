import {requests} from '../../functions/core/collections';
import {addList, storedLists} from '../support/lists';
import {ownRate} from '../support/samples';
import {aTown} from '../support/town';
import {expect, test} from './fixtures';

const sells = (name, price, size, unit, currency = 'PEN') => ({
  name,
  price,
  currency,
  pack: {size, unit},
});

async function openList(open, server, items) {
  const town = await aTown(server);
  await town.shop(
    {name: 'Granos Test', ...ownRate('3.8')},
    sells('Arroz extra', '1.00', '1', 'kg', 'USD'),
    sells('Aceite vegetal', '12.00', '1', 'l'),
  );
  await town.shop(
    {name: 'Granja Test'},
    sells('Arroz superior', '5.00', '1', 'kg'),
    sells('Arroz con leche', '0.50', '1', 'kg'),
    sells('Aceite vegetal', '9.00', '1', 'l'),
    sells('Huevos de corral', '10.00', '1', 'dozen'),
  );
  await addList(server, town.buyer, {name: 'Semana'}, items);
  const phone = await open({user: town.buyer});
  await phone.tab('Lists');
  await phone.tap(/^Semana/);
  return {phone, buyer: town.buyer};
}

test('from pasted text to requests at two suppliers, at the total that was planned', async ({
  open,
  server,
}) => {
  const {phone, buyer} = await openList(open, server, []);
  await phone.tap('Paste a list');
  await phone.fill(
    'Your list',
    '2,5 kg arroz\naceite x3\n- 12 huevos\nazafrán',
  );
  await phone.tap('Add 4 items');
  await phone.tap('Best basket');

  await expect(phone.text(/^Compared 2 suppliers/)).toBeVisible();
  await expect(phone.radio(/^1 stop 52.00 PEN 3 of 4 found/)).toBeVisible();
  await expect(phone.radio(/^2 stops 48.40 PEN 3 of 4 found/)).toBeChecked();
  await expect(phone.button(/azafrán.*Not found nearby/i)).toBeVisible();
  await phone.tap('Use this basket');
  await phone.tap('Send 2 requests');

  await expect
    .poll(async () =>
      (await requests(server).where('buyerId', '==', buyer.id).get()).docs
        .map(each => [each.get('supplierName'), each.get('totalLocal')])
        .sort(),
    )
    .toEqual([
      ['Granja Test', '37.00'],
      ['Granos Test', '11.40'],
    ]);
});

test('the list remembers a swap and an item left out, and a basket can be undone', async ({
  open,
  server,
}) => {
  const {phone, buyer} = await openList(open, server, ['arroz', 'aceite']);
  const storedItems = async () => (await storedLists(server, buyer))[0].items;
  await phone.tap('Best basket');
  await phone.tap(/^arroz/);
  await phone.tap(/Arroz con leche/);
  await phone.tap(/^aceite/);
  await phone.tap('Leave out');
  await expect(phone.radio(/^1 stop 0.50 PEN/)).toBeChecked();
  await expect
    .poll(storedItems)
    .toMatchObject([
      {basketChoice: {kind: 'pinned'}},
      {basketChoice: {kind: 'leftOut'}},
    ]);

  await phone.tap('Use this basket');
  await phone.tap('Undo');
  await expect(phone.text(/^Some items still need a supplier/)).toBeVisible();
});
