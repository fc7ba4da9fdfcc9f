import {once} from 'node:events';
import {createServer, request as httpRequest} from 'node:http';
import {buffer} from 'node:stream/consumers';
import {setTimeout as sleep} from 'node:timers/promises';
import {addressOf, LOOPBACK} from '../../dev/stack/settings';

const forward = ({url, method, headers}, body, onReply) =>
  httpRequest(url, {method, headers, agent: false}, onReply).end(body);

const carries = ({url, method}, body, pattern) =>
  method !== 'OPTIONS' && pattern?.test(url + body);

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
  const held = [];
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
    const upstream = forward(request, body, reply => {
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
    });
    upstream.on('error', () => response.destroy());
    response.on('close', () => upstream.destroy());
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

    if (carries(request, body, awaited?.pattern)) {
      awaited.onStart();
      set(awaited.mode);
    }
    const own = carries(request, body, singledOut?.pattern) && singledOut.mode;
    const mode = () => own || network.mode;
    if (mode() === 'cut') {
      return response.destroy();
    }
    open.add(response);
    response.on('close', () => open.delete(response));
    await sleep(network.delayMs);
    if (mode() === 'hang') {
      held.push({request, body});
    } else if (!response.destroyed) {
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
    /** Ends a hang. Chromium resends what is dropped unanswered, so it meets a cut first. */
    async recover() {
      set('cut');
      await sleep(1000);
      set('up');
    },
    /** Lets the first matching request that met a hang reach the server after all. */
    deliverLate(pattern) {
      const {request, body} = held.find(each =>
        carries(each.request, each.body, pattern),
      );
      return new Promise(done =>
        forward(request, body, reply => reply.resume().on('end', done)),
      );
    },
    close() {
      proxy.close();
      proxy.closeAllConnections();
    },
  });
}
