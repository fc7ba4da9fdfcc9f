import {useTranslation} from 'react-i18next';
import {quotePrice} from '../../../../models/money/quote';
import {phaseOf, type Promotion} from '../../../../models/promotions/promotion';
import type {Supplier} from '../../../../models/suppliers/supplier';
import type {Instant} from '../../../../models/time';
import {Badge, DiscountBadge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Fact} from '../../../components/Fact';
import {Column, Row} from '../../../components/layout';
import {useOverlays} from '../../../components/overlays/overlayContext';
import {PriceTag} from '../../../components/PriceTag';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {useProductQuery} from '../../../features/products/productsApi';
import {useEndPromotionMutation} from '../../../features/promotions/promotionsApi';
import {useAttempt} from '../../../hooks/useAttempt';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useMarketRates} from '../../../hooks/useSuppliers';

const TONES = {
  running: 'success',
  scheduled: 'primary',
  ended: 'muted',
} as const;

interface Props {
  promotion: Promotion;
  supplier: Supplier;
  now: Instant;
}

function EndButton({id, name}: {id: string; name: string}) {
  const {t} = useTranslation();
  const {ask} = useOverlays();
  const attempt = useAttempt();
  const [endPromotion, {isLoading}] = useEndPromotionMutation();

  async function end() {
    const question = {
      title: t('promotions.end.title'),
      body: t('promotions.end.body', {name}),
      confirm: t('promotions.end.confirm'),
      cancel: t('promotions.end.keep'),
    };
    if (await ask({...question, danger: true})) {
      await attempt(endPromotion(id).unwrap(), t('promotions.end.done'));
    }
  }

  return (
    <Button
      small
      look="tinted"
      tone="danger"
      label={t('promotions.end.action')}
      spokenLabel={`${t('promotions.end.action')}: ${name}`}
      busy={isLoading}
      disabled={!useIsOnline()}
      onPress={end}
    />
  );
}

export function PromotionCard({promotion, supplier, now}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {id, firstDay, lastDay, endedBy} = promotion;
  const phase = phaseOf(promotion, now);
  const isOver = phase === 'ended';
  const rates = useMarketRates().data ?? {};
  const product = useProductQuery(promotion.productId, {
    skip: isOver,
  }).currentData;
  const name = product?.name ?? promotion.productName;
  const whileItRuns = {
    currency: supplier.localCurrency,
    rates,
    now: promotion.startsAt,
  };
  return (
    <Card>
      <Row spread>
        {isOver ? (
          <Badge tone="muted" label={`−${promotion.discountPct}%`} />
        ) : (
          <DiscountBadge percent={promotion.discountPct} />
        )}
        <Badge tone={TONES[phase]} label={t(`promotions.phase.${phase}`)} />
      </Row>
      <Txt kind="heading">{name}</Txt>
      <Fact
        icon="calendar-outline"
        text={
          firstDay === lastDay
            ? format.day(firstDay)
            : `${format.day(firstDay)} – ${format.day(lastDay)}`
        }
      />
      {endedBy && endedBy !== 'calendar' && (
        <Fact
          icon="stop-circle-outline"
          text={t(`promotions.endedBy.${endedBy}`, {
            date: format.date(promotion.endsAt),
          })}
        />
      )}
      {product?.status === 'draft' && (
        <Fact icon="eye-off-outline" text={t('promotions.onDraft')} />
      )}
      {!isOver && (
        <Row spread wrap>
          <Column>
            {product && (
              <PriceTag
                quote={quotePrice(
                  {...product, promotion},
                  supplier,
                  whileItRuns,
                )}
              />
            )}
          </Column>
          <EndButton key={id} id={id} name={name} />
        </Row>
      )}
    </Card>
  );
}
