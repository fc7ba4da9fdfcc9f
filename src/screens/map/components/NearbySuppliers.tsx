import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Circle} from '../../../../models/geo/point';
import type {CloseUp} from '../../../../models/map/clusters';
import {RADII_KM, type NearbyPin} from '../../../../models/map/tiles';
import type {ButtonProps} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Column} from '../../../components/layout';
import {Loaded} from '../../../components/Loaded';
import {useServices} from '../../../context/servicesContext';
import {listToggled, radiusChosen} from '../../../features/map/mapSlice';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useAppDispatch, useAppSelector} from '../../../store';
import {useNearbyPins} from '../useNearbyPins';
import {PinList} from './PinList';
import {PinMap} from './PinMap';
import {SummaryBar} from './SummaryBar';
import {SupplierSheet} from './SupplierSheet';

/** The suppliers inside a circle, on the map or as a list. */
export function NearbySuppliers({circle}: {circle: Circle}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {MapSurface} = useServices();
  const online = useIsOnline();
  const asList = useAppSelector(state => state.map.asList);
  const pins = useNearbyPins(circle);
  const [opened, setOpened] = useState<NearbyPin | null>(null);
  // What the user went into lasts until there is another circle.
  const [entered, setEntered] = useState<{circle: Circle} & Partial<CloseUp>>({
    circle,
  });
  const {frame = circle, crowd} = entered.circle === circle ? entered : {};

  const wider = RADII_KM.find(km => km > circle.radiusKm);
  const widen = wider && {
    label: t('map.widen', {km: wider}),
    onPress: () => dispatch(radiusChosen(wider)),
  };
  const showsMap = MapSurface && !asList && !crowd;

  function nextStep(): ButtonProps | undefined {
    const toggle = () => dispatch(listToggled());
    if (!MapSurface) {
      return undefined;
    }
    if (!showsMap) {
      return {
        icon: 'map',
        label: t('map.showMap'),
        onPress: crowd ? () => setEntered({circle, frame}) : toggle,
      };
    }
    if (pins.failure && (online || !pins.data)) {
      return {label: t('common.retry'), onPress: pins.retry};
    }
    return pins.data?.length === 0
      ? widen
      : {icon: 'list', label: t('map.showList'), onPress: toggle};
  }

  return (
    <>
      <Column grow gap={0}>
        {showsMap ? (
          <PinMap
            Surface={MapSurface}
            circle={circle}
            frame={frame}
            pins={pins.data}
            onOpen={setOpened}
            onEnter={cluster => setEntered({circle, ...cluster.open()})}
          />
        ) : (
          <Loaded from={pins}>
            {all =>
              all.length > 0 ? (
                <PinList pins={crowd ?? all} onOpen={setOpened} />
              ) : (
                <EmptyState
                  icon="storefront-outline"
                  title={t('map.empty')}
                  body={t('map.emptyBody')}
                  action={widen}
                />
              )
            }
          </Loaded>
        )}
      </Column>
      <SummaryBar
        pins={pins}
        radiusKm={circle.radiusKm}
        crowdSize={crowd?.length}
        action={nextStep()}
      />
      {opened && (
        <SupplierSheet
          pin={opened}
          origin={circle.center}
          onClose={() => setOpened(null)}
        />
      )}
    </>
  );
}
