import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Product} from '../../../../models/products/product';
import {Badge, StockBadge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {Column, Row} from '../../../components/layout';
import {ProductPhoto} from '../../../components/ProductPhoto';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {PublishedToggle} from './PublishedToggle';

interface Props {
  product: Product;
  onRestock(product: Product): void;
}

export function CatalogRow({product, onRestock}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {navigate} = useAppNavigation();
  return (
    <Card style={styles.card}>
      <Tappable
        onPress={() => navigate('ProductEditor', {productId: product.id})}
        style={styles.main}>
        <ProductPhoto
          size={56}
          photoKey={product.photoKeys[0]}
          category={product.category}
        />
        <Column grow gap={4}>
          <Txt kind="name" numberOfLines={2}>
            {format.withPack(product)}
          </Txt>
          <Txt kind="price" color="primary">
            {format.money(product.price, product.currency)}
          </Txt>
          <Row wrap gap={4}>
            <StockBadge stock={product.stock} />
            {product.status === 'draft' && (
              <Badge tone="muted" label={t('products.draft')} />
            )}
          </Row>
        </Column>
      </Tappable>
      <Column gap={0} style={styles.controls}>
        <PublishedToggle key={product.id} product={product} />
        <IconButton
          icon="add-circle-outline"
          color="primary"
          label={t('priceLists.catalog.restock', {name: product.name})}
          onPress={() => onRestock(product)}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: 0, padding: 0},
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
  },
  controls: {justifyContent: 'center', paddingRight: 12},
});
