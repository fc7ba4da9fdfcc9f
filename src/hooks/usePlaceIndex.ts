import {useEffect, useState} from 'react';
import type {PlaceIndex} from '../../models/geo/placeIndex';
import {loadPlaces} from '../services/places.service';

/** A country's places, for work that can't wait on a query. Undefined while they load. */
export function usePlaceIndex(country: string) {
  const [loaded, setLoaded] = useState<{country: string; index: PlaceIndex}>();
  useEffect(() => {
    let isWanted = true;
    loadPlaces(country).then(
      index => isWanted && setLoaded({country, index}),
      // Without the table, a pin still places a business.
      () => {},
    );
    return () => {
      isWanted = false;
    };
  }, [country]);
  return loaded?.country === country ? loaded.index : undefined;
}
