import {TRANSITIONS} from '../../models/requests/transitions';
import {useAppSelector} from '../store';
import {useRequestCounts, useRequests} from './useRequests';

const ANSWERS: string[] = Object.values(TRANSITIONS)
  .filter(({by}) => by === 'supplier')
  .map(({to}) => to);

/** Suppliers' answers that the buyer hasn't seen yet. */
export function useUnseenAnswers() {
  const seenUpTo = useAppSelector(state => state.requests.seenUpTo);
  const latest = useRequests('buyer', null).data ?? [];
  return latest.filter(
    ({status, updatedAt}) => updatedAt > seenUpTo && ANSWERS.includes(status),
  ).length;
}

export const useWaitingRequests = () =>
  useRequestCounts('supplier')?.pending ?? 0;
