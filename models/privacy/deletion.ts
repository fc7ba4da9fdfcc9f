import {object} from 'yup';
import {passwordField} from '../accounts/credentials';
import type {Role} from '../accounts/user';
import {DELETED_PARTY, type OrderRequest} from '../requests/request';
import {isOpen} from '../requests/transitions';
import type {Instant} from '../time';

/** It has the user's id, and is the only place where that id remains. */
export interface DeletionRequest {
  id: string;
  userId: string;
  requestedAt: Instant;
  status: 'pending' | 'done';
}

export const confirmDeletionSchema = object({password: passwordField});

/** Without that party or anything either side wrote, and cancelled if still open. */
export const anonymised = (
  request: OrderRequest,
  role: Role,
  now: Instant,
): OrderRequest => ({
  ...request,
  [`${role}Id`]: DELETED_PARTY,
  [`${role}Name`]: '',
  note: '',
  reason: null,
  ...(isOpen(request.status) && {status: 'cancelled', updatedAt: now}),
});
