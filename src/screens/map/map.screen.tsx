import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {Place} from '../../../models/accounts/user';
import {RADII_KM} from '../../../models/map/tiles';
import {Chip, ChipStrip} from '../../components/Chip';
import {Notice} from '../../components/Notice';
import {PlaceOptions} from '../../components/PlaceOptions';
import {Screen, Scroll} from '../../components/Screen';
import {SearchBox} from '../../components/SearchBox';
import {useAccount} from '../../context/accountContext';
import {usePlacesQuery} from '../../features/accounts/accountsApi';
import {radiusChosen} from '../../features/map/mapSlice';
import {
  placeChosen,
  readPositionOnce,
} from '../../features/position/positionSlice';
import {useOrigin} from '../../hooks/useOrigin';
import {useAppDispatch, useAppSelector} from '../../store';
import {LocateButton} from './components/LocateButton';
import {NearbySuppliers} from './components/NearbySuppliers';

export function MapScreen() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {country} = useAccount();
  const {point} = useOrigin();
  const radiusKm = useAppSelector(state => state.map.radiusKm);
  const {lat, lng} = point;
  const circle = useMemo(
    () => ({center: {lat, lng}, radiusKm}),
    [lat, lng, radiusKm],
  );
  const [text, setText] = useState('');
  // Going to the same place again still brings a dragged map back.
  const [trips, setTrips] = useState(0);
  const searching = text.trim() !== '';
  const places = usePlacesQuery(
    {country, text, near: point},
    {skip: !searching},
  );

  useEffect(() => {
    dispatch(readPositionOnce());
  }, [dispatch]);

  function goTo(place: Place | null) {
    Keyboard.dismiss();
    setText('');
    setTrips(trips + 1);
    dispatch(placeChosen(place));
  }

  return (
    <Screen
      title={t('common.tabs.Map')}
      actions={<LocateButton onFound={() => goTo(null)} />}
      search={
        <SearchBox
          label={t('map.search')}
          value={text}
          onChange={setText}
          onSubmitEditing={() =>
            places.currentData?.[0] && goTo(places.currentData[0].place)
          }
        />
      }>
      {searching ? (
        <Scroll>
          {places.data?.length === 0 && <Notice text={t('map.noPlace')} />}
          {!!places.data?.length && (
            <PlaceOptions places={places.data} onPick={goTo} />
          )}
        </Scroll>
      ) : (
        <>
          <ChipStrip first>
            {RADII_KM.map(km => (
              <Chip
                key={km}
                role="radio"
                label={`${km} km`}
                chosen={km === radiusKm}
                onPress={() => dispatch(radiusChosen(km))}
              />
            ))}
          </ChipStrip>
          <NearbySuppliers key={trips} circle={circle} />
        </>
      )}
    </Screen>
  );
}
