import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Product} from '../../../../models/products/product';
import {Chip, ChipStrip} from '../../../components/Chip';
import {Icon} from '../../../components/Icon';
import {Section} from '../../../components/Settings';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {useLook} from '../../../context/lookContext';
import {useShowTab} from '../../../hooks/useAppNavigation';
import {tint} from '../../../theme/theme';
import {RestockSheet} from '../../catalog/components/RestockSheet';
import {useShortStock} from '../useShortStock';
import {EdgeToEdge} from './EdgeToEdge';

function StockChip({
  product: {name, stock},
  onPress,
}: {
  product: Product;
  onPress(): void;
}) {
  const {t} = useTranslation();
  const {colors} = useLook();
  const tone = stock > 0 ? 'warning' : 'danger';
  const left =
    stock > 0 ? t('dashboard.left', {count: stock}) : t('common.stock.out');
  return (
    <Tappable
      aria-label={t('dashboard.restock', {name, left})}
      onPress={onPress}
      style={[styles.chip, {backgroundColor: tint(colors[tone])}]}>
      <Icon name="add-circle" color={tone} />
      <Txt kind="name" numberOfLines={1}>
        {name}
      </Txt>
      <Txt kind="badge" color={tone} style={styles.left}>
        {left}
      </Txt>
    </Tappable>
  );
}

export function ShortStock() {
  const {t} = useTranslation();
  const showTab = useShowTab();
  const {products, moreUnder} = useShortStock();
  const [chosen, setChosen] = useState<Product | null>(null);
  return (
    <>
      {products.length > 0 && (
        <Section title={t('dashboard.lowStock')}>
          <EdgeToEdge>
            <ChipStrip>
              {products.map(product => (
                // For a moment, a product that runs out is in both queries.
                <StockChip
                  key={`${product.id} ${product.stock}`}
                  product={product}
                  onPress={() => setChosen(product)}
                />
              ))}
              {moreUnder && (
                <Chip
                  icon="arrow-forward"
                  label={t('dashboard.moreInCatalog')}
                  onPress={() => showTab('Catalog', {filter: moreUnder})}
                />
              )}
            </ChipStrip>
          </EdgeToEdge>
        </Section>
      )}
      {chosen && (
        <RestockSheet product={chosen} onClose={() => setChosen(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: 270,
    paddingLeft: 10,
    paddingRight: 14,
    borderRadius: 22,
  },
  left: {flexShrink: 0},
});
