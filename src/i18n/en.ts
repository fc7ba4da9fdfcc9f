import {accounts} from './en/accounts';
import {basket} from './en/basket';
import {common} from './en/common';
import {compare} from './en/compare';
import {dashboard} from './en/dashboard';
import {explore} from './en/explore';
import {lists} from './en/lists';
import {map} from './en/map';
import {messages} from './en/messages';
import {plans} from './en/plans';
import {priceLists} from './en/priceLists';
import {privacy} from './en/privacy';
import {products} from './en/products';
import {promotions} from './en/promotions';
import {requests} from './en/requests';
import {suppliers} from './en/suppliers';

export const en = {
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
