import type {ActionName} from '../models/actions';
import {accountsArea} from './accounts/area';
import type {Area, DocumentChange, WATCHED_DOCUMENTS} from './core/area';
import {finishAll} from './core/finishAll';
import type {Server} from './core/server';
import {listingsArea} from './listings/area';
import {mapArea} from './map/area';
import {messagesArea} from './messages/area';
import {plansArea} from './plans/area';
import {priceHistoryArea} from './priceHistory/area';
import {priceListsArea} from './priceLists/area';
import {privacyArea} from './privacy/area';
import {productsArea} from './products/area';
import {ratesArea} from './rates/area';
import {requestsArea} from './requests/area';
import {statisticsArea} from './statistics/area';
import {suppliersArea} from './suppliers/area';

const areas: Area[] = [
  accountsArea,
  listingsArea,
  mapArea,
  messagesArea,
  plansArea,
  priceHistoryArea,
  priceListsArea,
  privacyArea,
  productsArea,
  ratesArea,
  requestsArea,
  statisticsArea,
  suppliersArea,
];

export const actions: Area<ActionName>['actions'] = {
  ...accountsArea.actions,
  ...messagesArea.actions,
  ...plansArea.actions,
  ...priceListsArea.actions,
  ...privacyArea.actions,
  ...productsArea.actions,
  ...requestsArea.actions,
  ...statisticsArea.actions,
  ...suppliersArea.actions,
};

export const schedules = areas.flatMap(area =>
  Object.entries(area.schedules ?? {}),
);

/** One area's failure neither stops the others nor escapes a retry. */
export async function runTriggers(
  server: Server,
  name: keyof typeof WATCHED_DOCUMENTS,
  change: DocumentChange,
) {
  await finishAll(areas.map(area => area.triggers?.[name]?.(server, change)));
}

export async function rebuildProjections(server: Server) {
  for (const area of areas) {
    await area.rebuild?.(server);
  }
}
