import type {products as english} from '../en/products';

export const products: typeof english = {
  add: 'Agregar producto',
  newTitle: 'Nuevo producto',
  editTitle: 'Editar producto',
  name: 'Nombre',
  description: 'Descripción',
  category: 'Categoría',
  code: 'Código del producto',
  codeHint: 'Opcional. Sirve para cruzar tus listas de precios.',
  packSize: 'Contenido',
  unit: 'Unidad',
  packHint:
    'Lo que trae cada presentación, para comparar por kg, litro o unidad.',
  price: 'Precio',
  currency: 'Moneda',
  stock: 'Stock',
  stockHint: 'En presentaciones. Baja al aceptar un pedido.',
  buyersSee: 'Los compradores ven',
  saveDraft: 'Guardar borrador',
  saveAsDraft: 'Pasar a borrador',
  publish: 'Publicar',
  published: 'Publicado',
  draft: 'Borrador',
  draftSaved: 'Borrador guardado',
  delete: 'Eliminar producto',
  deleteTitle: '¿Eliminar «{{name}}»?',
  deleteBody:
    'También se borran sus fotos y su historial de precios. No podrás aceptar los pedidos pendientes que lo incluyan.',
  deleted: 'Producto eliminado',
  gone: 'Este producto fue eliminado',
  upgrade: {
    title: 'Mejora tu plan para agregar más',
    confirm: 'Ver planes',
  },
  photos: {
    title: 'Fotos ({{count}} de {{max}})',
    camera: 'Cámara',
    gallery: 'Galería',
    remove: 'Quitar la foto {{number}}',
    makeCover: 'Usar la foto {{number}} como portada',
    cover: 'Portada',
    uploading: 'Subiendo',
    retry: 'Reintentar la subida',
    unavailable: 'Las fotos no están disponibles en esta versión de la app.',
    refused: {
      camera:
        'Caserito no tiene permiso para usar la cámara. Actívalo en los ajustes.',
      gallery:
        'Caserito no tiene permiso para abrir tus fotos. Actívalo en los ajustes.',
    },
    noCamera: 'Este dispositivo no tiene cámara. Elige de la galería.',
    unreadable:
      'Ese archivo no es una imagen que podamos leer. Elige un JPEG o PNG.',
    cropTitle: 'Recorta la foto',
    cropConfirm: 'Usar foto',
  },
  restock: {
    title: 'Reponer stock',
    added: 'Cantidad a agregar',
    result: 'El stock pasa de {{from}} a {{to}}.',
    confirm: 'Agregar al stock',
    done: 'Stock repuesto: {{name}}',
  },
  refusals: {
    catalogFull:
      'Tu plan admite {{limit}} productos, contando borradores. Mejora tu plan o elimina alguno.',
    publishedFull:
      'Tu plan publica hasta {{limit}} productos y tiene espacio para {{room}} más. Mejora tu plan u oculta otros.',
    stockMoved:
      'El stock pasó de {{seen}} a {{stock}} mientras editabas. Revisa la cantidad y vuelve a guardar.',
    photoTooLarge:
      'Esa foto pesa más de {{megabytes}} MB. Elige una más liviana.',
    uploadFailed:
      'No se pudo subir una foto. Todo lo que escribiste sigue aquí.',
    uploadsUnfinished: 'Falta subir una foto. Espera, reintenta o quítala.',
  },
};
