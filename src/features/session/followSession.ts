import {watchSignIn, watchUser} from '../../services/accounts.service';
import {watchServerSilence} from '../../services/connection.service';
import {PATIENCE_MS} from '../../services/failure.service';
import {api} from '../api';
import {serverFellSilent} from '../connection/connectionSlice';
import type {Thunk} from '../thunk';
import {accountChanged, userRead, type WithSession} from './sessionSlice';

/**
 * Keeps the stored session in step with Firebase. The app opens from the
 * stored one, since Firebase waits on the network before it names the user.
 */
export const followSession =
  (): Thunk<() => void, WithSession> =>
  (dispatch, getState, {backend}) => {
    let userListeners: (() => void)[] = [];
    const stopUserListeners = () => userListeners.forEach(stop => stop());
    const reportSilence = () => dispatch(serverFellSilent());

    const waiting = setTimeout(reportSilence, PATIENCE_MS);
    const stopSignIn = watchSignIn(backend, uid => {
      clearTimeout(waiting);
      stopUserListeners();
      if (uid !== getState().session.uid) {
        dispatch(accountChanged(uid));
        dispatch(api.util.resetApiState());
      }
      userListeners = uid
        ? [
            watchUser(backend, uid)(
              user => dispatch(userRead(user)),
              reportSilence,
            ),
            watchServerSilence(backend, uid, reportSilence),
          ]
        : [];
    });

    return () => {
      clearTimeout(waiting);
      stopSignIn();
      stopUserListeners();
    };
  };
