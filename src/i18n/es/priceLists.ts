import type {priceLists as english} from '../en/priceLists';

export const priceLists: typeof english = {
  catalog: {
    add: 'Agregar',
    search: 'Buscar por nombre o código',
    filters: {
      all: 'Todos',
      draft: 'Borradores',
      low: 'Poco stock',
      out: 'Agotados',
    },
    usage: '{{used}} de {{limit}} productos',
    upgrade: 'Mejorar',
    published: 'Publicado: {{name}}',
    restock: 'Reponer {{name}}',
    empty: 'Tu catálogo está vacío',
    emptyBody:
      'Agrega productos uno por uno o trae la lista de precios que ya llevas en Excel.',
    noMatch: 'No hay productos aquí',
    showAll: 'Ver todos los productos',
  },
  import: {
    title: 'Importar lista de precios',
  },
};
