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
    centreIsFar:
      'El mapa te mostrará en el centro de {{place}}, a {{distance}} de {{city}}. Si no es ahí, agrega tu ciudad a la dirección o marca tu ubicación exacta.',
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
  },
};
