import fc from 'fast-check';
import {
  daysOf,
  PERIODS,
  sheetsCovering,
  spansOf,
} from '../../models/statistics/periods';
import {addDays} from '../../models/time';

test('a period ends today, straight after the one that it is compared with', () => {
  expect(spansOf('week', '2027-01-03')).toEqual({
    current: {from: '2026-12-28', to: '2027-01-03'},
    earlier: {from: '2026-12-21', to: '2026-12-27'},
  });
});

test('a year that ends on a leap day is compared up to 28 February', () => {
  expect(spansOf('year', '2028-02-29')).toEqual({
    current: {from: '2027-03-01', to: '2028-02-29'},
    earlier: {from: '2026-03-01', to: '2027-02-28'},
  });
});

test('sheets cover each day of a period once, and none before it', () => {
  fc.assert(
    fc.property(fc.constantFrom(...PERIODS), fc.nat(1500), (period, offset) => {
      const {from, to} = spansOf(period, addDays('2027-01-01', offset)).current;
      const sheets = sheetsCovering(daysOf({from, to}), from);
      return daysOf({from: addDays(from, -40), to}).every(
        day =>
          sheets.filter(sheet => day.startsWith(sheet)).length ===
          (day < from ? 0 : 1),
      );
    }),
    {seed: 5},
  );
});
