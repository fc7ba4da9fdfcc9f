import {SECOND} from '../../../models/time';
import {reconnect, watchDeviceNetwork} from '../../services/connection.service';
import {isOffline, reasonOf} from '../../services/failure.service';
import {api} from '../api';
import type {Thunk} from '../thunk';
import {networkChanged, serverAnswered} from './connectionSlice';

const FIRST_WAIT_MS = SECOND;
const LONGEST_WAIT_MS = 8 * SECOND;

export const followNetwork = (): Thunk<() => void> => dispatch =>
  watchDeviceNetwork(connected => dispatch(networkChanged(connected)));

/** Asks the server until it answers, then refreshes whatever is on screen. */
export const seekServer =
  (): Thunk<() => void> =>
  (dispatch, _, {backend}) => {
    let stopped = false;
    let timer: ReturnType<typeof setTimeout>;

    function askAfter(wait: number) {
      timer = setTimeout(async () => {
        const answered = await reconnect(backend).then(
          () => true,
          error => !isOffline(reasonOf(error)),
        );
        if (stopped) {
          return;
        }
        if (answered) {
          dispatch(serverAnswered());
          dispatch(api.internalActions.onOnline());
        } else {
          askAfter(Math.min(wait * 2, LONGEST_WAIT_MS));
        }
      }, wait);
    }

    askAfter(FIRST_WAIT_MS);
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  };
