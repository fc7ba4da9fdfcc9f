import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Offer} from '../../../../models/listings/offer';
import {draftRequests} from '../../../../models/requests/draft';
import {PACKS_RANGE} from '../../../../models/requests/request';
import {quickOrderSchema} from '../../../../models/requests/schemas';
import type {Instant} from '../../../../models/time';
import {Notice} from '../../../components/Notice';
import {QuantityField} from '../../../components/QuantityField';
import {SendButton} from '../../../components/SendButton';
import {Sheet} from '../../../components/Sheet';
import {TextField} from '../../../components/TextField';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {useForm} from '../../../hooks/useForm';
import {RequestTotal} from '../../requests/components/RequestTotal';
import {usePlaceOrder} from '../../requests/usePlaceOrder';

interface Props {
  offer: Offer;
  now: Instant;
  onClose(): void;
}

export function OrderSheet({onClose, ...live}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  // Held as it was on opening: a price that moves now gets a question, where a
  // live one could change under the buyer's thumb.
  const [{offer, now}] = useState(live);
  const draftKey = `order/${offer.id}`;
  const placeOrder = usePlaceOrder(draftKey, onClose);
  const form = useForm({
    schema: quickOrderSchema,
    initial: {quantity: '1', note: ''},
    draftKey,
    save: ({quantity, note}) =>
      placeOrder(draftRequests([{offer, quantity}], now), note),
  });
  const quantity = form.valid?.quantity ?? 0;
  const [draft] = quantity > 0 ? draftRequests([{offer, quantity}], now) : [];
  return (
    <Sheet
      title={t('explore.product.request')}
      onClose={onClose}
      footer={<SendButton label={t('requests.send')} {...form.sending} />}>
      <Txt color="muted">{`${offer.name} · ${offer.supplierName}`}</Txt>
      <QuantityField
        {...form.field('quantity')}
        label={t('requests.quantity')}
        range={PACKS_RANGE}
        hint={
          offer.pack
            ? t('requests.packsOf', {pack: format.amount(offer.pack)})
            : undefined
        }
      />
      {quantity > live.offer.stock && (
        <Notice
          tone="warning"
          text={t('requests.overStock', {
            stock: format.number(live.offer.stock),
          })}
        />
      )}
      <TextField
        {...form.field('note')}
        label={t('requests.note')}
        placeholder={t('requests.notePlaceholder')}
        multiline
      />
      {draft && <RequestTotal request={draft} />}
    </Sheet>
  );
}
