import {query, where} from 'firebase/firestore';
import {chunked} from '../../models/collections';
import type {Tile} from '../../models/map/tiles';
import type {Backend} from './backend.service';
import {collectionOf, MAX_IN_VALUES, readAll} from './documents.service';

/** By query and not by id, so that thirty empty cells cost one read. */
export async function readTiles(backend: Backend, cells: string[]) {
  const tiles = collectionOf<Tile>(backend, 'tiles');
  const answers = await Promise.all(
    chunked(cells, MAX_IN_VALUES).map(some =>
      readAll(query(tiles, where('cell', 'in', some))),
    ),
  );
  return answers.flat();
}
