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
};
