import type {compare as english} from '../en/compare';

export const compare: typeof english = {
  title: 'Comparar',
  add: 'Comparar este',
  added: 'Quitar de comparar',
  open: 'Comparar ({{count}})',
  needsAnother: 'Elige otro para comparar',
  clear: 'Vaciar la comparación',
  full: 'Puedes comparar hasta {{max}} productos. Primero quita uno.',
  remove: 'Quitar {{name}}',
  removeShort: 'Quitar',
  view: 'Ver',
  viewNamed: 'Ver {{name}}',
  empty: 'Elige de 2 a 4 productos',
  emptyBody: 'Abre un producto y toca «Comparar este».',
  explore: 'Explorar productos',
  cheapest: 'Más barato por {{unit}}',
  pack: 'presentación',
  saving:
    'El más barato ahorra {{amount}} por {{unit}} ({{percent}}%) frente al siguiente.',
  tie: 'Cuestan lo mismo por {{unit}}.',
  unlike:
    'Se venden en medidas distintas, así que se comparan por presentación.',
  noRate: 'Sin tasa de {{from}} a {{to}}: queda fuera de la comparación.',
  gone: '«{{name}}» ya no está a la venta.',
  rows: {
    supplier: 'Proveedor',
    packPrice: 'Precio',
    unitPrice: 'Precio unitario',
  },
  noUnit: 'Sin contenido indicado',
  notSaved: 'No hay un precio de «{{name}}» guardado en este teléfono.',
};
