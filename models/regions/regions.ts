import type {NumberStyle} from '../money/format';
import table from './regions.json';

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

type Names = Record<Language, string>;
type Country = Names & Record<'currency' | 'decimalSign' | 'groupSign', string>;

const countries = new Map<string, Country>(Object.entries(table.countries));
const currencies = new Map<string, Names>(Object.entries(table.currencies));

export const COUNTRY_CODES = [...countries.keys()];
export const CURRENCY_CODES = [...currencies.keys()];

export const isCurrencyCode = (code: string) => currencies.has(code);

export const countryName = (code: string, language: Language) =>
  countries.get(code)?.[language] ?? code;

export const currencyName = (code: string, language: Language) =>
  currencies.get(code)?.[language] ?? code;

export const currencyOfCountry = (code: string) =>
  countries.get(code)?.currency ?? null;

export function numberStyleOf(countryCode: string): NumberStyle {
  const country = countries.get(countryCode);
  return {
    decimalSign: country?.decimalSign === ',' ? ',' : '.',
    groupSign: country?.groupSign ?? ',',
  };
}
