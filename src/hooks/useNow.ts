import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {MINUTE} from '../../models/time';

/** The time, renewed on each minute, so a promotion ends on screen as it ends. */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const renew = () => setNow(Date.now());
    const timer = setTimeout(renew, MINUTE - (Date.now() % MINUTE));
    const foreground = AppState.addEventListener('change', renew);
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [now]);
  return now;
}
