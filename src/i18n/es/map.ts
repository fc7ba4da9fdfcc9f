import type {map as english} from '../en/map';

export const map: typeof english = {
  address: {
    label: 'Dirección',
    placeholder: 'Calle y número, distrito, ciudad',
    hint: 'Incluye el distrito o la ciudad para que te encuentren en el mapa.',
    which:
      'Hay varios lugares con ese nombre. Elige el tuyo o agrega la ciudad.',
    centreOnly:
      'El mapa te mostrará en el centro de {{place}}. Marca tu ubicación exacta para que lleguen a tu puerta.',
    pinned: 'Tu ubicación está marcada. Las rutas llevan hasta ahí.',
    pinIsFar:
      'La ubicación que marcaste está a {{distance}} de {{place}}. Las rutas llevan a la que marcaste.',
    moveTo: 'Moverla a {{place}}',
    unsure:
      'No podemos ubicar esta dirección con certeza. Márcala en el mapa o toca el resultado si queda cerca de ti.',
  },
  pin: {
    set: 'Marcar en el mapa',
    move: 'Cambiar la ubicación',
    title: '¿Dónde está tu negocio?',
    hint: 'Mueve el mapa hasta que el marcador quede en tu puerta.',
    confirm: 'Marcar aquí',
  },
  locate: 'Usar mi ubicación',
  cannotLocate: {
    refused: 'Caserito no tiene permiso para usar tu ubicación.',
    unavailable:
      'Tu teléfono no encontró su ubicación. Revisa que esté activada.',
    rough:
      'Tu teléfono solo sabe más o menos dónde está. Permite la ubicación precisa, sal a la calle e inténtalo de nuevo.',
  },
  search: 'Busca una dirección o distrito',
  noPlace:
    'Conocemos ciudades y distritos, pero no calles. Agrega la ciudad después de una coma o prueba con un lugar cercano.',
  you: 'Tu ubicación',
  around: {
    you: 'Cerca de tu ubicación',
    place: 'Cerca de {{place}}',
    reading: 'Cerca de {{place}}, mientras te ubicamos',
    refused: 'Cerca de {{place}}: sin permiso de ubicación',
    unavailable: 'Cerca de {{place}}: no pudimos ubicarte',
  },
  loading: 'Buscando proveedores…',
  notLoaded: 'No se cargaron los proveedores',
  within_zero: 'Sin proveedores en {{km}} km',
  within_one: '1 proveedor en {{km}} km',
  within_other: '{{shown}} proveedores en {{km}} km',
  atSpot: '{{shown}} proveedores en este punto',
  cluster: '{{count}} proveedores',
  showList: 'Lista',
  showMap: 'Mapa',
  widen: 'Probar {{km}} km',
  empty: 'Aún no hay proveedores aquí',
  emptyBody: 'Amplía la distancia o busca otro lugar.',
  detailsLater: 'Verás su teléfono y su horario cuando vuelva la conexión.',
  beside: 'cerca de {{place}}',
  saved_zero: 'No hay proveedores guardados aquí',
  saved_one: '1 proveedor guardado. Puede haber más',
  saved_other: '{{shown}} proveedores guardados. Puede haber más',
};
