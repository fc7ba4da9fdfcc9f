import type {privacy as english} from '../en/privacy';

export const privacy: typeof english = {
  title: 'Tus datos',
  topics: {
    profile: {
      title: 'Tu perfil',
      body: 'Tu correo, nombre, país, ciudad, moneda e idioma. Un proveedor solo ve tu nombre, cuando le envías un pedido o un mensaje.',
    },
    position: {
      title: 'Tu ubicación',
      body: 'Se lee en tu teléfono para buscar lo que está cerca y nunca se guarda. Las búsquedas solo indican las zonas a tu alrededor, de unos 4 km cada una.',
    },
    activity: {
      title: 'Listas, pedidos y mensajes',
      body: 'Tus listas y favoritos son privados. Un pedido o un mensaje lo ven sus dos partes, y nuestro equipo si se denuncia. Los proveedores ven cuántas veces se vio un producto, no quién lo vio.',
    },
    business: {
      title: 'Tu negocio',
      body: 'Su nombre, teléfono, dirección, ubicación, horario, tasa y productos publicados se muestran a todos en Caserito. La tienda de apps cobra los pagos; solo guardamos el comprobante.',
    },
    none: {
      title: 'Sin anuncios ni rastreo',
      body: 'Caserito no incluye servicios de publicidad ni de analítica.',
    },
  },
  download: 'Descargar mis datos',
  downloaded: 'Tus datos se guardaron',
  policy: 'Política de privacidad',
  deletion: {
    lead: 'Esto no se puede deshacer',
    erased:
      'Tu acceso termina de inmediato. Tu perfil, listas, mensajes, negocio, productos y fotos se borran enseguida, y como máximo en 30 días.',
    requests:
      'Los pedidos abiertos se cancelan. Los terminados quedan para la otra parte, sin tu nombre ni notas.',
    billing:
      'Eliminar tu cuenta no cancela un plan de pago. La tienda de apps seguirá cobrando hasta que lo canceles allí.',
    passwordHint: 'Escríbela para confirmar que eres tú.',
    confirm: 'Eliminar mi cuenta',
    done: 'Tu cuenta fue eliminada',
  },
  refusals: {
    passwordNeeded: 'Vuelve a escribir tu contraseña para confirmar.',
    wrongPassword: 'Esa no es tu contraseña.',
  },
};
