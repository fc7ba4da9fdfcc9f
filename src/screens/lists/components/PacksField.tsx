import {useTranslation} from 'react-i18next';
import {QUANTITY_PLACES, QUANTITY_RANGE} from '../../../../models/lists/list';
import type {Amount} from '../../../../models/products/pack';
import {QuantityField} from '../../../components/QuantityField';
import type {TextFieldProps} from '../../../components/TextField';
import {useFormat} from '../../../context/localeContext';

type Props = Omit<TextFieldProps, 'label'> & {pack: Amount | null | undefined};

/** An item's quantity, which says what it counts if that is a product's packs. */
export function PacksField({pack, ...field}: Props) {
  const {t} = useTranslation();
  const {amount} = useFormat();
  return (
    <QuantityField
      {...field}
      label={t('lists.item.quantity')}
      hint={pack ? t('requests.packsOf', {pack: amount(pack)}) : undefined}
      range={QUANTITY_RANGE}
      places={QUANTITY_PLACES}
    />
  );
}
