import type {Role} from '../accounts/user';
import {samePack} from '../products/pack';
import type {Product} from '../products/product';
import {isReason, Refusal, type Reason} from '../refusal';
import type {OrderLine, RequestStatus} from './request';

export const TRANSITIONS = {
  accept: {by: 'supplier', from: 'pending', to: 'accepted'},
  reject: {by: 'supplier', from: 'pending', to: 'rejected'},
  fulfil: {by: 'supplier', from: 'accepted', to: 'fulfilled'},
  cancel: {by: 'buyer', from: 'pending', to: 'cancelled'},
} as const satisfies Record<
  string,
  {by: Role; from: RequestStatus; to: RequestStatus}
>;

export type Move = keyof typeof TRANSITIONS;

const MOVES = Object.keys(TRANSITIONS) as Move[];

export const movesFor = (status: RequestStatus, role: Role) =>
  MOVES.filter(
    move => TRANSITIONS[move].by === role && TRANSITIONS[move].from === status,
  );

export const isOpen = (status: RequestStatus) =>
  MOVES.some(move => TRANSITIONS[move].from === status);

/**
 * Whether the move is still to be made. False for a repeat of one that went
 * through; throws, saying what happened, if the request went another way.
 */
export function needsMove(status: RequestStatus, move: Move) {
  const {from, to} = TRANSITIONS[move];
  if (status !== from && status !== to) {
    throw new Refusal(`requests.refusals.already.${status}`);
  }
  return status === from;
}

/** Throws, naming the product, if there isn't enough of it. */
export function stockAfterAccepting(
  line: OrderLine,
  product: Product | undefined,
) {
  if (!product) {
    throw new Refusal('requests.refusals.productDeleted', {name: line.name});
  }
  if (!samePack(line.pack, product.pack) && line.pack !== null) {
    throw new Refusal('requests.refusals.packChanged', {name: product.name});
  }
  if (product.stock < line.quantity) {
    throw new Refusal('requests.refusals.stockTooLow', {
      id: product.id,
      name: product.name,
      stock: product.stock,
      wanted: line.quantity,
    });
  }
  return product.stock - line.quantity;
}

export const isLostRace = (failure: unknown): failure is Reason =>
  isReason(failure) && failure.code.startsWith('requests.refusals.already.');

/** The product that blocked an accept, if that is what the refusal is about. */
export const shortProductOf = ({code, params}: Reason) =>
  code === 'requests.refusals.stockTooLow' && params
    ? {
        id: String(params.id),
        name: String(params.name),
        stock: Number(params.stock),
      }
    : null;
