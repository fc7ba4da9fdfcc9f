import {useEffect, useState} from 'react';
import {soughtFor, type BasketMarket} from '../../../models/basket/market';
import {planBaskets, type BasketPlan} from '../../../models/basket/plan';
import type {ListItem} from '../../../models/lists/list';
import type {Instant} from '../../../models/time';
import type {Loadable} from '../../components/Loaded';
import {useBasketMarketQuery} from '../../features/basket/basketApi';
import {useLoadable} from '../../hooks/useLoadable';
import {useNow} from '../../hooks/useNow';
import {useOnReturn} from '../../hooks/useOnReturn';
import {useOrigin} from '../../hooks/useOrigin';

const SLICE_MS = 8;

export interface Basket {
  market: BasketMarket;
  plans: BasketPlan[];
  /** The items that the plans are for: all but those left out. */
  wanted: ListItem[];
  leftOut: ListItem[];
  now: Instant;
}

/** Works in slices shorter than a frame. Returns the function that stops it. */
function inSlices<Result>(
  steps: Generator<void, Result>,
  onDone: (result: Result) => void,
) {
  let timer = setTimeout(function work() {
    const deadline = Date.now() + SLICE_MS;
    let step = steps.next();
    while (!step.done && Date.now() < deadline) {
      step = steps.next();
    }
    if (step.done) {
      onDone(step.value);
    } else {
      timer = setTimeout(work, 0);
    }
  }, 0);
  return () => clearTimeout(timer);
}

export function useBasket(
  items: ListItem[],
  currency: string,
): Loadable<Basket> {
  const now = useNow();
  const origin = useOrigin().point;
  // Read once: a pin or a swap chooses among offers that are already here.
  const [sought] = useState(() => items.map(soughtFor));
  const loadable = useLoadable(
    useBasketMarketQuery({sought, origin, currency}),
  );
  useOnReturn(loadable.retry);

  const market = loadable.data;
  const [basket, setBasket] = useState<Basket>();
  useEffect(() => {
    const leftOut = items.filter(item => item.basketChoice?.kind === 'leftOut');
    const wanted = items.filter(item => !leftOut.includes(item));
    return (
      market &&
      inSlices(planBaskets(wanted, market, origin, now), plans =>
        setBasket({market, plans, wanted, leftOut, now}),
      )
    );
  }, [items, market, origin, now]);
  return {...loadable, data: basket};
}
