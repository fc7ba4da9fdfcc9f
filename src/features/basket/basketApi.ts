import type {BasketSearch} from '../../../models/basket/market';
import {readBasketMarket} from '../../services/basket.service';
import {api} from '../api';
import {fromService} from '../endpoints';

export const {useBasketMarketQuery} = api.injectEndpoints({
  endpoints: build => ({
    basketMarket: build.query({
      ...fromService(({backend, uid}, search: BasketSearch) =>
        readBasketMarket(backend, uid, search),
      ),
      keepUnusedDataFor: 0,
    }),
  }),
});
