import type {messages as english} from '../en/messages';

export const messages: typeof english = {
  title: 'Mensajes',
  open_one: 'Mensajes, {{count}} sin leer',
  open_other: 'Mensajes, {{count}} sin leer',
  unread_one: '{{count}} nuevo',
  unread_other: '{{count}} nuevos',
  ownPreview: 'Tú: {{text}}',
  empty: 'Aún no hay mensajes',
  emptyBody: {
    buyer:
      'Pregunta a un proveedor por stock, precios o entrega desde el mapa, un producto o un pedido.',
    supplier:
      'Aquí llegan las preguntas de los compradores. Puedes escribirle a uno desde su pedido.',
  },
  emptyAction: {
    buyer: 'Buscar un proveedor',
    supplier: 'Ver pedidos',
  },
  start: 'Empieza la conversación',
  startBody: 'Pregunta por stock, precios o entrega.',
  write: 'Escribe un mensaje',
  send: 'Enviar',
  keptOffline:
    'Estás sin conexión. Tu texto se guarda hasta que puedas enviarlo.',
  sending: 'Enviando…',
  waiting: 'Se enviará cuando vuelva la conexión',
  notSent: 'No enviado',
  today: 'Hoy',
  yesterday: 'Ayer',
  block: {
    action: 'Bloquear',
    title: '¿Bloquear a {{name}}?',
    body: 'No podrán enviarse mensajes ni pedidos nuevos. Puedes deshacerlo aquí mismo.',
    notice:
      'Bloqueaste a {{name}}. No pueden enviarse mensajes ni pedidos nuevos.',
    undo: 'Desbloquear',
  },
  report: {
    action: 'Reportar',
    title: 'Reportar a {{name}}',
    cause: '¿Qué pasó?',
    causes: {
      spam: 'Spam',
      abuse: 'Insultos o amenazas',
      fraud: 'Estafa o fraude',
      other: 'Otra cosa',
    },
    note: 'Detalles (opcional)',
    noteHint:
      'Los últimos mensajes se adjuntan a tu reporte. No le diremos quién lo envió.',
    alsoBlock: 'Bloquear también',
    send: 'Enviar reporte',
    sent: 'Reporte enviado. Gracias.',
  },
  refusals: {
    notDelivered: 'Hay un bloqueo entre ustedes o su cuenta ya no existe.',
  },
  deleteUnsent: '¿Eliminar este mensaje sin enviar?',
};
