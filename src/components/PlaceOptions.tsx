import {useTranslation} from 'react-i18next';
import type {Place} from '../../models/accounts/user';
import type {PlaceOption} from '../../models/geo/placeSearch';
import {Column} from './layout';
import {Notice} from './Notice';
import {SettingsGroup, SettingsRow} from './Settings';
import {Txt} from './Txt';

interface Props {
  places: PlaceOption[];
  onPick(place: Place): void;
}

export function PlaceOptions({places, onPick}: Props) {
  const {t} = useTranslation();
  if (places.length === 0) {
    return <Notice text={t('accounts.noCity')} />;
  }
  return (
    <Column gap={4}>
      <SettingsGroup>
        {places.map(({place, neighbour}) => (
          <SettingsRow
            key={`${place.name} ${place.lat} ${place.lng}`}
            icon="location-outline"
            label={place.name}
            hint={[
              place.region,
              neighbour && t('map.beside', {place: neighbour}),
            ]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => onPick(place)}
          />
        ))}
      </SettingsGroup>
      <Txt kind="caption" color="muted" align="right">
        {t('accounts.placesCredit')}
      </Txt>
    </Column>
  );
}
