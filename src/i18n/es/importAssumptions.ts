export const importAssumptions = {
  fractional_stock: {
    title_one: '{{total}} tiene existencias con decimales',
    title_other: '{{total}} tienen existencias con decimales',
    hint: '¿Cómo se venden?',
    answers: { kg: 'Kilo', l: 'Litro', m: 'Metro', piece: 'Pieza' },
  },
  wholesale_minimum: {
    title_one: '{{total}} trae precio de mayoreo',
    title_other: '{{total}} traen precio de mayoreo',
    hint: '¿Desde cuántos lo das?',
    answers: { '3': '3', '6': '6', '12': '12', ignore: 'No usar' },
  },
  thousands_number: {
    title_one: '{{total}} número parece de miles',
    title_other: '{{total}} números parecen de miles',
    hint: '¿Cómo se lee 1.250 o 1,250?',
    answers: { thousands: '1250', decimals: '1.25' },
  },
  decimal_number: {
    title_one: '{{total}} número parece tener decimales',
    title_other: '{{total}} números parecen tener decimales',
    hint: '¿Cómo se lee 1.250 o 1,250?',
    answers: { decimals: '1.25', thousands: '1250' },
  },
  missing_price: {
    title_one: '{{total}} no tiene precio',
    title_other: '{{total}} no tienen precio',
    hint: 'El archivo no dice en cuánto se vende.',
    answers: { ask: 'Preguntar al vender', skip: 'No importar' },
  },
  duplicate_code: {
    title_one: '{{total}} código repetido',
    title_other: '{{total}} códigos repetidos',
    hint: '¿Qué producto se queda con el código?',
    answers: { first: 'El primero', last: 'El último' },
  },
  duplicate_name: {
    title_one: '{{total}} nombre repetido',
    title_other: '{{total}} nombres repetidos',
    hint: 'Nada los distingue de una fila anterior.',
    answers: { separate: 'Importar todos', skip: 'Solo el primero' },
  },
  reused_key: {
    title_one: '{{total}} clave ya es de otro producto',
    title_other: '{{total}} claves ya son de otros productos',
    hint: 'La clave coincide, pero el nombre no.',
    answers: { create: 'Es otro producto', update: 'Es el mismo' },
  },
  archived_match: {
    title_one: '{{total}} está archivado',
    title_other: '{{total}} están archivados',
    hint: 'Ya los tienes, en Archivados.',
    answers: { restore: 'Restaurar', keep: 'Dejar archivados' },
  },
  different_stock: {
    title_one: '{{total}} trae otras existencias',
    title_other: '{{total}} traen otras existencias',
    hint: 'Al reemplazarlas quedan como un conteo.',
    answers: { keep: 'Dejar las mías', replace: 'Usar las del archivo' },
  },
  stock_text: {
    title_one: '{{total}} tiene texto en existencias',
    title_other: '{{total}} tienen texto en existencias',
    hint: 'Traen una palabra en lugar de una cantidad.',
    answers: { untracked: 'No llevarlas', unknown: 'Contar después' },
  },
  missing_tax_rate: {
    title_one: '{{total}} no trae IVA',
    title_other: '{{total}} no traen IVA',
    hint: 'Solo hace falta para facturar.',
    answers: { unset: 'Elegir al facturar', suggested: 'Usar el sugerido' },
  },
  unread_column: {
    title_one: '{{total}} columna con números sin leer',
    title_other: '{{total}} columnas con números sin leer',
    hint: 'Si la necesitas, elígela en Columnas.',
  },
  misspelt_header: {
    title_one: '{{total}} encabezado mal escrito',
    title_other: '{{total}} encabezados mal escritos',
    hint: 'Se leyó como el más parecido.',
  },
  unread_sheet: {
    title_one: '{{total}} hoja sin leer',
    title_other: '{{total}} hojas sin leer',
    hint: 'Solo se lee una hoja por archivo.',
  },
  locked_column: {
    title_one: '{{total}} columna no se importa',
    title_other: '{{total}} columnas no se importan',
    hint: 'Tu plan o tus permisos no la incluyen. Cuando la incluyan, importa el archivo otra vez.',
  },
  unreadable_cell: {
    title_one: '{{total}} dato no se entiende',
    title_other: '{{total}} datos no se entienden',
    hint: 'Se importa el resto de la fila.',
  },
  extra_cells: {
    title_one: '{{total}} fila con celdas de más',
    title_other: '{{total}} filas con celdas de más',
    hint: 'Solo se lee hasta el nombre.',
  },
  truncated_code: {
    title_one: '{{total}} código recortado por Excel',
    title_other: '{{total}} códigos recortados por Excel',
    hint: 'Perdió dígitos. Escanéalo después en el producto.',
  },
  code_in_use: {
    title_one: '{{total}} código ya está en uso',
    title_other: '{{total}} códigos ya están en uso',
    hint: 'Se queda en el producto que ya lo tiene.',
  },
  unit_mismatch: {
    title_one: '{{total}} viene en otra unidad',
    title_other: '{{total}} vienen en otra unidad',
    hint: 'Su precio, costo y existencias no cambian.',
  },
  unknown_unit: {
    title_one: '{{total}} tiene una unidad desconocida',
    title_other: '{{total}} tienen una unidad desconocida',
    hint: 'Se venden en enteros, con ese nombre.',
  },
  fractional_pieces: {
    title_one: '{{total}} trae piezas con decimales',
    title_other: '{{total}} traen piezas con decimales',
    hint: 'Se venden por pieza, como dice el archivo.',
  },
  damaged_text: {
    title_one: '{{total}} texto con acentos dañados',
    title_other: '{{total}} textos con acentos dañados',
    hint: 'Se guarda tal cual, y puedes corregirlo después.',
  },
  shortened_text: {
    title_one: '{{total}} texto demasiado largo',
    title_other: '{{total}} textos demasiado largos',
    hint: 'Se guarda solo el principio.',
  },
  omitted_value: {
    title_one: '{{total}} dato no se puede usar',
    title_other: '{{total}} datos no se pueden usar',
    hint: 'Está incompleto o fuera de límite. Se importa el resto.',
  },
  different_debt: {
    title_one: '{{total}} trae otro saldo',
    title_other: '{{total}} traen otro saldo',
    hint: 'Ya llevan cuenta aquí, así que su saldo no cambia.',
  },
};
