import {en} from '../../src/i18n/en';
import {es} from '../../src/i18n/es';
import {createTranslator} from '../../src/i18n/i18n';
import {darkTheme, lightTheme} from '../../src/theme/theme';

const channels = hex =>
  [1, 3, 5].map(start => parseInt(hex.slice(start, start + 2), 16) / 255);
const tinted = (ink, ground) =>
  ground.map((channel, index) => channel * 0.9 + ink[index] * 0.1);

function contrast(...colours) {
  const [darker, lighter] = colours
    .map(colour =>
      colour.map(channel =>
        channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4,
      ),
    )
    .map(
      ([red, green, blue]) =>
        0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05,
    )
    .sort((a, b) => a - b);
  return lighter / darker;
}

describe.each([lightTheme, darkTheme])('with dark $dark', ({colors}) => {
  test.each(['text', 'muted', 'primary', 'danger', 'success', 'warning'])(
    '%s reads on each ground and on its own tint',
    name => {
      const ink = channels(colors[name]);
      const grounds = [colors.background, colors.card]
        .map(channels)
        .flatMap(ground => [ground, tinted(ink, ground)]);
      expect(
        Math.min(...grounds.map(ground => contrast(ink, ground))),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});

test('each Spanish string has the blanks of its English one', () => {
  const blanksOf = words =>
    typeof words === 'string'
      ? [...new Set(words.match(/{{\w+}}/g))].sort()
      : Object.fromEntries(
          Object.entries(words).map(([key, value]) => [key, blanksOf(value)]),
        );
  expect(blanksOf(es)).toEqual(blanksOf(en));
});

test('plurals are right with no Intl.PluralRules, as on a phone', () => {
  const {t} = createTranslator('es');
  expect([0, 1, 2].map(count => t('basket.stops', {count}))).toEqual([
    '0 paradas',
    '1 parada',
    '2 paradas',
  ]);
});
