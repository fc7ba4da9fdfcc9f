import type {suppliers as english} from '../en/suppliers';

export const suppliers: typeof english = {
  setup: {
    title: 'Configura tu negocio',
    editTitle: 'Datos del negocio',
    intro:
      'Los compradores verán estos datos. Guárdalos y podrás agregar tu primer producto.',
    open: 'Abrir mi negocio',
    opened: 'Tu negocio ya está abierto',
  },
  name: 'Nombre del negocio',
  category: 'Categoría',
  phone: 'Teléfono',
  phoneHint: 'Un número de {{country}}, o uno que empiece con +.',
  hours: 'Horario',
  hoursPlaceholder: 'Lun–sáb 7:00–18:00',
  priceCurrency: 'Moneda de tus precios',
  priceCurrencyHint:
    'En la que sueles fijar precios. Cada producto conserva la suya.',
  localCurrency: 'Moneda local',
  localCurrencyHint: 'En la que cobras. Tus ventas se muestran en ella.',
  clearsRate: 'Al cambiar una moneda se borra tu tasa propia.',
  visible: 'Visible para compradores',
  visibleHint:
    'Si lo apagas, se ocultan tu ubicación y tus productos, y no llegan pedidos nuevos.',
  plans: 'Planes',
  promotions: 'Promociones',
  promotionsHint: 'Descuentos en los días que elijas',
  import: 'Importar lista de precios',
  importHint: 'Desde Excel o CSV',
  export: 'Exportar',
  exportHint: 'Catálogo y pedidos, para Excel',
  rate: {
    title: 'Moneda y tasa',
    market: 'Tasa de mercado',
    noMarket:
      'No hay tasa de mercado de {{from}} a {{to}}. Fija la tuya para que los compradores vean precios en {{to}}.',
    usingMarket: 'De {{from}} a {{to}} con la tasa de mercado',
    own: 'Tu tasa',
    ownHint: 'Cuántos {{to}} cobras por 1 {{from}}.',
    use: 'Usar mi tasa',
    useHint:
      'Para precios en {{from}} mostrados en {{to}}. Los demás pares usan la tasa de mercado.',
    setOn: 'Fijada por última vez el {{date}}.',
    same: 'Fijas precios en tu moneda local, así que no necesitas una tasa.',
    example: 'Los compradores ven {{price}} como',
    above: 'Tu tasa está {{percent}}% por encima de la del mercado.',
    below: 'Tu tasa está {{percent}}% por debajo de la del mercado.',
    checkTitle: '¿Es correcta esta tasa?',
    checkBody: 'Escribiste {{own}} y la tasa de mercado es {{market}}.',
    checkConfirm: 'Sí, usarla',
    checkCancel: 'Corregirla',
  },
  call: 'Llamar',
  message: 'Mensaje',
  directions: 'Cómo llegar',
  viewCatalog: 'Ver catálogo',
  away: 'A {{distance}}',
  searchCatalog: 'Buscar en este catálogo',
  storefront: 'Proveedor',
  emptyCatalog: 'Aún no tiene productos a la venta',
  emptyCatalogBody: 'Envía un mensaje para preguntar qué tiene.',
  noMatch: 'Nada coincide aquí',
  noMatchBody: 'Prueba con otra palabra o pregunta por mensaje.',
  gone: 'Este proveedor ya no está disponible',
  findOthers: 'Buscar otros proveedores',
  favourite: {
    add: 'Agregar a favoritos',
    remove: 'Quitar de favoritos',
    empty: 'Aún no tienes favoritos',
    emptyBody:
      'Toca el corazón en la página de un proveedor. Mejor canasta siempre compara tus favoritos.',
    find: 'Abrir el mapa',
  },
  refusals: {
    badPhone:
      'Ese no es un teléfono de tu país. Revisa las cifras y el código de área.',
    pinNeeded:
      'No pudimos ubicar tu negocio. Agrega el distrito o la ciudad a la dirección, o marca el punto.',
    rateNeeded: 'Escribe tu tasa o desactívala.',
  },
};
