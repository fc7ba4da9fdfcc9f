import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles} from '../context/lookContext';
import {selectIsOnline} from '../features/connection/connectionSlice';
import {useAppSelector} from '../store';
import {GUTTER, MAX_CONTENT_WIDTH} from '../theme/theme';
import {IconButton} from './IconButton';
import {Row} from './layout';
import {MessagesButton} from './MessagesButton';
import {Txt} from './Txt';

export interface HeaderProps {
  title: string;
  /** Icon buttons in the colour `onFill`, or a menu. */
  actions?: ReactNode;
  /** A search box, under the title. */
  search?: ReactNode;
}

export function Header({title, actions, search}: HeaderProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const online = useAppSelector(selectIsOnline);
  const isTab = useIsTab();
  return (
    <View style={[styles.header, {paddingTop: useSafeAreaInsets().top}]}>
      <Row gap={0} style={[styles.column, styles.bar]}>
        {!isTab && (
          <IconButton
            icon="arrow-back"
            color="onFill"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <Row grow style={isTab ? styles.tabTitle : styles.title}>
          <Txt
            kind="title"
            color="onFill"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}>
            {title}
          </Txt>
          <View
            accessible
            role="img"
            aria-label={t(online ? 'common.online' : 'common.offline')}
            style={[styles.dot, online ? styles.online : styles.offline]}
          />
        </Row>
        {actions}
        {isTab && <MessagesButton />}
      </Row>
      {search && <View style={[styles.column, styles.search]}>{search}</View>}
    </View>
  );
}

export const useIsTab = () => useNavigation().getState()?.type === 'tab';

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    header: {alignItems: 'center', backgroundColor: colors.primaryFill},
    column: {width: '100%', maxWidth: MAX_CONTENT_WIDTH},
    bar: {minHeight: 56, paddingHorizontal: 6},
    title: {paddingLeft: 4, paddingRight: 10},
    tabTitle: {paddingHorizontal: 10},
    dot: {width: 9, height: 9, borderRadius: 5},
    online: {backgroundColor: colors.online},
    offline: {borderWidth: 2, borderColor: colors.offline},
    search: {paddingHorizontal: GUTTER, paddingBottom: 12},
  }),
);
