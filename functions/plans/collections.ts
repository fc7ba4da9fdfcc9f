import type {PlanChange, Subscription} from '../../models/plans/subscription';
import type {Promotion} from '../../models/promotions/promotion';
import {collectionOf} from '../core/collections';
import type {Server} from '../core/server';

interface BillingAccount {
  accountToken?: string;
  change?: PlanChange | null;
}

export const subscriptions = (server: Server) =>
  collectionOf<Subscription>(server, 'subscriptions');

export const subscriptionsOf = (server: Server, supplierId: string) =>
  subscriptions(server).where('supplierId', '==', supplierId);

export const billingAccountOf = (server: Server, supplierId: string) =>
  collectionOf<BillingAccount>(server, `suppliers/${supplierId}/billing`).doc(
    'account',
  );

export const promotions = (server: Server) =>
  collectionOf<Promotion>(server, 'promotions');

export const openPromotions = (server: Server) =>
  promotions(server).where('endedBy', '==', null);
