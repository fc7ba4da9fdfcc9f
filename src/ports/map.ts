import type {ComponentType} from 'react';
import type {Point} from '../../models/geo/point';

export interface MapSurfaceProps {
  center: Point;
}

export type MapSurface = ComponentType<MapSurfaceProps>;
