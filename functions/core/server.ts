import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import type {MediaStore} from '../../models/products/mediaStore';
import type {Instant} from '../../models/time';
import type {ReceiptChecker} from '../plans/receiptChecker';

/** What an entry point hands in. Null means that it is not configured. */
export interface ServerServices {
  rateFeedUrl: string | null;
  receipts: ReceiptChecker | null;
  media: Pick<MediaStore, 'remove'> | null;
}

export interface Server extends ServerServices {
  db: Firestore;
  auth: Auth;
  now(): Instant;
}
