import {useTranslation} from 'react-i18next';
import type {RequestDraft} from '../../../models/requests/draft';
import {isOpen} from '../../../models/requests/transitions';
import {useOverlays} from '../../components/overlays/overlayContext';
import {NOT_SAVED} from '../../hooks/useForm';
import {useRetryId} from '../../hooks/useRetryId';
import {useSendRequest} from '../../hooks/useSendRequest';

const linesOf = (
  {lines}: RequestDraft,
  by: 'productId' | 'name' = 'productId',
) => lines.map(line => `${line.quantity} × ${line[by]}`).join('\n');

/** A form's `save` that sends its drafts once, however often it is retried. */
export function usePlaceOrder(name: string, onSent: () => void) {
  const {t} = useTranslation();
  const {ask, toast} = useOverlays();
  const send = useSendRequest();
  const retryId = useRetryId(name);

  /** The id may find an earlier try that went through, though its reply was lost. */
  async function sendOnce(
    draft: RequestDraft,
    note: string,
    attempt = 0,
  ): Promise<boolean> {
    const id = retryId.idFor([draft.currency, attempt]);
    const request = await send(draft, {id, note});
    if (!request) {
      return false;
    }
    if (!isOpen(request.status)) {
      return sendOnce(draft, note, attempt + 1);
    }
    if (request.note === note && linesOf(request) === linesOf(draft)) {
      toast({text: t('requests.sent', {name: draft.supplierName})});
      return true;
    }
    const wantsBoth = await ask({
      title: t('requests.earlier.title'),
      body: `${t('requests.earlier.body')}\n\n${linesOf(request, 'name')}`,
      confirm: t('requests.earlier.sendToo'),
      cancel: t('requests.earlier.keep'),
    });
    return !wantsBoth || sendOnce(draft, note, attempt + 1);
  }

  return async (drafts: RequestDraft[], note: string) => {
    for (const draft of drafts) {
      if (!(await sendOnce(draft, note))) {
        return NOT_SAVED;
      }
    }
    retryId.settle();
    onSent();
  };
}
