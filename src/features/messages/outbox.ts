// Messages stay among the drafts, and so on the device, until the server has them.
import type {Outgoing} from '../../../models/messages/outbox';
import {isOffline, reasonOf} from '../../services/failure.service';
import {draftKept, type draftsSlice} from '../drafts/draftsSlice';
import type {Thunk} from '../thunk';
import {messagesApi} from './messagesApi';

interface WithDrafts {
  drafts: ReturnType<typeof draftsSlice.getInitialState>;
}

const KEY = 'outbox';
const EMPTY: Outgoing[] = [];

/** Oldest first. */
export const selectOutbox = ({drafts}: WithDrafts) =>
  (drafts.byForm[KEY] as Outgoing[] | undefined) ?? EMPTY;

const change =
  (edit: (outbox: Outgoing[]) => Outgoing[]): Thunk<void, WithDrafts> =>
  (dispatch, getState) => {
    dispatch(draftKept({key: KEY, fields: edit(selectOutbox(getState()))}));
  };

export const dropOutgoing = (id: string) =>
  change(outbox => outbox.filter(message => message.id !== id));

const deliver =
  (message: Outgoing): Thunk<Promise<void>, WithDrafts> =>
  async dispatch => {
    const {error} = await dispatch(
      messagesApi.endpoints.sendMessage.initiate(message, {track: false}),
    );
    const refusal = error && reasonOf(error);
    if (!refusal) {
      dispatch(dropOutgoing(message.id));
    } else if (!isOffline(refusal)) {
      dispatch(
        change(outbox =>
          outbox.map(each =>
            each.id === message.id ? {...each, refusal} : each,
          ),
        ),
      );
    }
  };

/** Sends a new message, or a refused one again. */
export const post =
  (written: Omit<Outgoing, 'refusal' | 'sentAt'>): Thunk<void, WithDrafts> =>
  dispatch => {
    const message = {...written, refusal: null, sentAt: Date.now()};
    dispatch(
      change(outbox => [
        ...outbox.filter(({id}) => id !== message.id),
        message,
      ]),
    );
    dispatch(deliver(message));
  };

/** Firestore writes in the order of the calls, so none waits for the one before. */
export const deliverWaiting =
  (): Thunk<void, WithDrafts> => (dispatch, getState) =>
    selectOutbox(getState())
      .filter(message => !message.refusal)
      .forEach(message => dispatch(deliver(message)));
