import type {StatisticsActions} from '../../models/statistics/actions';
import type {Area} from '../core/area';

export const statisticsArea: Area<keyof StatisticsActions> = {actions: {}};
