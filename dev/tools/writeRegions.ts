// Hermes has no Intl.DisplayNames, so names and separators come from a table
// that this script writes from Node's copy of the Unicode CLDR.
import {writeFileSync} from 'node:fs';
import {countries} from 'countries-list';

const LANGUAGES = ['en', 'es'] as const;
// ISO 4217 also lists accounting units, in which nobody prices goods.
const FUND_CODES = 'BOV CHE CHW CLF COU CUC MXV USN USS UYI UYW'.split(' ');
// Where the first listed currency is not the one that shops use.
const EVERYDAY_CURRENCY: Record<string, string> = {PA: 'USD', SV: 'USD'};

function namesOf(type: 'region' | 'currency', code: string) {
  return Object.fromEntries(
    LANGUAGES.map(language => {
      const name = new Intl.DisplayNames(language, {type}).of(code) ?? code;
      return [language, name.charAt(0).toUpperCase() + name.slice(1)];
    }),
  );
}

function separatorsOf(country: string) {
  const locale = new Intl.Locale(`und-${country}`).maximize();
  const parts = new Intl.NumberFormat(`${locale.language}-${country}`, {
    numberingSystem: 'latn',
  }).formatToParts(1234567.5);
  const sign = (type: string) => parts.find(part => part.type === type)?.value;
  return {decimalSign: sign('decimal'), groupSign: sign('group')};
}

const inhabited = Object.entries(countries)
  .map(([code, {currency}]) => ({
    code,
    currencies: currency.filter(each => !FUND_CODES.includes(each)),
  }))
  .filter(({currencies}) => currencies.length > 0);

const table = {
  countries: Object.fromEntries(
    inhabited.map(({code, currencies}) => [
      code,
      {
        ...namesOf('region', code),
        currency: EVERYDAY_CURRENCY[code] ?? currencies[0],
        ...separatorsOf(code),
      },
    ]),
  ),
  currencies: Object.fromEntries(
    [...new Set(inhabited.flatMap(({currencies}) => currencies))]
      .sort()
      .map(code => [code, namesOf('currency', code)]),
  ),
};

writeFileSync('models/regions/regions.json', JSON.stringify(table) + '\n');
