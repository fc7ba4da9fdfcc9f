import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {isOrdered} from '../../../models/lists/review';
import {EmptyState} from '../../components/EmptyState';
import {LoadedScreen} from '../../components/LoadedScreen';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../hooks/useAppNavigation';
import {useList} from '../../hooks/useLists';
import {bothLoaded} from '../../hooks/useLoadable';
import {useSentItems} from '../../hooks/useSentItems';
import {BasketPlanner} from './components/BasketPlanner';

export function BestBasketScreen({
  navigation,
  route,
}: ScreenProps<'BestBasket'>) {
  const {t} = useTranslation();
  const stored = useList(route.params.listId);
  const all = stored.data?.items;
  const sent = useSentItems(all ?? []);
  const items = useMemo(
    () =>
      (all ?? []).filter(
        item => !item.bought && !isOrdered(item, sent.data ?? {}),
      ),
    [all, sent.data],
  );
  return (
    <LoadedScreen title={t('basket.title')} from={bothLoaded(stored, sent)}>
      {([found]) =>
        found && items.length > 0 ? (
          <BasketPlanner list={found.list} items={items} />
        ) : (
          <Screen title={t('basket.title')}>
            <EmptyState
              icon="basket-outline"
              title={t('basket.nothing')}
              body={t('basket.nothingBody')}
              action={{
                label: t('basket.backToList'),
                onPress: navigation.goBack,
              }}
            />
          </Screen>
        )
      }
    </LoadedScreen>
  );
}
