import {once} from 'node:events';
import {rm} from 'node:fs/promises';
import {createServer} from 'node:http';
import {servedMedia} from '../../dev/preview/servedMedia';
import {standInRoutes} from '../../dev/preview/server/standInRoutes';
import {LOOPBACK} from '../../dev/stack/settings';
import {testStack} from '../emulator/settings';
import {describeMediaStore} from './mediaStore';

const folder = 'tmp/served-media';
const routes = new Map();
standInRoutes({...testStack, folder}).configureServer({
  middlewares: {use: (path, handle) => routes.set(path, handle)},
});

const server = createServer((request, response) => {
  request.url = request.url.replace('/media', '');
  routes.get('/media')(request, response);
});

afterAll(async () => {
  server.close();
  await rm(folder, {recursive: true, force: true});
});

describeMediaStore("The preview's photo server", async () => {
  await once(server.listen(0, LOOPBACK), 'listening');
  return {
    store: servedMedia(`http://${LOOPBACK}:${server.address().port}`),
    uriOf: bytes => URL.createObjectURL(new Blob([bytes])),
  };
});
