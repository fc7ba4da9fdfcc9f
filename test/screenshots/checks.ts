/* global document, getComputedStyle */
import AxeBuilder from '@axe-core/playwright';
import {en} from '../../src/i18n/en';

const UNTRANSLATED = new RegExp(
  `\\b(${Object.keys(en).join('|')})\\.[a-z]\\w+|{{|\\bundefined\\b|\\bNaN\\b`,
);

/** As a phone's "larger text" does. The browser has no such setting. */
export const enlargeText = page =>
  page.evaluate(() => {
    const enlarged = (globalThis.enlargedRules ??= new WeakSet());
    for (const rule of [...document.styleSheets].flatMap(sheet => [
      ...sheet.cssRules,
    ])) {
      for (const property of enlarged.has(rule)
        ? []
        : ['fontSize', 'lineHeight']) {
        if (rule.style?.[property].endsWith('px')) {
          rule.style[property] =
            `calc(${rule.style[property]} * var(--text-scale, 1.4))`;
        }
      }
      enlarged.add(rule);
    }
    // The tab bar opts out on a phone.
    document
      .querySelector('[role=tablist]')
      ?.style.setProperty('--text-scale', '1');
  });

/** Text that runs off the screen's side, or an amount cut short by an ellipsis. */
const clippedTexts = phone =>
  phone.text(/\S/).evaluateAll(texts => {
    const mayRunOff = node =>
      node &&
      (node.tagName === 'svg' ||
        node.role === 'application' ||
        getComputedStyle(node).overflowX === 'auto' ||
        mayRunOff(node.parentElement));
    return texts
      .filter(text => {
        const {left, right} = text.getBoundingClientRect();
        const runsOff =
          left < -1 || right > document.documentElement.clientWidth + 1;
        const isCutAmount =
          /\d [A-Z]{3}$/.test(text.textContent) &&
          text.scrollWidth > text.clientWidth + 1;
        return (
          !text.closest('[aria-hidden=true]') &&
          ((runsOff && !mayRunOff(text)) || isCutAmount)
        );
      })
      .map(text => text.textContent);
  });

export async function findingsOn(phone) {
  const {violations} = await new AxeBuilder({page: phone.page})
    .setLegacyMode()
    .analyze();
  const untranslated = UNTRANSLATED.exec(
    await phone.page.locator('body').innerText(),
  );
  return [
    ...violations
      .filter(({impact}) => ['serious', 'critical'].includes(impact))
      .map(
        ({id, nodes}) =>
          `axe ${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
    ...(await clippedTexts(phone)).map(text => `clipped: ${text}`),
    ...(untranslated ? [`untranslated: ${untranslated[0]}`] : []),
    ...phone.errors.splice(0).map(error => `console: ${error.slice(0, 200)}`),
  ];
}
