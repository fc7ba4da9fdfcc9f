import {useCallback} from 'react';
import {useOverlays} from '../components/overlays/overlayContext';
import {useFormat} from '../context/localeContext';
import {reasonOf} from '../services/failure.service';

/** Runs an action that has no form. A toast tells of failure, or says `done`. */
export function useAttempt() {
  const {toast} = useOverlays();
  const format = useFormat();
  return useCallback(
    async (work: Promise<unknown>, done?: string) => {
      try {
        await work;
        if (done) {
          toast({text: done});
        }
        return true;
      } catch (error) {
        toast({text: format.reason(reasonOf(error)), tone: 'danger'});
        return false;
      }
    },
    [toast, format],
  );
}
