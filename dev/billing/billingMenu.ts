import {Alert, DevSettings} from 'react-native';
import {SIMULATIONS} from './localBilling';

export function addBillingMenu() {
  for (const [label, simulate] of Object.entries(SIMULATIONS)) {
    DevSettings.addMenuItem(`Billing: ${label}`, async () =>
      Alert.alert(label, await simulate()),
    );
  }
}
