import {addressOf} from '../../dev/stack/settings';
import {users} from '../../functions/core/collections';
import {testStack} from '../emulator/settings';
import {addSupplier, addUser, stored} from '../support/market';
import {expect, test} from './fixtures';
import {asSupplier, finishRegistration, signUp} from './steps';

test('an interrupted registration resumes, and the session survives a restart', async ({
  open,
}) => {
  const phone = await open();
  await signUp(phone);
  await phone.fill('Your name', 'Sazón Test');
  await phone.restart();
  await expect(phone.field('Your name')).toHaveValue('Sazón Test');

  await finishRegistration(phone, {
    name: 'Sazón Test',
    country: 'VE',
    city: 'Chacao',
  });
  await phone.restart();
  await phone.tab('Profile');
  await expect(phone.text('Chacao, Venezuela · VES')).toBeVisible();
});

test('wrong credentials, no network and a refusal each get an inline message', async ({
  open,
  server,
}) => {
  const user = await addUser(server);
  const phone = await open();
  await phone.signIn({...user, password: 'not the password'});
  await expect(phone.text('Wrong e-mail or password.')).toBeVisible();

  phone.network.set('cut');
  await phone.signIn(user);
  await expect(phone.text(/Can’t reach the server/)).toBeVisible();

  phone.network.set('up');
  await server.auth.updateUser(user.id, {disabled: true});
  await phone.signIn(user);
  await expect(phone.text('This account has been suspended.')).toBeVisible();
  await expect(phone.field('E-mail')).toHaveValue(user.email);
});

test('a password reset mails a code to the account', async ({open, server}) => {
  const {email} = await addUser(server);
  const phone = await open();
  await phone.fill('E-mail', email);
  await phone.tap('Forgot your password?');
  await phone.tap('Send link');
  await expect(phone.text(/the link is on its way/)).toBeVisible();

  const outbox = await fetch(
    `http://${addressOf(testStack, 'auth')}/emulator/v1/projects/${testStack.projectId}/oobCodes`,
  );
  expect((await outbox.json()).oobCodes).toContainEqual(
    expect.objectContaining({email, requestType: 'PASSWORD_RESET'}),
  );
});

test('the profile saves edits, asks before dropping them, and changes language', async ({
  open,
  server,
}) => {
  const user = await addUser(server);
  const phone = await open({user});
  await phone.tab('Profile');
  await phone.tap('Edit profile');
  await phone.fill('Your name', 'Renamed Kitchen');
  await phone.choose('Your currency', 'USD');
  await phone.back();
  await phone.tap('Keep editing');
  await phone.tap('Save');
  await expect(phone.text('Lima, Peru · USD')).toBeVisible();

  await phone.radio('Español').click();
  await expect(phone.heading('Perfil')).toBeVisible();
  await expect
    .poll(() => stored(users(server), user))
    .toMatchObject({displayName: 'Renamed Kitchen', language: 'es'});
});

test('the banner tells no network from a silent server, and clears by itself', async ({
  open,
  server,
}) => {
  const phone = await open({user: await addUser(server)});
  await phone.setOffline(true);
  await expect(phone.text(/^You’re offline/)).toBeVisible();
  await phone.setOffline(false);
  await expect(phone.text(/^You’re offline/)).toBeHidden();

  phone.network.set('hang');
  await phone.restart();
  await expect(phone.text(/^Offline: can’t reach the server/)).toBeVisible();
  phone.network.set('up');
  await expect(phone.text(/^Offline: can’t reach the server/)).toBeHidden();
  await phone.signOut();
  await expect(phone.button('Sign in')).toBeVisible();
});

test('with only the functions down, the app stays online and offers to retry them', async ({
  open,
  server,
}) => {
  const phone = await open(asSupplier(await addSupplier(server)));
  phone.network.setFor(/caserito-act/, 'cut');
  await phone.restart();
  await expect(phone.text(phone.t('common.refusals.offline'))).toBeVisible();
  await expect(phone.text(phone.t('common.unreachableBanner'))).toBeHidden();
  await expect(phone.button('Try again')).toBeEnabled();
});
