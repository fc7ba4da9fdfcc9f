import type {Offer} from '../../../../models/listings/offer';

export const AddToListSheet = (_: {offer: Offer; onClose(): void}) => null;
