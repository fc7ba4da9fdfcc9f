import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TabName} from '../../models/routes';
import {CountBubble} from '../components/CountBubble';
import {Icon} from '../components/Icon';
import {Tappable} from '../components/Tappable';
import {Txt} from '../components/Txt';
import {themedStyles} from '../context/lookContext';
import {MAX_CONTENT_WIDTH, tint} from '../theme/theme';

const ICONS = {
  Explore: 'compass',
  Map: 'map',
  Lists: 'list-circle',
  Requests: 'receipt',
  Profile: 'person',
  Dashboard: 'stats-chart',
  Catalog: 'pricetags',
  Business: 'storefront',
} as const satisfies Record<TabName, string>;

function TabBar({state, descriptors, navigation, insets}: BottomTabBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as TabName;
          const label = t(`common.tabs.${name}`);
          const active = index === state.index;
          const ink = active ? 'primary' : 'muted';
          const count = Number(
            descriptors[route.key]?.options.tabBarBadge ?? 0,
          );
          return (
            <Tappable
              key={route.key}
              role="tab"
              aria-label={count > 0 ? `${label} (${count})` : label}
              aria-selected={active}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}>
              <View style={[styles.icon, active && styles.activeIcon]}>
                <Icon
                  name={active ? ICONS[name] : `${ICONS[name]}-outline`}
                  size={22}
                  color={ink}
                />
                <CountBubble count={count} />
              </View>
              <Txt
                kind="badge"
                color={ink}
                numberOfLines={1}
                allowFontScaling={false}
                style={styles.label}>
                {label}
              </Txt>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

export const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    bar: {alignItems: 'center', backgroundColor: colors.card},
    tabs: {flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH},
    tab: {flex: 1, alignItems: 'center', gap: 2, paddingVertical: 8},
    icon: {
      width: 52,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 12,
    },
    activeIcon: {backgroundColor: tint(colors.primary)},
    label: {fontSize: 11},
  }),
);
