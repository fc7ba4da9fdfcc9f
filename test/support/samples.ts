// Documents as the server writes them, for tests to change and store.
import {v4 as uuid} from 'uuid';

export const LIMA = {lat: -12.0432, lng: -77.0282};

export const newId = () => uuid().replaceAll('-', '').slice(0, 28);

export const aUser = ({id = newId(), ...fields} = {}) => ({
  id,
  email: `${id}@example.com`,
  displayName: 'Test Kitchen',
  country: 'PE',
  city: {name: 'Lima', region: 'Lima Province', ...LIMA},
  localCurrency: 'PEN',
  language: 'en',
  roles: ['buyer'],
  createdAt: Date.now(),
  ...fields,
});

export const aSupplier = ({id = newId(), ...fields} = {}) => ({
  id,
  ownerId: id,
  name: 'Test Wholesale',
  category: 'pantry',
  phone: '+51987654321',
  address: 'Jirón Ayacucho 100',
  hours: 'Mon–Sat 7:00–18:00',
  country: 'PE',
  timeZone: 'America/Lima',
  ...LIMA,
  priceCurrency: 'USD',
  localCurrency: 'PEN',
  customRate: null,
  customRateSetAt: null,
  useCustomRate: false,
  plan: 'free',
  planExpiresAt: null,
  published: true,
  createdAt: Date.now(),
  ...fields,
});

/** The fields of a supplier that uses its own rate. */
export const ownRate = customRate => ({
  customRate,
  customRateSetAt: Date.now(),
  useCustomRate: true,
});

/** The fields of a supplier with a month left of a paid plan. */
export const onPlan = plan => ({
  plan,
  planExpiresAt: Date.now() + 30 * 86_400_000,
});

export const aProduct = (supplier, fields = {}) => ({
  id: newId(),
  supplierId: supplier.id,
  name: 'Arroz extra',
  description: '',
  category: 'pantry',
  code: '',
  pack: {size: '1', unit: 'kg'},
  price: '10.00',
  currency: 'USD',
  stock: 20,
  photoKeys: [],
  status: 'published',
  promotion: null,
  createdAt: Date.now(),
  updatedAt: Date.now(),
  ...fields,
});

export const aRequest = (buyer, supplier, fields = {}) => ({
  id: newId(),
  buyerId: buyer.id,
  buyerName: buyer.displayName,
  supplierId: supplier.id,
  supplierName: supplier.name,
  status: 'pending',
  note: '',
  reason: null,
  lines: [
    {
      productId: newId(),
      name: 'Arroz extra',
      pack: {size: '1', unit: 'kg'},
      quantity: 2,
      discountPct: 0,
      unitPrice: '5.00',
      unitPriceLocal: '5.00',
      unitPriceSupplier: '5.00',
    },
  ],
  currency: 'PEN',
  totalOriginal: '10.00',
  localCurrency: 'PEN',
  totalLocal: '10.00',
  conversion: {source: 'none', times: '1', over: '1'},
  supplierCurrency: 'PEN',
  totalSupplier: '10.00',
  createdAt: Date.now(),
  updatedAt: Date.now(),
  ...fields,
});

export const ratesOf = (
  perUsd = {USD: '1', PEN: '3.75', EUR: '0.92'},
  date = '2027-01-08',
) =>
  Object.fromEntries(
    Object.entries(perUsd).map(([code, rate]) => [code, {perUsd: rate, date}]),
  );
