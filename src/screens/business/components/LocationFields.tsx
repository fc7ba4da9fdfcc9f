import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {
  locateAddress,
  SAME_CITY_KM,
  surePlace,
} from '../../../../models/geo/locateAddress';
import {placeAt} from '../../../../models/geo/placeIndex';
import {optionsOf} from '../../../../models/geo/placeSearch';
import {distanceKm, pointOf, type Point} from '../../../../models/geo/point';
import type {Business} from '../../../../models/suppliers/business';
import {Button} from '../../../components/Button';
import {Column} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {PlaceOptions} from '../../../components/PlaceOptions';
import {TextField} from '../../../components/TextField';
import {useAccount} from '../../../context/accountContext';
import {useFormat} from '../../../context/localeContext';
import {useServices} from '../../../context/servicesContext';
import type {Form} from '../../../hooks/useForm';
import {usePlaceIndex} from '../../../hooks/usePlaceIndex';
import {HereButton} from './HereButton';
import {PinSheet} from './PinSheet';

export type TypedBusiness = Omit<Business, 'position' | 'category'> & {
  position: Point | null;
  category: Business['category'] | '';
};

/** With no map to correct it on, a pin further off leads to another block. */
const PIN_METRES = 100;

/** By how many places the address may mean. */
const HINTS = ['hint', 'unsure'] as const;

/**
 * The position follows the address until there is a pin. Any position that
 * isn't the centre of a place in the table is a pin.
 */
export function LocationFields({form}: {form: Form<TypedBusiness>}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {MapSurface} = useServices();
  const {city} = useAccount();
  const [pinning, setPinning] = useState(false);
  const {address, country, position} = form.values;
  const index = usePlaceIndex(country);

  const locate = (text: string) =>
    index ? locateAddress(index, text, city) : [];
  const named = locate(address);
  const centre = index && position && placeAt(index, position);
  const pin = centre ? null : position;
  const [elsewhere] =
    pin && named.every(place => distanceKm(pin, place) > SAME_CITY_KM)
      ? named
      : [];
  const moveTo = (point: Point) => form.set({position: pointOf(point)});

  /** A namesake that was picked stays picked. */
  function centreFor(text: string) {
    const place =
      centre && locate(text).includes(centre)
        ? centre
        : index && surePlace(index, text, city);
    return place ? pointOf(place) : null;
  }

  // For an address that was there before its country's table was.
  useEffect(() => {
    const point = !position && centreFor(address);
    if (point) {
      moveTo(point);
    }
  });

  const field = form.field('address');
  return (
    <Column gap={8}>
      <TextField
        {...field}
        label={t('map.address.label')}
        placeholder={t('map.address.placeholder')}
        hint={
          position
            ? undefined
            : t(`map.address.${HINTS[named.length] ?? 'which'}`)
        }
        error={field.error ?? form.field('position').error}
        autoComplete="street-address"
        autoCapitalize="words"
        autoCorrect={false}
        onChange={text =>
          form.set({address: text, position: pin ?? centreFor(text)})
        }
      />
      {index && !position && named.length > 0 && (
        <PlaceOptions places={optionsOf(index, named)} onPick={moveTo} />
      )}
      {centre && (
        <Notice
          text={t('map.address.centreOnly', {
            place: [centre.name, centre.region].filter(Boolean).join(', '),
          })}
        />
      )}
      {pin && !elsewhere && (
        <Notice tone="success" text={t('map.address.pinned')} />
      )}
      {pin && elsewhere && (
        <Notice
          tone="warning"
          text={t('map.address.pinIsFar', {
            place: elsewhere.name,
            distance: format.distance(distanceKm(pin, elsewhere)),
          })}
          action={{
            label: t('map.address.moveTo', {place: elsewhere.name}),
            onPress: () => moveTo(elsewhere),
          }}
        />
      )}
      {MapSurface ? (
        <Button
          small
          look="tinted"
          icon="location"
          label={t(pin ? 'map.pin.move' : 'map.pin.set')}
          onPress={() => {
            Keyboard.dismiss();
            setPinning(true);
          }}
        />
      ) : (
        <HereButton onFound={moveTo} withinMetres={PIN_METRES} />
      )}
      {MapSurface && pinning && (
        <PinSheet
          Surface={MapSurface}
          start={position ?? named[0] ?? city}
          onPick={moveTo}
          onClose={() => setPinning(false)}
        />
      )}
    </Column>
  );
}
