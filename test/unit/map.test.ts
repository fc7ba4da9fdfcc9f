import fc from 'fast-check';
import {distanceBetween} from 'geofire-common';
import {groupBy} from '../../models/collections';
import {cellOf, cellsWithin, centreOf} from '../../models/geo/cells';
import {
  EARTH_RADIUS_KM,
  moved,
  toRadians,
  wrapLng,
} from '../../models/geo/point';
import {clusterPins} from '../../models/map/clusters';
import {
  nearestTilesFirst,
  pinOf,
  PINS_PER_TILE,
  pinsWithin,
  RADII_KM,
  tilesOf,
} from '../../models/map/tiles';
import {viewportFitting} from '../../models/map/viewport';
import {mapSlice, tilesSeen} from '../../src/features/map/mapSlice';
import {citySuppliers} from '../bench/largeCity';
import {aSupplier, LIMA} from '../support/samples';

const PHONE = {width: 390, height: 480};

const pinAt = (point, id, fields) =>
  pinOf(aSupplier({id: String(id), ...point, ...fields}));
const tiled = pins =>
  [...groupBy(pins, cellOf)].flatMap(([cell, held]) => tilesOf(cell, held));
const idsOf = pins => pins.map(pin => pin.id);

function shown(pins, circle) {
  const cells = new Set(cellsWithin(circle.center, circle.radiusKm));
  return pinsWithin(
    tiled(pins).filter(({cell}) => cells.has(cell)),
    circle,
  );
}

/** On the sphere, so that a point can be put a hair inside a circle. */
function towards({lat, lng}, bearing, km) {
  const {sin, cos} = Math;
  const [from, way, angle] = [
    toRadians(lat),
    toRadians(bearing),
    km / EARTH_RADIUS_KM,
  ];
  const to = Math.asin(
    sin(from) * cos(angle) + cos(from) * sin(angle) * cos(way),
  );
  const east = Math.atan2(
    sin(way) * sin(angle) * cos(from),
    cos(angle) - sin(from) * sin(to),
  );
  return {lat: to / toRadians(1), lng: wrapLng(lng + east / toRadians(1))};
}

const between = (min, max) =>
  fc.integer({min: 0, max: 1e9}).map(step => min + ((max - min) * step) / 1e9);
const onEdge = most =>
  fc.integer({min: -most * 25, max: most * 25}).map(cells => cells / 25);
const either = arbitrary =>
  fc.oneof(
    arbitrary,
    arbitrary.map(value => -value),
  );

test.each([
  ['anywhere', between(-75, 75), between(-180, 180)],
  ['on cell edges', onEdge(75), onEdge(180)],
  [
    'at the equator',
    fc.oneof(fc.constant(0), between(-0.2, 0.2)),
    between(-0.2, 0.2),
  ],
  [
    'at the date line',
    between(-70, 70),
    either(fc.oneof(fc.constant(180), between(179.7, 180))),
  ],
  ['at the poles', either(between(89.7, 90)), between(-180, 180), 15],
])(
  'the pins equal a brute-force distance filter %s',
  (...[, lat, lng, numRuns = 150]) => {
    const share = fc.oneof(
      between(0, 1.5),
      fc.constantFrom(0.999999, 1.000001),
    );
    fc.assert(
      fc.property(
        fc.record({lat, lng}),
        fc.constantFrom(...RADII_KM),
        fc.array(fc.tuple(fc.nat(359), share), {minLength: 60, maxLength: 60}),
        (center, radiusKm, spots) => {
          const points = spots.map(([bearing, part]) =>
            towards(center, bearing, part * radiusKm),
          );
          const corners = points.map(point => ({
            lat: Math.round(point.lat * 25) / 25,
            lng: Math.round(point.lng * 25) / 25,
          }));
          const pins = [...points, ...corners].map((point, id) =>
            pinAt(point, id),
          );
          const inside = pins.filter(
            pin =>
              distanceBetween([center.lat, center.lng], [pin.lat, pin.lng]) <=
              radiusKm,
          );
          expect(idsOf(shown(pins, {center, radiusKm})).sort()).toEqual(
            idsOf(inside).sort(),
          );
        },
      ),
      {seed: 4, numRuns},
    );
  },
);

test('Diamond comes first, then the nearest, and a pin in two tiles shows once', () => {
  const pins = [
    pinAt(moved(LIMA, 2, 0), 'gold', {plan: 'gold'}),
    pinAt(moved(LIMA, 0, 4), 'diamond', {plan: 'diamond'}),
    pinAt(moved(LIMA, 0, -4), 'diamond', {plan: 'diamond'}),
    pinAt(LIMA, 'free'),
  ];
  expect(idsOf(shown(pins, {center: LIMA, radiusKm: 5}))).toEqual([
    'diamond',
    'free',
    'gold',
  ]);
});

test('a tile fits a document with the longest ids, names and positions', () => {
  const worst = {name: '\u0001'.repeat(60), category: 'packaging'};
  const tiny = -0.0000012345678901234567;
  const tiles = tilesOf(
    'cell',
    Array.from({length: PINS_PER_TILE + 1}, (_, id) =>
      pinAt({lat: tiny, lng: tiny}, String(id).padStart(128, 'x'), worst),
    ),
  );
  expect(tiles.map(tile => tile.supplierIds.length)).toEqual([
    PINS_PER_TILE,
    1,
  ]);
  expect(
    tiles[0].rows.length + tiles[0].supplierIds.join().length,
  ).toBeLessThan(0.9 * 2 ** 20);
});

describe('clusters', () => {
  function opened(pins, circle) {
    const view = viewportFitting(circle, PHONE);
    return clusterPins(pins, view)(view);
  }
  const count = markers =>
    markers.reduce((sum, marker) => sum + (marker.count ?? 1), 0);

  test.each(RADII_KM)(
    'at %i km a large city is a screenful that leaves nobody out',
    radiusKm => {
      const circle = {center: LIMA, radiusKm};
      const pins = shown(citySuppliers.map(pinOf), circle);
      const markers = opened(pins, circle);
      expect(markers.length).toBeLessThan(40);
      expect(count(markers)).toBe(pins.length);
    },
  );

  test('both sides of the date line show', () => {
    const circle = {center: {lat: -16.8, lng: 180}, radiusKm: 5};
    const pins = [3, -3].map(km => pinAt(moved(circle.center, km, 0), km));
    expect(count(opened(shown(pins, circle), circle))).toBe(2);
  });

  test('one opens into a view that parts it, or into a list if all share a spot', () => {
    const circle = {center: LIMA, radiusKm: 5};
    const markersIn = clusterPins(
      shown(
        [
          pinAt(LIMA, 'a'),
          pinAt(LIMA, 'b', {plan: 'diamond'}),
          pinAt(moved(LIMA, 0.2, 0), 'c'),
        ],
        circle,
      ),
      viewportFitting(circle, PHONE),
    );
    const [all] = markersIn(viewportFitting(circle, PHONE));
    expect(all).toMatchObject({count: 3, diamond: true});

    const closer = markersIn(viewportFitting(all.open().frame, PHONE));
    expect(idsOf(closer)).toContain('c');
    expect(idsOf(closer.find(marker => marker.count).open().crowd)).toEqual([
      'b',
      'a',
    ]);
  });
});

describe('the stored tiles', () => {
  const see = (state, tiles, cells = tiles.map(({cell}) => cell)) =>
    mapSlice.reducer(state, tilesSeen({cells, tiles}));

  test('keep other places, and forget a cell that has emptied', () => {
    const [here, there] = tiled([pinAt(LIMA, 1), pinAt(moved(LIMA, 50, 0), 2)]);
    const both = see(see(undefined, [here]), [there]);
    expect(both.tiles).toEqual([there, here]);
    expect(see(both, [], [here.cell]).tiles).toEqual([there]);
  });

  test('are the nearest ones when a city is too large for the phone', () => {
    const doubled = citySuppliers.flatMap(supplier => [
      pinOf(supplier),
      pinOf({...supplier, id: `${supplier.id}2`}),
    ]);
    const {tiles} = see(
      undefined,
      nearestTilesFirst(tiled(doubled), centreOf(cellOf(LIMA))),
    );
    expect(tiles[0].cell).toBe(cellOf(LIMA));
    expect(JSON.stringify(JSON.stringify(tiles)).length).toBeLessThan(
      1_500_000,
    );
  });
});
