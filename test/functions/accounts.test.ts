import {runTriggers} from '../../functions/areas';
import {suppliers, users} from '../../functions/core/collections';
import {addUser, stored} from '../support/market';
import {aSupplier, aUser, LIMA} from '../support/samples';
import {act, isolatedServer, refusalOf} from '../support/servers';

const server = isolatedServer();
const aBusiness = fields => ({
  ...aSupplier(),
  phone: '987 654 321',
  position: LIMA,
  ...fields,
});

test('registering takes the e-mail from the sign-in and grants only the buyer role', async () => {
  const user = aUser();
  await server.auth.createUser({uid: user.id, email: user.email});
  await act(server, user, 'register', {
    ...user,
    email: 'else@example.com',
    roles: ['supplier'],
  });
  expect(await stored(users(server), user)).toMatchObject({
    email: user.email,
    roles: ['buyer'],
  });
});

test('a token whose account is gone cannot register', async () => {
  const user = aUser();
  expect((await refusalOf(act(server, user, 'register', user))).code).toBe(
    'common.refusals.signedOut',
  );
});

test('opening a business grants the role, on Free, with its time zone', async () => {
  const user = await addUser(server);
  await act(server, user, 'openBusiness', aBusiness({plan: 'diamond'}));
  expect((await stored(users(server), user)).roles).toEqual([
    'buyer',
    'supplier',
  ]);
  const opened = await stored(suppliers(server), user);
  expect(opened).toMatchObject({
    ownerId: user.id,
    plan: 'free',
    phone: '+51987654321',
    timeZone: 'America/Lima',
  });

  const caracas = {lat: 10.49, lng: -66.85};
  await suppliers(server).doc(user.id).update(caracas);
  await runTriggers(server, 'supplierWritten', {
    id: user.id,
    before: opened,
    after: {...opened, ...caracas},
  });
  expect((await stored(suppliers(server), user)).timeZone).toBe(
    'America/Caracas',
  );
});

test.each([
  [{phone: '12345'}, 'badPhone'],
  [{phone: '0412 1234567'}, 'badPhone'],
  [{position: {lat: 0, lng: 0}}, 'pinNeeded'],
  [{position: null}, 'pinNeeded'],
])('a business with %j is refused', async (fields, code) => {
  const refusal = await refusalOf(
    act(server, await addUser(server), 'openBusiness', aBusiness(fields)),
  );
  expect(refusal.code).toBe(`suppliers.refusals.${code}`);
});
