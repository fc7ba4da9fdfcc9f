import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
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
import {useRestockMutation} from '../../../features/products/productsApi';
import {useForm} from '../../../hooks/useForm';

const USUAL_AMOUNTS = ['10', '24', '50', '100'];

interface Props {
  product: Pick<Product, 'id' | 'name' | 'stock'>;
  onClose(): void;
}

export function RestockSheet({product, onClose}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {toast} = useOverlays();
  const [restock] = useRestockMutation();
  // As it was before this restock, which may land though its reply is lost.
  const [{id, name, stock}] = useState(product);
  const [restockId] = useState(() => uuid());
  const form = useForm({
    schema: restockSchema(stock),
    initial: {added: ''},
    async save({added}) {
      await restock({productId: id, added, restockId}).unwrap();
      toast({text: t('products.restock.done', {name})});
      onClose();
    },
  });
  const result = form.valid && {
    from: format.number(stock),
    to: format.number(stock + form.valid.added),
  };
  return (
    <Sheet
      title={t('products.restock.title')}
      onClose={onClose}
      footer={
        <SendButton label={t('products.restock.confirm')} {...form.sending} />
      }>
      <Column gap={6}>
        <Txt kind="heading">{name}</Txt>
        <StockBadge stock={stock} />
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
