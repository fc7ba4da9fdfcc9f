import {useTranslation} from 'react-i18next';
import {withUnsent} from '../../../models/messages/inbox';
import {CardList} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useInboxQuery} from '../../features/messages/messagesApi';
import {selectOutbox} from '../../features/messages/outbox';
import {selectRole} from '../../features/session/sessionSlice';
import {useShowTab} from '../../hooks/useAppNavigation';
import {useLivePages} from '../../hooks/useLivePages';
import {useAppSelector} from '../../store';
import {InboxCard} from './components/InboxCard';

export function InboxScreen() {
  const {t} = useTranslation();
  const showTab = useShowTab();
  const role = useAppSelector(selectRole);
  const outbox = useAppSelector(selectOutbox);
  const inbox = useLivePages('inbox', function usePage(count) {
    return useInboxQuery(count);
  });
  const data =
    outbox.length > 0 ? withUnsent(inbox.data ?? [], outbox) : inbox.data;
  return (
    <Screen title={t('messages.title')}>
      <Loaded from={{...inbox, data}}>
        {rows =>
          rows.length > 0 ? (
            <CardList
              data={rows}
              renderItem={({item}) => <InboxCard row={item} />}
              onEndReached={inbox.showMore}
            />
          ) : (
            <EmptyState
              icon="chatbubbles-outline"
              title={t('messages.empty')}
              body={t(`messages.emptyBody.${role}`)}
              action={{
                label: t(`messages.emptyAction.${role}`),
                onPress: () => showTab(role === 'buyer' ? 'Map' : 'Requests'),
              }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
