import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  REQUEST_STATUSES,
  type RequestStatus,
} from '../../../models/requests/request';
import {CardList} from '../../components/CardList';
import {Chip, ChipStrip} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {Column} from '../../components/layout';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useFormat} from '../../context/localeContext';
import {answersSeen} from '../../features/requests/requestsSlice';
import {selectRole} from '../../features/session/sessionSlice';
import {useShowTab} from '../../hooks/useAppNavigation';
import {useRequestCounts, useRequests} from '../../hooks/useRequests';
import {useTabFilter} from '../../hooks/useTabFilter';
import {useAppDispatch, useAppSelector} from '../../store';
import {RequestCard} from './components/RequestCard';

export function RequestsScreen() {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const showTab = useShowTab();
  const focused = useIsFocused();
  const role = useAppSelector(selectRole);
  const [shown, setShown] = useTabFilter<RequestStatus | null>(
    role === 'supplier' ? 'pending' : null,
  );
  const requests = useRequests(role, shown);
  const counts = useRequestCounts(role);
  const lastChange = useRequests(role, null).data?.[0]?.updatedAt;

  useEffect(() => {
    if (focused && role === 'buyer' && lastChange) {
      dispatch(answersSeen(lastChange));
    }
  }, [dispatch, focused, role, lastChange]);

  const empty = lastChange ? (
    <EmptyState
      icon="receipt-outline"
      title={t('requests.emptyStatus')}
      action={{
        label: t('requests.showAll'),
        look: 'tinted',
        onPress: () => setShown(null),
      }}
    />
  ) : (
    <EmptyState
      icon="receipt-outline"
      title={t(`requests.empty.${role}`)}
      body={t(`requests.emptyBody.${role}`)}
      action={{
        label: t(`requests.emptyAction.${role}`),
        onPress: () => showTab(role === 'buyer' ? 'Explore' : 'Catalog'),
      }}
    />
  );

  return (
    <Screen title={t(`requests.title.${role}`)}>
      <ChipStrip first>
        {[null, ...REQUEST_STATUSES].map(status => (
          <Chip
            key={status}
            role="radio"
            label={t(status ? `requests.status.${status}` : 'common.all')}
            count={status && counts ? format.number(counts[status]) : undefined}
            chosen={status === shown}
            onPress={() => setShown(status)}
          />
        ))}
      </ChipStrip>
      <Column grow gap={0}>
        <Loaded from={requests}>
          {page => (
            <CardList
              key={shown}
              data={page}
              renderItem={({item}) => (
                <RequestCard request={item} role={role} />
              )}
              ListEmptyComponent={empty}
              onEndReached={requests.showMore}
            />
          )}
        </Loaded>
      </Column>
    </Screen>
  );
}
