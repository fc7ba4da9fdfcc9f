import type {AccountActions} from '../../models/accounts/actions';
import {profileSchema} from '../../models/accounts/user';
import type {Area} from '../core/area';
import {register} from './register';

export const accountsArea: Area<keyof AccountActions> = {
  actions: {
    register: {
      access: 'newcomer',
      schema: profileSchema,
      perMinute: 10,
      run: register,
    },
  },
};
