import type {Place} from '../../models/accounts/user';
import {
  indexPlaces,
  regionLabel,
  type PlaceIndex,
} from '../../models/geo/placeIndex';
import {countryName, LANGUAGES} from '../../models/regions/regions';
import {placeLoaders} from '../assets/places/loaders';

let loaded: {country: string; index: PlaceIndex} | undefined;

/** The bundled table holds one country in memory at a time. */
export async function loadPlaces(country: string): Promise<PlaceIndex> {
  if (loaded?.country !== country) {
    const regions = (await placeLoaders[country]?.())?.default ?? {};
    const places = Object.entries(regions).flatMap(([region, rows]) =>
      rows.map(([name, lat, lng]): Place => ({
        name,
        region: regionLabel(region),
        lat,
        lng,
      })),
    );
    loaded = {
      country,
      index: indexPlaces(
        places,
        LANGUAGES.map(language => countryName(country, language)),
      ),
    };
  }
  return loaded.index;
}
