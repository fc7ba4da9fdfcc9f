import type {Area} from '../core/area';

export const mapArea: Area = {actions: {}};
