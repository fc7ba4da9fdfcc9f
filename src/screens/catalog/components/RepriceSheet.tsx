import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Product} from '../../../../models/products/product';
import {DIRECTIONS} from '../../../../models/products/repricing';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {Column, Row} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {SendButton} from '../../../components/SendButton';
import {Sheet} from '../../../components/Sheet';
import {TextField} from '../../../components/TextField';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {useCounted} from '../../../hooks/useCounted';
import {useRepricing} from '../useRepricing';
import {Change} from './Change';

const ROWS_AT_A_TIME = 20;

interface Props {
  products: Product[];
  onClose(): void;
  onDone(): void;
}

export function RepriceSheet({products, onClose, onDone}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const counted = useCounted();
  const {form, plan} = useRepricing(products, onDone);
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const {repriced = [], doneBefore = 0, unmoved = 0} = plan ?? {};
  const idleLabel = t(
    doneBefore > 0 ? 'priceLists.reprice.keep' : 'priceLists.reprice.title',
  );
  return (
    <Sheet
      title={t('priceLists.reprice.title')}
      onClose={onClose}
      footer={
        <SendButton
          label={
            repriced.length > 0
              ? t('priceLists.reprice.confirm', counted(repriced.length))
              : idleLabel
          }
          disabled={plan !== null && repriced.length + doneBefore === 0}
          {...form.sending}
        />
      }>
      <Row wrap>
        {DIRECTIONS.map(direction => (
          <Chip
            key={direction}
            role="radio"
            icon={direction === 'raise' ? 'trending-up' : 'trending-down'}
            label={t(`priceLists.reprice.${direction}`)}
            chosen={direction === form.values.direction}
            onPress={() => form.set({direction})}
          />
        ))}
      </Row>
      <TextField
        {...form.field('percent')}
        label={t('priceLists.reprice.percent')}
        inputMode="decimal"
        suffix="%"
      />
      {doneBefore > 0 && (
        <Notice
          text={t('priceLists.reprice.doneBefore', counted(doneBefore))}
        />
      )}
      {unmoved > 0 && (
        <Notice
          tone="warning"
          text={t('priceLists.reprice.unmoved', counted(unmoved))}
        />
      )}
      {repriced.slice(0, shown).map(({product, price}) => (
        <Column key={product.id} gap={2}>
          <Txt kind="name" numberOfLines={1}>
            {format.withPack(product)}
          </Txt>
          <Change
            from={format.money(product.price, product.currency)}
            to={format.money(price, product.currency)}
          />
        </Column>
      ))}
      {repriced.length > shown && (
        <Button
          small
          look="tinted"
          label={t('common.showMore')}
          onPress={() => setShown(shown + ROWS_AT_A_TIME)}
        />
      )}
    </Sheet>
  );
}
