import type {ComponentType, ReactNode} from 'react';
import type {Circle, Point} from '../../models/geo/point';
import type {Viewport} from '../../models/map/viewport';

export interface MapMarker {
  /** A phone draws `view` once, so the id changes whenever the look does. */
  id: string;
  point: Point;
  /** For screen readers. */
  label: string;
  /** Centred on the point. */
  view: ReactNode;
  /** Higher lies on top. */
  layer: number;
  onPress?(): void;
}

export interface MapSurfaceProps {
  /** The map moves to fit it each time that it is another object. */
  frame: Circle;
  /** Drawn on the ground. */
  ring?: Circle;
  markers?: MapMarker[];
  /** Called once the map is laid out, and after each move. */
  onViewChange(viewport: Viewport): void;
}

/** Fills its parent, with north at the top. */
export type MapSurface = ComponentType<MapSurfaceProps>;
