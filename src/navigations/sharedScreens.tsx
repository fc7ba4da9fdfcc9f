import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {lazy} from 'react';
import type {AppRoutes} from '../../models/routes';
import {BusinessSetupScreen} from '../screens/business/businessSetup.screen';
import {InboxScreen} from '../screens/messages/inbox.screen';
import {DeleteAccountScreen} from '../screens/privacy/deleteAccount.screen';
import {PrivacyScreen} from '../screens/privacy/privacy.screen';
import {EditProfileScreen} from '../screens/profile/editProfile.screen';
import {RequestDetailScreen} from '../screens/requests/requestDetail.screen';

const ThreadScreen = lazy(async () => ({
  default: (await import('../screens/messages/thread.screen')).ThreadScreen,
}));

export const Stack = createNativeStackNavigator<AppRoutes>();

/** The screens that both roles reach. */
export const sharedScreens = (
  <>
    <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
    <Stack.Screen name="Inbox" component={InboxScreen} />
    <Stack.Screen name="Thread" component={ThreadScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="BusinessSetup" component={BusinessSetupScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
