import {isCurrencyCode} from '../regions/regions';
import {foldText} from '../text';

const PESOS = 'MXN COP CLP ARS UYU DOP CUP';

/** The currencies that a sign can mean, the likeliest first, and its spellings. */
const SIGNS: [string, string][] = [
  [`USD ${PESOS} CAD AUD NZD SGD HKD BZD JMD TTD`, '$'],
  [PESOS, 'pesos'],
  ['USD', 'us$ $us u$s u$d u$ usd$ dolar dolares dollar dollars dls'],
  ['EUR', '€ euro euros'],
  ['GBP', '£'],
  ['JPY CNY', '¥'],
  ['INR', '₹'],
  ['PEN', 's/ sol soles'],
  ['VES BOB', 'bs'],
  ['VES', 'bss bsd bsf bolivar bolivares'],
  ['BOB', 'boliviano bolivianos'],
  ['BRL', 'r$ reales reais'],
  ['DOP', 'rd$'],
  ['MXN', 'mx$'],
  ['UYU', '$u'],
  ['NIO CAD', 'c$'],
  ['CRC', '₡ colones'],
  ['PYG', '₲ gs guaranies'],
  ['GTQ', 'q quetzales'],
  ['HNL', 'lps lempiras'],
  ['PAB', 'b/'],
];

const MEANINGS = new Map(
  SIGNS.flatMap(([meanings, spellings]) => {
    const codes = meanings.split(' ');
    return [
      ...codes.map((code): [string, string[]] => [code.toLowerCase(), [code]]),
      ...spellings.split(' ').map((sign): [string, string[]] => [sign, codes]),
    ];
  }),
);

const signOf = (text: string) => foldText(text).replace(/[. ]/g, '');

/** Rare codes don't count, since TOP and ALL are words too. */
export const isCurrencySign = (text: string) => MEANINGS.has(signOf(text));

/** What a code, sign or name can mean; null if it is no currency. */
export function currenciesNamed(text: string) {
  const code = text.trim().toUpperCase();
  return isCurrencyCode(code) ? [code] : (MEANINGS.get(signOf(text)) ?? null);
}

/** Those that every mention allows; null when there is no mention. */
export const commonCurrencies = (mentions: (string[] | null | undefined)[]) =>
  mentions.reduce<string[] | null>(
    (common, codes) =>
      codes ? codes.filter(code => common?.includes(code) ?? true) : common,
    null,
  );

/** The mention nearer to the price decides, and the further one tells which "$" it is. */
export function narrowed(near?: string[] | null, far?: string[] | null) {
  const both = commonCurrencies([far, near]);
  return both?.length ? both : (near ?? null);
}

/**
 * As in "Precio (Bs.)". "s/ IVA" is no sol. "Ref" is dollars in Venezuela,
 * but only a reference price to a supplier whose `own` currency is another.
 */
export function currenciesInHeader(header: string, own = 'USD') {
  const words = foldText(header)
    .replace(
      /\[.{5,}\]|precios?|prices?|pvp|\bs\/ ?i(va|gv|mp)(?! inc)|\/(?=[a-z]{2})/g,
      ' ',
    )
    .split(/[\s()[\]_:,-]+/)
    .map(signOf);
  const codes = commonCurrencies(words.map(word => MEANINGS.get(word)));
  if (!codes && words.includes('ref') && /USD|VES/.test(own)) {
    return ['USD'];
  }
  return codes?.length ? codes : null;
}
