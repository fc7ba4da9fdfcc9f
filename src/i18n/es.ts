import {accounts} from './es/accounts';
import {basket} from './es/basket';
import {common} from './es/common';
import {compare} from './es/compare';
import {dashboard} from './es/dashboard';
import {explore} from './es/explore';
import {lists} from './es/lists';
import {map} from './es/map';
import {messages} from './es/messages';
import {plans} from './es/plans';
import {priceLists} from './es/priceLists';
import {privacy} from './es/privacy';
import {products} from './es/products';
import {promotions} from './es/promotions';
import {requests} from './es/requests';
import {suppliers} from './es/suppliers';

export const es = {
  common,
  accounts,
  basket,
  compare,
  dashboard,
  explore,
  lists,
  map,
  messages,
  plans,
  priceLists,
  privacy,
  products,
  promotions,
  requests,
  suppliers,
};
