import type {MessageActions} from '../../models/messages/actions';
import type {Message, Pair} from '../../models/messages/message';
import {reportSchema} from '../../models/messages/report';
import {touches, type Area} from '../core/area';
import {pauseFlood} from './pauseFlood';
import {reportAccount} from './reportAccount';
import {syncAllThreads, syncThread, syncThreadsOf} from './threads';

export const messagesArea: Area<keyof MessageActions> = {
  actions: {
    reportAccount: {
      access: 'user',
      schema: reportSchema,
      perMinute: 5,
      run: reportAccount,
    },
  },
  triggers: {
    messageWritten: (server, {before, after}) =>
      Promise.all([
        syncThread(server, (after ?? before) as Pair),
        !before && pauseFlood(server, after as Message),
      ]),
    supplierWritten: async (server, change) =>
      change.before &&
      touches(change, ['name']) &&
      syncThreadsOf(server, change.id),
  },
  rebuild: syncAllThreads,
};
