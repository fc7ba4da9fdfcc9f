import {catalogOf} from '../../functions/products/catalogLock';
import {previewOf} from './priceLists';
import {act} from './servers';

/** In the order in which the Catalog screen shows it. */
export const storedCatalog = async (server, {id}) =>
  (await catalogOf(server, id).orderBy('createdAt', 'desc').get()).docs.map(
    each => each.data(),
  );

/** Previews a file against the stored catalog, and imports it. */
export async function importFile(server, supplier, file) {
  const preview = await previewOf(file, {
    catalog: await storedCatalog(server, supplier),
  });
  return {
    ...preview,
    outcome: await act(server, supplier, 'importProducts', preview.input),
  };
}
