/* global localStorage */
import {aTown} from '../support/town';
import {expect, test} from './fixtures';
import {fillStorage, requestOrder} from './steps';

test('damaged storage costs only what was cached', async ({open, server}) => {
  const town = await aTown(server);
  await town.shop({}, {});
  const phone = await open({user: town.buyer});
  await phone.page.addInitScript(() =>
    Object.keys(localStorage)
      .filter(key => key.startsWith('persist:'))
      .forEach(key => localStorage.setItem(key, '{"cut sho')),
  );
  await phone.restart();
  await expect(phone.button(/37.50 PEN/)).toBeVisible();
});

test('an unexpected error shows a way back', async ({open, server}) => {
  const town = await aTown(server);
  await town.shop({}, {});
  const phone = await open({user: town.buyer});
  await expect
    .poll(() => phone.page.evaluate(() => localStorage['persist:lastKnown']))
    .toContain('10.00');
  await phone.page.addInitScript(() => {
    localStorage['persist:lastKnown'] = localStorage[
      'persist:lastKnown'
    ].replaceAll('10.00', 'ten');
  });
  await phone.restart();
  await phone.tap('Back to the start');
  await expect(phone.button(/37.50 PEN/)).toBeVisible();
  expect(phone.errors.splice(0).join()).toContain('Invalid number');
});

test('full storage is said, and a request still goes through', async ({
  open,
  server,
}) => {
  const town = await aTown(server);
  await town.shop({}, {});
  const phone = await open({user: town.buyer});
  await fillStorage(phone);
  await requestOrder(phone, 'Arroz extra', 1);
  await expect(phone.text(/storage is full/)).toBeVisible();
  await phone.back();
  await phone.tab('Requests');
  await expect(phone.button(/Pending/)).toBeVisible();
});
