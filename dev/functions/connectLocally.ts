import type {App} from 'firebase-admin/app';
import {GrpcStatus} from 'firebase-admin/firestore';
import {connectServer} from '../../functions/core/connect';
import {localServerServices, type LocalPlaces} from './localServerServices';

/**
 * Firestore aborts a transaction that loses a lock, and the SDK runs it again.
 * The emulator can call it an invalid argument instead, which the SDK gives up on.
 */
function asFirestoreWouldSay(error: unknown): never {
  throw error instanceof Error &&
    error.message.includes('Transaction is invalid or closed')
    ? Object.assign(error, {code: GrpcStatus.ABORTED})
    : error;
}

export function connectLocally(places: LocalPlaces, app?: App) {
  const server = connectServer(localServerServices(places), app);
  const run = server.db.runTransaction.bind(server.db);
  server.db.runTransaction = (work, options) =>
    run(transaction => work(transaction).catch(asFirestoreWouldSay), options);
  return server;
}
