import {expect} from '@playwright/test';
import {previewUrlOf} from '../../dev/stack/settings';
import {createTranslator} from '../../src/i18n/i18n';
import {testStack} from '../emulator/settings';
import {faultyNetwork} from './network';

// Chromium's word of a cut network, and popup-menu asking for a back button.
const BROWSER_NOISE =
  /Failed to load resource|CORS policy|BackHandler is not supported/;

/**
 * The app in a browser context of its own, driven by what is visible.
 * `user` signs in, `role` picks the tabs, and the rest are Playwright's options.
 */
export async function openPhone(
  browser,
  {
    user,
    role = 'buyer',
    language = user?.language ?? 'en',
    stack = testStack,
    ...options
  } = {},
) {
  const {t} = createTranslator(language);
  const network = await faultyNetwork(stack);
  const context = await browser.newContext({
    viewport: {width: 390, height: 844},
    locale: language,
    timezoneId: 'America/Lima',
    proxy: {server: network.address},
    ...options,
  });
  const page = await context.newPage();
  // tsx wraps functions in this helper, also those that are sent to the page.
  await page.addInitScript('globalThis.__name = fn => fn');
  // The phone has a signal even where the machine running the tests has none.
  await page.addInitScript(
    "Object.defineProperty(navigator, 'onLine', {value: true, writable: true})",
  );
  const errors = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !BROWSER_NOISE.test(message.text())) {
      errors.push(message.text());
    }
  });

  // Other tabs stay in the page, behind the open one and out of a reader's reach.
  const inFront = page.locator(
    ':visible:not([inert] *):not([aria-hidden=true]:has([role=heading]) *)',
  );
  const byRole = kind => name =>
    page.getByRole(kind, {name, exact: true}).and(inFront);

  const phone = {
    page,
    context,
    network,
    errors,
    t,
    text: text => page.getByText(text, {exact: true}).and(inFront),
    button: byRole('button'),
    radio: byRole('radio'),
    checkbox: byRole('checkbox'),
    toggle: byRole('switch'),
    heading: byRole('heading'),
    field: label =>
      page
        .getByLabel(label, {exact: true})
        .and(inFront)
        .and(page.locator('input, textarea, select'))
        .last(),
    /** The last match is the one on top, in a sheet or a dialog. */
    async tap(name) {
      const button = phone.button(name).last();
      // A click keeps the match that it found first, which may be a namesake
      // under a menu that is still opening.
      await expect(() => button.click({trial: true, timeout: 3000})).toPass({
        timeout: 30_000,
      });
      await button.click();
    },
    /** Taps a button in the dialog or sheet that is on top. */
    confirm: name =>
      page.getByRole('dialog').getByRole('button', {name, exact: true}).click(),
    fill: (label, text) => phone.field(label).fill(text),
    choose: (label, value) => phone.field(label).selectOption(value),
    tab: name => page.getByRole('tab', {name}).click(),
    back: () => phone.tap(t('common.back')),
    async restart() {
      // Nobody closes an app within the frame of their last tap.
      await page.evaluate(
        'new Promise(idle => setTimeout(requestIdleCallback, 200, idle, {timeout: 1000}))',
      );
      await page.reload();
    },
    /** Airplane mode. */
    async setOffline(offline) {
      await context.setOffline(offline);
      await page.evaluate(
        `navigator.onLine = ${!offline}; navigator.connection.dispatchEvent(new Event('change'))`,
      );
    },
    async signIn({email, password}) {
      await phone.fill(t('accounts.email'), email);
      await phone.fill(t('accounts.password'), password);
      await phone.tap(t('accounts.signIn'));
    },
    async signOut() {
      await phone.tab(t('common.tabs.Profile'));
      await phone.tap(t('accounts.profile.signOut'));
      await phone.confirm(t('accounts.profile.signOut'));
    },
    async close() {
      await context.close();
      network.close();
    },
  };

  await page.goto(previewUrlOf(stack));
  if (user) {
    await phone.signIn(user);
    await page
      .getByRole('tablist')
      .or(phone.heading(t('accounts.register.title')))
      .waitFor();
  }
  const catalog = page.getByRole('tab', {name: t('common.tabs.Catalog')});
  if (role === 'buyer' && (await catalog.isVisible())) {
    await phone.tab(t('common.tabs.Profile'));
    await phone.tap(new RegExp(t('accounts.profile.toBuyer')));
  }
  return phone;
}
