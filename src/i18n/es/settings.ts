export const settings = {
  errors: {},
  itemTypes: {},
  saved: 'Cambios guardados',
  example: 'Ejemplo',
  sections: {
    phone: 'Este teléfono',
    store: 'Tu tienda',
    otherMembers: 'También usan este teléfono',
    account: 'Tu cuenta',
  },
  notifications: 'Notificaciones',
  notificationsHint: 'Pocas existencias, compras recibidas y cambios que no subieron',
  staffNotificationsHint: 'Si un cambio tuyo no se pudo subir',
  theme: 'Tema',
  themes: {
    light: 'Claro',
    dark: 'Oscuro',
    system: 'Automático',
  },
  language: 'Idioma',
  links: {
    StoreDetails: {
      title: 'Datos de la tienda',
      hint: 'Nombre, RFC y zona horaria',
    },
    PaymentSettings: {
      title: 'Cobro',
      hint: 'Redondeo, vales, recargas y servicios',
    },
    ReceiptSettings: {
      title: 'Ticket',
      hint: 'Mensaje final y ancho del papel',
    },
    ScaleSettings: {
      title: 'Etiquetas de báscula',
      hint: 'Cómo leer su código de barras',
    },
    StorefrontSettings: {
      title: 'Tienda en línea',
      hint: 'Publicar y compartir el enlace',
    },
    InvoiceSettings: {
      title: 'Facturación',
      hint: 'Datos fiscales y sello',
    },
  },
  timezoneHint: 'La zona horaria decide el día de cada venta.',
  createPin: 'Crear PIN',
  changePin: 'Cambiar PIN',
  pinHint: 'Para compartir este teléfono',
  signOutMember: 'Cerrar la sesión de {{name}}',
  receipt: {
    footer: 'Mensaje al final del ticket',
    footerHint: 'Un agradecimiento, tu horario o tu teléfono.',
    paperWidth: 'Ancho del papel',
    paperWidthHint: 'Para el PDF y para imprimir sin Bluetooth.',
    exampleLine: '0.750 kg Jitomate',
  },
  scale: {
    hint: 'Imprime una etiqueta y ajusta hasta que sus 13 dígitos se dividan como aquí.',
    valueType: 'La etiqueta trae',
    prefixLength: 'Dígitos del prefijo',
    valueLength: {
      weight: 'Dígitos del peso',
      price: 'Dígitos del precio',
    },
    parts: {
      prefix: 'Prefijo',
      item: 'Producto',
      weight: 'Peso',
      price: 'Precio',
    },
    example: {
      weight: 'Ejemplo: 0.750 kg del producto 12',
      price: 'Ejemplo: $22.50 del producto 12',
    },
  },
  deletion: {
    irreversible: 'Esto no se puede deshacer.',
    submit: 'Eliminar para siempre',
    store: {
      title: 'Eliminar tienda y cuenta',
      question: '¿Eliminar {{store}}?',
      consequences: [
        'Se borran productos, ventas, clientes, deudas y facturas, incluso lo que falte por subir.',
        'Se eliminan tu cuenta y las de tu equipo.',
        'Se cancela tu plan de pago y se retira tu tienda en línea.',
      ],
      export: 'Exportar mis datos antes',
      done: 'Tu tienda y tu cuenta fueron eliminadas',
    },
    account: {
      title: 'Eliminar mi cuenta',
      question: '¿Eliminar tu cuenta?',
      consequences: [
        'Pierdes el acceso a la tienda en todos los teléfonos.',
        'Lo que falte por subir en otros teléfonos no le llegará al dueño.',
      ],
      retained: 'Tus ventas y cortes se quedan en la tienda, con tu nombre.',
      done: 'Tu cuenta fue eliminada',
    },
  },
};
