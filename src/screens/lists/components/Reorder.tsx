import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import type {ListItem} from '../../../../models/lists/list';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import type {ListView} from '../../../features/lists/listViews';
import {useListEdits} from '../../../hooks/useLists';
import {GUTTER} from '../../../theme/theme';
import {rowTitleOf} from '../listText';
import {RowCard} from './RowCard';

/** The grid draws every row it is given, so a long list gets them as it scrolls. */
const ROWS_AT_ONCE = 40;

const MovableRow = memo(function Movable({item}: {item: ListItem}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {moveItem} = useListEdits();
  return (
    <RowCard>
      <Sortable.Handle>
        <View testID={`handle ${item.label}`} style={styles.handle}>
          <Icon name="reorder-three" size={26} color="muted" />
        </View>
      </Sortable.Handle>
      <Txt kind="strong" numberOfLines={1} grow>
        {rowTitleOf(item, format)}
      </Txt>
      {(['up', 'down'] as const).map(way => (
        <IconButton
          key={way}
          icon={`chevron-${way}`}
          color="primary"
          label={t(`lists.reorder.${way}`, {name: item.label})}
          onPress={() => moveItem(item.listId, item.id, way === 'up' ? -1 : 1)}
        />
      ))}
    </RowCard>
  );
});

const renderRow = ({item}: {item: ListItem}) => <MovableRow item={item} />;

export function Reorder({view}: {view: ListView}) {
  const {moveItem} = useListEdits();
  const scroll = useAnimatedRef<Animated.ScrollView>();
  const [shown, setShown] = useState(ROWS_AT_ONCE);
  return (
    <Animated.ScrollView
      ref={scroll}
      scrollEventThrottle={16}
      onScroll={({
        nativeEvent: {contentOffset, contentSize, layoutMeasurement},
      }) => {
        const isNearEnd =
          contentOffset.y + 2 * layoutMeasurement.height > contentSize.height;
        if (isNearEnd && shown < view.items.length) {
          setShown(shown + ROWS_AT_ONCE);
        }
      }}
      contentContainerStyle={styles.content}>
      <Sortable.Grid
        data={view.items.slice(0, shown)}
        itemEntering={null}
        itemExiting={null}
        renderItem={renderRow}
        rowGap={8}
        customHandle
        dragActivationDelay={0}
        activeItemScale={1.03}
        overDrag="vertical"
        scrollableRef={scroll}
        onDragEnd={({key, fromIndex, toIndex}) =>
          moveItem(view.id, key, toIndex - fromIndex)
        }
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: GUTTER, paddingBottom: GUTTER},
  handle: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
