import {httpsCallable} from 'firebase/functions';
import {
  CALLABLE_NAME,
  type ActionInput,
  type ActionName,
  type ActionResult,
} from '../../models/actions';
import {SECOND} from '../../models/time';
import type {Backend} from './backend.service';
import {inTime} from './failure.service';

const ACTION_TIMEOUT_MS = 20 * SECOND;

export async function callAction<Name extends ActionName>(
  {functions}: Backend,
  action: Name,
  input: ActionInput<Name>,
  timeout = ACTION_TIMEOUT_MS,
) {
  const call = httpsCallable<unknown, ActionResult<Name>>(
    functions,
    CALLABLE_NAME,
    {timeout},
  );
  // The SDK's own timeout starts only once it has a fresh token.
  return (await inTime(call({action, input}), timeout)).data;
}
