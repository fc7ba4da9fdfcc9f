import {useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {isPromoted} from '../../../../models/promotions/promotion';
import {Column} from '../../../components/layout';
import {Loaded} from '../../../components/Loaded';
import {ProductPhoto} from '../../../components/ProductPhoto';
import {SearchBox} from '../../../components/SearchBox';
import {Sheet} from '../../../components/Sheet';
import {Tappable} from '../../../components/Tappable';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {LIVE_PAGE} from '../../../hooks/useLivePages';
import {useNow} from '../../../hooks/useNow';
import {useCatalog} from '../../catalog/useCatalog';

interface Props {
  onChoose(productId: string): void;
  onClose(): void;
}

export function ProductChooser({onChoose, onClose}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const [text, setText] = useState('');
  const {shown} = useCatalog('all', useDeferredValue(text), false);
  const none = t(
    text ? 'promotions.chooser.noMatch' : 'promotions.chooser.noProducts',
  );
  return (
    <Sheet title={t('promotions.chooser.title')} onClose={onClose}>
      <SearchBox
        label={t('priceLists.catalog.search')}
        value={text}
        onChange={setText}
      />
      <Loaded from={shown}>
        {products => (
          <Column>
            {products.slice(0, LIVE_PAGE).map(product => (
              <Tappable
                key={product.id}
                disabled={isPromoted(product, now)}
                onPress={() => onChoose(product.id)}
                style={styles.option}>
                <ProductPhoto
                  photoKey={product.photoKeys[0]}
                  category={product.category}
                  size={48}
                />
                <Column gap={0} grow>
                  <Txt kind="strong">{format.withPack(product)}</Txt>
                  <Txt kind="caption" color="muted">
                    {isPromoted(product, now)
                      ? t('promotions.chooser.taken')
                      : format.money(product.price, product.currency)}
                  </Txt>
                </Column>
              </Tappable>
            ))}
            {(products.length === 0 || products.length >= LIVE_PAGE) && (
              <Txt color="muted" align="center">
                {products.length === 0 ? none : t('promotions.chooser.more')}
              </Txt>
            )}
          </Column>
        )}
      </Loaded>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {flexDirection: 'row', alignItems: 'center', gap: 12},
});
