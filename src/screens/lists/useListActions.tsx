import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {NamedAction} from '../../components/ActionMenu';
import {useFormat} from '../../context/localeContext';
import type {ListView} from '../../features/lists/listViews';
import {useListEdits} from '../../hooks/useLists';
import {useOutsideApps} from '../../hooks/useOutsideApps';
import {ListSheet, type ListTask} from './components/ListSheet';
import {listText} from './listText';
import {useUndoable} from './useUndoable';

/** What can be done to a whole list, and the sheet that some of it opens. */
export function useListActions(onDeleted?: () => void) {
  const {t} = useTranslation();
  const format = useFormat();
  const {deleteList} = useListEdits();
  const {shareText} = useOutsideApps();
  const undoable = useUndoable();
  const [task, setTask] = useState<ListTask | null>(null);

  const actionsFor = (view: ListView) =>
    ({
      edit: {
        icon: 'create-outline',
        label: t('lists.tasks.edit'),
        onPress: () => setTask({kind: 'edit', view}),
      },
      duplicate: {
        icon: 'copy-outline',
        label: t('lists.tasks.duplicate'),
        onPress: () => setTask({kind: 'duplicate', view}),
      },
      share: {
        icon: 'share-social-outline',
        label: t('lists.share'),
        onPress: () => shareText(listText(view, t, format)),
      },
      remove: {
        icon: 'trash-outline',
        label: t('lists.deleteList'),
        danger: true,
        onPress() {
          onDeleted?.();
          undoable(
            () => deleteList(view.id),
            t('lists.deleted', {name: view.list.name}),
          );
        },
      },
    }) satisfies Record<string, NamedAction>;

  return {
    actionsFor,
    create: () => setTask({kind: 'create'}),
    sheet: task && <ListSheet task={task} onClose={() => setTask(null)} />,
  };
}
