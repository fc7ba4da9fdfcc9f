import {readTiles} from '../../services/map.service';
import {api} from '../api';
import {fromService} from '../endpoints';

/** Businesses seldom move, and a pin's sheet reads its supplier live. */
export const TILES_FRESH_SECONDS = 120;

export const {useTilesQuery} = api.injectEndpoints({
  endpoints: build => ({
    tiles: build.query({
      ...fromService(({backend}, cells: string[]) => readTiles(backend, cells)),
      keepUnusedDataFor: TILES_FRESH_SECONDS,
    }),
  }),
});
