// What a publisher supplies for a release. See docs/release.md.
import type {MediaStore} from '../models/products/mediaStore';
import type {BillingService} from '../src/ports/billing';

/** Without one, Plans says that purchases are unavailable. */
export const billing: BillingService | null = null;

/** Without one, the product editor says that photos are unavailable. */
export const media: MediaStore | null = null;
