import {addList, itemFor} from '../support/lists';
import {COMMIT, confirmed, typing, via} from './steps';

const sendsOneRequest = {
  request: /sendRequest/,
  result: async ({valuesOf}) =>
    (await valuesOf('requests', 'note')).filter(Boolean),
  ...typing('Note', 'Before 9'),
  done: ['Before 9'],
};
const inThread = {
  arrange: world => world.addThread(),
  open: via('Explore', /^Messages/, /^Test Wholesale/),
};
const displayName = ({valueAt, buyer}) =>
  valueAt(`users/${buyer.id}`, 'displayName');

export const BUYERS_WRITES = {
  registering: {
    arrange: ({server, buyer}) => server.db.doc(`users/${buyer.id}`).delete(),
    open: phone => phone.field('Your name').waitFor(),
    ...typing('Your name', 'Cocina', async phone => {
      await phone.choose('Country', 'VE');
      await phone.fill('City', 'Chacao');
      await phone
        .button(/^Chacao/)
        .first()
        .click();
    }),
    onlyOnce: true,
    button: 'Start',
    request: /"register"/,
    result: displayName,
    done: 'Cocina',
  },
  'editing the profile': {
    open: via('Profile', 'Edit profile'),
    ...typing('Your name', 'Renamed'),
    button: 'Save',
    request: COMMIT,
    result: displayName,
    done: 'Renamed',
  },
  'opening a business': {
    open: via('Profile', /Switch to supplier/),
    ...typing('Business name', 'Granos', async phone => {
      await phone.choose('Category', 'pantry');
      await phone.fill('Phone', '987654321');
      await phone.fill('Address', 'Av. Grau 300, Huacho, Lima');
      await phone.text(/centre of Huacho/).waitFor();
    }),
    onlyOnce: true,
    button: 'Open my business',
    request: /openBusiness/,
    result: ({valueAt, buyer}) => valueAt(`suppliers/${buyer.id}`, 'name'),
    done: 'Granos',
  },
  'ordering a product': {
    ...sendsOneRequest,
    open: via('Explore', /Arroz extra/, 'Request order'),
    button: 'Send request',
  },
  'ordering a list': {
    ...sendsOneRequest,
    arrange: ({server, buyer, supplier, product}) =>
      addList(server, buyer, {}, [itemFor(product, supplier)]),
    open: via('Lists', /^Market/, 'Send requests'),
    button: 'Send 1 request',
  },
  'ordering again': {
    ...sendsOneRequest,
    arrange: world => world.addRequest('fulfilled'),
    open: via('Requests', /Fulfilled/, 'Order again'),
    button: 'Send request',
  },
  'cancelling a request': {
    arrange: world => world.addRequest('pending'),
    open: via('Requests', /Test Wholesale/),
    ...confirmed('Cancel request'),
    request: /cancelRequest/,
    result: ({valuesOf}) => valuesOf('requests', 'status'),
    done: ['cancelled'],
  },
  'marking a favourite': {
    open: via('Explore', /Arroz extra/, 'View catalog'),
    button: 'Add to favourites',
    request: COMMIT,
    result: async ({valueAt, buyer, supplier}) =>
      !!(await valueAt(
        `users/${buyer.id}/favourites/${supplier.id}`,
        'otherId',
      )),
    done: true,
  },
  blocking: {
    ...inThread,
    async send(phone) {
      await phone.tap('More actions');
      await confirmed('Block').send(phone);
    },
    request: COMMIT,
    result: async ({valueAt, buyer, supplier}) =>
      !!(await valueAt(`users/${buyer.id}/blocks/${supplier.id}`, 'otherId')),
    done: true,
  },
  reporting: {
    ...inThread,
    open: via(
      'Explore',
      /^Messages/,
      /^Test Wholesale/,
      'More actions',
      'Report',
    ),
    ...typing('Details (optional)', 'Asked for a deposit', phone =>
      phone.radio('Scam or fraud').click(),
    ),
    button: 'Send report',
    request: /reportAccount/,
    result: ({valuesOf}) => valuesOf('reports', 'note', 'reportedId'),
    done: ['Asked for a deposit'],
  },
};
