import type {plans as english} from '../en/plans';

export const plans: typeof english = {
  refusals: {
    needsPaidPlan: 'Esto viene con los planes Oro y Diamante.',
    purchasesUnavailable:
      'Las compras no están disponibles en esta versión de la app.',
    purchaseFailed:
      'La tienda no pudo completar la compra. Revisa allí tu método de pago e inténtalo de nuevo.',
    purchasePending:
      'La tienda está esperando tu pago. Tu plan empieza cuando lo reciba.',
    storeUnreachable:
      'La tienda no responde. Inténtalo de nuevo en unos minutos.',
    unknownPurchase: 'La tienda no tiene registro de esta compra.',
    otherAccount:
      'Esta compra es de otra cuenta de Caserito. Inicia sesión con esa cuenta para usarla.',
    testPurchase:
      'Esta es una compra de prueba, así que no activa ningún plan.',
    alreadyPromoted: '{{name}} ya tiene una promoción. Termínala primero.',
    endsBeforeStart: 'El último día no puede ser anterior al primero.',
    endsInThePast: 'Ese último día ya pasó en el lugar de tu negocio.',
    endsTooLate: 'Elige un último día dentro de los próximos {{days}} días.',
    discountedToNothing: 'Ese descuento dejaría el precio en cero.',
  },
  title: 'Planes',
  see: 'Ver los planes',
  yours: 'Tu plan',
  current: 'Plan actual',
  unlimitedUsage_one: '{{used}} producto, sin límite',
  unlimitedUsage_other: '{{used}} productos, sin límite',
  renews: 'Se renueva el {{date}}',
  ends: 'Termina el {{date}} y no se renovará',
  inGrace:
    'La tienda no ha confirmado tu renovación. Tu plan sigue hasta el {{date}}.',
  price: {
    none: 'Sin costo',
    month: '{{price}} al mes',
    year: '{{price}} al año',
  },
  benefits: {
    products: 'Hasta {{limit}} productos',
    unlimited: 'Productos ilimitados',
    selling: 'Pedidos, mensajes y tu propia tasa de cambio',
    basicDashboard: 'Ventas y productos más vendidos de hasta 30 días',
    promotions: 'Promociones, visibles en Ofertas',
    views: 'Visitas a productos y tasa de conversión',
    history: '12 meses de cifras, frente al período anterior',
    placement: 'Primero en el mapa y en las búsquedas',
    allOfGold: 'Todo lo del plan Oro',
  },
  subscribe: 'Suscribirme a {{plan}}',
  restore: 'Restaurar compras',
  smallPrint:
    'El plan se cobra a tu cuenta de la tienda y se renueva al precio indicado hasta que lo canceles allí, al menos 24 horas antes de que termine el período. Al terminar vuelves al plan Gratis: las promociones se detienen y los productos publicados que pasen de {{limit}} quedan como borradores, empezando por los más antiguos. No se elimina nada. Si la tienda no puede confirmar una renovación, tu plan sigue por {{hours}} horas.',
  links: {
    cancel: 'Administrar o cancelar en la tienda',
    terms: 'Términos de uso',
    privacy: 'Política de privacidad',
  },
  offline: 'Necesitas conexión para cambiar de plan.',
  unchecked:
    'Tu compra está guardada, pero falta confirmarla. No compres de nuevo: se completa sola al reconectarte o al volver a abrir la app.',
  otherStore:
    'Tu plan se renueva en otra tienda de apps. Para no pagar doble, cámbialo allí o cancélalo allí primero.',
  stepDown: {
    title: '¿Cambiar a {{plan}}?',
    body_one:
      'Cuando empiece, tu producto publicado más antiguo quedará como borrador.',
    body_other:
      'Cuando empiece, tus {{products}} productos publicados más antiguos quedarán como borradores.',
    confirm: 'Cambiar de plan',
  },
  outcome: {
    started: 'Ya tienes el plan {{plan}}',
    deferred: 'El plan {{plan}} empieza el {{date}}',
    cancelled: 'Compra cancelada. No se cobró nada.',
    expired: 'Esa suscripción ya venció.',
    restored: 'Tu plan {{plan}} está restaurado',
    nothingToRestore: 'Esta cuenta de la tienda no tiene un plan activo.',
  },
  change: {
    now: 'Tu plan {{from}} terminó y ahora tienes el plan {{to}}.',
    earlier: 'Estuviste un tiempo en el plan {{to}}.',
    unpublished_one:
      'Tu producto más antiguo dejó de publicarse y quedó como borrador.',
    unpublished_other:
      'Tus {{total}} productos más antiguos dejaron de publicarse y quedaron como borradores.',
    promotionsEnded_one: 'Terminó {{total}} promoción.',
    promotionsEnded_other: 'Terminaron {{total}} promociones.',
    dismiss: 'Entendido',
  },
};
