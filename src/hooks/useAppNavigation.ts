import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {AppRoutes, TabName, TabParams} from '../../models/routes';

export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<
  AppRoutes,
  Name
>;

export const useAppNavigation = () =>
  useNavigation<NativeStackNavigationProp<AppRoutes>>();

/** Closes whatever lies over the tabs, and shows one of them. */
export function useShowTab() {
  const navigation = useAppNavigation();
  return (screen: TabName, params?: TabParams) =>
    navigation.popTo('Tabs', {screen, params});
}
