import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {distanceKm} from '../../../../models/geo/point';
import type {Offer} from '../../../../models/listings/offer';
import type {Quote} from '../../../../models/money/quote';
import {Badge, StockBadge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/layout';
import {PriceTag} from '../../../components/PriceTag';
import {ProductPhoto} from '../../../components/ProductPhoto';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {themedStyles} from '../../../context/lookContext';
import {removedFromCompare} from '../../../features/compare/compareSlice';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useOrigin} from '../../../hooks/useOrigin';
import {useAppDispatch} from '../../../store';
import {GUTTER, MAX_CONTENT_WIDTH} from '../../../theme/theme';

const GAP = 8;
/** Narrow enough that a third column peeks in and invites a scroll. */
const NARROWEST_COLUMN = 140;

export interface Contender {
  offer: Offer;
  quote: Quote;
  /** The label of a winner. */
  cheapest: string | null;
}

interface Props {
  contenders: Contender[];
  /** The winner is by unit price, not by pack price. */
  byUnit: boolean;
}

const Label = ({text}: {text: string}) => (
  <Txt kind="label" color="muted">
    {text}
  </Txt>
);

/** Drawn row by row, so that like facts line up whatever the length of a name. */
export function CompareTable({contenders, byUnit}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const {push} = useAppNavigation();
  const {point} = useOrigin();
  const screen = useWindowDimensions();
  const room = Math.min(screen.width, MAX_CONTENT_WIDTH) - 2 * GUTTER + GAP;
  const width = Math.max(
    NARROWEST_COLUMN * screen.fontScale,
    room / contenders.length - GAP,
  );

  const row = (
    cell: (contender: Contender) => ReactNode,
    edge?: 'top' | 'bottom',
  ) => (
    <View style={styles.row}>
      {contenders.map(contender => (
        <View
          key={contender.offer.id}
          style={[
            styles.cell,
            edge && styles[edge],
            !!contender.cheapest && styles.cheapest,
            {width},
          ]}>
          {cell(contender)}
        </View>
      ))}
    </View>
  );

  return (
    <ScrollView
      horizontal
      style={styles.scroll}
      contentContainerStyle={styles.table}>
      {row(
        ({offer, cheapest}) => (
          <>
            <ProductPhoto
              photoKey={offer.photoKeys[0]}
              category={offer.category}
              size={88}
            />
            <Txt kind="name">{offer.name}</Txt>
            {cheapest && <Badge tone="success" label={cheapest} />}
            {offer.stock === 0 && <StockBadge stock={0} />}
          </>
        ),
        'top',
      )}
      {row(
        ({
          offer: {pack},
          quote: {local, currency, localCurrency},
          cheapest,
        }) => (
          <>
            <Label text={t('compare.rows.unitPrice')} />
            {local && pack ? (
              <Txt kind="price" color={cheapest && byUnit ? 'success' : 'text'}>
                {format.unitPrice(local, localCurrency, pack)}
              </Txt>
            ) : (
              <Txt kind="caption" color={local ? 'muted' : 'warning'}>
                {local
                  ? t('compare.noUnit')
                  : t('compare.noRate', {from: currency, to: localCurrency})}
              </Txt>
            )}
          </>
        ),
      )}
      {row(({offer, quote}) => (
        <>
          <Label text={t('compare.rows.packPrice')} />
          <PriceTag quote={quote} />
          {offer.pack && <Txt kind="caption">{format.amount(offer.pack)}</Txt>}
        </>
      ))}
      {row(({offer}) => (
        <>
          <Label text={t('compare.rows.supplier')} />
          <Txt kind="caption">{offer.supplierName}</Txt>
          <Txt kind="caption" color="muted">
            {t('suppliers.away', {
              distance: format.distance(distanceKm(point, offer)),
            })}
          </Txt>
        </>
      ))}
      {row(({offer}) => offer.stock > 0 && <StockBadge stock={offer.stock} />)}
      {row(
        ({offer: {id, name}}) => (
          <Row gap={0}>
            <Button
              small
              grow
              look="tinted"
              label={t('compare.view')}
              spokenLabel={t('compare.viewNamed', {name})}
              onPress={() => push('ProductDetail', {productId: id})}
            />
            <IconButton
              icon="trash-outline"
              label={t('compare.remove', {name})}
              onPress={() => dispatch(removedFromCompare(id))}
            />
          </Row>
        ),
        'bottom',
      )}
    </ScrollView>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    scroll: {marginHorizontal: -GUTTER},
    table: {flexDirection: 'column', paddingHorizontal: GUTTER},
    row: {flexDirection: 'row', gap: GAP},
    cell: {
      gap: 4,
      paddingHorizontal: 10,
      paddingVertical: 7,
      borderLeftWidth: 2,
      borderRightWidth: 2,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    top: {
      gap: 8,
      paddingTop: 10,
      borderTopWidth: 2,
      borderTopLeftRadius: 16,
      borderTopRightRadius: 16,
    },
    bottom: {
      paddingBottom: 10,
      borderBottomWidth: 2,
      borderBottomLeftRadius: 16,
      borderBottomRightRadius: 16,
    },
    cheapest: {borderColor: colors.success},
  }),
);
