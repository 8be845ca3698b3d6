export const sync = {
  unknownItem: 'Cambio',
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
