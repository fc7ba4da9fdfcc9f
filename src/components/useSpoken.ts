import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has screen readers say a text as it appears, since iOS has no live regions. */
export function useSpoken(text: string | false | undefined) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
