import type {FlashListRef} from '@shopify/flash-list';
import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import type {ListItem} from '../../../../models/lists/list';
import {CardList} from '../../../components/CardList';
import {EmptyState} from '../../../components/EmptyState';
import {FloatingBar} from '../../../components/FloatingBar';
import {Column} from '../../../components/layout';
import {useFormat} from '../../../context/localeContext';
import {themedStyles} from '../../../context/lookContext';
import type {ListView} from '../../../features/lists/listViews';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAttempt} from '../../../hooks/useAttempt';
import {useListEdits} from '../../../hooks/useLists';
import {GUTTER} from '../../../theme/theme';
import {moveText} from '../listText';
import {useItemNews} from '../useItemNews';
import {useOpenPaste} from '../usePastedList';
import {useUndoable} from '../useUndoable';
import {BudgetFigures} from './BudgetFigures';
import {ItemRow, type ItemActions} from './ItemRow';
import {ItemSheet} from './ItemSheet';
import {ListHead} from './ListHead';
import {PriceNews} from './PriceNews';
import {QuickEntry} from './QuickEntry';

export function Items({view, onReorder}: {view: ListView; onReorder(): void}) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const {navigate} = useAppNavigation();
  const edits = useListEdits();
  const attempt = useAttempt();
  const undoable = useUndoable();
  const {
    id: listId,
    items,
    list: {currency},
  } = view;
  const openPaste = useOpenPaste(listId);
  const {sent, mismatches, shortages, moves} = useItemNews(view);
  const [barHeight, setBarHeight] = useState(0);
  const [sheet, setSheet] = useState<{id: string; atPrice: boolean} | null>(
    null,
  );
  const opened = sheet && items.find(item => item.id === sheet.id);

  const rows = useRef<FlashListRef<ListItem>>(null);
  const [added, setAdded] = useState(0);
  const onAdded = useCallback(() => setAdded(count => count + 1), []);
  useEffect(() => {
    if (added > 0) {
      rows.current?.scrollToEnd();
    }
  }, [added]);

  const actions = useMemo<ItemActions>(
    () => ({
      edit: edit => undoable(() => edits.editItems(listId, [edit])),
      open: ({id}, atPrice) => setSheet({id, atPrice}),
      remove: ({id, label}) =>
        undoable(
          () => edits.deleteItems(listId, [id]),
          t('lists.deleted', {name: label}),
        ),
      orderRest(item, rest) {
        async function review() {
          navigate('ListReview', {
            listId,
            itemIds: [edits.splitItem(item, rest)],
          });
        }
        attempt(review());
      },
      reorder: onReorder,
    }),
    [t, edits, undoable, attempt, navigate, listId, onReorder],
  );

  function row({item}: {item: ListItem}) {
    const move = moves.find(({before}) => before === item);
    return (
      <ItemRow
        {...{item, currency, actions}}
        {...mismatches[item.id]}
        status={sent[item.id]?.status}
        shortage={shortages[item.id]}
        today={move && moveText(move, currency, t, format)}
      />
    );
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      style={styles.fill}>
      <Column grow gap={0}>
        <CardList
          {...{ref: rows}}
          data={items}
          renderItem={row}
          keyboardDismissMode="interactive"
          contentContainerStyle={{
            paddingHorizontal: GUTTER,
            paddingBottom: barHeight + 2 * GUTTER,
          }}
          ListHeaderComponent={
            items.length > 0 ? <ListHead view={view} /> : null
          }
          ListEmptyComponent={
            <EmptyState
              icon="create-outline"
              title={t('lists.emptyList.title')}
              body={t('lists.emptyList.body')}
              action={{
                label: t('lists.paste.title'),
                icon: 'clipboard-outline',
                look: 'tinted',
                onPress: openPaste,
              }}
            />
          }
        />
        <FloatingBar
          style={styles.bar}
          onLayout={event => setBarHeight(event.nativeEvent.layout.height)}>
          {moves.length > 0 && <PriceNews list={view.list} moves={moves} />}
          <BudgetFigures view={view} />
          <QuickEntry {...{listId, currency, onAdded}} />
        </FloatingBar>
      </Column>
      {opened && (
        // A price typed for one product must not be saved beside another.
        <ItemSheet
          key={opened.link?.productId}
          item={opened}
          currency={currency}
          requestId={sent[opened.id]?.requestId}
          atPrice={sheet.atPrice}
          onDelete={() => actions.remove(opened)}
          onClose={() => setSheet(null)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({fill: {flex: 1}, bar: {borderColor: colors.primary}}),
);
