import type {Point} from '../../models/geo/point';
import {useAccount} from '../context/accountContext';
import {useAppSelector} from '../store';

interface Origin {
  point: Point;
  /** Null when the point is the device's own position. */
  placeName: string | null;
}

/** Where "nearby" is measured from: an address, the device, or the profile's city. */
export function useOrigin(): Origin {
  const {city} = useAccount();
  const {chosen, device} = useAppSelector(state => state.position);
  if (device && !chosen) {
    return {point: device, placeName: null};
  }
  const place = chosen ?? city;
  return {point: place, placeName: place.name};
}
