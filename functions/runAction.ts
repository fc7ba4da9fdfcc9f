import {ValidationError} from 'yup';
import type {ActionName} from '../models/actions';
import {reasonOfInvalid} from '../models/fields';
import {Refusal} from '../models/refusal';
import {actions} from './areas';
import type {Action, Identity} from './core/area';
import {users} from './core/collections';
import {spendQuota} from './core/quota';
import type {Server} from './core/server';
import {findSignIn} from './core/signIn';

const isActionName = (name: unknown): name is ActionName =>
  typeof name === 'string' && Object.hasOwn(actions, name);

function readInput({schema}: Action<ActionName>, input: unknown) {
  try {
    return schema.validateSync(input ?? {}, {stripUnknown: true});
  } catch (error) {
    const {code, params} = reasonOfInvalid(
      // yup throws a TypeError for some values that it can't cast.
      error instanceof ValidationError ? error : new ValidationError(''),
    );
    throw new Refusal(code, params);
  }
}

/** The gate that every action passes: who is asking, how often, and with what. */
export async function runAction(
  server: Server,
  identity: Identity | null,
  name: unknown,
  rawInput: unknown,
) {
  if (!identity) {
    throw new Refusal('common.refusals.signedOut');
  }
  if (!isActionName(name)) {
    throw new Refusal('common.refusals.invalidInput', {field: 'action'});
  }
  const action = actions[name] as Action<ActionName>;
  const admit = async () => {
    await spendQuota(server, identity.id, name, action.perMinute);
    return readInput(action, rawInput);
  };

  // A deleted user's token stays valid for up to an hour, hence both look-ups.
  if (action.access === 'newcomer') {
    await findSignIn(server, identity.id);
    return action.run(server, identity, await admit());
  }
  const user = (await users(server).doc(identity.id).get()).data();
  if (!user) {
    throw new Refusal('common.refusals.signedOut');
  }
  if (action.access === 'supplier' && !user.roles.includes('supplier')) {
    throw new Refusal('common.refusals.needsBusiness');
  }
  return action.run(server, {...user, ...identity}, await admit());
}
