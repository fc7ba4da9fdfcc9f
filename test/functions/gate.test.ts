import fc from 'fast-check';
import {actions} from '../../functions/areas';
import {Refusal} from '../../models/refusal';
import {MINUTE} from '../../models/time';
import {
  addProduct,
  addRequest,
  addSupplier,
  addUser,
  setRates,
} from '../support/market';
import {aUser, onPlan} from '../support/samples';
import {act, isolatedServer, refusalOf} from '../support/servers';

let now = Date.now();
const server = isolatedServer({now: () => now});

const ODD_VALUES = [
  '',
  ' ',
  '../users/x',
  'a/b',
  '__proto__',
  '__x__',
  '-1',
  '1e999',
  '0,5',
  '\u0000',
  '\ud800',
  'x'.repeat(5000),
  -1,
  0.5,
  1e300,
  null,
  true,
  [],
  [null],
  {},
  {toString: 1},
];

/** Input of the schema's own shape, each part either plausible or odd. */
function inputsFor({type, fields, innerType, oneOf = []}, knownIds) {
  const shaped = {
    object: () =>
      fc.record(
        Object.fromEntries(
          Object.entries(fields).map(([name, field]) => [
            name,
            inputsFor(field, knownIds),
          ]),
        ),
      ),
    array: () => fc.array(inputsFor(innerType ?? {}, knownIds), {maxLength: 2}),
    boolean: () => fc.boolean(),
    number: () => fc.integer({min: 0, max: 90}),
  }[type];
  const plausible =
    oneOf.length > 0
      ? fc.constantFrom(...oneOf)
      : (shaped?.() ??
        fc.constantFrom('1', '12.50', '2027-03-15', ...knownIds));
  return fc.oneof(
    {arbitrary: plausible, weight: 12},
    fc.constantFrom(...ODD_VALUES),
    fc.jsonValue({maxDepth: 2}),
  );
}

const outcomeOf = work =>
  work.then(
    () => 'done',
    error =>
      error instanceof Refusal ? error.reason.code : Promise.reject(error),
  );

beforeAll(() => setRates(server));

describe.each(Object.entries(actions))(
  '%s',
  (name, {access, schema, perMinute}) => {
    test('refuses the signed out, the deleted and, if it is for suppliers, a buyer', async () => {
      expect(await outcomeOf(act(server, null, name))).toBe(
        'common.refusals.signedOut',
      );
      expect(await outcomeOf(act(server, aUser(), name))).toBe(
        'common.refusals.signedOut',
      );
      const asBuyer = await outcomeOf(act(server, await addUser(server), name));
      expect(asBuyer === 'common.refusals.needsBusiness').toBe(
        access === 'supplier',
      );
    });

    test('answers generated input with a result or a reason, never a crash', async () => {
      const supplier = await addSupplier(server, onPlan('gold'));
      const buyer = await addUser(server);
      const known = [
        supplier,
        buyer,
        await addProduct(server, supplier),
        await addRequest(server, buyer, supplier),
      ];
      const caller = {id: supplier.id, signedInAt: 0};
      await fc.assert(
        fc.asyncProperty(
          inputsFor(
            schema.describe?.() ?? {},
            known.map(({id}) => id),
          ),
          async input => {
            now += MINUTE;
            expect(
              await outcomeOf(
                act(server, caller, name, JSON.parse(JSON.stringify(input))),
              ),
            ).toMatch(/^done$|\.refusals\./);
          },
        ),
        {seed: 8, numRuns: 40},
      );
    });

    test(`takes ${perMinute} calls a minute from one user`, async () => {
      const caller = {id: (await addSupplier(server)).id, signedInAt: 0};
      await server.db
        .doc(`users/${caller.id}/quotas/${name}`)
        .set({[`m${Math.floor(now / MINUTE)}`]: perMinute - 1});
      const isRefused = async () =>
        (await outcomeOf(act(server, caller, name))) ===
        'common.refusals.tooOften';
      expect([await isRefused(), await isRefused()]).toEqual([false, true]);
      now += MINUTE;
      expect(await isRefused()).toBe(false);
    });
  },
);

test.each(['nothing', 'constructor', 7])('%j is no action', async name => {
  expect((await refusalOf(act(server, aUser(), name))).code).toBe(
    'common.refusals.invalidInput',
  );
});
