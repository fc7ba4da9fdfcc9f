import type {dashboard as english} from '../en/dashboard';

export const dashboard: typeof english = {
  waiting_one: '{{total}} pedido en espera',
  waiting_other: '{{total}} pedidos en espera',
  waitingHint: 'Revisa y responde',
  lowStock: 'Poco stock',
  left_one: 'Queda {{count}}',
  left_other: 'Quedan {{count}}',
  restock: 'Reponer {{name}}: {{left}}',
  moreInCatalog: 'Más en el catálogo',
  steps: {
    title: 'Pasos para tu primera venta',
    done: 'Listo',
    visible: 'Muestra tu negocio',
    visibleHint: 'Ahora está oculto para los compradores',
    publish: 'Publica tus productos',
    publishHint: 'Agrega uno o importa tu lista de precios',
    accept: 'Acepta un pedido',
    acceptHint: 'Te los envían compradores cercanos',
    fulfil: 'Entrégalo',
    fulfilHint: 'Márcalo como entregado y contará como venta',
  },
  performance: 'Rendimiento',
  periods: {
    week: '7 días',
    month: '30 días',
    quarter: '90 días',
    year: '12 meses',
  },
  figures: {
    sales: 'Ventas',
    requests: 'Pedidos',
    fulfilled: 'Entregados',
    views: 'Visitas',
    conversion: 'Conversión',
  },
  salesIn: 'Ventas ({{currency}})',
  asPriced: 'Antes de convertir: {{amounts}}',
  otherCurrencies:
    'Las ventas anteriores a un cambio de moneda, o hechas sin tasa de cambio, quedan en su propia moneda.',
  change: {
    none: 'Sin cambio',
    percent: '{{by}}%',
    points: '{{by}} pts',
  },
  chart: {
    day: {
      title: 'Día a día',
      back: 'Día anterior',
      forward: 'Día siguiente',
    },
    month: {
      title: 'Mes a mes',
      back: 'Mes anterior',
      forward: 'Mes siguiente',
    },
    empty:
      'No hay nada que graficar en este período. Los pedidos y las ventas aparecerán aquí.',
    thousands: '{{figure}} mil',
    millions: '{{figure}} M',
  },
  topProducts: 'Más vendidos',
  mostViewed: 'Más vistos',
  sold_one: '{{total}} vendido',
  sold_other: '{{total}} vendidos',
  deletedProduct: 'Producto eliminado',
  locked: {
    period: 'El plan Gratis muestra hasta 30 días',
    figures: 'Visitas, conversión y tendencias',
    body: 'Oro y Diamante agregan visitas a productos, tasa de conversión, 90 días, 12 meses y el cambio frente al período anterior.',
  },
  comparedWith: 'Comparado con el período {{span}}.',
  conversionIs:
    'La conversión indica los pedidos por cada 100 visitas a productos.',
  conversionOver:
    'Se puede pedir desde una lista sin visitar el producto, así que puede pasar del 100%.',
};
