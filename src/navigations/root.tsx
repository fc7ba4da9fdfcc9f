import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import {useState, type PropsWithChildren} from 'react';
import {AccountContext} from '../context/accountContext';
import {useLook} from '../context/lookContext';
import {selectRole} from '../features/session/sessionSlice';
import {useBackgroundWork} from '../hooks/useBackgroundWork';
import {useListSync} from '../hooks/useListSync';
import {useMessageDelivery} from '../hooks/useMessageDelivery';
import {usePlanUpkeep} from '../hooks/usePlanUpkeep';
import {OpeningScreen} from '../screens/accounts/opening.screen';
import {RegisterScreen} from '../screens/accounts/register.screen';
import {useAppSelector} from '../store';
import {SignedOutStack} from './auth/stack';
import {BuyerStack} from './buyer/stack';
import {SupplierStack} from './supplier/stack';

const ON_BUSINESS_SETUP = {routes: [{name: 'Tabs'}, {name: 'BusinessSetup'}]};

function ThemedNavigation({
  children,
  start,
}: PropsWithChildren<{start?: InitialState}>) {
  const {dark, colors} = useLook();
  const theme = {
    ...DefaultTheme,
    dark,
    colors: {...colors, notification: colors.dangerFill},
  };
  return (
    <NavigationContainer
      theme={theme}
      initialState={start}
      documentTitle={{enabled: false}}>
      {children}
    </NavigationContainer>
  );
}

function AccountUpkeep() {
  useListSync();
  useMessageDelivery();
  usePlanUpkeep();
  return null;
}

export function RootNavigator() {
  useBackgroundWork();
  const {uid, user, unregistered} = useAppSelector(state => state.session);
  const role = useAppSelector(selectRole);
  // Said while registering, and it lasts until there is a business or a sign-out.
  const [sells, setSells] = useState(false);
  if (sells && (!uid || role === 'supplier')) {
    setSells(false);
  }

  if (!uid) {
    return (
      <ThemedNavigation>
        <SignedOutStack />
      </ThemedNavigation>
    );
  }
  if (!user) {
    return unregistered ? (
      <RegisterScreen sells={sells} onSells={setSells} />
    ) : (
      <OpeningScreen />
    );
  }
  return (
    <AccountContext key={uid} value={user}>
      <AccountUpkeep />
      <ThemedNavigation
        key={role}
        start={sells ? ON_BUSINESS_SETUP : undefined}>
        {role === 'buyer' ? <BuyerStack /> : <SupplierStack />}
      </ThemedNavigation>
    </AccountContext>
  );
}
