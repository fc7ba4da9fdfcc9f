import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useOverlays} from '../../components/overlays/overlayContext';
import {useAttempt} from '../../hooks/useAttempt';

/** Makes an edit. With `done`, a toast says so and offers to undo it. */
export function useUndoable() {
  const {t} = useTranslation();
  const {toast} = useOverlays();
  const attempt = useAttempt();
  return useCallback(
    (edit: () => () => void, done?: string) => {
      async function run() {
        const undo = edit();
        if (done) {
          toast({text: done, action: {label: t('common.undo'), onPress: undo}});
        }
      }
      attempt(run());
    },
    [t, toast, attempt],
  );
}
