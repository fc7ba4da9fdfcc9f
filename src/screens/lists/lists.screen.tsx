import {useTranslation} from 'react-i18next';
import {AddButton} from '../../components/AddButton';
import {CardList} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useLists} from '../../hooks/useLists';
import {ListCard} from './components/ListCard';
import {StatusLine} from './components/StatusLine';
import {useListActions} from './useListActions';

export function ListsScreen() {
  const {t} = useTranslation();
  const {actionsFor, create, sheet} = useListActions();
  return (
    <Screen title={t('common.tabs.Lists')}>
      <Loaded from={useLists()}>
        {lists => (
          <>
            <StatusLine
              text={
                lists.length > 0 ? t('lists.count', {count: lists.length}) : ''
              }
            />
            <CardList
              data={lists}
              renderItem={({item}) => (
                <ListCard listId={item.id} actionsFor={actionsFor} />
              )}
              ListEmptyComponent={
                <EmptyState
                  icon="basket-outline"
                  title={t('lists.empty.title')}
                  body={t('lists.empty.body')}
                  action={{label: t('lists.empty.action'), onPress: create}}
                />
              }
            />
            <AddButton label={t('lists.tasks.create')} onPress={create} />
          </>
        )}
      </Loaded>
      {sheet}
    </Screen>
  );
}
