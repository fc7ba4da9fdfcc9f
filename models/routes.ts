import type {CatalogFilter} from './products/catalogFilter';
import type {RequestStatus} from './requests/request';

/** The chip that a tab opens on. */
export type TabParams = {filter: CatalogFilter | RequestStatus} | undefined;

export type AuthRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: {email: string};
};

export type BuyerTabRoutes = {
  Explore: undefined;
  Map: undefined;
  Lists: undefined;
  Requests: undefined;
  Profile: undefined;
};

export type SupplierTabRoutes = {
  Dashboard: undefined;
  Catalog: TabParams;
  Requests: TabParams;
  Business: undefined;
  Profile: undefined;
};

export type TabName = keyof BuyerTabRoutes | keyof SupplierTabRoutes;

type SharedRoutes = {
  Tabs: {screen: TabName; params?: TabParams} | undefined;
  RequestDetail: {requestId: string};
  Inbox: undefined;
  /** `title` is the other party's name. */
  Thread: {buyerId: string; supplierId: string; title: string};
  EditProfile: undefined;
  BusinessSetup: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

type BuyerRoutes = {
  ProductDetail: {productId: string};
  Storefront: {supplierId: string};
  Favourites: undefined;
  Compare: undefined;
  ListDetail: {listId: string};
  /** With `itemIds`, only those items are sent: the ones in a chosen basket. */
  ListReview: {listId: string; itemIds?: string[]};
  PasteList: {listId: string};
  BestBasket: {listId: string};
  OrderAgain: {requestId: string};
};

type SupplierRoutes = {
  ProductEditor: {productId: string} | undefined;
  ImportPriceList: undefined;
  Export: undefined;
  CurrencySettings: undefined;
  Plans: undefined;
  Promotions: undefined;
  PromotionEditor: {productId: string} | undefined;
};

export type AppRoutes = SharedRoutes & BuyerRoutes & SupplierRoutes;
