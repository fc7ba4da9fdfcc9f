import pRetry from 'p-retry';
import {mergeRates, readRateFeed} from '../../models/rates/feed';
import {DAY, SECOND, utcDayOf, type Instant} from '../../models/time';
import {currentRates} from '../core/collections';
import type {Server} from '../core/server';

const PATIENCE = {timeoutMs: 15 * SECOND, retries: 3, firstWaitMs: 2 * SECOND};

async function askFeed(url: string, timeoutMs: number, now: Instant) {
  const response = await fetch(url, {signal: AbortSignal.timeout(timeoutMs)});
  const feed = response.ok && readRateFeed(await response.json());
  // A date in the future would outrank every later reply.
  if (!feed || feed.date > utcDayOf(now + DAY)) {
    throw new Error(`It answered ${response.status} with no usable rates`);
  }
  return feed;
}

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
    () =>
      askFeed(url, timeoutMs, server.now()).catch((cause: unknown) => {
        throw new Error('The rate feed could not be read', {cause});
      }),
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
