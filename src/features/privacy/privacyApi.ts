import {MINUTE} from '../../../models/time';
import {confirmPassword} from '../../services/accounts.service';
import {callAction} from '../../services/actions.service';
import {api} from '../api';
import {fromService} from '../endpoints';

const EXPORT_TIMEOUT_MS = 2 * MINUTE;

export const {useDeleteAccountMutation, useDownloadMyDataMutation} =
  api.injectEndpoints({
    endpoints: build => ({
      deleteAccount: build.mutation(
        fromService(async ({backend}, password: string) => {
          await confirmPassword(backend, password);
          await callAction(backend, 'deleteAccount', {});
        }),
      ),
      downloadMyData: build.mutation(
        fromService(async ({backend, files}) =>
          files.save(
            await callAction(backend, 'exportMyData', {}, EXPORT_TIMEOUT_MS),
          ),
        ),
      ),
    }),
  });
