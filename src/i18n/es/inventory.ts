export const inventory = {
  errors: {
    floor_plan_exists: 'Alguien más ya creó el plano de la tienda.',
    floor_plan_full: 'Ya no cabe otra zona. Achica o elimina alguna.',
    zones_overlap: 'Dos zonas quedarían encimadas. Revisa el plano y acomódalas de nuevo.',
    zone_deleted: 'Esa zona ya no está en el plano.',
    count_expired: 'Este conteo tiene más de 7 días. Cuenta de nuevo.',
  },
  itemTypes: {
    'stockAdjustment.create': 'Ajuste de existencias',
    'count.create': 'Conteo',
    'floorPlan.create': 'Plano nuevo',
    'floorPlan.update': 'Cambio del plano',
    'floorPlan.delete': 'Plano eliminado',
    'zoneAssignment.update': 'Productos de una zona',
  },
};
