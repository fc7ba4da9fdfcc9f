import type {MediaStore} from '../../models/products/mediaStore';
import type {BillingService} from '../ports/billing';
import type {DayPicker} from '../ports/dates';
import type {FileExchange} from '../ports/files';
import type {LocationSource} from '../ports/location';
import type {MapSurface} from '../ports/map';
import type {PhotoSource} from '../ports/photos';
import type {SystemActions} from '../ports/system';
import type {Backend} from './backend.service';

/** What an entry point hands to the app. Without a part, its screens say so. */
export interface AppServices {
  backend: Backend;
  billing: BillingService | null;
  media: MediaStore | null;
  MapSurface: MapSurface | null;
  DayPicker: DayPicker;
  location: LocationSource;
  photos: PhotoSource;
  files: FileExchange;
  system: SystemActions;
  links: {terms: string | null; privacy: string | null};
}
