import {RATES_DUE_HOUR_UTC} from '../../models/money/conversion';
import type {Area} from '../core/area';
import {fetchRates} from './fetchRates';

export const ratesArea: Area = {
  actions: {},
  schedules: {
    fetchRates: {cron: `0 ${RATES_DUE_HOUR_UTC} * * *`, run: fetchRates},
  },
};
