import {useTranslation} from 'react-i18next';
import {quoteOffer, type Offer} from '../../../../models/listings/offer';
import type {Instant} from '../../../../models/time';
import {Badge, DiscountBadge, StockBadge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Fact} from '../../../components/Fact';
import {Column, Row} from '../../../components/layout';
import {PriceTag} from '../../../components/PriceTag';
import {RateNote} from '../../../components/RateNote';
import {Scroll} from '../../../components/Screen';
import {Section} from '../../../components/Settings';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {useOrigin} from '../../../hooks/useOrigin';
import {useSupplier} from '../../../hooks/useSuppliers';
import {CompareButton} from '../../compare/components/CompareButton';
import {ContactButtons} from '../../storefront/components/ContactButtons';
import {SupplierFacts} from '../../storefront/components/SupplierFacts';
import {Gallery} from './Gallery';
import {PriceHistoryCard} from './PriceHistoryCard';

export function OfferDetails({offer, now}: {offer: Offer; now: Instant}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {point} = useOrigin();
  const supplier = useSupplier(offer.supplierId).data;
  const quote = quoteOffer(offer, now);
  return (
    <Scroll underFloating>
      <Gallery listing={offer} />
      <Column gap={8}>
        <Txt kind="title" role="heading">
          {offer.name}
        </Txt>
        <PriceTag quote={quote} large />
        <Row wrap>
          {quote.discountPct > 0 && (
            <DiscountBadge percent={quote.discountPct} />
          )}
          <StockBadge stock={offer.stock} />
          <Badge
            tone="muted"
            label={t(`common.categories.${offer.category}`)}
          />
        </Row>
        {offer.pack && (
          <Fact
            icon="cube-outline"
            text={format.packAndUnitPrice(offer.pack, quote)}
          />
        )}
        <RateNote
          conversion={quote.conversion}
          from={quote.currency}
          to={quote.localCurrency}
        />
      </Column>
      <CompareButton product={offer} />
      {!!offer.description && (
        <Section title={t('explore.product.about')}>
          <Txt>{offer.description}</Txt>
        </Section>
      )}
      <Section title={t('explore.product.soldBy')}>
        <Card>
          {supplier ? (
            <SupplierFacts supplier={supplier} origin={point} />
          ) : (
            <Txt kind="heading">{offer.supplierName}</Txt>
          )}
          <ContactButtons
            withCatalog
            supplier={
              supplier ?? {
                ...offer,
                id: offer.supplierId,
                name: offer.supplierName,
              }
            }
          />
        </Card>
      </Section>
      <PriceHistoryCard listing={offer} now={now} />
    </Scroll>
  );
}
