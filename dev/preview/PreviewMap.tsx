import './map/map.css';
import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  viewportFitting,
  type Size,
  type Viewport,
} from '../../models/map/viewport';
import {Card} from '../../src/components/Card';
import {IconButton} from '../../src/components/IconButton';
import {Measured} from '../../src/components/Measured';
import {useFormat} from '../../src/context/localeContext';
import type {MapSurfaceProps} from '../../src/ports/map';
import {Ground} from './map/Ground';
import {Legend} from './map/Legend';
import {project, zoomed} from './map/projection';
import {useGestures, type Move} from './map/useGestures';

const WORDS = {
  en: {closer: 'Zoom in', further: 'Zoom out'},
  es: {closer: 'Acercar', further: 'Alejar'},
};

function SizedMap({
  size,
  frame,
  ring,
  markers = [],
  onViewChange,
}: MapSurfaceProps & {size: Size}) {
  const {t} = useTranslation();
  const words = WORDS[useFormat().language];
  // A move by hand lasts until there is another frame.
  const [byHand, setByHand] = useState<{from: object; view: Viewport}>();
  const view = useMemo(
    () =>
      byHand?.from === frame
        ? {...byHand.view, ...size}
        : viewportFitting(frame, size),
    [byHand, frame, size],
  );
  const move = (step: Move) =>
    setByHand(last => ({
      from: frame,
      view: step(last?.from === frame ? last.view : view),
    }));

  const report = useEffectEvent(onViewChange);
  useEffect(() => {
    report(view);
  }, [view]);

  return (
    <>
      <div
        className="map"
        role="group"
        aria-label={t('common.tabs.Map')}
        tabIndex={0}
        {...useGestures(move)}>
        <Ground
          view={view}
          gridFrom={frame.center}
          ring={ring}
          covered={markers.map(marker => marker.point)}
        />
        {markers.map(({id, point, label, layer, onPress, view: content}) => {
          const {x, y} = project(view, point);
          const Tag = onPress ? 'button' : 'div';
          return (
            <Tag
              key={id}
              className="map-marker"
              role={onPress ? undefined : 'img'}
              aria-label={label}
              onClick={onPress}
              style={{left: x, top: y, zIndex: layer}}>
              {content}
            </Tag>
          );
        })}
      </div>
      <Legend view={view} />
      <Card style={styles.zoom}>
        <IconButton
          icon="add"
          label={words.closer}
          onPress={() => move(shown => zoomed(shown, 2))}
        />
        <IconButton
          icon="remove"
          label={words.further}
          onPress={() => move(shown => zoomed(shown, 0.5))}
        />
      </Card>
    </>
  );
}

export const PreviewMap = (props: MapSurfaceProps) => (
  <Measured>{size => <SizedMap {...props} size={size} />}</Measured>
);

const styles = StyleSheet.create({
  zoom: {
    position: 'absolute',
    top: 8,
    right: 8,
    flexDirection: 'row-reverse',
    gap: 0,
    padding: 0,
  },
});
