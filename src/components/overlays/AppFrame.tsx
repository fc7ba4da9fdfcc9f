import {useEffect, type PropsWithChildren} from 'react';
import {Appearance, Platform, StyleSheet} from 'react-native';
import {MenuProvider} from 'react-native-popup-menu';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../../context/lookContext';
import {useAppSelector} from '../../store';
import {OverlayProvider} from './overlayContext';
import {OverlayHost} from './OverlayHost';

/** The system's pickers, keyboard and share sheet follow the theme in Profile. */
function useSystemTheme() {
  const theme = useAppSelector(state => state.preferences.theme);
  useEffect(() => {
    if (Platform.OS !== 'web') {
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    }
  }, [theme]);
}

/** Hides the launch screen under the screens, and draws what floats over them. */
export function AppFrame({children}: PropsWithChildren) {
  useSystemTheme();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <OverlayProvider>
      <MenuProvider
        backHandler={Platform.OS === 'android'}
        customStyles={{
          menuProviderWrapper: useStyles().ground,
          safeArea: {paddingTop: top, paddingBottom: bottom},
        }}>
        {children}
      </MenuProvider>
      <OverlayHost />
    </OverlayProvider>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({ground: {backgroundColor: colors.background}}),
);
