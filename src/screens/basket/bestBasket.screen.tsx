import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {LoadedScreen} from '../../components/LoadedScreen';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../hooks/useAppNavigation';
import {useList} from '../../hooks/useLists';
import {BasketPlanner} from './components/BasketPlanner';

export function BestBasketScreen({
  navigation,
  route,
}: ScreenProps<'BestBasket'>) {
  const {t} = useTranslation();
  const stored = useList(route.params.listId);
  const all = stored.data?.items;
  const items = useMemo(() => (all ?? []).filter(item => !item.bought), [all]);
  return (
    <LoadedScreen title={t('basket.title')} from={stored}>
      {found =>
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
