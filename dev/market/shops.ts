import {products, suppliers} from '../../functions/core/collections';
import type {Server} from '../../functions/core/server';
import {priceHistories} from '../../functions/priceHistory/recordPrice';
import {openBusiness} from '../../functions/suppliers/openBusiness';
import type {MarketRates} from '../../models/money/conversion';
import {roundMoney} from '../../models/money/decimal';
import type {Product} from '../../models/products/product';
import type {Supplier} from '../../models/suppliers/supplier';
import {DAY} from '../../models/time';
import {grantLocalPlan} from '../billing/grantLocalPlan';
import {addAccount, sampleId} from './accounts';
import {DISTRICTS, type SampleBusiness} from './businesses';
import {GOODS, type Good} from './goods';
import type {Random} from './seededRandom';

const HOURS = [
  'Lun–sáb 6:00–16:00',
  'Lun–vie 8:00–18:00',
  'Todos los días 5:00–14:00',
];
const TERMS = [
  'Reparto a restaurantes por la mañana, o recojo en tienda.',
  'Venta por mayor y menor. Emitimos boleta o factura.',
  'Pide antes de las 4 p. m. y lo recibes al día siguiente.',
];

export interface Shop {
  supplier: Supplier;
  catalog: Product[];
}

export interface Sampling {
  server: Server;
  random: Random;
  rates: MarketRates;
  storePicture(key: string, good: Good): Promise<void>;
}

async function addSupplier(
  {server, random}: Sampling,
  business: SampleBusiness,
) {
  const {
    name,
    district,
    sells,
    plan = 'free',
    currency = 'PEN',
    customRate,
  } = business;
  const {lat, lng, street} = DISTRICTS[district];
  const owner = await addAccount(server, random, name, business.email);
  await openBusiness(server, owner, {
    name,
    category: sells[0],
    country: 'PE',
    phone: `+519000000${random.whole(10, 99)}`,
    address: `${street} ${random.whole(100, 1900)}, ${district}`,
    position: {
      lat: lat + random.between(-0.005, 0.005),
      lng: lng + random.between(-0.005, 0.005),
    },
    hours: random.pick(HOURS),
    priceCurrency: currency,
    localCurrency: 'PEN',
  });
  const reference = suppliers(server).doc(owner.id);
  if (customRate) {
    await reference.update({
      customRate,
      useCustomRate: true,
      customRateSetAt: new Date(server.now()),
    });
  }
  if (plan !== 'free') {
    await grantLocalPlan(server, owner, plan);
  }
  return (await reference.get()).data() as Supplier;
}

async function addProduct(
  {server, random, rates, storePicture}: Sampling,
  supplier: Supplier,
  good: Good,
  stock: number,
) {
  const id = sampleId(random);
  const currency = supplier.priceCurrency;
  const perSol = Number(rates[currency]?.perUsd) / Number(rates.PEN?.perUsd);
  const drawPrice = () =>
    roundMoney(
      (good.soles * perSol * random.between(0.88, 1.14)).toFixed(
        currency === 'PEN' ? 1 : 2,
      ),
    );
  const photoKey = `${supplier.id}/${id}.png`;
  const product: Product = {
    id,
    supplierId: supplier.id,
    name: good.name,
    description: random.pick(TERMS),
    category: good.category,
    code: String(GOODS.indexOf(good) + 1).padStart(4, '0'),
    pack: good.pack,
    price: drawPrice(),
    currency,
    stock,
    photoKeys: [photoKey],
    status: 'published',
    promotion: null,
    createdAt: server.now() - random.whole(100, 400) * DAY,
    updatedAt: server.now(),
  };
  const points = [95, 70, 50, 30, 12].map((daysAgo, index, all) => ({
    since: server.now() - (daysAgo - random.whole(0, 5)) * DAY,
    price: index === all.length - 1 ? product.price : drawPrice(),
  }));
  await Promise.all([
    storePicture(photoKey, good),
    products(server).doc(id).set(product),
    priceHistories(server)
      .doc(id)
      .set({id, supplierId: supplier.id, currency, pack: good.pack, points}),
  ]);
  return product;
}

export async function addShop(
  sampling: Sampling,
  business: SampleBusiness,
): Promise<Shop> {
  const {random} = sampling;
  const supplier = await addSupplier(sampling, business);
  const goods = random
    .shuffled(GOODS.filter(good => business.sells.includes(good.category)))
    .slice(0, business.products);
  // The shops that can be signed in to have something to restock.
  const scarce = business.email ? [0, 2, 4] : [];
  const catalog = await Promise.all(
    goods.map((good, index) =>
      addProduct(
        sampling,
        supplier,
        good,
        scarce[index] ?? random.whole(25, 400),
      ),
    ),
  );
  return {supplier, catalog};
}
