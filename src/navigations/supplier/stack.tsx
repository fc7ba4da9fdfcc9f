import {CurrencySettingsScreen} from '../../screens/business/currencySettings.screen';
import {ProductEditorScreen} from '../../screens/catalog/productEditor.screen';
import {PlansScreen} from '../../screens/plans/plans.screen';
import {ExportScreen} from '../../screens/priceLists/export.screen';
import {ImportPriceListScreen} from '../../screens/priceLists/importPriceList.screen';
import {PromotionEditorScreen} from '../../screens/promotions/promotionEditor.screen';
import {PromotionsScreen} from '../../screens/promotions/promotions.screen';
import {navigatorProps} from '../screenLayout';
import {sharedScreens, Stack} from '../sharedScreens';
import {SupplierTabs} from './tabs';

export const SupplierStack = () => (
  <Stack.Navigator {...navigatorProps}>
    <Stack.Screen name="Tabs" component={SupplierTabs} />
    <Stack.Screen name="ProductEditor" component={ProductEditorScreen} />
    <Stack.Screen name="ImportPriceList" component={ImportPriceListScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
    <Stack.Screen name="CurrencySettings" component={CurrencySettingsScreen} />
    <Stack.Screen name="Plans" component={PlansScreen} />
    <Stack.Screen name="Promotions" component={PromotionsScreen} />
    <Stack.Screen name="PromotionEditor" component={PromotionEditorScreen} />
    {sharedScreens}
  </Stack.Navigator>
);
