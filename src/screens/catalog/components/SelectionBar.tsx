import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Product} from '../../../../models/products/product';
import {Button} from '../../../components/Button';
import {Column, Row} from '../../../components/layout';
import {Txt} from '../../../components/Txt';
import {useCounted} from '../../../hooks/useCounted';
import {useBulkActions} from '../useBulkActions';
import type {Selection} from '../useSelection';
import {RepriceSheet} from './RepriceSheet';

interface Props {
  selection: Selection;
  /** Undefined until the whole catalog has been read. */
  all: Product[] | undefined;
  shown: Product[];
}

export function SelectionBar({selection: {ids, tick, end}, all, shown}: Props) {
  const {t} = useTranslation();
  const counted = useCounted();
  const [repricing, setRepricing] = useState(false);
  const products = all?.filter(({id}) => ids?.has(id)) ?? [];
  const {blocked, publish, unpublish, remove} = useBulkActions(products, end);
  const allTicked = shown.length > 0 && shown.every(({id}) => ids?.has(id));
  return (
    <Column gap={8}>
      <Row>
        <Txt kind="heading" grow aria-live="polite">
          {t(
            'priceLists.bulk.selected',
            counted(all ? products.length : (ids?.size ?? 0)),
          )}
        </Txt>
        <Button
          small
          look="plain"
          label={t(
            allTicked
              ? 'priceLists.bulk.selectNone'
              : 'priceLists.bulk.selectAll',
          )}
          disabled={!all}
          onPress={() => tick(shown, !allTicked)}
        />
      </Row>
      <Row wrap>
        <Button small grow look="tinted" {...publish} />
        <Button small grow look="tinted" {...unpublish} />
        <Button small grow look="tinted" tone="danger" {...remove} />
      </Row>
      <Button
        small
        icon="pricetags-outline"
        label={t('priceLists.reprice.title')}
        disabled={blocked}
        onPress={() => setRepricing(true)}
      />
      {repricing && (
        <RepriceSheet
          products={products}
          onClose={() => setRepricing(false)}
          onDone={end}
        />
      )}
    </Column>
  );
}
