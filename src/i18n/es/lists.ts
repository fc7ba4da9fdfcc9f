import type {lists as english} from '../en/lists';

export const lists: typeof english = {
  refusals: {
    tooManyLists:
      'Puedes tener hasta {{max}} listas. Elimina una para hacer espacio.',
    tooManyItems:
      'Una lista admite hasta {{max}} artículos. Crea otra para el resto.',
    tooManyItemsInAll:
      'Tus listas admiten hasta {{max}} artículos en total. Elimina una lista antigua para hacer espacio.',
    listGone: 'Esta lista fue eliminada.',
    itemGone: 'Este artículo se eliminó en otro teléfono.',
    noName: 'Indica qué comprar, como en “2 kg arroz”.',
    unreadable:
      'No se pudieron leer las listas guardadas en este teléfono. No se borró nada.',
  },
};
