import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Point} from '../../../../models/geo/point';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {Sheet} from '../../../components/Sheet';
import {Txt} from '../../../components/Txt';
import {themedStyles} from '../../../context/lookContext';
import type {MapSurface} from '../../../ports/map';
import {HereButton} from './HereButton';

const PIN_SIZE = 44;

const streetsAround = (center: Point) => ({center, radiusKm: 0.6});
const toTenCentimetres = (degrees: number) => Number(degrees.toFixed(6));

interface Props {
  Surface: MapSurface;
  start: Point;
  onPick(point: Point): void;
  onClose(): void;
}

/** The pin stays in the middle while the map moves, so no finger hides it. */
export function PinSheet({Surface, start, onPick, onClose}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {height} = useWindowDimensions();
  const [frame, setFrame] = useState(streetsAround(start));
  const [{lat, lng}, setPoint] = useState(start);

  function pick() {
    onPick({lat: toTenCentimetres(lat), lng: toTenCentimetres(lng)});
    onClose();
  }

  return (
    <Sheet
      title={t('map.pin.title')}
      onClose={onClose}
      footer={
        <>
          <HereButton
            onFound={point => {
              setPoint(point);
              setFrame(streetsAround(point));
            }}
          />
          <Button label={t('map.pin.confirm')} onPress={pick} />
        </>
      }>
      <Txt color="muted">{t('map.pin.hint')}</Txt>
      <View style={[styles.map, {height: height * 0.42}]}>
        <Surface frame={frame} onViewChange={view => setPoint(view.center)} />
        <View style={styles.pin}>
          <Icon name="location-sharp" size={PIN_SIZE} color="danger" />
        </View>
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    map: {
      borderRadius: 16,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      overflow: 'hidden',
    },
    pin: {
      position: 'absolute',
      bottom: '50%',
      alignSelf: 'center',
      pointerEvents: 'none',
    },
  }),
);
