import type {requests as english} from '../en/requests';

export const requests: typeof english = {
  title: {
    buyer: 'Mis pedidos',
    supplier: 'Pedidos recibidos',
  },
  detail: 'Pedido {{number}}',
  total: 'Total',
  status: {
    pending: 'Pendiente',
    accepted: 'Aceptado',
    fulfilled: 'Entregado',
    rejected: 'Rechazado',
    cancelled: 'Cancelado',
  },
  move: {
    accept: 'Aceptar',
    reject: 'Rechazar',
    fulfil: 'Marcar entregado',
    cancel: 'Cancelar pedido',
  },
  moved: {
    accept: 'Pedido aceptado y stock descontado',
    reject: 'Pedido rechazado',
    fulfil: 'Pedido entregado',
    cancel: 'Pedido cancelado',
  },
  cancelTitle: '¿Cancelar este pedido?',
  cancelBody: 'El proveedor ya no podrá aceptarlo.',
  cancelKeep: 'Mantenerlo',
  rejectTitle: 'Rechazar pedido',
  reason: 'Motivo',
  reasonHint: 'El comprador lo leerá.',
  reasons: {
    stock: 'No hay stock suficiente',
    far: 'Fuera de la zona de reparto',
    closed: 'Cerrado ese día',
  },
  note: 'Nota',
  notePlaceholder: 'Opcional: hora de entrega, dirección…',
  quantity: 'Cantidad',
  packsOf: 'Presentaciones de {{pack}}',
  overStock:
    'El proveedor tiene {{stock}} en stock. Puedes pedir más, pero deberá reponer antes de aceptar.',
  send: 'Enviar pedido',
  sent: 'Pedido enviado a {{name}}',
  view: 'Ver',
  sentOn: 'Enviado el {{date}}',
  changedOn: '{{status}} el {{date}}',
  frozen: 'Los precios y la tasa quedaron fijos al enviar el pedido.',
  moreLines_one: 'y {{count}} producto más',
  moreLines_other: 'y {{count}} productos más',
  deletedParty: 'Cuenta eliminada',
  changed: {
    title: 'El precio cambió',
    confirm: 'Enviar con el nuevo precio',
    cancel: 'No enviar',
  },
  empty: {
    buyer: 'Aún no tienes pedidos',
    supplier: 'Aún no recibes pedidos',
  },
  emptyBody: {
    buyer:
      'Abre un producto y toca «Hacer pedido», o envía una lista completa.',
    supplier:
      'Publica productos con foto y stock, y los compradores cercanos los encontrarán.',
  },
  emptyAction: {
    buyer: 'Explorar productos',
    supplier: 'Ir a mi catálogo',
  },
  emptyStatus: 'No hay pedidos con este estado',
  showAll: 'Ver todos los pedidos',
  again: {
    title: 'Volver a pedir',
    intro: 'Los mismos productos de {{name}}, a los precios de hoy.',
    same: 'Mismo precio',
    up: 'Subió {{amount}}',
    down: 'Bajó {{amount}}',
    other: 'Cambió la presentación o la moneda',
    before: 'La vez anterior: {{price}}',
    gone: 'Ya no está a la venta: no se incluye',
    out: 'Agotado: no se incluye',
    quantity: 'Cantidad de {{name}}',
  },
  refusals: {
    already: {
      pending: 'Este pedido aún no fue aceptado.',
      accepted: 'Este pedido ya fue aceptado.',
      fulfilled: 'Este pedido ya fue entregado.',
      rejected: 'Este pedido ya fue rechazado.',
      cancelled: 'Este pedido fue cancelado.',
    },
    stockTooLow:
      'No hay stock suficiente de «{{name}}»: piden {{wanted}} y tienes {{stock}}. Repón o rechaza el pedido.',
    productDeleted:
      '«{{name}}» ya no está en tu catálogo, así que solo puedes rechazar este pedido.',
    itemsAlreadySent:
      'Algunos de estos artículos ya se enviaron. Revisa lo que queda.',
    notOnSale: 'Un producto de este pedido ya no está a la venta.',
    outOfStock: '«{{name}}» está agotado.',
    mixedCurrencies:
      'El proveedor cambió la moneda de un producto. Vuelve atrás y revisa el pedido otra vez.',
    ownBusiness: 'No puedes hacer pedidos a tu propio negocio.',
    supplierGone: 'Este proveedor no está recibiendo pedidos.',
    blocked: 'Los pedidos entre tú y este proveedor están bloqueados.',
    packChanged:
      '«{{name}}» ahora viene en otra presentación que la pedida. Rechaza el pedido y pide que lo envíen de nuevo.',
  },
  earlier: {
    title: 'Tu pedido anterior sí llegó',
    body: 'El proveedor ya tiene este pedido. Puedes cancelarlo en Mis pedidos.',
    sendToo: 'Enviar también el nuevo',
    keep: 'Dejar solo ese',
  },
  inSuppliersCurrency: 'En la moneda local del proveedor',
};
