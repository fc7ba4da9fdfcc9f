import AsyncStorage from '@react-native-async-storage/async-storage';
import {DevSettings} from 'react-native';
import {addBillingMenu} from '../../dev/billing/billingMenu';
import {localBilling} from '../../dev/billing/localBilling';
import {localReceipts} from '../../dev/billing/localReceipts';
import {describeBillingService} from '../contracts/billingService';

jest.mock('react-native/Libraries/Utilities/DevSettings', () => ({
  default: {addMenuItem: jest.fn()},
}));

addBillingMenu();
const menu = Object.fromEntries(DevSettings.addMenuItem.mock.calls);

describeBillingService('the local billing', async () => {
  await AsyncStorage.clear();
  return {
    billing: localBilling,
    receipts: localReceipts,
    cancelNext: menu['Billing: Cancel the next purchase'],
    failNext: menu['Billing: Fail the next purchase'],
    stopRenewing: menu['Billing: Stop the plan renewing'],
  };
});
