import Big from 'big.js';
import {readRateFeed} from '../../../models/rates/feed';

export function run({reply, expect: expected}) {
  const feed = readRateFeed(reply);
  const askedAbout = Object.keys(expected?.perUsd ?? {});
  return (
    feed && {
      date: feed.date,
      perUsd: Object.fromEntries(
        askedAbout.map(code => [
          code,
          feed.perUsd[code] ? Big(feed.perUsd[code]).toFixed(6) : null,
        ]),
      ),
    }
  );
}
