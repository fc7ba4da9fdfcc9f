import {BestBasketScreen} from '../../screens/basket/bestBasket.screen';
import {CompareScreen} from '../../screens/compare/compare.screen';
import {ListDetailScreen} from '../../screens/lists/listDetail.screen';
import {ListReviewScreen} from '../../screens/lists/listReview.screen';
import {PasteListScreen} from '../../screens/lists/pasteList.screen';
import {ProductDetailScreen} from '../../screens/product/productDetail.screen';
import {OrderAgainScreen} from '../../screens/requests/orderAgain.screen';
import {FavouritesScreen} from '../../screens/storefront/favourites.screen';
import {StorefrontScreen} from '../../screens/storefront/storefront.screen';
import {navigatorProps} from '../screenLayout';
import {sharedScreens, Stack} from '../sharedScreens';
import {BuyerTabs} from './tabs';

export const BuyerStack = () => (
  <Stack.Navigator {...navigatorProps}>
    <Stack.Screen name="Tabs" component={BuyerTabs} />
    <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
    <Stack.Screen name="Storefront" component={StorefrontScreen} />
    <Stack.Screen name="Favourites" component={FavouritesScreen} />
    <Stack.Screen name="Compare" component={CompareScreen} />
    <Stack.Screen name="ListDetail" component={ListDetailScreen} />
    <Stack.Screen name="ListReview" component={ListReviewScreen} />
    <Stack.Screen name="PasteList" component={PasteListScreen} />
    <Stack.Screen name="BestBasket" component={BestBasketScreen} />
    <Stack.Screen name="OrderAgain" component={OrderAgainScreen} />
    {sharedScreens}
  </Stack.Navigator>
);
