import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {unique} from '../../models/collections';
import {CATEGORIES, type Category} from '../../models/products/category';
import {UNITS, type Unit} from '../../models/products/pack';
import {
  COUNTRY_CODES,
  countryName,
  CURRENCY_CODES,
  currencyName,
} from '../../models/regions/regions';
import {foldText} from '../../models/text';
import {useFormat} from '../context/localeContext';
import {useAppSelector} from '../store';
import {SelectField, type SelectFieldProps} from './SelectField';

type Props<Value extends string> = Omit<SelectFieldProps<Value>, 'options'>;

export function CountrySelect(props: Props<string>) {
  const {language} = useFormat();
  const options = useMemo(
    () =>
      COUNTRY_CODES.map(value => {
        const label = countryName(value, language);
        return {value, label, order: foldText(label)};
      }).sort((a, b) => (a.order < b.order ? -1 : 1)),
    [language],
  );
  return <SelectField {...props} options={options} />;
}

/** The user's own currency, dollars and euros come first. */
export function CurrencySelect(props: Props<string>) {
  const {language} = useFormat();
  const own = useAppSelector(state => state.session.user?.localCurrency);
  const sharesRow = props.grow;
  const options = useMemo(
    () =>
      unique([own ?? 'USD', 'USD', 'EUR', ...CURRENCY_CODES]).map(value => ({
        value,
        label: `${value} · ${currencyName(value, language)}`,
        short: sharesRow ? value : undefined,
      })),
    [language, own, sharesRow],
  );
  return <SelectField {...props} options={options} />;
}

export function CategorySelect(props: Props<Category>) {
  const {t} = useTranslation();
  const options = CATEGORIES.map(value => ({
    value,
    label: t(`common.categories.${value}`),
  }));
  return <SelectField {...props} options={options} />;
}

/** The empty value is "no unit". */
export function UnitSelect(props: Props<Unit | ''>) {
  const {t} = useTranslation();
  const options = [
    {value: '' as const, label: t('common.noUnit')},
    ...UNITS.map(value => ({value, label: t(`common.units.${value}`)})),
  ];
  return <SelectField {...props} options={options} />;
}
