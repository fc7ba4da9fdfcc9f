import {memo} from 'react';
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
import {titleOf} from '../listText';
import {RowCard} from './RowCard';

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
        {titleOf(item, format)}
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
  return (
    <Animated.ScrollView ref={scroll} contentContainerStyle={styles.content}>
      <Sortable.Grid
        data={view.items}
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
