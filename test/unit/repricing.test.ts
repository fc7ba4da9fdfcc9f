import {planRepricing, repricingSchema} from '../../models/products/repricing';
import {DAY} from '../../models/time';

const priced = (...prices) =>
  prices.map((price, index) => ({id: `p${index}`, price}));
const pricesOf = plan => plan.repriced.map(({price}) => price);

test('rounds half up, and leaves prices that would not move or leave the range', () => {
  const plan = planRepricing(
    priced('1.15', '10.00', '0.01', '9999999.00'),
    '10',
    null,
    0,
  );
  expect([pricesOf(plan), plan.unmoved]).toEqual([['1.27', '11.00'], 2]);
  expect(
    pricesOf(planRepricing(priced('10.00', '0.01'), '-62.5', null, 0)),
  ).toEqual(['3.75']);
});

test('after an unconfirmed change, the same percentage reaches only the rest', () => {
  const {sent} = planRepricing(priced('10.00', '20.00'), '10', null, 0);
  const halfDone = priced('11.00', '20.00');
  const retry = planRepricing(halfDone, '10', sent, 1);
  expect([pricesOf(retry), retry.doneBefore]).toEqual([['22.00'], 1]);
  expect(
    pricesOf(planRepricing(priced('11.00', '22.00'), '10', retry.sent, 2)),
  ).toEqual([]);
  expect(pricesOf(planRepricing(halfDone, '10', sent, DAY))).toEqual([
    '12.10',
    '22.00',
  ]);
});

test('prices can be doubled, but not lowered to nothing', () => {
  expect(
    repricingSchema.isValidSync({direction: 'raise', percent: '100'}),
  ).toBe(true);
  expect(
    repricingSchema.isValidSync({direction: 'lower', percent: '100'}),
  ).toBe(false);
});
