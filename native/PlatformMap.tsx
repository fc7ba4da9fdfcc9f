import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {Circle, Marker, type Region} from 'react-native-maps';
import {kmPerDegreeEast, wrapLng, type Point} from '../models/geo/point';
import {
  spanOf,
  viewportFitting,
  type Size,
  type Viewport,
} from '../models/map/viewport';
import {Measured} from '../src/components/Measured';
import {useLook} from '../src/context/lookContext';
import type {MapSurfaceProps} from '../src/ports/map';
import {tint} from '../src/theme/theme';

// Apple's map centres a marker by itself; Google's stands it on the point.
const CENTRED = {x: 0.5, y: 0.5};

const coordinateOf = ({lat, lng}: Point) => ({latitude: lat, longitude: lng});

function regionOf(view: Viewport): Region {
  const span = spanOf(view);
  return {
    ...coordinateOf(view.center),
    latitudeDelta: span.lat,
    longitudeDelta: span.lng,
  };
}

function viewportOf(
  {latitude, longitude, longitudeDelta}: Region,
  size: Size,
): Viewport {
  // Android subtracts west from east, which is negative across the date line.
  const degrees = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {
    ...size,
    center: {lat: latitude, lng: wrapLng(longitude)},
    kmPerPoint: (degrees * kmPerDegreeEast(latitude)) / size.width,
  };
}

function SizedMap({
  size,
  frame,
  ring,
  markers,
  onViewChange,
}: MapSurfaceProps & {size: Size}) {
  const {dark, colors} = useLook();
  const map = useRef<MapView>(null);
  const [isReady, setReady] = useState(false);

  // Apple's map reports no region until it has begun to draw.
  const showFrame = useEffectEvent(() => {
    const view = viewportFitting(frame, size);
    onViewChange(view);
    if (isReady) {
      map.current?.animateToRegion(regionOf(view));
    }
  });
  useEffect(() => showFrame(), [frame, isReady]);

  return (
    <MapView
      ref={map}
      style={styles.fill}
      initialRegion={regionOf(viewportFitting(frame, size))}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      showsScale
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={region =>
        isReady && onViewChange(viewportOf(region, size))
      }>
      {ring && (
        <Circle
          center={coordinateOf(ring.center)}
          radius={ring.radiusKm * 1000}
          strokeWidth={2}
          strokeColor={colors.primary}
          fillColor={tint(colors.primary)}
        />
      )}
      {/* `tracksViewChanges` stays on: Android stops by itself once a marker
          is drawn, and without it draws each one before its layout. */}
      {markers?.map(({id, point, label, view, layer, onPress}) => (
        <Marker
          key={id}
          coordinate={coordinateOf(point)}
          anchor={CENTRED}
          zIndex={layer}
          accessibilityLabel={label}
          onPress={() => onPress?.()}>
          <View collapsable={false}>{view}</View>
        </Marker>
      ))}
    </MapView>
  );
}

/** Android throws if it fits a region before layout, and reads the theme only once. */
export function PlatformMap(props: MapSurfaceProps) {
  const {dark} = useLook();
  return (
    <Measured>
      {size => <SizedMap key={String(dark)} {...props} size={size} />}
    </Measured>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
