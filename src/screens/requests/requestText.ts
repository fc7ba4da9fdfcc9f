import type {TFunction} from 'i18next';
import {lineTotal} from '../../../models/money/decimal';
import {buyersPrice} from '../../../models/requests/draft';
import {
  requestNumber,
  type OrderRequest,
} from '../../../models/requests/request';
import type {Formatter} from '../../i18n/formatter';

/** A request as plain text, for a chat or a note. */
export function requestText(
  request: OrderRequest,
  t: TFunction,
  format: Formatter,
) {
  const named = (name: string) => name || t('requests.deletedParty');
  const lines = request.lines.map(line => {
    const {price, currency} = buyersPrice(request, line);
    return `• ${format.number(line.quantity)} × ${format.withPack(line)}: ${format.money(lineTotal(price, line.quantity), currency)}`;
  });
  return [
    `${t('requests.detail', {number: requestNumber(request.id)})} · ${t(`requests.status.${request.status}`)}`,
    `${named(request.buyerName)} → ${named(request.supplierName)}`,
    format.dateTime(request.createdAt),
    '',
    ...lines,
    '',
    `${t('requests.total')}: ${format.bothPrices(request, request.totalOriginal, request.totalLocal)}`,
    ...(request.note ? [`${t('requests.note')}: ${request.note}`] : []),
  ].join('\n');
}
