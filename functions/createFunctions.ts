import {onDocumentWritten} from 'firebase-functions/firestore';
import {HttpsError, onCall} from 'firebase-functions/https';
import {onSchedule} from 'firebase-functions/scheduler';
import {Refusal} from '../models/refusal';
import {SECOND} from '../models/time';
import {runTriggers, schedules} from './areas';
import {WATCHED_DOCUMENTS} from './core/area';
import type {Server} from './core/server';
import {runAction} from './runAction';

type Call = {action?: unknown; input?: unknown} | null;
type TriggerName = keyof typeof WATCHED_DOCUMENTS;

/**
 * The deployed functions, which an entry exports as the group `caserito`.
 * `connect` runs at the first call, since a deploy loads this file
 * without the environment.
 */
export function createFunctions(connect: () => Server) {
  let connected: Server | undefined;
  const server = () => (connected ??= connect());

  const act = onCall<Call>(
    {memory: '1GiB', timeoutSeconds: 120},
    async ({auth, data}) => {
      const identity = auth
        ? {id: auth.uid, signedInAt: auth.token.auth_time * SECOND}
        : null;
      try {
        return await runAction(server(), identity, data?.action, data?.input);
      } catch (error) {
        throw error instanceof Refusal
          ? new HttpsError('failed-precondition', error.message, error.reason)
          : error;
      }
    },
  );

  const background = {memory: '512MiB', timeoutSeconds: 540} as const;

  const triggers = Object.entries(WATCHED_DOCUMENTS).map(
    ([name, document]) =>
      [
        name,
        onDocumentWritten({...background, document, retry: true}, event =>
          runTriggers(server(), name as TriggerName, {
            id: event.params.id,
            before: event.data?.before.data(),
            after: event.data?.after.data(),
          }),
        ),
      ] as const,
  );

  const scheduled = schedules.map(
    ([name, {cron, run}]) =>
      [
        name,
        onSchedule({...background, schedule: cron, retryCount: 3}, async () => {
          await run(server());
        }),
      ] as const,
  );

  return {
    act,
    ...Object.fromEntries(triggers),
    ...Object.fromEntries(scheduled),
  };
}
