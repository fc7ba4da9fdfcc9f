import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Circle} from '../../../../models/geo/point';
import {clusterPins, type Cluster} from '../../../../models/map/clusters';
import type {NearbyPin} from '../../../../models/map/tiles';
import {viewportFitting, type Viewport} from '../../../../models/map/viewport';
import {useOrigin} from '../../../hooks/useOrigin';
import type {MapMarker, MapSurface} from '../../../ports/map';
import {ClusterMark, OriginMark, PinMark} from './marks';

interface Props {
  Surface: MapSurface;
  circle: Circle;
  frame: Circle;
  pins: NearbyPin[] | undefined;
  onOpen(pin: NearbyPin): void;
  onEnter(cluster: Cluster): void;
}

export function PinMap({Surface, circle, frame, pins, onOpen, onEnter}: Props) {
  const {t} = useTranslation();
  const {placeName} = useOrigin();
  const [view, setView] = useState<Viewport>();
  const side = view && Math.min(view.width, view.height);
  const shownIn = useMemo(
    () =>
      pins && side
        ? clusterPins(
            pins,
            viewportFitting(circle, {width: side, height: side}),
          )
        : () => [],
    [pins, circle, side],
  );

  function markerOf(shown: NearbyPin | Cluster): MapMarker {
    const {id, diamond} = shown;
    const {name, look, ...marker} =
      'count' in shown
        ? {
            name: t('map.cluster', {count: shown.count}),
            look: shown.count,
            view: <ClusterMark cluster={shown} />,
            onPress: () => onEnter(shown),
          }
        : {
            name: shown.name,
            look: shown.category,
            view: <PinMark pin={shown} />,
            onPress: () => onOpen(shown),
          };
    return {
      ...marker,
      id: [id, look, diamond].join(),
      point: shown,
      label: diamond ? `${name}, ${t('common.plans.diamond')}` : name,
      layer: diamond ? 2 : 1,
    };
  }

  const origin = {
    id: 'origin',
    point: circle.center,
    label: placeName ?? t('map.you'),
    view: <OriginMark />,
    layer: 0,
  };
  return (
    <View style={styles.map}>
      <Surface
        frame={frame}
        ring={circle}
        markers={[origin, ...(view ? shownIn(view).map(markerOf) : [])]}
        onViewChange={setView}
      />
    </View>
  );
}

const styles = StyleSheet.create({map: {flex: 1, marginTop: 8}});
