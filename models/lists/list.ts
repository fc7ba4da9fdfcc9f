import type {Decimal} from '../money/decimal';
import type {Amount} from '../products/pack';

export const MAX_LISTS = 100;
export const MAX_LIST_ITEMS = 500;
/** All of them are read from the phone's storage at each start. */
export const MAX_ITEMS_IN_ALL = 4000;
export const MAX_LIST_NAME = 60;
export const QUANTITY_RANGE = {min: 0.01, max: 9999};
export const QUANTITY_PLACES = 2;
/** The dearest product at the highest rate that a supplier can set. */
export const MAX_LIST_AMOUNT = 9_999_999_999_999;

export interface ShoppingList {
  id: string;
  name: string;
  budget: Decimal | null;
  /** Of the budget and of every price in the list. It never changes. */
  currency: string;
  /** The highest is shown first. */
  position: number;
}

export interface ProductLink {
  productId: string;
  productName: string;
  supplierId: string;
  supplierName: string;
  pack: Amount | null;
}

export type BasketChoice =
  {kind: 'pinned'; productId: string} | {kind: 'leftOut'};

export interface ListItem {
  id: string;
  listId: string;
  label: string;
  /** What `estPrice` is multiplied by: packs, when the item is linked. */
  quantity: Decimal;
  /** Such as 2.5 kg: for each of `quantity`, or in all once the item is linked. */
  wanted: Amount | null;
  /** For one, in the list's currency. Null when it isn't known. */
  estPrice: Decimal | null;
  link: ProductLink | null;
  bought: boolean;
  /** The lowest is shown first. */
  position: number;
  basketChoice: BasketChoice | null;
}

export type ItemFields = Omit<ListItem, 'id' | 'listId'>;
export type ItemEdit = Pick<ListItem, 'id'> & Partial<ItemFields>;
export type NewItem = Pick<ItemFields, 'label'> & Partial<ItemFields>;

export interface ListWithItems {
  list: ShoppingList;
  items: ListItem[];
}

export const BLANK_ITEM: Omit<ItemFields, 'label' | 'position'> = {
  quantity: '1',
  wanted: null,
  estPrice: null,
  link: null,
  bought: false,
  basketChoice: null,
};
