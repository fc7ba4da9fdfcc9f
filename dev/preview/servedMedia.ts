import {v4 as uuid} from 'uuid';
import type {MediaStore} from '../../models/products/mediaStore';

/** Keeps photos on the preview's server, so that two browsers see the same. */
export function servedMedia(origin: string): MediaStore {
  const urlFor = (key: string) => `${origin}/media/${key}`;

  async function send(key: string, request: RequestInit) {
    const {ok, status} = await fetch(urlFor(key), request);
    if (!ok) {
      throw new Error(`The photo server answered ${status}`);
    }
  }

  return {
    urlFor,
    remove: key => send(key, {method: 'DELETE'}),
    async put({uri, ownerId}) {
      const key = `${ownerId}/${uuid()}.jpg`;
      await send(key, {method: 'PUT', body: await (await fetch(uri)).blob()});
      return key;
    },
  };
}
