import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {AuthRoutes} from '../../../models/routes';
import {ResetPasswordScreen} from '../../screens/accounts/resetPassword.screen';
import {SignInScreen} from '../../screens/accounts/signIn.screen';
import {SignUpScreen} from '../../screens/accounts/signUp.screen';

const Stack = createNativeStackNavigator<AuthRoutes>();

export const SignedOutStack = () => (
  <Stack.Navigator screenOptions={{headerShown: false}}>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </Stack.Navigator>
);
