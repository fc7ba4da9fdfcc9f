import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Viewport} from '../../../models/map/viewport';
import {Row} from '../../../src/components/layout';
import {Txt} from '../../../src/components/Txt';
import {themedStyles} from '../../../src/context/lookContext';
import {scaleKmOf} from './projection';

/** The scale, and the credit for the names. */
export function Legend({view}: {view: Viewport}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const km = scaleKmOf(view);
  return (
    <Row spread style={styles.legend}>
      <View style={[styles.scale, {width: km / view.kmPerPoint}]}>
        <Txt kind="badge" numberOfLines={1}>
          {km < 1 ? `${Math.round(km * 1000)} m` : `${km} km`}
        </Txt>
      </View>
      <Txt color="muted" style={styles.credit}>
        {t('accounts.placesCredit')}
      </Txt>
    </Row>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    legend: {
      position: 'absolute',
      left: 12,
      right: 12,
      bottom: 8,
      alignItems: 'flex-end',
      pointerEvents: 'none',
    },
    scale: {borderBottomWidth: 3, borderColor: colors.text},
    credit: {fontSize: 10, lineHeight: 12},
  }),
);
