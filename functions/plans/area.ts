import type {PlanActions} from '../../models/plans/actions';
import type {Area} from '../core/area';

export const plansArea: Area<keyof PlanActions> = {actions: {}};
