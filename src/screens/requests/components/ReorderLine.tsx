import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {quoteOffer, type Offer} from '../../../../models/listings/offer';
import {priceChangeOf} from '../../../../models/requests/reorder';
import type {
  OrderLine,
  OrderRequest,
} from '../../../../models/requests/request';
import type {Instant} from '../../../../models/time';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/layout';
import {PriceTag} from '../../../components/PriceTag';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';

const TONES = {
  same: 'muted',
  other: 'warning',
  up: 'danger',
  down: 'success',
} as const;

interface Props extends PropsWithChildren {
  request: OrderRequest;
  line: OrderLine;
  offer: Offer | undefined;
  now: Instant;
}

export function ReorderLine({request, line, offer, now, children}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  if (!offer?.stock) {
    return (
      <Card>
        <Txt kind="strong" color="muted">
          {format.withPack(line)}
        </Txt>
        <Badge
          tone="warning"
          label={t(offer ? 'requests.again.out' : 'requests.again.gone')}
        />
      </Card>
    );
  }
  const quote = quoteOffer(offer, now);
  const change = priceChangeOf(request, line, offer, quote);
  return (
    <Card>
      <Txt kind="strong">{format.withPack(offer)}</Txt>
      <Row spread wrap>
        <PriceTag quote={quote} />
        <Badge
          tone={TONES[change.way]}
          label={t(`requests.again.${change.way}`, {
            amount:
              'amount' in change &&
              format.money(change.amount, change.currency),
          })}
        />
      </Row>
      {change.way !== 'same' && (
        <Txt kind="caption" color="muted">
          {t('requests.again.before', {price: format.linePrice(request, line)})}
        </Txt>
      )}
      {children}
    </Card>
  );
}
