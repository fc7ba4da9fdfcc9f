import {isDeepStrictEqual} from 'node:util';
import type {DocumentData} from 'firebase-admin/firestore';
import type {User} from '../../models/accounts/user';
import type {ActionInput, ActionName, ActionResult} from '../../models/actions';
import type {Server} from './server';

export interface Identity {
  id: string;
  /** When the password was last entered, in milliseconds. */
  signedInAt: number;
}

export type Caller = User & Identity;

interface Runner<Name extends ActionName, Who> {
  run(
    server: Server,
    caller: Who,
    input: ActionInput<Name>,
  ): Promise<ActionResult<Name>>;
}

export type Action<Name extends ActionName> = {
  schema: {
    validateSync(
      input: unknown,
      options: {stripUnknown: true},
    ): ActionInput<Name>;
  };
  /** Calls that one user may make in a minute. */
  perMinute: number;
} & (
  | ({access: 'user' | 'supplier'} & Runner<Name, Caller>)
  | ({access: 'newcomer'} & Runner<Name, Identity>)
);

export const WATCHED_DOCUMENTS = {
  productWritten: 'products/{id}',
  supplierWritten: 'suppliers/{id}',
  requestWritten: 'requests/{id}',
  messageWritten: 'messages/{id}',
  deletionRequestWritten: 'deletionRequests/{id}',
} as const;

/**
 * Triggers arrive at least once and in any order, so `before` and `after`
 * only tell whether there is work: the work itself re-reads the source.
 */
export interface DocumentChange {
  id: string;
  before: DocumentData | undefined;
  after: DocumentData | undefined;
}

export const touches = ({before, after}: DocumentChange, fields: string[]) =>
  fields.some(field => !isDeepStrictEqual(before?.[field], after?.[field]));

type Trigger = (server: Server, change: DocumentChange) => Promise<unknown>;
type Job = (server: Server) => Promise<unknown>;

/** All that one folder of the server contributes. */
export interface Area<Names extends ActionName = never> {
  actions: {[Name in Names]: Action<Name>};
  triggers?: Partial<Record<keyof typeof WATCHED_DOCUMENTS, Trigger>>;
  /** By function name; `cron` is in UTC. */
  schedules?: Record<string, {cron: string; run: Job}>;
  /** Writes the area's projection anew from its sources. */
  rebuild?: Job;
}
