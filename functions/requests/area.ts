import type {RequestActions} from '../../models/requests/actions';
import {orderSchema, requestIdSchema} from '../../models/requests/schemas';
import type {Area} from '../core/area';
import {cancelRequest} from './cancelRequest';
import {sendRequest} from './sendRequest';

export const requestsArea: Area<keyof RequestActions> = {
  actions: {
    sendRequest: {
      access: 'user',
      schema: orderSchema,
      perMinute: 60,
      run: sendRequest,
    },
    cancelRequest: {
      access: 'user',
      schema: requestIdSchema,
      perMinute: 60,
      run: cancelRequest,
    },
  },
};
