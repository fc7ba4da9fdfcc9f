import {browserLocalPersistence} from 'firebase/auth';
import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import type {AppServices} from '../../src/services/appServices';
import {localBilling} from '../billing/localBilling';
import {emulatedBackend} from '../stack/emulatedBackend';
import type {StackSettings} from '../stack/settings';
import {BillingControls} from './BillingControls';
import {BrowserDayPicker} from './BrowserDayPicker';
import {browserFiles} from './browserFiles';
import {browserLocation} from './browserLocation';
import {browserPhotos} from './browserPhotos';
import {browserSystem} from './browserSystem';
import {PreviewMap} from './PreviewMap';
import {servedMedia} from './servedMedia';

declare const __STACK__: StackSettings;

const services: AppServices = {
  backend: emulatedBackend(__STACK__, browserLocalPersistence),
  billing: localBilling,
  media: servedMedia(window.location.origin),
  MapSurface: PreviewMap,
  DayPicker: BrowserDayPicker,
  location: browserLocation,
  photos: browserPhotos,
  files: browserFiles,
  system: browserSystem,
  links: {
    terms: 'https://caserito.example/terms',
    privacy: 'https://caserito.example/privacy',
  },
};

const rootAt = (id: string) =>
  createRoot(document.getElementById(id) as HTMLElement);

rootAt('phone').render(<App services={services} />);
rootAt('controls').render(<BillingControls />);

// A phone has every screen in its bundle. Here the lazy ones are fetched ahead,
// so that they too open with no network.
Object.values(
  import.meta.glob(['../../src/**/*.screen.tsx', '../../src/**/*Chart.tsx']),
).forEach(load => load());
