import type {MessageActions} from '../../models/messages/actions';
import type {Pair} from '../../models/messages/message';
import {reportSchema} from '../../models/messages/report';
import {touches, type Area} from '../core/area';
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
      syncThread(server, (after ?? before) as Pair),
    supplierWritten: async (server, change) =>
      change.before &&
      touches(change, ['name']) &&
      syncThreadsOf(server, change.id),
  },
  rebuild: syncAllThreads,
};
