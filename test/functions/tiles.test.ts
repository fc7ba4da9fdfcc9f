import {seededRandom} from '../../dev/market/seededRandom';
import {runTriggers} from '../../functions/areas';
import {suppliers} from '../../functions/core/collections';
import {syncAllPins, syncPin, tiles} from '../../functions/map/syncTiles';
import {cellOf, cellsWithin} from '../../models/geo/cells';
import {moved} from '../../models/geo/point';
import {pinOf, PINS_PER_TILE, pinsIn, tilesOf} from '../../models/map/tiles';
import {readTiles} from '../../src/services/map.service';
import {aSupplier, LIMA} from '../support/samples';
import {backendOf, isolatedServer} from '../support/servers';

const byId = (a, b) => a.id.localeCompare(b.id);

/** As the app reads them, but without hiding a pin that is there twice. */
async function pinsOnMap(server) {
  const backend = await backendOf(server, {id: 'buyer'});
  return (await readTiles(backend, cellsWithin(LIMA, 25)))
    .flatMap(pinsIn)
    .sort(byId);
}

async function pinsDue(server) {
  const {docs} = await suppliers(server).where('published', '==', true).get();
  return docs.map(each => pinOf(each.data())).sort(byId);
}

/** Null deletes. Returns the change that the trigger would get. */
async function write(server, id, fields) {
  const reference = suppliers(server).doc(id);
  const before = (await reference.get()).data();
  const after = fields
    ? {...(before ?? aSupplier({id})), ...fields}
    : undefined;
  await (after ? reference.set(after) : reference.delete());
  return {id, before, after};
}

const fire = (server, change) => runTriggers(server, 'supplierWritten', change);

test.each([1, 2, 3])(
  'tiles are right after late, repeated and reordered triggers (seed %i)',
  async seed => {
    const server = isolatedServer();
    const random = seededRandom(seed);
    const somewhere = () =>
      moved(LIMA, random.between(-8, 8), random.between(-8, 8));
    const edits = [
      somewhere,
      somewhere,
      () => ({published: random.next() < 0.6}),
      () => ({plan: random.pick(['free', 'diamond'])}),
      () => ({name: `Name ${random.whole(1, 99)}`, category: 'meat'}),
      () => null,
    ];
    const changes = [];
    let late = [];
    for (let step = 0; step < 24; step++) {
      changes.push(
        await write(server, random.pick([...'abcd']), random.pick(edits)()),
      );
      late = random.shuffled([...late, changes.at(-1)]);
      if (random.next() < 0.6) {
        await fire(server, late.pop());
      }
    }
    for (const change of [...late, ...random.shuffled(changes).slice(0, 6)]) {
      await fire(server, change);
    }
    const due = await pinsDue(server);
    expect(due.length).toBeGreaterThan(0);
    expect(await pinsOnMap(server)).toEqual(due);
  },
);

test('neighbours whose triggers run at once all get their pin', async () => {
  const server = isolatedServer();
  const changes = await Promise.all(
    [...'abc'].map(id => write(server, id, {})),
  );
  await Promise.all(changes.map(change => fire(server, change)));
  expect(await pinsOnMap(server)).toHaveLength(3);
});

test('the id alone clears a deleted supplier, and a late trigger brings nothing back', async () => {
  const server = isolatedServer();
  const opened = await write(server, 'a', {});
  await fire(server, opened);
  await server.db.recursiveDelete(suppliers(server).doc('a'));
  await syncPin(server, 'a');
  expect((await tiles(server).get()).size).toBe(0);
  await fire(server, opened);
  expect((await tiles(server).get()).size).toBe(0);
});

test('a full cell spills into a second tile, and shrinks back', async () => {
  const server = isolatedServer();
  const [full] = tilesOf(
    cellOf(LIMA),
    Array.from({length: PINS_PER_TILE}, () => pinOf(aSupplier())),
  );
  await tiles(server).doc(full.id).set(full);

  await fire(server, await write(server, 'a', {}));
  expect((await tiles(server).get()).size).toBe(2);
  expect(await pinsOnMap(server)).toHaveLength(PINS_PER_TILE + 1);

  await fire(server, await write(server, 'a', {published: false}));
  expect((await tiles(server).get()).docs.map(each => each.data())).toEqual([
    full,
  ]);
});

test('a rebuild mends what missed triggers left', async () => {
  const server = isolatedServer();
  for (const id of ['moves', 'goes', 'hides']) {
    await fire(server, await write(server, id, {}));
  }
  await write(server, 'moves', moved(LIMA, 9, 9));
  await write(server, 'goes', null);
  await write(server, 'hides', {published: false});
  await write(server, 'opens', {plan: 'diamond'});
  await syncAllPins(server);
  expect(await pinsOnMap(server)).toMatchObject([
    {id: 'moves', ...moved(LIMA, 9, 9)},
    {id: 'opens', diamond: true},
  ]);
});
