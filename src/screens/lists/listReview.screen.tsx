import {useTranslation} from 'react-i18next';
import type {ListOrder} from '../../../models/lists/review';
import {Button} from '../../components/Button';
import {Loaded} from '../../components/Loaded';
import {Notice} from '../../components/Notice';
import {Screen, Scroll} from '../../components/Screen';
import {SendButton} from '../../components/SendButton';
import {TextField} from '../../components/TextField';
import {Txt} from '../../components/Txt';
import {useFormat} from '../../context/localeContext';
import type {ListView} from '../../features/lists/listViews';
import {useAppNavigation, type ScreenProps} from '../../hooks/useAppNavigation';
import {RequestCard} from '../requests/components/RequestCard';
import {LeftOut} from './components/LeftOut';
import {OrderCard} from './components/OrderCard';
import {WithList} from './components/WithList';
import {useListReview} from './useListReview';

function ListReview({view, itemIds}: {view: ListView; itemIds?: string[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {goBack, replace} = useAppNavigation();
  const {loaded, orders, leftOut, offers, requests, failures, sendingId, form} =
    useListReview(view, itemIds);

  const needsSuppliers = view.items.some(item => !item.bought && !item.link);

  function ownButton(order: ListOrder) {
    const failure = failures[order.id];
    const label = t(failure ? 'common.retry' : 'lists.review.sendOne');
    return (
      (failure || orders.length > 1) && (
        <SendButton
          small
          look="tinted"
          label={label}
          spokenLabel={`${label}: ${order.draft.supplierName}`}
          failure={failure && format.reason(failure)}
          busy={sendingId === order.id}
          disabled={form.saving}
          onPress={() => form.submit([order])}
        />
      )
    );
  }

  const footer =
    orders.length > 0 ? (
      <SendButton
        label={t('lists.review.send', {count: orders.length})}
        busy={form.saving}
        onPress={() => form.submit(orders)}
      />
    ) : (
      <Button label={t('lists.review.back')} onPress={goBack} />
    );

  return (
    <Screen title={t('lists.review.title')} footer={loaded.data && footer}>
      <Loaded from={loaded}>
        {() => (
          <Scroll>
            {orders.map(order => (
              <OrderCard key={order.id} order={order} offers={offers}>
                {ownButton(order)}
              </OrderCard>
            ))}
            {orders.length > 0 ? (
              <TextField
                {...form.field('note')}
                label={t('requests.note')}
                hint={
                  orders.length > 1 ? t('lists.review.noteHint') : undefined
                }
                placeholder={t('requests.notePlaceholder')}
                multiline
              />
            ) : (
              <Notice
                text={t(
                  needsSuppliers
                    ? 'lists.review.needsSuppliers'
                    : 'lists.review.nothing',
                )}
                action={
                  needsSuppliers
                    ? {
                        label: t('lists.bestBasket'),
                        onPress: () => replace('BestBasket', {listId: view.id}),
                      }
                    : undefined
                }
              />
            )}
            {requests.length > 0 && (
              <Txt kind="label" color="muted" role="heading">
                {t('lists.review.sent')}
              </Txt>
            )}
            {requests.map(request => (
              <RequestCard key={request.id} request={request} role="buyer" />
            ))}
            {leftOut.length > 0 && <LeftOut entries={leftOut} />}
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}

export const ListReviewScreen = ({route}: ScreenProps<'ListReview'>) => (
  <WithList listId={route.params.listId}>
    {view => <ListReview view={view} itemIds={route.params.itemIds} />}
  </WithList>
);
