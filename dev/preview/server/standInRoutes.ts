import type {IncomingMessage, ServerResponse} from 'node:http';
import {buffer} from 'node:stream/consumers';
import type {Connect, Plugin} from 'vite';
import {MAX_PHOTO_BYTES} from '../../../models/products/mediaStore';
import {mediaFolder} from '../../functions/mediaFolder';
import {sampleRateFeed} from '../../market/rateFeed';
import {localPlacesOf} from '../../stack/emulatedServer';
import type {StackSettings} from '../../stack/settings';

/** The photo store and the rate feed that stand in for a publisher's. */
export function standInRoutes(stack: StackSettings): Plugin {
  const media = mediaFolder(localPlacesOf(stack).MEDIA_FOLDER);

  async function servePhoto(
    request: IncomingMessage,
    response: ServerResponse,
  ) {
    const key = (request.url ?? '').slice(1);
    if (request.method === 'DELETE') {
      await media.remove(key);
    } else if (request.method !== 'PUT') {
      const bytes = await media.read(key);
      response.setHeader(
        'content-type',
        key.endsWith('.png') ? 'image/png' : 'image/jpeg',
      );
      response.setHeader('cache-control', 'max-age=31536000, immutable');
      response.write(bytes);
    } else if (Number(request.headers['content-length']) <= MAX_PHOTO_BYTES) {
      await media.write(key, await buffer(request));
    } else {
      response.statusCode = 413;
    }
  }

  function addRoutes({middlewares}: {middlewares: Connect.Server}) {
    middlewares.use('/rates.json', (_, response) =>
      response.end(JSON.stringify(sampleRateFeed(Date.now()))),
    );
    middlewares.use('/media', (request, response) =>
      servePhoto(request, response)
        .catch(() => (response.statusCode = 404))
        .finally(() => response.end()),
    );
  }

  return {
    name: 'stand-in-routes',
    configureServer: addRoutes,
    configurePreviewServer: addRoutes,
  };
}
