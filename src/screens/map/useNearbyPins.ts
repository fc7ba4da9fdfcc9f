import {useEffect, useMemo} from 'react';
import {cellsWithin} from '../../../models/geo/cells';
import type {Circle} from '../../../models/geo/point';
import {
  nearestTilesFirst,
  pinsWithin,
  type NearbyPin,
} from '../../../models/map/tiles';
import {SECOND} from '../../../models/time';
import type {Loadable} from '../../components/Loaded';
import {TILES_FRESH_SECONDS, useTilesQuery} from '../../features/map/mapApi';
import {tilesSeen} from '../../features/map/mapSlice';
import {useLoadable} from '../../hooks/useLoadable';
import {useOnReturn} from '../../hooks/useOnReturn';
import {useAppDispatch, useAppSelector} from '../../store';

/** Diamond first, then the nearest. Stored tiles stand in until the server answers. */
export function useNearbyPins(circle: Circle): Loadable<NearbyPin[]> {
  const dispatch = useAppDispatch();
  const cells = useMemo(
    () => cellsWithin(circle.center, circle.radiusKm),
    [circle],
  );
  const query = useTilesQuery(cells, {
    refetchOnMountOrArgChange: TILES_FRESH_SECONDS,
  });
  const {data: fresh, ...progress} = useLoadable(query);
  const stored = useAppSelector(state => (fresh ? undefined : state.map.tiles));

  useEffect(() => {
    if (fresh) {
      dispatch(
        tilesSeen({cells, tiles: nearestTilesFirst(fresh, circle.center)}),
      );
    }
  }, [dispatch, cells, fresh, circle]);

  useOnReturn(() => {
    if (
      Date.now() - (query.fulfilledTimeStamp ?? 0) >
      TILES_FRESH_SECONDS * SECOND
    ) {
      progress.retry();
    }
  });

  const data = useMemo(() => {
    const kept = stored?.filter(({cell}) => cells.includes(cell));
    const tiles = kept?.length ? kept : fresh;
    return tiles && pinsWithin(tiles, circle);
  }, [fresh, stored, cells, circle]);

  return {...progress, data, isStored: !fresh && !!data};
}
