import {useTranslation} from 'react-i18next';
import {isPaid} from '../../../models/plans/plan';
import {runningFirst} from '../../../models/promotions/promotion';
import type {Supplier} from '../../../models/suppliers/supplier';
import {AddButton} from '../../components/AddButton';
import {CardList} from '../../components/CardList';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {usePromotionsQuery} from '../../features/promotions/promotionsApi';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useLivePages} from '../../hooks/useLivePages';
import {useNow} from '../../hooks/useNow';
import {useOwnBusiness} from '../../hooks/useSuppliers';
import {PromotionCard} from './components/PromotionCard';
import {PromotionsLocked} from './components/PromotionsLocked';

function Promotions({supplier}: {supplier: Supplier}) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const now = useNow();
  const promotions = useLivePages('promotions', usePromotionsQuery);
  const add = {
    label: t('promotions.new'),
    onPress: () => navigate('PromotionEditor'),
  };
  return (
    <Loaded from={promotions}>
      {page => (
        <>
          <CardList
            data={runningFirst(page, now)}
            renderItem={({item}) => (
              <PromotionCard promotion={item} supplier={supplier} now={now} />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="megaphone-outline"
                title={t('promotions.empty')}
                body={t('promotions.pitch')}
                action={add}
              />
            }
            onEndReached={promotions.showMore}
          />
          {page.length > 0 && <AddButton {...add} />}
        </>
      )}
    </Loaded>
  );
}

export function PromotionsScreen() {
  const {t} = useTranslation();
  return (
    <Screen title={t('promotions.title')}>
      <Loaded from={useOwnBusiness()}>
        {supplier =>
          isPaid(supplier.plan) ? (
            <Promotions supplier={supplier} />
          ) : (
            <PromotionsLocked />
          )
        }
      </Loaded>
    </Screen>
  );
}
