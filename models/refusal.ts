import type {AccountRefusal} from './accounts/actions';
import type {ListRefusal} from './lists/refusals';
import type {MessageRefusal} from './messages/actions';
import type {NumberProblem} from './money/typedNumber';
import type {PlanRefusal} from './plans/actions';
import type {PriceListRefusal} from './priceLists/actions';
import type {PrivacyRefusal} from './privacy/actions';
import type {ProductRefusal} from './products/actions';
import type {RequestRefusal} from './requests/actions';
import type {SupplierRefusal} from './suppliers/actions';

type CommonRefusal =
  | NumberProblem
  | 'offline'
  | 'notAllowed'
  | 'signedOut'
  | 'needsBusiness'
  | 'notFound'
  | 'tooOften'
  | 'storageFull'
  | 'invalidInput'
  | 'unexpected'
  | 'chooseOne'
  | 'tooLong'
  | 'tooMany'
  | 'outOfRange';

interface RefusalsByArea {
  common: CommonRefusal;
  accounts: AccountRefusal;
  lists: ListRefusal;
  messages: MessageRefusal;
  plans: PlanRefusal;
  priceLists: PriceListRefusal;
  privacy: PrivacyRefusal;
  products: ProductRefusal;
  requests: RequestRefusal;
  suppliers: SupplierRefusal;
}

/** Also the key of the message, so a code without words doesn't compile. */
export type RefusalCode = {
  [Area in keyof RefusalsByArea]: `${Area}.refusals.${RefusalsByArea[Area]}`;
}[keyof RefusalsByArea];

/** Why something was not done. Numbers in `params` are shown the user's way. */
export type Reason = {
  code: RefusalCode;
  params?: Record<string, string | number>;
};

export const reason = (code: RefusalCode, params?: Reason['params']): Reason =>
  params ? {code, params} : {code};

/** Thrown in the app or on the server; either way the user reads its reason. */
export class Refusal extends Error {
  readonly reason: Reason;

  constructor(code: RefusalCode, params?: Reason['params']) {
    super(code);
    this.reason = reason(code, params);
  }
}

export const isReason = (value: unknown): value is Reason =>
  typeof value === 'object' &&
  value !== null &&
  'code' in value &&
  typeof value.code === 'string' &&
  value.code.includes('.refusals.');
