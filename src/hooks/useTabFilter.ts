import {useRoute, type Route} from '@react-navigation/native';
import {useState} from 'react';

/** A tab's chosen chip, which a link from another screen can also choose. */
export function useTabFilter<Filter>(initial: Filter, onLink?: () => void) {
  const {params} = useRoute<Route<string, {filter: Filter} | undefined>>();
  const [filter, setFilter] = useState(initial);
  const [followed, setFollowed] = useState<typeof params>();
  if (params && params !== followed) {
    setFollowed(params);
    setFilter(params.filter);
    onLink?.();
  }
  return [filter, setFilter] as const;
}
