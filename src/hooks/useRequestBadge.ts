import {TRANSITIONS} from '../../models/requests/transitions';
import {DAY} from '../../models/time';
import {useAppSelector} from '../store';
import {useRequestCounts, useRequests} from './useRequests';

const ANSWERS: string[] = Object.values(TRANSITIONS)
  .filter(({by}) => by === 'supplier')
  .map(({to}) => to);

/** Or a new phone would count every answer there ever was. */
const NEWS_LASTS_MS = 3 * DAY;

/** Suppliers' answers that the buyer hasn't seen yet. */
export function useUnseenAnswers() {
  const seenUpTo = Math.max(
    useAppSelector(state => state.requests.seenUpTo),
    Date.now() - NEWS_LASTS_MS,
  );
  const latest = useRequests('buyer', null).data ?? [];
  return latest.filter(
    ({status, updatedAt}) => updatedAt > seenUpTo && ANSWERS.includes(status),
  ).length;
}

export const useWaitingRequests = () =>
  useRequestCounts('supplier')?.pending ?? 0;
