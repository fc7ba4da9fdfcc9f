import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Quote} from '../../../../models/money/quote';
import type {Product} from '../../../../models/products/product';
import {Badge, DiscountBadge, StockBadge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/layout';
import {ProductPhoto} from '../../../components/ProductPhoto';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {PublishedToggle} from './PublishedToggle';

function Summary({
  product,
  quote,
}: {
  product: Product;
  quote: Quote | undefined;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const local = (quote?.undiscounted ?? quote)?.local;
  return (
    <Column grow gap={4}>
      <Txt kind="name" numberOfLines={2}>
        {format.withPack(product)}
      </Txt>
      <Row wrap gap={0}>
        <Txt kind="price" color="primary" style={styles.price}>
          {format.money(product.price, product.currency)}
        </Txt>
        {quote && !!local && quote.localCurrency !== product.currency && (
          <Txt kind="caption" color="muted">
            {format.money(local, quote.localCurrency)}
          </Txt>
        )}
      </Row>
      <Row wrap gap={4}>
        <StockBadge stock={product.stock} />
        {product.status === 'draft' && (
          <Badge tone="muted" label={t('products.draft')} />
        )}
        {!!quote?.discountPct && <DiscountBadge percent={quote.discountPct} />}
      </Row>
    </Column>
  );
}

interface Props {
  product: Product;
  quoteOf(product: Product): Quote | undefined;
  /** Undefined while not selecting. */
  ticked: boolean | undefined;
  onTick(products: Product[], on: boolean): void;
  onRestock(product: Product): void;
}

export const CatalogRow = memo(
  ({product, quoteOf, ticked, onTick, onRestock}: Props) => {
    const {t} = useTranslation();
    const {navigate} = useAppNavigation();
    const selecting = ticked !== undefined;
    const tick = () => onTick([product], !ticked);
    return (
      <Card style={styles.card}>
        <Tappable
          role={selecting ? 'checkbox' : 'button'}
          aria-checked={ticked}
          onPress={
            selecting
              ? tick
              : () => navigate('ProductEditor', {productId: product.id})
          }
          onLongPress={tick}
          style={styles.main}>
          <ProductPhoto
            size={56}
            photoKey={product.photoKeys[0]}
            category={product.category}
          />
          <Summary product={product} quote={quoteOf(product)} />
          {selecting && (
            <Icon
              name={ticked ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color={ticked ? 'primary' : 'muted'}
            />
          )}
        </Tappable>
        {!selecting && (
          <Column gap={0} style={styles.controls}>
            <PublishedToggle key={product.id} product={product} />
            <IconButton
              icon="bag-add-outline"
              color="primary"
              label={t('priceLists.catalog.restock', {name: product.name})}
              onPress={() => onRestock(product)}
            />
          </Column>
        )}
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: 0, padding: 0},
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
  },
  price: {marginRight: 8},
  controls: {justifyContent: 'center', paddingRight: 12},
});
