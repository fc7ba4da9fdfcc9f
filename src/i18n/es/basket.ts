import type {basket as english} from '../en/basket';

export const basket: typeof english = {
  title: 'Mejor canasta',
  compared_one:
    'Se comparó {{count}} proveedor, con presentaciones enteras y precios de hoy.',
  compared_other:
    'Se compararon {{count}} proveedores, con presentaciones enteras y precios de hoy.',
  stops_one: '{{count}} parada',
  stops_other: '{{count}} paradas',
  found: '{{found}} de {{count}} encontrados',
  saves_one: 'Ahorras {{amount}} en {{count}} artículo con precio',
  saves_other: 'Ahorras {{amount}} en {{count}} artículos con precio',
  costsMore_one: '{{amount}} más en {{count}} artículo con precio',
  costsMore_other: '{{amount}} más en {{count}} artículos con precio',
  use: 'Usar esta canasta',
  applied: 'Tu lista ya tiene esta canasta',
  missing: 'Fuera de esta canasta',
  why: {
    leftOut: 'Lo dejaste fuera',
    elsewhere: 'Se vende en otro lugar. Pídelo en una segunda canasta.',
    short: 'Sin stock suficiente o sin tasa para su precio',
    unsure: 'Sin coincidencia segura. Toca para elegir.',
    none: 'No se encontró cerca',
    otherMeasure:
      'No se vende en esa medida. Cambia o quita su cantidad en tu lista.',
  },
  pinned: 'Fijado',
  pinHint: 'Elige uno para fijarlo. Tu lista recordará la elección.',
  matches: 'Coincidencias',
  mentions: 'Puede ser otra cosa',
  noOffers:
    'Ninguno de los proveedores comparados tiene suficiente. Prueba con otra palabra en tu lista.',
  leaveOut: 'Dejar fuera',
  automatic: 'Elegir por mí',
  nothing: 'No queda nada por comprar',
  nothingBody:
    'Mejor canasta busca los artículos que aún no compraste ni pediste.',
  backToList: 'Volver a la lista',
};
