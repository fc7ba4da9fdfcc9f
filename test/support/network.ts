import {once} from 'node:events';
import {createServer, request as forward} from 'node:http';
import {buffer} from 'node:stream/consumers';
import {setTimeout as sleep} from 'node:timers/promises';
import {addressOf, LOOPBACK} from '../../dev/stack/settings';

/**
 * A proxy between one browser context and the emulators, for making faults.
 * The app's own files always pass, since a phone has them installed.
 *
 * Modes: `up`; `cut` refuses; `hang` stays silent; `loseReplies` lets each
 * request reach the server and drops what comes back.
 */
export async function faultyNetwork(stack) {
  const preview = `${LOOPBACK}:${stack.previewPort}`;
  const backend = ['auth', 'firestore', 'functions'].map(name =>
    addressOf(stack, name),
  );
  const open = new Set();
  const network = {mode: 'up', delayMs: 0, documents: 0};
  let awaited, singledOut;

  function set(mode) {
    network.mode = mode;
    awaited = singledOut = undefined;
    if (mode === 'up' || mode === 'cut') {
      open.forEach(response => response.destroy());
    }
  }

  function pass(request, body, response, mode) {
    const isPreflight = request.method === 'OPTIONS';
    const losesReply = mode() === 'loseReplies' && !isPreflight;
    const upstream = forward(
      request.url,
      {method: request.method, headers: request.headers, agent: false},
      reply => {
        if (losesReply) {
          // Half a reply, since Chromium repeats a request that got none at all.
          return reply
            .resume()
            .on('end', () => response.socket?.end('HTTP/1.1 502 Lost\r\n\r\n'));
        }
        response.writeHead(reply.statusCode, reply.headers);
        const passes = () => mode() === 'up' || isPreflight;
        reply.on('data', chunk => passes() && response.write(chunk));
        reply.on(
          'data',
          chunk =>
            (network.documents +=
              String(chunk).split('"documentChange"').length - 1),
        );
        reply.on('end', () => passes() && response.end());
      },
    );
    upstream.on('error', () => response.destroy());
    response.on('close', () => upstream.destroy());
    upstream.end(body);
  }

  const proxy = createServer(async (request, response) => {
    const {host} = new URL(request.url);
    const body = await buffer(request).catch(() => null);
    if (!body || ![preview, ...backend].includes(host)) {
      return response.destroy();
    }
    if (host === preview) {
      return pass(request, body, response, () => 'up');
    }

    const matches = fault =>
      request.method !== 'OPTIONS' && fault?.pattern.test(request.url + body);
    if (matches(awaited)) {
      awaited.onStart();
      set(awaited.mode);
    }
    const own = matches(singledOut) && singledOut.mode;
    const mode = () => own || network.mode;
    if (mode() === 'cut') {
      return response.destroy();
    }
    open.add(response);
    response.on('close', () => open.delete(response));
    await sleep(network.delayMs);
    if (mode() !== 'hang' && !response.destroyed) {
      pass(request, body, response, mode);
    }
  });
  await once(proxy.listen(0, LOOPBACK), 'listening');

  return Object.assign(network, {
    address: `http://${LOOPBACK}:${proxy.address().port}`,
    set,
    /**
     * Sets the mode as a request whose address or body matches goes out, and
     * resolves then. Any sooner, and a background call may meet the fault first.
     */
    setAt: (pattern, mode) =>
      new Promise(onStart => (awaited = {pattern, mode, onStart})),
    /** For the requests that match and no others, until the next `set`. */
    setFor(pattern, mode) {
      singledOut = {pattern, mode};
    },
    close() {
      proxy.close();
      proxy.closeAllConnections();
    },
  });
}
