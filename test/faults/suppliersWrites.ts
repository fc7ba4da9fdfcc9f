import {DAY, utcDayOf} from '../../models/time';
import {expect} from '../e2e/fixtures';
import {chooseFile} from '../e2e/steps';
import {act} from '../support/servers';
import {COMMIT, confirmed, typing, via} from './steps';

const ofProducts =
  field =>
  ({valuesOf}) =>
    valuesOf('products', field);
const ofBusiness =
  field =>
  ({valueAt, supplier}) =>
    valueAt(`suppliers/${supplier.id}`, field);

const withAllSelected = {
  open: via('Catalog', 'Select products'),
  enter: phone => phone.tap('Select all'),
  kept: phone => expect(phone.text('2 selected')).toBeVisible(),
};

const answering = status => ({
  arrange: world => world.addRequest(status),
  async open(phone) {
    await phone.tab('Requests');
    await phone.radio('All').click();
    await phone.tap(/Test Kitchen/);
  },
  onlyOnce: true,
  request: COMMIT,
  result: async ({valuesOf, valueAt, product}) => [
    ...(await valuesOf('requests', 'status')),
    await valueAt(`products/${product.id}`, 'stock'),
  ],
});

export const SUPPLIERS_WRITES = {
  'editing the business': {
    open: via('Business', 'Business details'),
    ...typing('Opening hours', 'Always'),
    button: 'Save',
    request: COMMIT,
    result: ofBusiness('hours'),
    done: 'Always',
  },
  'hiding the business': {
    open: via('Business'),
    send: phone => phone.toggle('Visible to buyers').click(),
    request: COMMIT,
    result: ofBusiness('published'),
    done: false,
  },
  'setting a rate': {
    open: via('Business', /^Currency settings/),
    ...typing('Your rate', '3.8'),
    button: 'Save',
    request: COMMIT,
    result: ofBusiness('customRate'),
    done: '3.8',
  },
  'adding a product': {
    open: via('Catalog', 'Add', 'Add product'),
    ...typing('Name', 'Quinua', async phone => {
      await phone.fill('Price', '10');
      await phone.fill('Stock', '12');
    }),
    button: 'Publish',
    request: /createProduct/,
    result: ofProducts('name'),
    done: ['Arroz extra', 'Quinua', 'Sal'],
  },
  'editing a product': {
    open: via('Catalog', /^Arroz extra/),
    ...typing('Stock', '35'),
    button: 'Save',
    request: COMMIT,
    result: ofProducts('stock'),
    done: [20, 35],
  },
  restocking: {
    open: via('Catalog', 'Restock Sal'),
    ...typing('Packs to add', '10'),
    hasDraft: false,
    button: 'Add to stock',
    request: COMMIT,
    result: ofProducts('stock'),
    done: [20, 30],
  },
  'publishing products': {
    ...withAllSelected,
    button: 'Publish',
    request: /"publishProducts/,
    result: ofProducts('status'),
    done: ['published', 'published'],
  },
  'unpublishing products': {
    ...withAllSelected,
    button: 'Unpublish',
    request: /unpublishProducts/,
    result: ofProducts('status'),
    done: ['draft', 'draft'],
  },
  'deleting products': {
    ...withAllSelected,
    ...confirmed('Delete'),
    request: /deleteProducts/,
    result: ofProducts('name'),
    done: [],
  },
  'changing prices': {
    open: via('Catalog', 'Select products', 'Select all', 'Change prices'),
    ...typing('Percentage', '10'),
    hasDraft: false,
    button: 'Change 2 prices',
    request: /changeProducts/,
    result: ofProducts('price'),
    done: ['11.00', '11.00'],
  },
  'importing a price list': {
    open: via('Business', /^Import a price list/),
    async enter(phone) {
      await chooseFile(phone, 'Name,Price,Stock\nSal,12.00,20\nTé,30.00,5');
      await phone.button(/^(Preview|Import 2 products)$/).waitFor();
      // A list whose questions were answered before goes straight to its preview.
      if (await phone.button('Preview').isVisible()) {
        await phone.tap('Preview');
      }
    },
    button: 'Import 2 products',
    request: /importProducts/,
    result: ofProducts('price'),
    done: ['10.00', '12.00', '30.00'],
  },
  'accepting a request': {
    ...answering('pending'),
    button: 'Accept',
    done: ['accepted', 15],
  },
  'rejecting a request': {
    ...answering('pending'),
    open: via('Requests', /Test Kitchen/, 'Reject'),
    ...typing('Reason', 'Closed'),
    button: 'Reject request',
    done: ['rejected', 20],
  },
  'fulfilling a request': {
    ...answering('accepted'),
    button: 'Mark fulfilled',
    done: ['fulfilled', 20],
  },
  'starting a promotion': {
    open: via('Business', /^Promotions/, 'New promotion'),
    ...typing('Discount', '20', async phone => {
      await phone.tap(/^Product:/);
      await phone.tap(/^Arroz extra/);
    }),
    button: 'Save promotion',
    request: /createPromotion/,
    result: ({valuesOf}) => valuesOf('promotions', 'discountPct'),
    done: [20],
  },
  'ending a promotion': {
    arrange: ({server, supplier, product}) =>
      act(server, supplier, 'createPromotion', {
        productId: product.id,
        discountPct: 20,
        firstDay: utcDayOf(Date.now() + DAY),
        lastDay: utcDayOf(Date.now() + 9 * DAY),
      }),
    open: via('Business', /^Promotions/),
    ...confirmed(/^End now/, 'End promotion'),
    request: /endPromotion/,
    result: ({valueAt, product}) =>
      valueAt(`products/${product.id}`, 'promotion'),
    done: null,
  },
};
