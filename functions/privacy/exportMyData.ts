import {LIST_COLLECTIONS, listsOfDocuments} from '../../models/lists/documents';
import {utcDayOf} from '../../models/time';
import type {Caller} from '../core/area';
import {collectionOf, suppliers, users} from '../core/collections';
import type {Server} from '../core/server';

/** A larger file is zipped, to stay within what a callable can return. */
const MAX_PLAIN_BYTES = 5 * 1024 * 1024;

const withReadableTimes = (key: string, value: unknown) =>
  key.endsWith('At') && typeof value === 'number' ? new Date(value) : value;

async function gather(server: Server, id: string) {
  const beneath = async (name: string) =>
    (await server.db.collection(`users/${id}/${name}`).get()).docs;
  async function naming(collection: string, ...fields: string[]) {
    const found = await Promise.all(
      fields.map(field =>
        collectionOf<object>(server, collection).where(field, '==', id).get(),
      ),
    );
    return found.flatMap(({docs}) => docs.map(each => each.data()));
  }
  return {
    profile: (await users(server).doc(id).get()).data(),
    lists: listsOfDocuments(
      (await Promise.all(LIST_COLLECTIONS.map(beneath))).flat(),
    ),
    favourites: (await beneath('favourites')).map(mark => mark.id),
    blocked: (await beneath('blocks')).map(mark => mark.id),
    requests: await naming('requests', 'buyerId', 'supplierId'),
    messages: await naming('messages', 'buyerId', 'supplierId'),
    reports: await naming('reports', 'reporterId'),
    business: (await suppliers(server).doc(id).get()).data() ?? null,
    products: await naming('products', 'supplierId'),
    promotions: await naming('promotions', 'supplierId'),
    subscriptions: await naming('subscriptions', 'supplierId'),
  };
}

export async function exportMyData(server: Server, {id}: Caller) {
  const name = `caserito-${utcDayOf(server.now())}.json`;
  const json = Buffer.from(
    JSON.stringify(await gather(server, id), withReadableTimes, 2),
  );
  if (json.length <= MAX_PLAIN_BYTES) {
    return {
      name,
      mimeType: 'application/json',
      base64: json.toString('base64'),
    };
  }
  const {zipSync} = await import('fflate');
  return {
    name: `${name}.zip`,
    mimeType: 'application/zip',
    base64: Buffer.from(zipSync({[name]: json})).toString('base64'),
  };
}
