import {readFileSync} from 'node:fs';
import {deletionRequests} from '../../functions/core/collections';
import {addList} from '../support/lists';
import {addUser, stored} from '../support/market';
import {expect, test} from './fixtures';
import {signUp} from './steps';

async function openDeletion(open, server) {
  const user = await addUser(server);
  await addList(server, user, {name: 'Secret list'}, ['Saffron']);
  const phone = await open({user});
  await phone.tab('Lists');
  await expect(phone.text('Secret list')).toBeVisible();
  await phone.tab('Profile');
  await phone.tap('Delete account');
  return {user, phone};
}

async function expectForgotten(phone, user) {
  await expect(phone.text('Your account has been deleted')).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await phone.context.storageState()))
    .not.toMatch(new RegExp(`${user.id}|Saffron`));
}

test('check 12: deleting the account signs out, and signing in needs a new registration', async ({
  open,
  server,
}) => {
  const {user, phone} = await openDeletion(open, server);
  await expect(phone.text(/The app store keeps billing/)).toBeVisible();
  await phone.fill('Password', 'not the password');
  await phone.tap('Delete my account');
  await expect(phone.text('That isn’t your password.')).toBeVisible();
  await phone.fill('Password', user.password);
  await phone.tap('Delete my account');
  await expectForgotten(phone, user);
  await expect
    .poll(() => stored(deletionRequests(server), user))
    .toMatchObject({status: 'done'});

  await phone.signIn(user);
  await expect(phone.text('Wrong e-mail or password.')).toBeVisible();
  await signUp(phone, user.email);
  await expect(phone.field('Your name')).toHaveValue('');
});

test('a deletion whose reply is lost still clears the phone at the next start', async ({
  open,
  server,
}) => {
  const {user, phone} = await openDeletion(open, server);
  phone.network.setAt(/deleteAccount/, 'loseReplies');
  await phone.fill('Password', user.password);
  await phone.tap('Delete my account');
  await expect(phone.text(/^Can’t reach the server/)).toBeVisible();
  await phone.page.goto('about:blank');
  phone.network.set('up');
  await phone.page.goBack();
  await expectForgotten(phone, user);
});

test('"Download my data" saves the profile and lists', async ({
  open,
  server,
}) => {
  const user = await addUser(server);
  await addList(server, user, {}, ['Azafrán']);
  const phone = await open({user});
  await phone.tab('Profile');
  await phone.tap('Privacy and your data');
  const download = phone.page.waitForEvent('download');
  await phone.tap('Download my data');
  expect(
    JSON.parse(readFileSync(await (await download).path(), 'utf8')),
  ).toMatchObject({
    profile: {email: user.email},
    lists: [{items: [{label: 'Azafrán'}]}],
  });
});
