import fc from 'fast-check';
import {object} from 'yup';
import {
  decimalField,
  moneyField,
  reasonOfInvalid,
  wholeField,
} from '../../models/fields';
import {findConversion} from '../../models/money/conversion';
import {
  editableNumber,
  formatMoney,
  formatNumber,
  formatRate,
} from '../../models/money/format';
import {parseTypedNumber} from '../../models/money/typedNumber';
import {COUNTRY_CODES, numberStyleOf} from '../../models/regions/regions';

const cents = fc
  .integer({min: 1, max: 999_999_900})
  .map(whole => (whole / 100).toFixed(2));

test("money is shown with the separators of the user's country", () => {
  expect(formatMoney('1250.5', 'PEN', numberStyleOf('PE'))).toBe(
    '1,250.50 PEN',
  );
  expect(formatMoney('-9999999000000', 'VES', numberStyleOf('VE'))).toBe(
    '-9.999.999.000.000,00 VES',
  );
  expect(
    ['3.8', '856.79508184', '0.001167140219'].map(rate =>
      formatRate(rate, numberStyleOf('PE')),
    ),
  ).toEqual(['3.80', '856.795082', '0.00116714']);
});

test('an amount reads back the same as shown and as put in a field, in every country', () => {
  fc.assert(
    fc.property(cents, fc.constantFrom(...COUNTRY_CODES), (amount, country) => {
      const style = numberStyleOf(country);
      for (const text of [
        formatNumber(amount, style),
        editableNumber(amount, style.decimalSign),
      ]) {
        expect(parseTypedNumber(text, style.decimalSign, 2).value).toBe(
          String(Number(amount)),
        );
      }
    }),
    {seed: 1, numRuns: 2000},
  );
});

test('a cross rate is as old as its older half', () => {
  const rates = {
    EUR: {perUsd: '0.92', date: '2027-01-02'},
    PEN: {perUsd: '3.75', date: '2027-01-08'},
  };
  expect(findConversion('EUR', 'PEN', rates, null).date).toBe('2027-01-02');
});

describe('a number field', () => {
  const range = {min: 0.01, max: 9999};
  function read(field, value, context) {
    try {
      return object({value: field}).validateSync({value}, {context}).value;
    } catch (error) {
      return reasonOfInvalid(error).code.split('.').pop();
    }
  }

  test.each([
    ['1.250,5', '1250.50'],
    ['2.500', 'ambiguousNumber'],
    ['4,2055', 'tooManyDecimals'],
    ['-3', 'outOfRange'],
    ['10000', 'outOfRange'],
    ['tres', 'notANumber'],
    [' ', 'required'],
  ])('in a form reads %j as %s', (typed, expected) => {
    expect(read(moneyField(range), typed, {decimalSign: '.'})).toBe(expected);
  });

  test('on the server takes only plain numbers', () => {
    expect(read(decimalField(range, 3), '2.500')).toBe('2.5');
    expect(read(moneyField(range), '4,20')).toBe('notANumber');
    expect(read(wholeField(range), 1.5)).toBe('notWhole');
  });
});
