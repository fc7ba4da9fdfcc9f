import {once} from 'node:events';
import {createServer, request as forward} from 'node:http';
import {setTimeout as sleep} from 'node:timers/promises';
import {addressOf, LOOPBACK} from '../../dev/stack/settings';

/**
 * A proxy between one browser context and the emulators, for making faults.
 * The app's own files always pass, since a phone has them installed.
 *
 * Modes: `up`; `cut` refuses; `hang` stays silent; `loseReplies` lets each
 * request reach the server and drops what comes back. `loseNextReplyTo` does
 * that once, to a request whose URL holds that text.
 */
export async function faultyNetwork(stack) {
  const preview = `${LOOPBACK}:${stack.previewPort}`;
  const backend = ['auth', 'firestore', 'functions'].map(name =>
    addressOf(stack, name),
  );
  const open = new Set();
  const network = {mode: 'up', delayMs: 0, documents: 0};

  const proxy = createServer(async (request, response) => {
    const {host} = new URL(request.url);
    const mode = () => (host === preview ? 'up' : network.mode);
    if (![preview, ...backend].includes(host) || mode() === 'cut') {
      return response.destroy();
    }
    if (host !== preview) {
      open.add(response);
      response.on('close', () => open.delete(response));
      await sleep(network.delayMs);
    }
    if (mode() === 'hang') {
      return;
    }
    const isSingledOut =
      network.loseNextReplyTo && request.url.includes(network.loseNextReplyTo);
    const losesReply =
      (mode() === 'loseReplies' || isSingledOut) &&
      request.method !== 'OPTIONS';
    if (losesReply) {
      delete network.loseNextReplyTo;
    }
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
        const passes = () => mode() === 'up' || request.method === 'OPTIONS';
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
    request.pipe(upstream);
  });
  await once(proxy.listen(0, LOOPBACK), 'listening');

  return Object.assign(network, {
    address: `http://${LOOPBACK}:${proxy.address().port}`,
    set(mode) {
      network.mode = mode;
      if (mode === 'up' || mode === 'cut') {
        open.forEach(response => response.destroy());
      }
    },
    close() {
      proxy.close();
      proxy.closeAllConnections();
    },
  });
}
