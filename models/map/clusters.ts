import Supercluster from 'supercluster';
import {kmPerDegreeEast, type Circle, type Point} from '../geo/point';
import {diamondThenNearest, type NearbyPin} from './tiles';
import {frameOf, spanOf, type Viewport} from './viewport';

/** The world's width in points at zoom 0. It doubles with each level. */
const WORLD_POINTS = 256;
const POINTS_APART = 46;
/** Pins that are still together here are within about 30 m. */
const CLOSEST_ZOOM = 18;
/** Of a level, since a phone's map fits a frame only roughly. */
const LEEWAY = 0.15;
/** Of the view's span, on each side of its centre, so a short drag finds markers. */
const REACH = 0.75;

export interface CloseUp {
  frame: Circle;
  /** Those who share one spot, which no zoom would part. */
  crowd?: NearbyPin[];
}

export interface Cluster extends Point {
  id: string;
  count: number;
  /** Whether any of its suppliers is. */
  diamond: boolean;
  open(): CloseUp;
}

const zoomOf = ({center, kmPerPoint}: Viewport) =>
  Math.log2((360 * kmPerDegreeEast(center.lat)) / (kmPerPoint * WORLD_POINTS));

/**
 * Indexes the pins once, and returns what gives the markers of any view.
 * Clusters change only at whole levels, so the levels are shifted until the
 * `opening` view is just past one and shows as many markers as fit.
 */
export function clusterPins(pins: NearbyPin[], opening: Viewport) {
  const shift = (zoomOf(opening) - LEEWAY) % 1;
  const levelOf = (view: Viewport) => zoomOf(view) - shift;
  const index = new Supercluster<NearbyPin, {diamond: boolean}>({
    extent: WORLD_POINTS * 2 ** shift,
    radius: POINTS_APART,
    maxZoom: CLOSEST_ZOOM,
    map: ({diamond}) => ({diamond}),
    reduce(cluster, {diamond}) {
      cluster.diamond ||= diamond;
    },
  }).load(
    pins.map(pin => ({
      type: 'Feature',
      properties: pin,
      geometry: {type: 'Point', coordinates: [pin.lng, pin.lat]},
    })),
  );

  function open(id: number, center: Point, view: Viewport): CloseUp {
    const apartAt = index.getClusterExpansionZoom(id);
    if (apartAt > CLOSEST_ZOOM) {
      const members = index
        .getLeaves(id, Infinity)
        .map(leaf => leaf.properties);
      return {frame: frameOf(view), crowd: members.sort(diamondThenNearest)};
    }
    const levels = apartAt + LEEWAY - levelOf(view);
    return {frame: {center, radiusKm: frameOf(view).radiusKm / 2 ** levels}};
  }

  return (view: Viewport): (NearbyPin | Cluster)[] => {
    const {center} = view;
    const span = spanOf(view);
    return index
      .getClusters(
        [
          center.lng - REACH * span.lng,
          center.lat - REACH * span.lat,
          center.lng + REACH * span.lng,
          center.lat + REACH * span.lat,
        ],
        Math.min(levelOf(view), CLOSEST_ZOOM),
      )
      .map(({properties, geometry}) => {
        if (!('cluster' in properties)) {
          return properties;
        }
        const {cluster_id: id, point_count: count, diamond} = properties;
        const [lng = 0, lat = 0] = geometry.coordinates;
        return {
          id: String(id),
          count,
          diamond,
          lat,
          lng,
          open: () => open(id, {lat, lng}, view),
        };
      });
  };
}
