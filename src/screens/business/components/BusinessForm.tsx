import {useTranslation} from 'react-i18next';
import {countryName} from '../../../../models/regions/regions';
import {
  businessSchema,
  type Business,
} from '../../../../models/suppliers/business';
import {Notice} from '../../../components/Notice';
import {Screen, Scroll} from '../../../components/Screen';
import {
  CategorySelect,
  CountrySelect,
  CurrencySelect,
} from '../../../components/selects';
import {SendButton} from '../../../components/SendButton';
import {TextField} from '../../../components/TextField';
import {Txt} from '../../../components/Txt';
import {useFormat} from '../../../context/localeContext';
import {useForm} from '../../../hooks/useForm';
import {useLeaveGuard} from '../../../hooks/useLeaveGuard';
import {LocationFields, type TypedBusiness} from './LocationFields';

interface Props {
  initial: TypedBusiness;
  isNew?: boolean;
  hasOwnRate?: boolean;
  onSave(business: Business): Promise<void>;
}

export function BusinessForm({initial, isNew, hasOwnRate, onSave}: Props) {
  const {t} = useTranslation();
  const {language} = useFormat();
  const form = useForm({
    schema: businessSchema,
    initial,
    draftKey: isNew ? 'business/new' : 'business',
    save: onSave,
  });
  useLeaveGuard(form);
  const {country, priceCurrency, localCurrency} = form.values;
  const isNewPair =
    priceCurrency !== initial.priceCurrency ||
    localCurrency !== initial.localCurrency;
  return (
    <Screen
      title={t(isNew ? 'suppliers.setup.title' : 'suppliers.setup.editTitle')}
      footer={
        <SendButton
          label={t(isNew ? 'suppliers.setup.open' : 'common.save')}
          busy={form.saving}
          failure={form.failure ?? form.blocked}
          onPress={form.submit}
        />
      }>
      <Scroll>
        {isNew && <Txt color="muted">{t('suppliers.setup.intro')}</Txt>}
        <TextField
          {...form.field('name')}
          label={t('suppliers.name')}
          autoCapitalize="words"
        />
        <CategorySelect
          {...form.field('category')}
          label={t('suppliers.category')}
        />
        <CountrySelect
          {...form.field('country')}
          label={t('accounts.country')}
          onChange={chosen => form.set({country: chosen, position: null})}
        />
        <TextField
          {...form.field('phone')}
          label={t('suppliers.phone')}
          hint={t('suppliers.phoneHint', {
            country: countryName(country, language),
          })}
          inputMode="tel"
          autoComplete="tel"
        />
        <LocationFields form={form} />
        <TextField
          {...form.field('hours')}
          label={t('suppliers.hours')}
          placeholder={t('suppliers.hoursPlaceholder')}
        />
        <CurrencySelect
          {...form.field('priceCurrency')}
          label={t('suppliers.priceCurrency')}
          hint={t('suppliers.priceCurrencyHint')}
        />
        <CurrencySelect
          {...form.field('localCurrency')}
          label={t('suppliers.localCurrency')}
          hint={t('suppliers.localCurrencyHint')}
        />
        {hasOwnRate && isNewPair && (
          <Notice tone="warning" text={t('suppliers.clearsRate')} />
        )}
      </Scroll>
    </Screen>
  );
}
