import {number} from 'yup';

export interface Point {
  lat: number;
  lng: number;
}

export interface Circle {
  center: Point;
  radiusKm: number;
}

export const EARTH_RADIUS_KM = 6371;

export const pointFields = {
  lat: number().min(-90).max(90).required(),
  lng: number().min(-180).max(180).required(),
};

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

export const KM_PER_DEGREE = toRadians(EARTH_RADIUS_KM);

export const kmPerDegreeEast = (lat: number) =>
  KM_PER_DEGREE * Math.cos(toRadians(lat));

/** The same meridian, from −180 up to 180. */
export const wrapLng = (lng: number) => lng - 360 * Math.floor(lng / 360 + 0.5);

/** Without whatever else a place or a supplier carries. */
export const pointOf = ({lat, lng}: Point): Point => ({lat, lng});

/** Takes the ground to be flat, which it is on the scale of a city. */
export const moved = (from: Point, eastKm: number, northKm: number): Point => ({
  lat: Math.max(-90, Math.min(90, from.lat + northKm / KM_PER_DEGREE)),
  lng: wrapLng(from.lng + eastKm / kmPerDegreeEast(from.lat)),
});

/** Along the earth's surface, by the haversine formula. */
export function distanceKm(from: Point, to: Point) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
