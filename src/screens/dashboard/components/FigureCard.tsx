import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Icon, type IconName} from '../../../components/Icon';
import {Row} from '../../../components/layout';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {toTenths} from '../figureText';

const UP = {sign: '+', icon: 'trending-up', tone: 'success'} as const;
const DOWN = {sign: '−', icon: 'trending-down', tone: 'danger'} as const;

interface Props extends PropsWithChildren {
  icon: IconName;
  label: string;
  value: string;
  change: number | null | undefined;
  changeIn?: 'percent' | 'points';
  wide?: boolean;
}

function Change({by, unit}: {by: number; unit: 'percent' | 'points'}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {sign, ...look} = by > 0 ? UP : DOWN;
  return by === 0 ? (
    <Badge tone="muted" label={t('dashboard.change.none')} />
  ) : (
    <Badge
      {...look}
      label={t(`dashboard.change.${unit}`, {
        by: sign + format.number(Math.abs(by)),
      })}
    />
  );
}

/** Longer figures step down a size, so that they stay on one line of a small phone. */
const FITS_LARGE = 15;

export const FigureCard = ({
  icon,
  label,
  value,
  change,
  changeIn = 'percent',
  wide,
  children,
}: Props) => (
  <Card style={[styles.card, !wide && styles.half]}>
    <Row gap={6}>
      <Icon name={icon} size={16} color="primary" />
      <Txt kind="label" color="muted">
        {label}
      </Txt>
    </Row>
    <Txt
      kind={value.length <= FITS_LARGE && wide ? 'display' : 'figure'}
      color={wide ? 'primary' : 'text'}>
      {value}
    </Txt>
    {children}
    {typeof change === 'number' && (
      <Change by={toTenths(change)} unit={changeIn} />
    )}
  </Card>
);

const styles = StyleSheet.create({
  card: {gap: 6, padding: 14, borderRadius: 20},
  half: {flex: 1, alignSelf: 'stretch'},
});
