import {
  KM_PER_DEGREE,
  kmPerDegreeEast,
  moved,
  wrapLng,
  type Point,
} from '../../../models/geo/point';
import type {Viewport} from '../../../models/map/viewport';

const KM_PER_POINT = {min: 0.0003, max: 5};
const MAX_LAT = 85;

/** Where a point falls, from the map's top left corner. */
export const project = (
  {center, kmPerPoint, width, height}: Viewport,
  {lat, lng}: Point,
) => ({
  x:
    width / 2 +
    (wrapLng(lng - center.lng) * kmPerDegreeEast(center.lat)) / kmPerPoint,
  y: height / 2 - ((lat - center.lat) * KM_PER_DEGREE) / kmPerPoint,
});

export function dragged(view: Viewport, right: number, down: number): Viewport {
  const center = moved(
    view.center,
    -right * view.kmPerPoint,
    down * view.kmPerPoint,
  );
  return Math.abs(center.lat) > MAX_LAT ? view : {...view, center};
}

export const zoomed = (view: Viewport, times: number): Viewport => ({
  ...view,
  kmPerPoint: Math.min(
    KM_PER_POINT.max,
    Math.max(KM_PER_POINT.min, view.kmPerPoint / times),
  ),
});

/** The longest round distance that takes at most 100 points. */
export function scaleKmOf({kmPerPoint}: Viewport) {
  const most = 100 * kmPerPoint;
  const power = 10 ** Math.floor(Math.log10(most));
  return power * ([5, 2].find(step => step * power <= most) ?? 1);
}
