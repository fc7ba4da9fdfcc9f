import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {STOCK_RANGE, type Product} from '../../../../models/products/product';
import {restockSchema} from '../../../../models/products/schemas';
import {StockBadge} from '../../../components/Badge';
import {Chip} from '../../../components/Chip';
import {Column, Row} from '../../../components/layout';
import {useOverlays} from '../../../components/overlays/overlayContext';
import {QuantityField} from '../../../components/QuantityField';
import {SendButton} from '../../../components/SendButton';
import {Sheet} from '../../../components/Sheet';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {useEditProductMutation} from '../../../features/products/productsApi';
import {useForm} from '../../../hooks/useForm';
import {movedStockOf} from '../../../services/products.service';

const USUAL_AMOUNTS = ['10', '24', '50', '100'];

interface Props {
  product: Pick<Product, 'id' | 'name' | 'stock'>;
  onClose(): void;
}

export function RestockSheet({
  product: {id, name, ...product},
  onClose,
}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {toast} = useOverlays();
  const [editProduct] = useEditProductMutation();
  // Held still, so that a retry after a lost reply doesn't add twice.
  const [seenStock, setSeenStock] = useState(product.stock);
  const form = useForm({
    schema: restockSchema(seenStock),
    initial: {added: ''},
    async save({added}) {
      const stock = seenStock + added;
      const {error} = await editProduct({id, seenStock, changes: {stock}});
      if (error) {
        setSeenStock(movedStockOf(error) ?? seenStock);
        throw error;
      }
      toast({
        text: t('products.restock.done', {name, stock: format.number(stock)}),
      });
      onClose();
    },
  });
  const result = form.valid && {
    from: format.number(seenStock),
    to: format.number(seenStock + form.valid.added),
  };
  return (
    <Sheet
      title={t('products.restock.title')}
      onClose={onClose}
      footer={
        <SendButton
          label={t('products.restock.confirm')}
          {...form.sending}
        />
      }>
      <Column gap={6}>
        <Txt kind="heading">{name}</Txt>
        <StockBadge stock={seenStock} />
      </Column>
      <QuantityField
        {...form.field('added')}
        label={t('products.restock.added')}
        range={{...STOCK_RANGE, min: 1}}
        hint={result ? t('products.restock.result', result) : undefined}
      />
      <Row wrap>
        {USUAL_AMOUNTS.map(added => (
          <Chip
            key={added}
            label={`+${added}`}
            chosen={form.values.added === added}
            onPress={() => form.set({added})}
          />
        ))}
      </Row>
    </Sheet>
  );
}
