import {TZDate, tzOffset} from '@date-fns/tz';
import {lineTotal} from '../../models/money/decimal';
import {
  MAX_EXPORTED_REQUESTS,
  MAX_EXPORTED_ROWS,
} from '../../models/priceLists/limits';
import type {Period, SheetWords} from '../../models/priceLists/schemas';
import {Refusal} from '../../models/refusal';
import {
  requestNumber,
  type OrderLine,
  type OrderRequest,
} from '../../models/requests/request';
import {MINUTE, type Instant} from '../../models/time';
import type {Caller} from '../core/area';
import {requests, suppliers} from '../core/collections';
import type {Server} from '../core/server';
import {money, sheetOf, text, workbookOf, type SheetColumn} from './workbook';

/** Whole days in the supplier's time zone; the end is not included. */
function boundsOf(period: Period, now: Instant, timeZone: string) {
  const today = new TZDate(now, timeZone);
  const midnight = (monthsAgo: number, day: number) =>
    new Date(
      +new TZDate(
        today.getFullYear(),
        today.getMonth() - monthsAgo,
        day,
        timeZone,
      ),
    );
  const tomorrow = today.getDate() + 1;
  const start = {
    week: midnight(0, tomorrow - 7),
    thisMonth: midnight(0, 1),
    lastMonth: midnight(1, 1),
    quarter: midnight(0, tomorrow - 90),
    year: midnight(12, tomorrow),
  }[period];
  return {start, end: midnight(0, period === 'lastMonth' ? 1 : tomorrow)};
}

/** A spreadsheet's dates have no zone, so they are given as the wall clock's. */
const wallClock = (instant: Instant, timeZone: string) => ({
  type: Date,
  value: new Date(instant + tzOffset(timeZone, new Date(instant)) * MINUTE),
  format: 'yyyy-mm-dd hh:mm',
});

function sheetsOf(
  found: OrderRequest[],
  {labels, statuses, units}: SheetWords,
  timeZone: string,
) {
  const heading: SheetColumn<OrderRequest>[] = [
    [labels.request, 12, ({id}) => text(requestNumber(id))],
    [labels.date, 18, ({createdAt}) => wallClock(createdAt, timeZone)],
    [labels.buyer, 30, ({buyerName}) => text(buyerName || labels.deletedBuyer)],
    [labels.status, 14, ({status}) => text(statuses[status])],
  ];
  const totals: SheetColumn<OrderRequest>[] = [
    [labels.total, 16, ({totalOriginal}) => money(totalOriginal)],
    [labels.currency, 10, ({currency}) => text(currency)],
    [labels.localTotal, 22, ({totalSupplier}) => money(totalSupplier)],
    [labels.localCurrency, 16, ({supplierCurrency}) => text(supplierCurrency)],
  ];
  const lines = found.flatMap(request =>
    request.lines.map(line => ({
      ...request,
      ...line,
      totalOriginal: lineTotal(line.unitPrice, line.quantity),
      totalSupplier:
        line.unitPriceSupplier &&
        lineTotal(line.unitPriceSupplier, line.quantity),
    })),
  );
  return [
    sheetOf<OrderRequest>(
      labels.requests,
      [
        ...heading,
        ...totals,
        [labels.note, 40, ({note}) => text(note)],
        [labels.reason, 40, ({reason}) => text(reason ?? '')],
      ],
      found,
    ),
    sheetOf<OrderRequest & OrderLine>(
      labels.products,
      [
        ...heading,
        [labels.name, 44, ({name}) => text(name)],
        [labels.packSize, 14, ({pack}) => pack && Number(pack.size)],
        [labels.unit, 10, ({pack}) => pack && text(units[pack.unit])],
        [labels.quantity, 10, ({quantity}) => quantity],
        [labels.discount, 20, ({discountPct}) => discountPct || null],
        [labels.price, 14, ({unitPrice}) => money(unitPrice)],
        ...totals,
      ],
      lines,
    ),
  ];
}

export async function exportRequests(
  server: Server,
  caller: Caller,
  {period, words}: {period: Period; words: SheetWords},
) {
  const timeZone = (await suppliers(server).doc(caller.id).get()).data()
    ?.timeZone;
  if (!timeZone) {
    throw new Refusal('common.refusals.needsBusiness');
  }
  const {start, end} = boundsOf(period, server.now(), timeZone);
  const inPeriod = requests(server)
    .where('supplierId', '==', caller.id)
    .where('createdAt', '>=', start)
    .where('createdAt', '<', end)
    .orderBy('createdAt');
  const tooMany = new Refusal('priceLists.refusals.tooManyRequests', {
    requests: MAX_EXPORTED_REQUESTS,
    lines: MAX_EXPORTED_ROWS,
  });
  if ((await inPeriod.count().get()).data().count > MAX_EXPORTED_REQUESTS) {
    throw tooMany;
  }
  const found = (await inPeriod.get()).docs.map(each => each.data());
  if (found.length === 0) {
    throw new Refusal('priceLists.refusals.noRequests');
  }
  if (
    found.reduce((sum, {lines}) => sum + lines.length, 0) > MAX_EXPORTED_ROWS
  ) {
    throw tooMany;
  }
  return workbookOf(...sheetsOf(found, words, timeZone));
}
