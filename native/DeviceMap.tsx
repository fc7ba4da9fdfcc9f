import {lazy, Suspense} from 'react';
import type {MapSurfaceProps} from '../src/ports/map';

const PlatformMap = lazy(async () => ({
  default: (await import('./PlatformMap')).PlatformMap,
}));

/** The entry hands this in at start, and the map's library loads on first use. */
export const DeviceMap = (props: MapSurfaceProps) => (
  <Suspense>
    <PlatformMap {...props} />
  </Suspense>
);
