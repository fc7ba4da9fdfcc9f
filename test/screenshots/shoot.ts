import {rmSync} from 'node:fs';
import {users} from '../../functions/core/collections';
import {openPhone} from '../support/phone';
import {enlargeText, findingsOn} from './checks';
import {buying, selling, signedOut, tabs} from './tours';

export const FOLDER = 'tmp/screenshots';

/** Between them: each width, theme, language and text size, and each state. */
// prettier-ignore
export const VARIANTS = {
  '390-light-en': {world: 'sample', size: [390, 844], colorScheme: 'light', language: 'en'},
  '360-dark-es': {world: 'sample', size: [360, 740], colorScheme: 'dark', language: 'es'},
  'tablet-light-es': {world: 'sample', size: [820, 1180], colorScheme: 'light', language: 'es'},
  '320-long-names': {world: 'extreme', size: [320, 640], colorScheme: 'light', language: 'es'},
  '390-large-text': {world: 'extreme', size: [390, 844], colorScheme: 'dark', language: 'en', largeText: true},
  '360-offline': {world: 'sample', size: [360, 740], colorScheme: 'light', language: 'es', losesSignal: true},
  '360-empty': {world: 'empty', size: [360, 740], colorScheme: 'light', language: 'es'},
};

const SETTLE_MS = 450;
const RECONNECT_MS = 1500;

/** Tours one variant, and returns what its checks found. */
export async function shoot(name, {browser, server, stack, world}) {
  const {
    size: [width, height],
    colorScheme,
    language,
    largeText,
    losesSignal,
  } = VARIANTS[name];
  const findings = [];
  let count = 0;
  rmSync(`${FOLDER}/${name}`, {recursive: true, force: true});

  async function visit(user, role, ...tours) {
    if (user) {
      await users(server).doc(user.id).update({language});
    }
    const phone = await openPhone(browser, {
      user,
      role,
      language,
      stack,
      colorScheme,
      viewport: {width, height},
    });
    const {page} = phone;
    const save = screen =>
      page.screenshot({
        path: `${FOLDER}/${name}/${String(++count).padStart(2, '0')}-${screen}.png`,
      });

    async function shot(screen, {scrolled, beforeChecks} = {}) {
      await page.waitForTimeout(SETTLE_MS);
      await page
        .getByRole('progressbar', {name: phone.t('common.loading')})
        .first()
        .waitFor({state: 'hidden'});
      const drops = losesSignal && (await page.evaluate('navigator.onLine'));
      if (drops) {
        await phone.setOffline(true);
      }
      if (largeText) {
        await enlargeText(page);
      }
      await page.waitForTimeout(SETTLE_MS);
      await save(screen);
      await beforeChecks?.();
      findings.push(
        ...(await findingsOn(phone)).map(
          finding => `${name} ${count}-${screen}: ${finding}`,
        ),
      );
      if (scrolled) {
        await page.mouse.move(width / 2, height / 2);
        await page.mouse.wheel(0, height * 0.75);
        await page.waitForTimeout(SETTLE_MS);
        await save(`${screen}-further`);
      }
      if (drops) {
        await phone.setOffline(false);
        await page.waitForTimeout(RECONNECT_MS);
      }
    }

    for (const tour of tours) {
      await tour(phone, shot).catch(async error => {
        await save('stuck');
        findings.push(
          `${name} ${count}: the tour got stuck: ${error.message.slice(0, 300)}`,
        );
        await phone.setOffline(false);
        await phone.restart();
      });
    }
    await phone.close();
  }

  const offline = async (phone, shot) => {
    await phone.setOffline(true);
    await tabs(phone, screen => shot(`offline-${screen}`));
  };
  await visit(undefined, undefined, signedOut);
  await visit(
    world.buyer,
    'buyer',
    tabs,
    ...(world.isEmpty ? [] : [buying]),
    offline,
  );
  await visit(
    world.seller,
    'supplier',
    tabs,
    ...(world.isEmpty ? [] : [selling]),
    offline,
  );
  return findings;
}
