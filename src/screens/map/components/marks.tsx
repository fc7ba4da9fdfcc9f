// Android draws each of these into a bitmap, so none has a shadow or reaches
// outside its own box.
import {StyleSheet, View} from 'react-native';
import type {Cluster} from '../../../../models/map/clusters';
import type {Pin} from '../../../../models/map/tiles';
import {Icon} from '../../../components/Icon';
import {CATEGORY_ICONS} from '../../../components/ProductPhoto';
import {Txt} from '../../../components/Txt';
import {themedStyles} from '../../../context/lookContext';
import {TOUCH_TARGET} from '../../../theme/theme';

export const OriginMark = () => <View style={useStyles().origin} />;

export function PinMark({pin}: {pin: Pin}) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      {pin.diamond ? (
        <View style={styles.diamond}>
          <Icon name="diamond" size={22} color="onPlan" />
        </View>
      ) : (
        <View style={styles.pin}>
          <Icon name={CATEGORY_ICONS[pin.category]} size={18} color="primary" />
        </View>
      )}
    </View>
  );
}

export function ClusterMark({cluster: {count, diamond}}: {cluster: Cluster}) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <View style={styles.cluster}>
        <Txt kind="badge" color="onFill" allowFontScaling={false}>
          {count < 10_000 ? count : `${Math.floor(count / 1000)}k`}
        </Txt>
      </View>
      {diamond && (
        <View style={styles.gem}>
          <Icon name="diamond" size={11} color="onPlan" />
        </View>
      )}
    </View>
  );
}

const centred = (size: number) =>
  ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
  }) as const;

const disc = (
  size: number,
  backgroundColor: string,
  borderColor: string,
  borderWidth = 2,
) => ({
  ...centred(size),
  borderRadius: size / 2,
  backgroundColor,
  borderColor,
  borderWidth,
});

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    box: centred(TOUCH_TARGET + 6),
    origin: disc(18, colors.dangerFill, colors.onFill, 3),
    pin: disc(34, colors.card, colors.primary),
    diamond: disc(44, colors.diamond, colors.onPlan),
    cluster: disc(40, colors.primaryFill, colors.onFill),
    gem: {
      ...disc(19, colors.diamond, colors.onPlan, 1),
      position: 'absolute',
      top: 0,
      right: 0,
    },
  }),
);
