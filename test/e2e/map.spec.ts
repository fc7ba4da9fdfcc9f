import {suppliers} from '../../functions/core/collections';
import {syncPin} from '../../functions/map/syncTiles';
import {distanceKm, moved} from '../../models/geo/point';
import {addSupplier, addUser, newTown, stored} from '../support/market';
import {onPlan} from '../support/samples';
import {expect, test} from './fixtures';

async function addPinned(server, name, point, fields) {
  const supplier = await addSupplier(server, {name, ...point, ...fields});
  await syncPin(server, supplier.id);
  return supplier;
}

const mapOf = ({page}) => page.getByRole('group', {name: 'Map'});

async function middleOf(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: Math.round(x + width / 2), y: Math.round(y + height / 2)};
}

async function expectCentredOn(phone, name) {
  const origin = await middleOf(mapOf(phone).getByRole('img', {name}));
  const middle = await middleOf(mapOf(phone));
  expect(Math.hypot(origin.x - middle.x, origin.y - middle.y)).toBeLessThan(12);
}

test('check 5: with location refused, the map centres on the profile’s city and offers address search', async ({
  open,
  server,
}) => {
  const {point, city} = newTown();
  await addPinned(server, 'Corner Mill', moved(point, 2, 0));
  const phone = await open({
    user: await addUser(server, {city}),
    permissions: [],
  });
  await phone.tab('Map');
  await expect(
    phone.text('Around Test Town: location isn’t allowed'),
  ).toBeVisible();
  await expect(phone.button('Corner Mill')).toBeVisible();
  await expectCentredOn(phone, 'Test Town');

  await phone.fill(
    'Search an address or district',
    'Av. Arequipa 4500, miraflores, Lima',
  );
  await expect(phone.text(/GeoNames/)).toBeVisible();
  await phone.button(/^Miraflores/).click();
  await expect(phone.text('Around Miraflores')).toBeVisible();
  await expectCentredOn(phone, 'Miraflores');
  await expect(phone.button('Corner Mill')).toBeHidden();
});

test('the radius, clusters, list and sheet show the suppliers around the phone, offline too', async ({
  open,
  server,
}) => {
  const {point} = newTown();
  await addPinned(server, 'Corner Mill', moved(point, 0.6, 0));
  await addPinned(server, 'Top Foods', moved(point, -4, 0), onPlan('diamond'));
  await addPinned(server, 'Stall One', moved(point, 0, -8));
  await addPinned(server, 'Stall Two', moved(point, 0, -8));
  const phone = await open({
    user: await addUser(server),
    permissions: ['geolocation'],
    geolocation: {latitude: point.lat, longitude: point.lng},
  });
  await phone.tab('Map');
  await expect(phone.button('Top Foods, Diamond')).toBeVisible();
  await phone.radio('1 km').click();
  await expect(phone.text('1 supplier within 1 km')).toBeVisible();

  await phone.radio('10 km').click();
  await phone.tap('2 suppliers');
  await expect(phone.text('2 suppliers at this spot')).toBeVisible();
  await expect(phone.button(/^Stall/)).toHaveCount(2);
  await phone.tap('Map');

  await phone.tap('Corner Mill');
  await expect(phone.text('Groceries · 600 m away')).toBeVisible();
  await expect(phone.text('Mon–Sat 7:00–18:00')).toBeVisible();
  await expect(phone.button('Call')).toBeEnabled();
  await phone.tap('View catalog');
  await expect(phone.text('No products on sale yet')).toBeVisible();

  phone.network.set('cut');
  await phone.restart();
  await phone.tab('Map');
  await phone.radio('25 km').click();
  await expect(
    phone.text('4 saved suppliers. There may be more'),
  ).toBeVisible();
  await phone.tap('List');
  await expect(phone.button(/Groceries.*m$/)).toHaveText([
    /Top Foods/,
    /Corner Mill/,
    /Stall/,
    /Stall/,
  ]);
  await phone.tap(/^Top Foods/);
  await expect(phone.button('Directions')).toBeEnabled();
});

test('an address that the table lacks asks for a pin, which further typing leaves alone', async ({
  open,
  server,
}) => {
  const user = await addUser(server);
  const phone = await open({user});
  const {mouse} = phone.page;
  await phone.tab('Profile');
  await phone.tap(/business/i);
  await phone.fill('Business name', 'Pinned Mill');
  await phone.choose('Category', 'pantry');
  await phone.fill('Phone', '987654321');
  await phone.fill('Address', 'Av. Arequipa 1800');
  await phone.tap('Open my business');
  await expect(phone.text(/We couldn’t place your business/)).toBeVisible();

  await phone.fill('Address', 'Av. Arequipa 1800, Huacho');
  await phone.tap('Open my business');
  await expect(phone.text(/We couldn’t place your business/)).toBeVisible();
  await phone.tap(/^Huacho/);
  await expect(phone.text(/centre of Huacho, Lima/)).toBeVisible();
  await phone.tap('Set a pin on the map');
  await mapOf(phone).hover();
  const {x, y} = await middleOf(mapOf(phone));
  await mouse.down();
  await mouse.move(x - 80, y, {steps: 4});
  await mouse.up();
  await phone.tap('Set the pin here');
  await phone.fill('Address', 'Av. Arequipa 1800, puesto 4');
  await phone.tap('Open my business');
  await expect(phone.heading('Dashboard')).toBeVisible();

  const eastOfHuacho = moved({lat: -11.1172, lng: -77.6058}, 0.32, 0);
  expect(
    distanceKm(await stored(suppliers(server), user), eastOfHuacho),
  ).toBeLessThan(0.03);
});
