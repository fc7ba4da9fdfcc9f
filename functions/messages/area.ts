import type {MessageActions} from '../../models/messages/actions';
import type {Area} from '../core/area';

export const messagesArea: Area<keyof MessageActions> = {actions: {}};
