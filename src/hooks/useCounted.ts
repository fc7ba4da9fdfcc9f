import {useFormat} from '../context/localeContext';

/** For a plural message: `count` picks its form, and `number` has the user's separators. */
export function useCounted() {
  const format = useFormat();
  return (count: number) => ({count, number: format.number(count)});
}
