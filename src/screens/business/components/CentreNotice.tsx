import {useTranslation} from 'react-i18next';
import type {Place} from '../../../../models/accounts/user';
import {SAME_CITY_KM} from '../../../../models/geo/placeSearch';
import {distanceKm} from '../../../../models/geo/point';
import {Notice} from '../../../components/Notice';
import {useAccount} from '../../../context/accountContext';
import {useFormat} from '../../../context/localeContext';

/** The table lacks some districts, so a place far from home may be only a namesake. */
export function CentreNotice({centre}: {centre: Place}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {city} = useAccount();
  const km = distanceKm(city, centre);
  const place = [centre.name, centre.region].filter(Boolean).join(', ');
  return km > SAME_CITY_KM ? (
    <Notice
      tone="warning"
      text={t('map.address.centreIsFar', {
        place,
        city: city.name,
        distance: format.distance(km),
      })}
    />
  ) : (
    <Notice text={t('map.address.centreOnly', {place})} />
  );
}
