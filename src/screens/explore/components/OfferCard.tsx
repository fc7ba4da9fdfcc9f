import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {distanceKm, type Point} from '../../../../models/geo/point';
import {quoteOffer, type Offer} from '../../../../models/listings/offer';
import type {Instant} from '../../../../models/time';
import {DiscountBadge, PlanBadge, StockBadge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Column, Row} from '../../../components/layout';
import {PriceTag} from '../../../components/PriceTag';
import {ProductPhoto} from '../../../components/ProductPhoto';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';

interface Props {
  offer: Offer;
  now: Instant;
  /** Null on a storefront, where the supplier is already named. */
  origin: Point | null;
  onOpen(offer: Offer): void;
}

export const OfferCard = memo(({offer, now, origin, onOpen}: Props) => {
  const format = useFormat();
  const quote = quoteOffer(offer, now);
  return (
    <Card onPress={() => onOpen(offer)} style={styles.card}>
      <ProductPhoto photoKey={offer.photoKeys[0]} category={offer.category} />
      <Column gap={4} style={styles.details}>
        <Txt kind="name" numberOfLines={2}>
          {offer.name}
        </Txt>
        <PriceTag quote={quote} />
        {offer.pack && (
          <Txt kind="caption" color="muted">
            {format.packAndUnitPrice(offer.pack, quote)}
          </Txt>
        )}
        {offer.stock === 0 && <StockBadge stock={0} />}
        {origin && (
          <Row gap={6} spread style={styles.seller}>
            <Txt
              kind="badge"
              color="muted"
              numberOfLines={2}
              style={styles.sellerName}>
              {offer.supplierName}
            </Txt>
            <Txt kind="badge" style={styles.distance}>
              {format.distance(distanceKm(origin, offer))}
            </Txt>
          </Row>
        )}
      </Column>
      <Column style={styles.badges}>
        {origin && offer.diamond && <PlanBadge plan="diamond" />}
        {quote.discountPct > 0 && <DiscountBadge percent={quote.discountPct} />}
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {flexGrow: 1, margin: 6, padding: 0, gap: 0, overflow: 'hidden'},
  details: {flexGrow: 1, padding: 10},
  seller: {marginTop: 'auto', paddingTop: 4, alignItems: 'flex-end'},
  sellerName: {flex: 1, minWidth: 0, fontWeight: '500'},
  distance: {flexShrink: 0},
  badges: {
    position: 'absolute',
    width: '100%',
    aspectRatio: 1,
    justifyContent: 'space-between',
    padding: 8,
  },
});
