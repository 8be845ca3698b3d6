export const printing = {
  errors: {
    bluetooth_denied: 'Dale permiso de Bluetooth a Marchante en los ajustes del teléfono.',
    bluetooth_off: 'Enciende el Bluetooth del teléfono.',
    bluetooth_unsupported: 'Este teléfono no tiene Bluetooth LE.',
    printer_unreachable: 'La impresora no responde. Revisa que esté encendida y cerca.',
    printer_unsupported: 'Ese aparato no es una impresora compatible.',
  },
  title: 'Impresora',
  notPrinted: 'No se imprimió. {{reason}}',
  drawerNotOpened: 'No se abrió el cajón. {{reason}}',
  linkHint: 'Tickets por Bluetooth y cajón de dinero',
  search: {
    introTitle: 'Imprime tus tickets',
    introMessage:
      'Enciende tu impresora térmica Bluetooth de 58 u 80 mm y ponla cerca del teléfono. No necesita señal.',
    start: 'Buscar impresora',
    again: 'Buscar de nuevo',
    searching: 'Buscando…',
    connecting: 'Conectando…',
    printers: 'Impresoras',
    otherDevices: 'Otros aparatos',
    failedTitle: 'No se pudo buscar',
    openSettings: 'Abrir ajustes',
    missingTitle: '¿No aparece la tuya?',
    missingMessage:
      'Revisa que esté encendida y que no la use otro teléfono. Debe tener Bluetooth 4.0 (BLE). En Android 11 o anterior, enciende también la ubicación.',
  },
  paired: 'Impresora de este teléfono',
  automatic: 'En automático',
  switches: {
    printsReceipts: { label: 'Imprimir cada venta', hint: 'El ticket sale al terminar de cobrar' },
    printsCloses: { label: 'Imprimir el corte', hint: 'Sale al cerrar tu caja' },
    printsLabels: { label: 'Imprimir etiquetas', hint: 'Al cambiar el precio de un solo producto' },
    opensDrawer: { label: 'Abrir el cajón', hint: 'Cada vez que entra o sale efectivo' },
  },
  openDrawer: 'Abrir el cajón ahora',
  testPage: {
    print: 'Imprimir prueba',
    title: 'Hoja de prueba',
    footer: 'Si las rayas no llegan a la orilla o se parten en dos, cambia el ancho del papel.',
  },
  removal: {
    action: 'Quitar impresora',
    title: '¿Quitar {{name}}?',
    message: 'Este teléfono dejará de imprimir en ella. Puedes buscarla de nuevo cuando quieras.',
  },
};
