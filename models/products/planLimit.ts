import type {Reason} from '../refusal';

/** Whether a better plan is the way past this refusal. */
export const isPlanLimit = (refusal: Reason | null | undefined) =>
  refusal?.code === 'products.refusals.catalogFull' ||
  refusal?.code === 'products.refusals.publishedFull';
