import {useTranslation} from 'react-i18next';
import type {Place, Profile} from '../../../../models/accounts/user';
import {currencyOfCountry} from '../../../../models/regions/regions';
import {CountrySelect, CurrencySelect} from '../../../components/selects';
import {TextField} from '../../../components/TextField';
import type {Form} from '../../../hooks/useForm';
import {CityField} from './CityField';

export type TypedProfile = Omit<Profile, 'city'> & {city: Place | null};

interface Props {
  form: Form<TypedProfile>;
  currencyHint?: string;
}

export function ProfileFields({form, currencyHint}: Props) {
  const {t} = useTranslation();
  const {country} = form.values;
  return (
    <>
      <TextField
        {...form.field('displayName')}
        label={t('accounts.name')}
        hint={t('accounts.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <CountrySelect
        {...form.field('country')}
        label={t('accounts.country')}
        onChange={chosen =>
          form.set({
            country: chosen,
            city: null,
            localCurrency: currencyOfCountry(chosen) ?? '',
          })
        }
      />
      <CityField key={country} {...form.field('city')} country={country} />
      <CurrencySelect
        {...form.field('localCurrency')}
        label={t('accounts.currency')}
        hint={currencyHint}
      />
    </>
  );
}
