import {useTranslation} from 'react-i18next';
import {indexById} from '../../../models/collections';
import type {Offer} from '../../../models/listings/offer';
import {draftRequests} from '../../../models/requests/draft';
import type {OrderRequest} from '../../../models/requests/request';
import {
  REORDER_RANGE,
  reorderSchema,
  type ReorderForm,
} from '../../../models/requests/schemas';
import {Card} from '../../components/Card';
import {LoadedScreen} from '../../components/LoadedScreen';
import {QuantityField} from '../../components/QuantityField';
import {Screen, Scroll} from '../../components/Screen';
import {SendButton} from '../../components/SendButton';
import {TextField} from '../../components/TextField';
import {Txt} from '../../components/Txt';
import {useAccount} from '../../context/accountContext';
import {useFormat} from '../../context/localeContext';
import {useShowTab, type ScreenProps} from '../../hooks/useAppNavigation';
import {useForm} from '../../hooks/useForm';
import {useNow} from '../../hooks/useNow';
import {useOffers} from '../../hooks/useOffers';
import {useRequest} from '../../hooks/useRequests';
import {ReorderLine} from './components/ReorderLine';
import {RequestTotal} from './components/RequestTotal';
import {usePlaceOrder} from './usePlaceOrder';

function Reorder({request, offers}: {request: OrderRequest; offers: Offer[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const showTab = useShowTab();
  const now = useNow();
  const onSale = indexById(offers);
  const draftKey = `reorder/${request.id}`;
  const placeOrder = usePlaceOrder(draftKey, () => showTab('Requests'));

  const draftsOf = (typed: ReorderForm<number>) =>
    draftRequests(
      request.lines
        .flatMap(line => onSale[line.productId] ?? [])
        .map(offer => ({offer, quantity: typed[`packs_${offer.id}`] ?? 0}))
        .filter(({offer, quantity}) => offer.stock > 0 && quantity > 0),
      now,
    );

  const form = useForm<ReorderForm<string>, ReorderForm<number>>({
    schema: reorderSchema(offers.map(({id}) => id)),
    initial: {
      note: '',
      ...Object.fromEntries(
        request.lines.map(line => [
          `packs_${line.productId}`,
          String(line.quantity),
        ]),
      ),
    },
    draftKey,
    save: typed => placeOrder(draftsOf(typed), typed.note),
  });
  const drafts = form.valid && draftsOf(form.valid);

  return (
    <Screen
      title={t('requests.again.title')}
      footer={
        <SendButton
          label={t('requests.send')}
          busy={form.saving}
          disabled={drafts?.length === 0}
          failure={form.failure ?? form.blocked}
          onPress={form.submit}
        />
      }>
      <Scroll>
        <Txt color="muted">
          {t('requests.again.intro', {name: request.supplierName})}
        </Txt>
        {request.lines.map(line => {
          const offer = onSale[line.productId];
          const name = `packs_${line.productId}` as const;
          const isOverStock = offer && (form.valid?.[name] ?? 0) > offer.stock;
          return (
            <ReorderLine
              key={name}
              request={request}
              line={line}
              offer={offer}
              now={now}>
              <QuantityField
                {...form.field(name)}
                value={form.values[name] ?? ''}
                label={t('requests.quantity')}
                aria-label={t('requests.again.quantity', {name: line.name})}
                range={REORDER_RANGE}
                hint={
                  isOverStock
                    ? t('requests.overStock', {
                        stock: format.number(offer.stock),
                      })
                    : undefined
                }
              />
            </ReorderLine>
          );
        })}
        <TextField
          {...form.field('note')}
          label={t('requests.note')}
          placeholder={t('requests.notePlaceholder')}
          multiline
        />
        <Card>
          {drafts?.map(draft => (
            <RequestTotal key={draft.currency} request={draft} />
          ))}
          <Txt kind="caption" color="muted">
            {t('requests.again.before', {
              price: format.bothPrices(
                request,
                request.totalOriginal,
                request.totalLocal,
              ),
            })}
          </Txt>
        </Card>
      </Scroll>
    </Screen>
  );
}

function AtTodaysPrices({request}: {request: OrderRequest}) {
  const {t} = useTranslation();
  const offers = useOffers(
    request.lines.map(line => line.productId),
    useAccount().localCurrency,
  );
  return (
    <LoadedScreen title={t('requests.again.title')} from={offers}>
      {loaded => <Reorder request={request} offers={loaded} />}
    </LoadedScreen>
  );
}

export function OrderAgainScreen({route}: ScreenProps<'OrderAgain'>) {
  const {t} = useTranslation();
  const past = useRequest(route.params.requestId);
  return (
    <LoadedScreen
      title={t('requests.again.title')}
      from={{...past, data: past.data ?? undefined}}>
      {request => <AtTodaysPrices request={request} />}
    </LoadedScreen>
  );
}
