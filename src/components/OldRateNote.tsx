import {useTranslation} from 'react-i18next';
import type {Offer} from '../../models/listings/offer';
import {staleRateDay} from '../../models/money/conversion';
import type {Instant} from '../../models/time';
import {useFormat} from '../context/localeContext';
import {Fact} from './Fact';

/** Says so above a group of prices when the day's market rate hasn't come. */
export function OldRateNote({offers, now}: {offers: Offer[]; now: Instant}) {
  const {t} = useTranslation();
  const format = useFormat();
  const day = staleRateDay(
    offers.map(offer => offer.conversion),
    now,
  );
  return (
    !!day && (
      <Fact
        icon="time-outline"
        text={t('common.rate.stale', {date: format.day(day)})}
      />
    )
  );
}
