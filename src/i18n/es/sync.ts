export const sync = {
  unknownItem: 'Cambio',
  retryAll: 'Reintentar todo',
  includesOpening: 'Con la apertura de caja',
  attempts_one: '{{count}}\u00A0intento',
  attempts_other: '{{count}}\u00A0intentos',
  offlineMessage: 'Sigue vendiendo. Todo se guarda aquí y se sube solo cuando vuelve la señal.',
  incompleteCopy:
    'Faltan datos por descargar en este teléfono. Déjalo con señal hasta que diga "Al día".',
  wrongClock:
    'La hora del teléfono está mal. Tus ventas llevan la hora correcta; activa la hora automática en los ajustes del teléfono.',
  impossibleDate:
    'La fecha del teléfono no parece correcta. Corrígela o busca señal; mientras, tus ventas llevan una hora aproximada.',
  unreadable_one:
    '{{count}} cambio guardado no se puede leer. Se conserva en el teléfono: no desinstales la app y compara tu último corte con tus tickets.',
  unreadable_other:
    '{{count}} cambios guardados no se pueden leer. Se conservan en el teléfono: no desinstales la app y compara tu último corte con tus tickets.',
  otherMembers_one: 'Hay {{count}} cambio de otra persona en este teléfono.',
  otherMembers_other: 'Hay {{count}} cambios de otras personas en este teléfono.',
  unregistered: {
    title: 'Registra este teléfono otra vez',
    message: 'La tienda no lo reconoce. Tus cambios siguen aquí y se suben al registrarlo.',
    action: 'Registrar y reintentar',
  },
  empty: {
    noUploadsTitle: 'No hay nada por subir',
    title: 'Todo está al día',
    message: 'Lo que hagas sin señal aparecerá aquí hasta que se suba.',
  },
  discard: {
    action: 'Descartar',
    title: '¿Descartar este cambio?',
    message: '"{{name}}" no se aplicó y se borrará de este teléfono. No se puede deshacer.',
  },
  badge: {
    synced: 'Al día',
    offline: 'Sin señal',
    offlineQueued: 'Sin señal · {{count}} por subir',
    uploading: 'Subiendo {{count}}',
    downloading: 'Descargando',
    failed: '{{count}} con error',
    attention: 'Revisar',
  },
};
