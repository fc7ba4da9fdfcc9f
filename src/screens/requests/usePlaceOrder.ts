import {useTranslation} from 'react-i18next';
import type {RequestDraft} from '../../../models/requests/draft';
import {useOverlays} from '../../components/overlays/overlayContext';
import {NOT_SAVED} from '../../hooks/useForm';
import {useRetryId} from '../../hooks/useRetryId';
import {useSendRequest} from '../../hooks/useSendRequest';

/** A form's `save` that sends its drafts once, however often it is retried. */
export function usePlaceOrder(name: string, onSent: () => void) {
  const {t} = useTranslation();
  const {toast} = useOverlays();
  const send = useSendRequest();
  const retryId = useRetryId(name);

  return async (drafts: RequestDraft[], note: string) => {
    for (const draft of drafts) {
      const id = retryId.idFor(
        draft.lines.map(line => [line.productId, line.quantity]),
      );
      if (!(await send(draft, {id, note}))) {
        return NOT_SAVED;
      }
      toast({text: t('requests.sent', {name: draft.supplierName})});
    }
    retryId.settle();
    onSent();
  };
}
