import type {PrivacyActions} from '../../models/privacy/actions';
import type {Area} from '../core/area';

export const privacyArea: Area<keyof PrivacyActions> = {actions: {}};
