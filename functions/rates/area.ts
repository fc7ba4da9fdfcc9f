import type {Area} from '../core/area';
import {fetchRates} from './fetchRates';

export const ratesArea: Area = {
  actions: {},
  // Before the markets of the Americas open.
  schedules: {fetchRates: {cron: '0 8 * * *', run: fetchRates}},
};
