import type {PaidPlan} from '../../../models/plans/plan';
import {SECOND, type Instant} from '../../../models/time';
import type {Receipt} from '../receiptChecker';

const TIMEOUT_MS = 6 * SECOND;

/** Asks one store about its own reference to a purchase. */
export type StoreCheck = (
  reference: string,
  now: Instant,
) => Promise<Receipt | null>;

export type PlanByProduct = Map<string, PaidPlan>;

export const callApi = (url: string, bearer: string, body?: object) =>
  fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: {
      Authorization: `Bearer ${bearer}`,
      'Content-Type': 'application/json',
    },
    body: body && JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });

/** The error leaves out the path, which holds the purchase's token. */
export function succeeded(reply: Response) {
  if (!reply.ok) {
    throw new Error(`${new URL(reply.url).host} answered ${reply.status}`);
  }
  return reply;
}
