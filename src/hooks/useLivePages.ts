import {useState} from 'react';
import {useLoadable, type QueryResult} from './useLoadable';

export const LIVE_PAGE = 20;

/**
 * A live list that grows as it is scrolled. It doubles, since each growth
 * reads it from the top. `key` names the list, on the device too.
 */
export function useLivePages<Item>(
  key: string,
  useQueryOf: (count: number) => QueryResult<Item[]> & {data?: Item[]},
) {
  const [grown, setGrown] = useState({key, count: LIVE_PAGE});
  if (grown.key !== key) {
    setGrown({key, count: LIVE_PAGE});
  }
  const count = grown.key === key ? grown.count : LIVE_PAGE;
  const query = useQueryOf(count);
  const isFirst = count === LIVE_PAGE;
  const pages = useLoadable(
    isFirst ? query : {...query, currentData: query.data},
    isFirst ? key : undefined,
  );
  return {
    ...pages,
    showMore() {
      if (query.currentData?.length === count) {
        setGrown({key, count: count * 2});
      }
    },
  };
}
