import type {RequestActions} from '../../models/requests/actions';
import type {Area} from '../core/area';

export const requestsArea: Area<keyof RequestActions> = {actions: {}};
