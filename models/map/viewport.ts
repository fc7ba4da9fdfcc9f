import type {Point} from '../geo/point';

/** What a map shows. Sizes are in the screen's points. */
export interface Viewport {
  center: Point;
  kmPerPoint: number;
  width: number;
  height: number;
}
