import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionMenu, type NamedAction} from '../../components/ActionMenu';
import {Button} from '../../components/Button';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import type {ListView} from '../../features/lists/listViews';
import {useAppNavigation, type ScreenProps} from '../../hooks/useAppNavigation';
import {useList, useListEdits} from '../../hooks/useLists';
import {Items} from './components/Items';
import {Reorder} from './components/Reorder';
import {StatusLine} from './components/StatusLine';
import {WithList} from './components/WithList';
import {progressText} from './listText';
import {useListActions} from './useListActions';
import {useOpenPaste} from './usePastedList';
import {useUndoable} from './useUndoable';

function ListDetail({view}: {view: ListView}) {
  const {t} = useTranslation();
  const {deleteItems} = useListEdits();
  const undoable = useUndoable();
  const openPaste = useOpenPaste(view.id);
  const {actionsFor, sheet} = useListActions(useAppNavigation().goBack);
  const [reordering, setReordering] = useState(false);
  const reorder = useCallback(() => setReordering(true), []);

  const menu: NamedAction[] = [
    {
      icon: 'clipboard-outline',
      label: t('lists.paste.title'),
      onPress: openPaste,
    },
  ];
  if (view.items.length > 1) {
    menu.push({
      icon: 'swap-vertical',
      label: t('lists.reorder.title'),
      onPress: reorder,
    });
  }
  if (view.totals.boughtCount > 0) {
    const clear = () =>
      deleteItems(
        view.id,
        view.items.filter(item => item.bought).map(item => item.id),
      );
    menu.push({
      icon: 'checkmark-done',
      label: t('lists.clearBought'),
      onPress: () =>
        undoable(clear, t('lists.cleared', {count: view.totals.boughtCount})),
    });
  }

  return (
    <Screen
      title={view.list.name}
      actions={
        !reordering && (
          <ActionMenu
            color="onFill"
            actions={[...menu, ...Object.values(actionsFor(view))]}
          />
        )
      }
      footer={
        reordering && (
          <Button
            label={t('lists.reorder.done')}
            onPress={() => setReordering(false)}
          />
        )
      }>
      <Loaded from={useList(view.id)}>
        {() => (
          <>
            <StatusLine
              text={
                reordering ? t('lists.reorder.hint') : progressText(view, t)
              }
            />
            {reordering ? (
              <Reorder view={view} />
            ) : (
              <Items view={view} onReorder={reorder} />
            )}
          </>
        )}
      </Loaded>
      {sheet}
    </Screen>
  );
}

export const ListDetailScreen = ({route}: ScreenProps<'ListDetail'>) => (
  <WithList listId={route.params.listId}>
    {view => <ListDetail view={view} />}
  </WithList>
);
