import {object} from 'yup';
import {
  phoneStoreSchema,
  purchaseSchema,
  type PlanActions,
} from '../../models/plans/actions';
import {
  promotionIdSchema,
  promotionSchema,
} from '../../models/promotions/schemas';
import type {Area} from '../core/area';
import {claimPurchase} from './claimPurchase';
import {closeAll} from './closePromotions';
import {openPromotions} from './collections';
import {settleDuePlans} from './expiry';
import {createPromotion, endPromotion} from './promotions';
import {dismissPlanChange, readPlan} from './standing';

const bySupplier = {access: 'supplier', perMinute: 60} as const;

export const plansArea: Area<keyof PlanActions> = {
  actions: {
    readPlan: {...bySupplier, schema: phoneStoreSchema, run: readPlan},
    claimPurchase: {
      ...bySupplier,
      perMinute: 20,
      schema: purchaseSchema,
      run: claimPurchase,
    },
    dismissPlanChange: {
      ...bySupplier,
      schema: object(),
      run: dismissPlanChange,
    },
    createPromotion: {
      ...bySupplier,
      schema: promotionSchema,
      run: createPromotion,
    },
    endPromotion: {...bySupplier, schema: promotionIdSchema, run: endPromotion},
  },
  triggers: {
    productWritten: async (server, {id, before, after}) =>
      before?.promotion &&
      !after &&
      closeAll(
        server,
        openPromotions(server).where('productId', '==', id),
        'deletion',
      ),
  },
  schedules: {
    settlePlans: {cron: '10 * * * *', run: settleDuePlans},
    closePromotions: {
      cron: '1 * * * *',
      run: server =>
        closeAll(
          server,
          openPromotions(server).where('endsAt', '<=', new Date(server.now())),
          'calendar',
        ),
    },
  },
};
