import {register} from '../../functions/accounts/register';
import type {Server} from '../../functions/core/server';
import {TEST_PASSWORD} from './logins';
import type {Random} from './seededRandom';

export const sampleId = (random: Random) =>
  Array.from({length: 24}, () => random.whole(0, 15).toString(16)).join('');

export async function addAccount(
  server: Server,
  random: Random,
  displayName: string,
  email?: string,
) {
  const identity = {id: sampleId(random), signedInAt: server.now()};
  await server.auth.createUser({
    uid: identity.id,
    email: email ?? `${identity.id}@caserito.test`,
    password: TEST_PASSWORD,
  });
  const user = await register(server, identity, {
    displayName,
    country: 'PE',
    city: {name: 'Lima', region: 'Lima', lat: -12.0432, lng: -77.0282},
    localCurrency: 'PEN',
    language: 'en',
  });
  return {...user, ...identity};
}
