import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from '../../../components/Icon';
import {Column} from '../../../components/layout';
import {Logo} from '../../../components/Logo';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {themedStyles} from '../../../context/lookContext';
import {preferred} from '../../../features/preferences/preferencesSlice';
import {useAppDispatch} from '../../../store';

/** Under a focused field: the form's button, or the first suggestions. */
const ROOM_UNDER_FIELD = 160;

interface Props extends PropsWithChildren {
  title: string;
  body?: string;
}

/** The frame of the screens that come before the tabs. */
export function Welcome({title, body, children}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const language = useFormat().language === 'en' ? 'es' : 'en';
  return (
    <View style={[styles.page, {paddingTop: insets.top}]}>
      <KeyboardAwareScrollView
        bottomOffset={ROOM_UNDER_FIELD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fill}>
        <Column gap={2} style={styles.brand}>
          <Logo size={80} />
          <Txt kind="display" color="onFill">
            {t('common.appName')}
          </Txt>
          <Txt color="onFill" align="center">
            {t('accounts.tagline')}
          </Txt>
          <Tappable
            onPress={() => dispatch(preferred({language}))}
            style={styles.language}>
            <Icon name="globe-outline" size={18} color="onFill" />
            <Txt kind="name" color="onFill">
              {t(`accounts.languages.${language}`)}
            </Txt>
          </Tappable>
        </Column>
        <View
          style={[styles.fill, styles.panel, {paddingBottom: insets.bottom}]}>
          <Column gap={16} style={styles.form}>
            <Column gap={4}>
              <Txt kind="title" role="heading">
                {title}
              </Txt>
              {!!body && <Txt color="muted">{body}</Txt>}
            </Column>
            {children}
          </Column>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    page: {flex: 1, backgroundColor: colors.primaryFill},
    fill: {flexGrow: 1},
    brand: {
      alignItems: 'center',
      paddingHorizontal: 20,
      paddingTop: 36,
      paddingBottom: 28,
    },
    language: {
      position: 'absolute',
      top: 4,
      right: 16,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
    },
    panel: {
      borderTopLeftRadius: 30,
      borderTopRightRadius: 30,
      backgroundColor: colors.background,
    },
    form: {alignSelf: 'center', width: '100%', maxWidth: 480, padding: 24},
  }),
);
