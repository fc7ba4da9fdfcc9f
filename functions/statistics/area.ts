import {
  periodSchema,
  viewSchema,
  type StatisticsActions,
} from '../../models/statistics/actions';
import {touches, type Area} from '../core/area';
import {countRequest} from './countRequests';
import {countView} from './countView';
import {readDashboard} from './readDashboard';
import {rebuildStatistics} from './rebuild';

export const statisticsArea: Area<keyof StatisticsActions> = {
  actions: {
    readDashboard: {
      access: 'supplier',
      schema: periodSchema,
      perMinute: 60,
      run: readDashboard,
    },
    countView: {
      access: 'user',
      schema: viewSchema,
      perMinute: 60,
      run: countView,
    },
  },
  triggers: {
    async requestWritten(server, change) {
      const isSale =
        change.after?.status === 'fulfilled' && touches(change, ['status']);
      if (!change.before || isSale) {
        await countRequest(server, change.id);
      }
    },
  },
  rebuild: rebuildStatistics,
};
