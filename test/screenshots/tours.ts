// Each tour walks the screens by what is visible, in either language.
const PRICE_LIST =
  'Código;Producto;Precio\n0001;Arroz extra 5 kg;6,10\nN-1;Lenteja bebé 500 g;1,45\nN-2;Pallar 500 g;consultar\n';

function helpersFor(phone) {
  const {t, page} = phone;
  const startOf = (key, values) =>
    new RegExp(`^${t(key, values).replace(/[.()?]/g, '\\$&')}`);
  return {
    tab: name => phone.tab(t(`common.tabs.${name}`)),
    tap: (key, values) => phone.tap(startOf(key, values)),
    pick: key => phone.radio(startOf(key)).click(),
    priced: phone.button(/\d (PEN|VES|USD)/),
    close: () => phone.tap(t('common.close')),
    async home() {
      while (await phone.button(t('common.back')).count()) {
        await phone.back();
        await page.waitForTimeout(200);
      }
    },
  };
}

export async function signedOut(phone, shot) {
  const {tap} = helpersFor(phone);
  await shot('sign-in');
  await tap('accounts.forgot');
  await shot('reset-password');
  await tap('accounts.toSignIn');
  await tap('accounts.toSignUp');
  await tap('accounts.signUp');
  await shot('sign-up');
  await phone.fill(phone.t('accounts.email'), `${Date.now()}@example.com`);
  await phone.fill(phone.t('accounts.password'), String(Math.random()));
  await tap('accounts.signUp');
  await phone.choose(phone.t('accounts.country'), 'PE');
  await phone.fill(phone.t('accounts.city'), 'Miraf');
  await shot('register');
}

export async function tabs(phone, shot) {
  for (const tab of await phone.page.getByRole('tab').all()) {
    await tab.click();
    await shot('tab');
  }
  await helpersFor(phone).tap('messages.title');
  await shot('inbox');
  await phone.back();
}

export async function buying(phone, shot) {
  const {tab, tap, pick, priced, close, home} = helpersFor(phone);
  await tab('Explore');
  await phone.fill(phone.t('explore.search'), 'arroz');
  await shot('search');
  for (const card of [1, 0]) {
    await priced.nth(card).click();
    if (card === 0) {
      await shot('product', {scrolled: true});
      await tap('explore.product.request');
      await shot('order');
      await close();
      await tap('explore.product.addToList');
      await shot('add-to-list');
      await close();
      await tap('suppliers.viewCatalog');
      await shot('storefront');
      await phone.back();
    }
    await tap('compare.add');
    await phone.back();
  }
  await shot('compare-tray');
  await tap('compare.open', {count: 2});
  await shot('compare');
  await home();

  await tab('Map');
  await tap('map.showList');
  await shot('map-list');
  await phone
    .button(/\d k?m\b/)
    .first()
    .click();
  await shot('map-sheet');
  await close();
  await tap('messages.title');
  await phone.button(/Importadora|Distribuidora/).click();
  await shot('thread');
  await home();

  await tab('Lists');
  await priced.first().click();
  await shot('list');
  await tap('common.more');
  await shot('list-menu');
  await tap('lists.paste.title');
  await shot('paste');
  await phone.back();
  await tap('lists.bestBasket');
  await phone.button(phone.t('basket.use')).waitFor();
  await shot('basket', {scrolled: true});
  await priced.last().click();
  await shot('basket-swap');
  await close();
  await tap('basket.use');
  await shot('review', {beforeChecks: () => tap('common.undo')});
  await home();

  await tab('Requests');
  await pick('requests.status.fulfilled');
  await phone
    .button(new RegExp(phone.t('requests.status.fulfilled')))
    .first()
    .click();
  await shot('request');
  await tap('requests.again.title');
  await shot('order-again');
  await home();

  await tab('Profile');
  for (const page of ['edit', 'favourites', 'privacy', 'deleteAccount']) {
    await tap(`accounts.profile.${page}`);
    await shot(page);
    await phone.back();
  }
}

export async function selling(phone, shot) {
  const {tab, tap, priced, close, home} = helpersFor(phone);
  await tab('Dashboard');
  await shot('dashboard', {scrolled: true});
  await tab('Catalog');
  await priced.first().click();
  await shot('editor', {scrolled: true});
  await home();
  await phone
    .button(new RegExp(phone.t('priceLists.catalog.restock', {name: ''})))
    .first()
    .click();
  await shot('restock');
  await close();
  await tap('priceLists.bulk.start');
  await tap('priceLists.bulk.selectAll');
  await shot('select');
  await tap('priceLists.bulk.end');

  await tab('Requests');
  await priced.first().click();
  await shot('incoming');
  await tap('requests.move.reject');
  await shot('reject');
  await close();
  await home();

  await tab('Business');
  for (const key of [
    'rate.title',
    'setup.editTitle',
    'plans',
    'export',
    'promotions',
  ]) {
    await home();
    await tap(`suppliers.${key}`);
    await shot(key.split('.')[0], {
      scrolled: key !== 'export' && key !== 'promotions',
    });
  }
  await tap('promotions.new');
  await shot('promotion');
  await home();
  await tap('suppliers.import');
  await shot('import');
  const chooser = phone.page.waitForEvent('filechooser');
  await tap('priceLists.import.choose');
  await (
    await chooser
  ).setFiles({
    name: 'precios.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(PRICE_LIST),
  });
  await phone.button(phone.t('priceLists.questions.next')).waitFor();
  await phone.fill(phone.t('priceLists.questions.stock'), '10');
  await shot('import-columns');
  await tap('priceLists.questions.next');
  await shot('import-preview');
  await phone.restart();
  await tab('Catalog');
}
