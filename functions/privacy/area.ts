import {object} from 'yup';
import type {PrivacyActions} from '../../models/privacy/actions';
import type {Area} from '../core/area';
import {deleteAccount} from './deleteAccount';
import {eraseAccount, finishDeletions} from './eraseAccount';
import {exportMyData} from './exportMyData';

export const privacyArea: Area<keyof PrivacyActions> = {
  actions: {
    deleteAccount: {
      access: 'user',
      schema: object(),
      perMinute: 5,
      run: deleteAccount,
    },
    exportMyData: {
      access: 'user',
      schema: object(),
      perMinute: 3,
      run: exportMyData,
    },
  },
  triggers: {
    deletionRequestWritten: async (server, {id, after}) =>
      after?.status === 'pending' && eraseAccount(server, id),
  },
  schedules: {finishDeletions: {cron: '30 6 * * *', run: finishDeletions}},
};
