import type {User} from '../../../models/accounts/user';
import {signOut, watchSignIn, watchUser} from '../../services/accounts.service';
import {watchServerSilence} from '../../services/connection.service';
import {PATIENCE_MS} from '../../services/failure.service';
import {api} from '../api';
import {serverFellSilent} from '../connection/connectionSlice';
import {eraseListsFromPhone} from '../lists/followLists';
import type {WithLists} from '../lists/listsSlice';
import type {Thunk} from '../thunk';
import {
  accountChanged,
  deletionReached,
  userRead,
  type WithSession,
} from './sessionSlice';

type SessionThunk<Result> = Thunk<Result, WithSession & WithLists>;

/** Signing out clears all but the lists, which a deleted account can't send. */
export const forgetDeletedAccount =
  (uid: string): SessionThunk<Promise<void>> =>
  async (dispatch, _, {backend}) => {
    await signOut(backend);
    await dispatch(eraseListsFromPhone(uid));
    dispatch(deletionReached('done'));
  };

/**
 * Keeps the stored session in step with Firebase. The app opens from the
 * stored one, since Firebase waits on the network before it names the user.
 */
export const followSession =
  (): SessionThunk<() => void> =>
  (dispatch, getState, {backend}) => {
    let userListeners: (() => void)[] = [];
    const stopUserListeners = () => userListeners.forEach(stop => stop());
    const reportSilence = () => dispatch(serverFellSilent());

    const followUser = (uid: string) => (user: User | null) =>
      user === null && getState().session.user
        ? dispatch(forgetDeletedAccount(uid))
        : dispatch(userRead(user));

    // If the app stopped while deleting an account, Firebase's first word tells how it went.
    let maybeDeleted =
      getState().session.deletion === 'asked' && getState().session.uid;
    const waiting = setTimeout(reportSilence, PATIENCE_MS);

    const stopSignIn = watchSignIn(backend, uid => {
      clearTimeout(waiting);
      stopUserListeners();
      if (maybeDeleted && uid === null) {
        dispatch(forgetDeletedAccount(maybeDeleted));
      }
      maybeDeleted = false;
      dispatch(deletionReached(null));
      if (uid !== getState().session.uid) {
        dispatch(accountChanged(uid));
        dispatch(api.util.resetApiState());
      }
      userListeners = uid
        ? [
            watchUser(backend, uid)(followUser(uid), reportSilence),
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
