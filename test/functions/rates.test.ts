import {once} from 'node:events';
import {createServer} from 'node:http';
import {currentRates} from '../../functions/core/collections';
import {fetchRates} from '../../functions/rates/fetchRates';
import {setRates} from '../support/market';
import {ratesOf} from '../support/samples';
import {isolatedServer} from '../support/servers';

const QUICKLY = {timeoutMs: 1500, retries: 1, firstWaitMs: 1};
const YESTERDAY = ratesOf(undefined, '2027-01-07');
const server = isolatedServer({now: () => Date.parse('2027-01-08T09:00Z')});

let replies = [];
const feed = createServer((_, response) =>
  (replies.length > 1 ? replies.shift() : replies[0])(response),
);
const json = body => response => response.end(JSON.stringify(body));
const status = code => response => response.writeHead(code).end();
const today = rates => json({base: 'USD', date: '2027-01-08', rates});
const table = async () => (await currentRates(server).get()).data();

beforeAll(async () => {
  await once(feed.listen(0, '127.0.0.1'), 'listening');
  server.rateFeedUrl = `http://127.0.0.1:${feed.address().port}/latest?key=secret`;
});
afterAll(() => feed.close().closeAllConnections());
beforeEach(() => setRates(server, undefined, '2027-01-07'));

test.each([
  ['an error', status(503)],
  ['silence', () => {}],
])(
  'it tries again after %s, and a bad currency keeps its rate and date',
  async (_, first) => {
    replies = [first, today({PEN: 3.7, EUR: -1})];
    await fetchRates(server, QUICKLY);
    expect(await table()).toMatchObject({
      source: '127.0.0.1',
      rates: {PEN: {perUsd: '3.7', date: '2027-01-08'}, EUR: YESTERDAY.EUR},
    });
  },
);

test.each([
  ['an error', status(500)],
  ['a web page', response => response.end('<html>')],
  ['no rates', today({})],
  ['a date to come', json({base: 'USD', date: '2031-01-01', rates: {PEN: 9}})],
  [
    'a date that does not exist',
    json({base: 'USD', date: '2026-02-30', rates: {PEN: 9}}),
  ],
])('%s keeps the last rates', async (_, reply) => {
  replies = [reply];
  await expect(fetchRates(server, QUICKLY)).rejects.toBeDefined();
  expect((await table()).rates).toEqual(YESTERDAY);
});

test('an older reply never replaces a newer rate', async () => {
  replies = [json({base: 'USD', date: '2027-01-01', rates: {PEN: 9}})];
  await fetchRates(server, QUICKLY);
  expect((await table()).rates).toEqual(YESTERDAY);
});

test('with no feed configured it says so', async () => {
  await expect(fetchRates({...server, rateFeedUrl: null})).rejects.toThrow(
    'RATE_FEED_URL',
  );
});
