import lookUpTimeZone from '@photostructure/tz-lookup';
import type {Point} from '../../models/geo/point';
import {suppliers} from '../core/collections';
import type {Server} from '../core/server';

export const timeZoneAt = ({lat, lng}: Point) => lookUpTimeZone(lat, lng);

export const syncTimeZone = (server: Server, supplierId: string) =>
  server.db.runTransaction(async transaction => {
    const reference = suppliers(server).doc(supplierId);
    const supplier = (await transaction.get(reference)).data();
    if (supplier && supplier.timeZone !== timeZoneAt(supplier)) {
      transaction.update(reference, {timeZone: timeZoneAt(supplier)});
    }
  });
