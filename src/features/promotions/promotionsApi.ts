import type {NewPromotion} from '../../../models/promotions/schemas';
import {callAction} from '../../services/actions.service';
import {watchPromotions} from '../../services/promotions.service';
import {api} from '../api';
import {fromFeed, fromService} from '../endpoints';

export const {
  usePromotionsQuery,
  useCreatePromotionMutation,
  useEndPromotionMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    promotions: build.query(
      fromFeed(({backend, uid}, count: number) =>
        watchPromotions(backend, uid, count),
      ),
    ),
    createPromotion: build.mutation(
      fromService(({backend}, promotion: NewPromotion) =>
        callAction(backend, 'createPromotion', promotion),
      ),
    ),
    endPromotion: build.mutation(
      fromService(({backend}, id: string) =>
        callAction(backend, 'endPromotion', {id}),
      ),
    ),
  }),
});
