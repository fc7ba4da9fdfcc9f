import {useTranslation} from 'react-i18next';
import {changedLines, type RequestDraft} from '../../models/requests/draft';
import type {OrderRequest} from '../../models/requests/request';
import {useOverlays} from '../components/overlays/overlayContext';
import {useFormat} from '../context/localeContext';
import {useSendOrderMutation} from '../features/requests/requestsApi';

interface Envelope {
  /** The same on a retry, so that it makes one request. */
  id: string;
  note: string;
  listItemIds?: string[];
}

/**
 * Sends a draft. If the server's prices are not those in it, the buyer is
 * asked first, and a no resolves to null.
 */
export function useSendRequest() {
  const {t} = useTranslation();
  const format = useFormat();
  const {ask} = useOverlays();
  const [sendOrder] = useSendOrderMutation();

  const totalOf = (draft: RequestDraft) =>
    format.bothPrices(draft, draft.totalOriginal, draft.totalLocal);

  function changesBetween(seen: RequestDraft, current: RequestDraft) {
    const lines = changedLines(seen, current).map(line => {
      const before =
        seen.lines.find(each => each.productId === line.productId) ?? line;
      return `${line.name}: ${format.linePrice(seen, before)} → ${format.linePrice(current, line)}`;
    });
    return [
      ...lines,
      `${t('requests.total')}: ${totalOf(seen)} → ${totalOf(current)}`,
    ].join('\n\n');
  }

  return async function send(
    draft: RequestDraft,
    envelope: Envelope,
  ): Promise<OrderRequest | null> {
    const {supplierId, currency, localCurrency, lines} = draft;
    const {sent, request} = await sendOrder({
      ...envelope,
      supplierId,
      currency,
      localCurrency,
      lines,
    }).unwrap();
    if (sent) {
      return request;
    }
    const confirmed = await ask({
      title: t('requests.changed.title'),
      body: changesBetween(draft, request),
      confirm: t('requests.changed.confirm'),
      cancel: t('requests.changed.cancel'),
    });
    return confirmed ? send(request, envelope) : null;
  };
}
