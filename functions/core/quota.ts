import {FieldValue} from 'firebase-admin/firestore';
import {Refusal} from '../../models/refusal';
import {MINUTE} from '../../models/time';
import type {Server} from './server';

const MINUTES_KEPT = 20;

/**
 * Counts a call against this minute's allowance. It adds first and reads
 * second, so a burst can't pass the limit and no call waits on a lock.
 */
export async function spendQuota(
  server: Server,
  userId: string,
  action: string,
  perMinute: number,
) {
  const quota = server.db.doc(`users/${userId}/quotas/${action}`);
  const minute = `m${Math.floor(server.now() / MINUTE)}`;
  await quota.set({[minute]: FieldValue.increment(1)}, {merge: true});
  const counts: Record<string, number> = (await quota.get()).data() ?? {};

  const pastMinutes = Object.keys(counts).filter(key => key < minute);
  if (pastMinutes.length > MINUTES_KEPT) {
    await quota.update(
      Object.fromEntries(pastMinutes.map(key => [key, FieldValue.delete()])),
    );
  }
  if ((counts[minute] ?? 0) > perMinute) {
    throw new Refusal('common.refusals.tooOften');
  }
}
