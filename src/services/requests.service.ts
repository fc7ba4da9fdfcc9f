import {
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  where,
  type Transaction,
} from 'firebase/firestore';
import type {Role} from '../../models/accounts/user';
import {Refusal} from '../../models/refusal';
import {
  REQUEST_STATUSES,
  type OrderRequest,
  type RequestStatus,
} from '../../models/requests/request';
import {
  needsMove,
  stockAfterAccepting,
  TRANSITIONS,
  type Move,
} from '../../models/requests/transitions';
import {callAction} from './actions.service';
import type {Backend} from './backend.service';
import {
  products,
  readCount,
  readOne,
  requests,
  transact,
  watchAll,
  watchOne,
} from './documents.service';
import {isDenied} from './failure.service';

/** One account's requests in one of its roles. */
export interface Side {
  uid: string;
  role: Role;
}

const requestsOf = (
  backend: Backend,
  {uid, role}: Side,
  status: RequestStatus | null,
) =>
  query(
    requests(backend),
    where(`${role}Id`, '==', uid),
    ...(status ? [where('status', '==', status)] : []),
  );

export const watchRequests = (
  backend: Backend,
  side: Side,
  status: RequestStatus | null,
  count: number,
) =>
  watchAll(
    query(
      requestsOf(backend, side, status),
      orderBy('updatedAt', 'desc'),
      limit(count),
    ),
  );

export const watchRequest = (backend: Backend, id: string) =>
  watchOne(doc(requests(backend), id));

export async function countRequests(backend: Backend, side: Side) {
  const counts = await Promise.all(
    REQUEST_STATUSES.map(
      async status =>
        [status, await readCount(requestsOf(backend, side, status))] as const,
    ),
  );
  return Object.fromEntries(counts) as Record<RequestStatus, number>;
}

async function lowerStock(
  backend: Backend,
  transaction: Transaction,
  {lines}: OrderRequest,
) {
  const ordered = await Promise.all(
    lines.map(async line => ({
      line,
      product: await transaction.get(doc(products(backend), line.productId)),
    })),
  );
  for (const {line, product} of ordered) {
    transaction.update(product.ref, {
      stock: stockAfterAccepting(line, product.data()),
      updatedAt: serverTimestamp(),
    });
  }
}

export interface RequestMove {
  id: string;
  move: Move;
  reason?: string;
}

/** Safe to repeat: a move that went through is not made again. */
export async function moveRequest(
  backend: Backend,
  {id, move, reason}: RequestMove,
) {
  if (move === 'cancel') {
    await callAction(backend, 'cancelRequest', {id});
    return;
  }
  const reference = doc(requests(backend), id);

  async function apply(transaction: Transaction) {
    const request = (await transaction.get(reference)).data();
    if (!request) {
      throw new Refusal('common.refusals.notFound');
    }
    if (needsMove(request.status, move)) {
      if (move === 'accept') {
        await lowerStock(backend, transaction, request);
      }
      transaction.update(reference, {
        status: TRANSITIONS[move].to,
        reason: reason ?? null,
        updatedAt: serverTimestamp(),
      });
    }
  }

  try {
    await transact(backend, apply);
  } catch (error) {
    // The rules deny the loser of a race. Reading again tells what happened.
    const request = isDenied(error) && (await readOne(reference));
    if (!request || needsMove(request.status, move)) {
      throw error;
    }
  }
}
