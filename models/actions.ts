import type {AccountActions} from './accounts/actions';
import type {MessageActions} from './messages/actions';
import type {PlanActions} from './plans/actions';
import type {PriceListActions} from './priceLists/actions';
import type {PrivacyActions} from './privacy/actions';
import type {ProductActions} from './products/actions';
import type {RequestActions} from './requests/actions';
import type {StatisticsActions} from './statistics/actions';
import type {SupplierActions} from './suppliers/actions';

/** One callable takes every action, so that one warm instance serves them all. */
export const CALLABLE_NAME = 'caserito-act';

/** All that the app can ask of the server. */
export interface Actions
  extends
    AccountActions,
    MessageActions,
    PlanActions,
    PriceListActions,
    PrivacyActions,
    ProductActions,
    RequestActions,
    StatisticsActions,
    SupplierActions {}

export type ActionName = keyof Actions;
export type ActionInput<Name extends ActionName> = Actions[Name]['input'];
export type ActionResult<Name extends ActionName> = Actions[Name]['result'];
