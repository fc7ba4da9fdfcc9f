import {limit, orderBy, query, where} from 'firebase/firestore';
import type {Promotion} from '../../models/promotions/promotion';
import type {Backend} from './backend.service';
import {collectionOf, watchAll} from './documents.service';

/** The latest end first, which puts all that have ended last. */
export const watchPromotions = (backend: Backend, uid: string, count: number) =>
  watchAll(
    query(
      collectionOf<Promotion>(backend, 'promotions'),
      where('supplierId', '==', uid),
      orderBy('endsAt', 'desc'),
      limit(count),
    ),
  );
