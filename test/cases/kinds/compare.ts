import {compareOffers} from '../../../models/compare/compare';

export function run({offers}) {
  const {unitPrices, cheapest} = compareOffers(
    offers.map(({price, packSize, unit}) => ({
      price,
      pack: {size: packSize, unit},
    })),
  );
  return {unitPrices, cheapest};
}
