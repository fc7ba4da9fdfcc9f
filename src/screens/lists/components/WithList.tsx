import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import type {ListView} from '../../../features/lists/listViews';
import {useShowTab} from '../../../hooks/useAppNavigation';
import {useList} from '../../../hooks/useLists';

interface Props {
  listId: string;
  /** The whole screen, for as long as the list exists. */
  children(view: ListView): ReactNode;
}

export function WithList({listId, children}: Props) {
  const {t} = useTranslation();
  const showTab = useShowTab();
  const list = useList(listId);
  return list.data ? (
    children(list.data)
  ) : (
    <Screen title={t('common.tabs.Lists')}>
      <Loaded from={list}>
        {() => (
          <EmptyState
            icon="trash-outline"
            title={t('lists.refusals.listGone')}
            action={{
              label: t('lists.backToLists'),
              onPress: () => showTab('Lists'),
            }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
