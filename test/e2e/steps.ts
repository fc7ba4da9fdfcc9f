/* global Storage */
import {randomUUID} from 'node:crypto';

export async function signUp(phone, email = `${randomUUID()}@example.com`) {
  const password = randomUUID();
  await phone.tap('New here? Create an account');
  await phone.fill('E-mail', email);
  await phone.fill('Password', password);
  await phone.tap('Create account');
  return {email, password};
}

export async function finishRegistration(phone, {name, country, city}) {
  await phone.fill('Your name', name);
  await phone.choose('Country', country);
  await phone.fill('City', city);
  await phone
    .button(new RegExp(`^${city}`))
    .first()
    .click();
  await phone.tap('Start');
  await phone.field('Your name').waitFor({state: 'hidden'});
}

export const asSupplier = ({owner}) => ({user: owner, role: 'supplier'});

export async function requestOrder(phone, name, quantity) {
  await phone.tap(new RegExp(name));
  await phone.tap('Request order');
  await phone.fill('Quantity', String(quantity));
  await phone.tap('Send request');
}

export async function openRequest(phone, otherParty) {
  await phone.tab('Requests');
  await phone.tap(new RegExp(otherParty));
}

export async function chooseFile(phone, content) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose a file');
  await (
    await chooser
  ).setFiles({
    name: 'lista',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

export const fillStorage = phone =>
  phone.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('QuotaExceededError');
    };
  });
