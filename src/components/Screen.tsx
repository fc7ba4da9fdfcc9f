import {
  createContext,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../context/lookContext';
import {FLOATING_CLEARANCE, GUTTER, MAX_CONTENT_WIDTH} from '../theme/theme';
import {Header, useIsTab, type HeaderProps} from './Header';
import {StatusBanners} from './StatusBanners';

/** Under a focused field, for its error and the next control. */
const ROOM_UNDER_FIELD = 96;

const FooterHeight = createContext(0);

interface Props extends HeaderProps, PropsWithChildren {
  /** The main action. It stays in view, above the keyboard too. */
  footer?: ReactNode;
}

export function Screen({footer, children, ...header}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = useIsTab() ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.screen, !footer && {paddingBottom: bottom}]}>
      <Header {...header} />
      <StatusBanners />
      <View style={[styles.column, styles.body]}>
        <FooterHeight value={footer ? footerHeight : 0}>
          {children}
        </FooterHeight>
      </View>
      {!!footer && (
        <KeyboardStickyView
          offset={{opened: bottom}}
          style={[styles.footer, {paddingBottom: bottom}]}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.column, styles.footerContent]}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** A screen's scrolling body. `underFloating` clears an add button or a bar. */
export function Scroll({
  underFloating,
  children,
}: PropsWithChildren<{underFloating?: boolean}>) {
  const styles = useStyles();
  return (
    <KeyboardAwareScrollView
      bottomOffset={useContext(FooterHeight) + ROOM_UNDER_FIELD}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}>
      <View style={[styles.content, underFloating && styles.underFloating]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: colors.background},
    column: {width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center'},
    body: {flex: 1},
    footer: {
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    footerContent: {gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12},
    content: {gap: 16, padding: GUTTER},
    underFloating: {paddingBottom: FLOATING_CLEARANCE},
  }),
);
