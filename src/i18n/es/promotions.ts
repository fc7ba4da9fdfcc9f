import type {promotions as english} from '../en/promotions';

export const promotions: typeof english = {
  title: 'Promociones',
  new: 'Nueva promoción',
  empty: 'Aún no tienes promociones',
  locked: 'Las promociones vienen con Oro y Diamante',
  pitch:
    'Rebaja un producto los días que elijas. Los compradores ven el precio anterior tachado y lo encuentran en Ofertas.',
  phase: {
    running: 'En curso',
    scheduled: 'Programada',
    ended: 'Terminada',
  },
  endedBy: {
    supplier: 'La terminaste el {{date}}',
    plan: 'Terminó con tu plan el {{date}}',
    deletion: 'El producto se eliminó el {{date}}',
  },
  onDraft:
    'Este producto es un borrador: los compradores no lo verán hasta que lo publiques.',
  product: 'Producto',
  discount: 'Descuento',
  firstDay: 'Primer día',
  lastDay: 'Último día',
  daysHint:
    'Dura hasta la medianoche al final de este día, según la hora de tu negocio.',
  save: 'Guardar promoción',
  saved: 'Promoción guardada',
  chooser: {
    title: 'Elige un producto',
    taken: 'Ya tiene una promoción',
    noMatch: 'Ningún producto coincide.',
    noProducts: 'Primero agrega un producto a tu catálogo.',
    more: 'Busca para encontrar cualquier otro.',
  },
  end: {
    action: 'Terminar ahora',
    title: '¿Terminar esta promoción?',
    body: '{{name}} se venderá a su precio habitual. Los pedidos ya enviados conservan su descuento.',
    confirm: 'Terminar promoción',
    keep: 'Mantenerla',
    done: 'Promoción terminada',
  },
};
