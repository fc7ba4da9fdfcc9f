import {useTranslation} from 'react-i18next';
import type {Listing} from '../../../../models/listings/listing';
import {
  HISTORY_DAYS,
  lowestOf,
  pointsInWindow,
  withPrice,
} from '../../../../models/priceHistory/priceHistory';
import type {Instant} from '../../../../models/time';
import {Card} from '../../../components/Card';
import {Fact} from '../../../components/Fact';
import {Column, Row} from '../../../components/layout';
import {Section} from '../../../components/Settings';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {usePriceHistoryQuery} from '../../../features/offers/offersApi';
import {PriceSteps} from './PriceSteps';

export function PriceHistoryCard({
  listing,
  now,
}: {
  listing: Listing;
  now: Instant;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const recorded = usePriceHistoryQuery(listing.id).currentData;
  // The listing is live, so it may be a step ahead of the history.
  const history = recorded && (withPrice(recorded, listing, now) ?? recorded);
  const points = pointsInWindow(history?.points ?? [], now);
  if (!points[0]) {
    return null;
  }
  const date = format.date(points[0].since);
  const price = format.money(listing.price, listing.currency);
  return (
    <Section title={t('explore.history.title', {days: HISTORY_DAYS})}>
      <Card>
        {points.length === 1 ? (
          <Fact
            icon="analytics-outline"
            text={t('explore.history.steady', {price, date})}
          />
        ) : (
          <>
            <Row spread wrap>
              <Column gap={0}>
                <Txt kind="caption" color="muted">
                  {t('explore.history.lowest')}
                </Txt>
                <Txt kind="price" color="success">
                  {format.money(lowestOf(points).price, listing.currency)}
                </Txt>
              </Column>
              <Column gap={0}>
                <Txt kind="caption" color="muted" align="right">
                  {t('explore.history.now')}
                </Txt>
                <Txt kind="price">{price}</Txt>
              </Column>
            </Row>
            <PriceSteps
              label={t('explore.history.chart', {date})}
              points={points}
              now={now}
            />
            <Row spread>
              <Txt kind="caption" color="muted">
                {date}
              </Txt>
              <Txt kind="caption" color="muted">
                {format.date(now)}
              </Txt>
            </Row>
            <Fact
              icon="information-circle-outline"
              text={t('explore.history.note')}
            />
          </>
        )}
      </Card>
    </Section>
  );
}
