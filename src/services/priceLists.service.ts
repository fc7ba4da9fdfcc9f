import type {Import, Period, SheetWords} from '../../models/priceLists/schemas';
import {MINUTE, SECOND} from '../../models/time';
import {callAction} from './actions.service';
import type {Backend} from './backend.service';
import {patienceFor} from './products.service';

const SLOW_UPLOAD_BYTES_A_SECOND = 30_000;

export const readPriceList = (backend: Backend, base64: string) =>
  callAction(
    backend,
    'readPriceList',
    {base64},
    (30 + base64.length / SLOW_UPLOAD_BYTES_A_SECOND) * SECOND,
  );

/** One call, which the server finishes even if the phone loses its signal. */
export const importProducts = (backend: Backend, input: Import) =>
  callAction(
    backend,
    'importProducts',
    input,
    patienceFor(input.added.length + input.changes.length),
  );

/** A period stands for its requests. */
export type Exportable = 'template' | 'catalog' | Period;

export function exportFile(
  backend: Backend,
  what: Exportable,
  words: SheetWords,
) {
  switch (what) {
    case 'template':
      return callAction(backend, 'exportTemplate', {words});
    case 'catalog':
      return callAction(backend, 'exportCatalog', {words}, MINUTE);
    default:
      return callAction(
        backend,
        'exportRequests',
        {words, period: what},
        MINUTE,
      );
  }
}
