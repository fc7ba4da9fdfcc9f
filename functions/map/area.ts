import {touches, type Area} from '../core/area';
import {syncAllPins, syncPin} from './syncTiles';

const SHOWN_ON_PIN = ['name', 'category', 'lat', 'lng', 'plan', 'published'];

export const mapArea: Area = {
  actions: {},
  triggers: {
    supplierWritten: async (server, change) =>
      touches(change, SHOWN_ON_PIN) && syncPin(server, change.id),
  },
  rebuild: syncAllPins,
};
