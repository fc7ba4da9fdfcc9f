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
    heading: 'Importar precios',
    lead: 'De tu hoja de cálculo a tu catálogo',
    body: 'Verás cada cambio antes de que se guarde.',
    files: 'Excel (.xlsx), CSV o TSV, hasta {{megabytes}} MB y {{rows}} filas.',
    needs:
      'Necesita una columna de nombres y otra de precios. Códigos, stock y categorías son opcionales.',
    again:
      'Impórtala de nuevo cuando cambien los precios. Nada se duplica y las fotos se conservan.',
    choose: 'Elegir archivo',
    another: 'Elegir otro archivo',
    rows_one: '{{number}} fila',
    rows_other: '{{number}} filas',
    sheet: 'Hoja',
    sheetHint: 'Este libro tiene {{sheets}} listas. Se importan de una en una.',
  },
  refusals: {
    fileTooLarge:
      'Ese archivo pasa de {{max}} MB. Quítale las imágenes o guárdalo como CSV.',
    unpacksTooLarge:
      'Ese libro ocupa más de {{max}} MB al descomprimirlo. Guarda solo la hoja de precios, o guárdala como CSV.',
    tooManyRows:
      'Esa lista tiene más de {{max}} filas. Divídela en archivos más pequeños.',
    tooManyCells:
      'Ese libro abarca más de {{max}} celdas. Copia solo la lista a un archivo nuevo.',
    tooMuchText:
      'Ese libro tiene más de {{max}} caracteres. Divídelo en archivos más pequeños.',
    emptyFile: 'Ese archivo está vacío.',
    pdf: 'Eso es un PDF. Elige la hoja de cálculo original, en .xlsx o CSV.',
    oldExcel:
      'Es un archivo .xls antiguo o tiene contraseña. En Excel, guárdalo como .xlsx sin contraseña.',
    notASpreadsheet:
      'Ese archivo no es una hoja de cálculo que podamos leer, o está dañado. Guárdalo como .xlsx o CSV.',
    unreadable:
      'No se pudo abrir ese archivo. Descárgalo a este teléfono y elígelo de nuevo.',
    brokenQuotes:
      'La fila {{row}} tiene unas comillas (") fuera de lugar. Quítalas o guarda la lista como .xlsx.',
    noHeader:
      'No se encontró una fila de encabezados. Pon sobre los productos una fila con los nombres de las columnas, como “Nombre” y “Precio”.',
    noProducts: 'Ese archivo tiene encabezados, pero ningún producto debajo.',
    needsStock: 'Indica el stock inicial de los productos nuevos.',
    superseded:
      'Una importación más reciente reemplazó a esta. Revisa en la vista previa lo que falta.',
    nothingToExport: 'Tu catálogo está vacío. Empieza con la plantilla.',
    noRequests: 'No hay pedidos en ese periodo.',
    tooManyRequests:
      'Ese periodo tiene más de {{requests}} pedidos o {{lines}} líneas. Elige uno más corto.',
    notSaved:
      'No se pudo guardar el archivo. Libera espacio o elige otra carpeta.',
  },
  bulk: {
    start: 'Seleccionar productos',
    end: 'Dejar de seleccionar',
    selected_one: '{{number}} seleccionado',
    selected_other: '{{number}} seleccionados',
    selectAll: 'Marcar todos',
    selectNone: 'Desmarcar todos',
    publish: 'Publicar',
    unpublish: 'Despublicar',
    remove: 'Eliminar',
    removeTitle_one: '¿Eliminar {{number}} producto?',
    removeTitle_other: '¿Eliminar {{number}} productos?',
    removeBody:
      'También se borran las fotos y el historial de precios, y no podrás aceptar pedidos pendientes de un producto eliminado. No se puede deshacer.',
    done: {
      publish_one: '{{number}} producto publicado',
      publish_other: '{{number}} productos publicados',
      unpublish_one: '{{number}} producto despublicado',
      unpublish_other: '{{number}} productos despublicados',
      remove_one: '{{number}} producto eliminado',
      remove_other: '{{number}} productos eliminados',
    },
  },
  reprice: {
    title: 'Cambiar precios',
    raise: 'Subir',
    lower: 'Bajar',
    percent: 'Porcentaje',
    confirm_one: 'Cambiar {{number}} precio',
    confirm_other: 'Cambiar {{number}} precios',
    keep: 'Mantener estos precios',
    done_one: '{{number}} precio cambiado',
    done_other: '{{number}} precios cambiados',
    doneBefore_one:
      'Tu último intento ya cambió {{number}} precio en este porcentaje. No cambiará dos veces.',
    doneBefore_other:
      'Tu último intento ya cambió {{number}} precios en este porcentaje. No cambiarán dos veces.',
    unmoved_one:
      '{{number}} precio no cambia: quedaría igual al redondear, o fuera de los límites de precio.',
    unmoved_other:
      '{{number}} precios no cambian: quedarían igual al redondear, o fuera de los límites de precio.',
  },
  skipped_one:
    '{{number}} producto se vendió, editó o eliminó después de la vista previa, y no se tocó.',
  skipped_other:
    '{{number}} productos se vendieron, editaron o eliminaron después de la vista previa, y no se tocaron.',
  fields: {
    name: 'Nombre',
    price: 'Precio',
    code: 'Código',
    stock: 'Stock',
    currency: 'Moneda',
    category: 'Categoría',
    packSize: 'Presentación',
    unit: 'Unidad',
    variant: 'Variante',
    description: 'Descripción',
    published: 'Publicado',
  },
  questions: {
    lacking: 'Lo que el archivo no dice',
    currency: 'Los precios están en',
    forAll: 'Usar {{currency}} también en los productos existentes',
    forAllHint_one: '{{number}} de ellos tiene ahora el precio en otra moneda.',
    forAllHint_other:
      '{{number}} de ellos tienen ahora el precio en otra moneda.',
    stock: 'Stock inicial',
    stockHint: 'Para productos nuevos sin cantidad. Con 0, no se pueden pedir.',
    category: 'Categoría de los productos nuevos',
    categoryHint: 'Se usa cuando el archivo no trae una que conozcamos.',
    publish: 'Publicar los productos nuevos',
    publishHint: 'Si no, se guardan como borradores.',
    columns: 'Columnas que se leen',
    noColumn: 'No importar',
    moreColumns: 'Elegir más columnas',
    needsColumns: 'Elige las columnas del nombre y del precio de venta.',
    reading: 'Los precios como “{{example}}” se leen como {{value}}.',
    readAs: 'Leer como {{value}}',
    next: 'Ver vista previa',
  },
  preview: {
    title: 'Vista previa',
    groups: {
      added: 'Nuevos',
      changed: 'Cambian',
      unchanged: 'Sin cambios',
      problems: 'Problemas',
      notes: 'Avisos',
    },
    row: 'Fila {{row}}',
    adjust: 'Ajustar',
    confirm_one: 'Importar {{number}} producto',
    confirm_other: 'Importar {{number}} productos',
    nothing: 'Nada que importar',
    upToDate: 'Tu catálogo está al día con este archivo.',
    room_one: 'Tu plan tiene espacio para {{number}} producto más.',
    room_other: 'Tu plan tiene espacio para {{number}} productos más.',
    noRoom_one:
      'Tu plan tiene espacio para {{room}} más, así que el último producto nuevo queda fuera.',
    noRoom_other:
      'Tu plan tiene espacio para {{room}} más, así que los últimos {{number}} productos nuevos quedan fuera.',
    beyondPlan: 'Sin espacio en tu plan',
    check: 'Revisa este cambio',
    suspect_one:
      '{{number}} producto queda con un nombre muy distinto, otra moneda o un precio al menos {{factor}} veces mayor o menor.',
    suspect_other:
      '{{number}} productos quedan con un nombre muy distinto, otra moneda o un precio al menos {{factor}} veces mayor o menor.',
    suspectTitle: '¿Está bien así?',
    suspectConfirm: 'Sí, importar',
    ownCurrency_one:
      '{{number}} producto está en otra moneda y la conserva. Toca Ajustar para cambiarlo.',
    ownCurrency_other:
      '{{number}} productos están en otra moneda y la conservan. Toca Ajustar para cambiarlo.',
    leftOut_one: '{{number}} fila tiene un problema y queda fuera.',
    leftOut_other: '{{number}} filas tienen problemas y quedan fuera.',
    priceRounded_one: '{{number}} precio se redondeó a dos decimales.',
    priceRounded_other: '{{number}} precios se redondearon a dos decimales.',
    codeRepeated_one:
      '{{number}} fila comparte código y se identifica por código y nombre.',
    codeRepeated_other:
      '{{number}} filas comparten código y se identifican por código y nombre.',
  },
  remarks: {
    noName: 'Tiene precio, pero no nombre.',
    noPrice: 'No tiene precio.',
    priceUnreadable: '“{{value}}” no es un precio.',
    priceOutOfRange: 'El precio “{{value}}” no está entre {{min}} y {{max}}.',
    currencyUnknown: '“{{value}}” no es una moneda. Usa un código como USD.',
    currencyConflict: '“{{value}}” indica dos monedas.',
    nameTooLong: 'El nombre pasa de {{value}} caracteres.',
    codeTooLong: 'El código pasa de {{value}} caracteres.',
    extraCells:
      'Tiene más celdas que el encabezado. Pon entre comillas el valor que contenga el separador.',
    repeatsRow:
      'Repite el producto de la fila {{value}}, que es la que se usa.',
    matchesSeveral:
      'No está claro cuál de tus productos es. Dale a cada uno su propio código o nombre.',
    priceRounded: 'El precio {{value}} se redondeó a dos decimales.',
    stockAdjusted: 'El stock se cuenta en enteros desde cero: {{value}}.',
    stockUnreadable:
      '“{{value}}” no es una cantidad de stock, así que no se usa.',
    codeDamaged:
      'Excel acortó el código a {{value}}, así que la fila se identifica por nombre. Guarda la lista como .xlsx para conservar los códigos.',
    codeRepeated:
      'El código {{value}} se repite en el archivo, así que la fila se identifica por código y nombre.',
    descriptionCut: 'La descripción se recortó a {{value}} caracteres.',
    totalSkipped:
      'Parece un total, impuesto o tasa, y se omite. Si es un producto, ponle un código.',
    packUnclear:
      'El precio puede ser por 1 {{value}} u otra cantidad. Elige la columna de presentación o stock, o edita el producto.',
    staysPublished:
      'Sigue a la venta: importar nunca retira productos. Desactívalo en el Catálogo.',
  },
  run: {
    title: 'Importando…',
    body: 'Si se interrumpe, importa el mismo archivo de nuevo. Nada se agrega dos veces.',
    progress: '{{done}} de {{total}}',
    done: 'Lista de precios importada',
    unfinished:
      'Puede que la importación no haya terminado. Importa el archivo de nuevo para ver qué falta.',
    added: 'Productos agregados',
    changed: 'Productos actualizados',
    beyondPlan: 'Fuera: sin espacio en tu plan',
    problems: 'Fuera: filas con problemas',
    toCatalog: 'Ver catálogo',
    partly: 'Solo una parte de la lista cabe en tu plan',
  },
  export: {
    title: 'Exportar',
    saved: 'Se guardó {{name}}',
    catalog: {
      title: 'Tu catálogo',
      body: 'Todos los productos, también los borradores. Edítalo en Excel y vuelve a importarlo.',
      action: 'Exportar catálogo',
      file: 'catalogo',
    },
    requests: {
      title: 'Tus pedidos',
      body: 'Los enviados en un periodo, con una hoja de totales y otra de productos.',
      action: 'Exportar pedidos',
      file: 'pedidos',
    },
    template: {
      title: 'Plantilla vacía',
      body: 'Una hoja con las columnas listas, para llenar e importar.',
      action: 'Descargar plantilla',
      file: 'lista-de-precios',
    },
    periods: {
      week: '7 días',
      thisMonth: 'Este mes',
      lastMonth: 'Mes pasado',
      quarter: '90 días',
      year: '12 meses',
    },
  },
  sheet: {
    yes: 'Sí',
    no: 'No',
    products: 'Productos',
    requests: 'Pedidos',
    request: 'Pedido',
    date: 'Enviado',
    buyer: 'Comprador',
    status: 'Estado',
    quantity: 'Cantidad',
    discount: 'Descuento incluido (%)',
    total: 'Total',
    localTotal: 'Total en moneda local',
    localCurrency: 'Moneda local',
    note: 'Nota del comprador',
    reason: 'Motivo del rechazo',
  },
};
