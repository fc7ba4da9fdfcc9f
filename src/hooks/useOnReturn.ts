import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {AppState} from 'react-native';

/** Runs when the user comes back to this screen, from another or from outside. */
export function useOnReturn(callback: () => void) {
  const navigation = useNavigation();
  const latest = useRef(callback);
  useEffect(() => {
    latest.current = callback;
  });
  useEffect(() => {
    let hasLeft = false;
    const stopBlur = navigation.addListener('blur', () => (hasLeft = true));
    const stopFocus = navigation.addListener(
      'focus',
      () => hasLeft && latest.current(),
    );
    const foreground = AppState.addEventListener('change', state => {
      if (state === 'active' && navigation.isFocused()) {
        latest.current();
      }
    });
    return () => {
      stopBlur();
      stopFocus();
      foreground.remove();
    };
  }, [navigation]);
}
