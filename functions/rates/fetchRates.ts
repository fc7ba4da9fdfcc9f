import pRetry from 'p-retry';
import {mergeRates, readRateFeed} from '../../models/rates/feed';
import {DAY, SECOND, utcDayOf} from '../../models/time';
import {currentRates} from '../core/collections';
import type {Server} from '../core/server';

const PATIENCE = {timeoutMs: 15 * SECOND, retries: 3, firstWaitMs: 2 * SECOND};

/** Throws if the feed fails, which leaves the last rates and their dates. */
export async function fetchRates(
  server: Server,
  {timeoutMs, retries, firstWaitMs} = PATIENCE,
) {
  const url = server.rateFeedUrl;
  if (!url) {
    throw new Error('RATE_FEED_URL is not set, so no rates were fetched');
  }

  const feed = await pRetry(
    async () => {
      const response = await fetch(url, {
        signal: AbortSignal.timeout(timeoutMs),
      });
      const read = response.ok && readRateFeed(await response.json());
      // A date in the future would outrank every later reply.
      if (!read || read.date > utcDayOf(server.now() + DAY)) {
        throw new Error(
          `The rate feed answered ${response.status} with no usable rates`,
        );
      }
      return read;
    },
    {retries, minTimeout: firstWaitMs},
  );

  await server.db.runTransaction(async transaction => {
    const known = (await transaction.get(currentRates(server))).data();
    transaction.set(currentRates(server), {
      rates: mergeRates(known?.rates ?? {}, feed),
      // The rest of the URL may hold the feed's key.
      source: new URL(url).hostname,
      fetchedAt: server.now(),
    });
  });
}
