import {useTranslation} from 'react-i18next';
import {Column} from '../../../components/layout';
import {CategorySelect, CurrencySelect} from '../../../components/selects';
import {TextField} from '../../../components/TextField';
import {Toggle} from '../../../components/Toggle';
import {Txt} from '../../../components/Txt';
import {useCounted} from '../../../hooks/useCounted';
import type {ImportDraft} from '../useImportDraft';

/** Asks only for what the file lacks. */
export function AnswerFields({draft: {form, preview}}: {draft: ImportDraft}) {
  const {t} = useTranslation();
  const counted = useCounted();
  const {lacks, added, otherCurrencyCount} = preview;
  if (!lacks.currency && added.length === 0) {
    return null;
  }
  const stock = form.field('stock');
  return (
    <Column>
      <Txt kind="heading" role="heading">
        {t('priceLists.questions.lacking')}
      </Txt>
      {lacks.currency && (
        <CurrencySelect
          {...form.field('currency')}
          label={t('priceLists.questions.currency')}
          onChange={currency => form.set({currency, forAll: true})}
        />
      )}
      {otherCurrencyCount > 0 && (
        <Toggle
          {...form.field('forAll')}
          label={t('priceLists.questions.forAll', {
            currency: form.values.currency,
          })}
          hint={t(
            'priceLists.questions.forAllHint',
            counted(otherCurrencyCount),
          )}
        />
      )}
      {lacks.stock && (
        <TextField
          {...stock}
          inputMode="numeric"
          label={t('priceLists.questions.stock')}
          hint={t('priceLists.questions.stockHint')}
          error={form.refusal ? t('common.refusals.required') : stock.error}
        />
      )}
      {lacks.category && (
        <CategorySelect
          {...form.field('category')}
          label={t('priceLists.questions.category')}
          hint={t('priceLists.questions.categoryHint')}
        />
      )}
      {added.length > 0 && (
        <Toggle
          {...form.field('publish')}
          label={t('priceLists.questions.publish')}
          hint={t('priceLists.questions.publishHint')}
        />
      )}
    </Column>
  );
}
