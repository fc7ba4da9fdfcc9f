import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {Button, type ButtonProps} from '../../../components/Button';
import {Column, Row} from '../../../components/layout';
import type {Loadable} from '../../../components/Loaded';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {themedStyles, useLook} from '../../../context/lookContext';
import {useOrigin} from '../../../hooks/useOrigin';
import {useAppSelector} from '../../../store';
import {GUTTER} from '../../../theme/theme';

interface Props {
  pins: Loadable<unknown[]>;
  radiusKm: number;
  /** Given while the list shows only those who share one spot. */
  crowdSize?: number;
  action?: ButtonProps;
}

/** How many, and around where. It doesn't float, or it would hide the map's legal notice. */
export function SummaryBar({pins, radiusKm, crowdSize, action}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const {colors} = useLook();
  const {placeName: place} = useOrigin();
  const {status, chosen} = useAppSelector(state => state.position);
  const count = crowdSize ?? pins.data?.length;
  const waiting = t(
    pins.failure && !pins.loading ? 'map.notLoaded' : 'map.loading',
  );
  // The stored tiles may cover only a part of the circle.
  const counted = pins.isStored ? 'map.saved' : 'map.within';
  const why =
    chosen || status === 'unread' || status === 'found' ? 'place' : status;
  return (
    <Row gap={12} style={styles.bar}>
      <Column gap={0} grow role="status" aria-live="polite">
        <Txt kind="strong">
          {count === undefined
            ? waiting
            : t(crowdSize ? 'map.atSpot' : counted, {
                count,
                shown: format.number(count),
                km: radiusKm,
              })}
        </Txt>
        <Txt kind="caption" color="muted">
          {place ? t(`map.around.${why}`, {place}) : t('map.around.you')}
        </Txt>
      </Column>
      {pins.loading && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primary}
        />
      )}
      {action && <Button small look="tinted" {...action} />}
    </Row>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    bar: {
      paddingHorizontal: GUTTER,
      paddingVertical: 10,
      borderTopWidth: 1,
      borderBottomWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
  }),
);
