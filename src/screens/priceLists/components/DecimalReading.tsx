import {useTranslation} from 'react-i18next';
import type {DecimalSign} from '../../../../models/money/format';
import {priceReadWith} from '../../../../models/priceLists/numbers';
import {Notice} from '../../../components/Notice';
import {useFormat} from '../../../context/localeContext';
import type {ImportDraft} from '../useImportDraft';

/** Says how a price like "2.500" was read, and offers the other reading. */
export function DecimalReading({
  draft: {twoWays, chooseSign},
}: {
  draft: ImportDraft;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  if (!twoWays) {
    return null;
  }
  const {example, sign} = twoWays;
  const other = sign === '.' ? ',' : '.';
  // Without group signs, which would raise the same doubt.
  const readWith = (decimalSign: DecimalSign) =>
    format.editable(priceReadWith(example, decimalSign));
  return (
    <Notice
      tone="warning"
      text={t('priceLists.questions.reading', {example, value: readWith(sign)})}
      action={{
        look: 'tinted',
        label: t('priceLists.questions.readAs', {value: readWith(other)}),
        onPress: () => chooseSign(other),
      }}
    />
  );
}
