export const inventory = {
  "boxes_one": "{{count}} caja",
  "boxes_other": "{{count}} cajas",
  "productCount_one": "{{count}} producto",
  "productCount_other": "{{count}} productos",
  "differenceCount_one": "{{count}} diferencia",
  "differenceCount_other": "{{count}} diferencias",
  "units": {
    "piece": "pzas",
    "kg": "kg"
  },
  "quantity": "Cantidad",
  "note": "Nota (opcional)",
  "stockValue": "Valor a costo",
  "alsoIn": "También en {{zoneNames}}",
  "untracked": "{{name}} no lleva existencias.",
  "missingDocument": "Esto ya no existe",
  "levels": {
    "low": "Queda poco",
    "out": "Agotado",
    "negative": "En negativo"
  },
  "list": {
    "filters": {
      "low": "Queda poco · {{total}}",
      "out": "Agotados · {{total}}",
      "negative": "En negativo · {{total}}"
    },
    "none": {
      "low": "Nada está por acabarse",
      "out": "Nada está agotado",
      "negative": "Nada está en negativo"
    },
    "missingCost_one": "No incluye {{count}} producto sin costo.",
    "missingCost_other": "No incluye {{count}} productos sin costo.",
    "emptyTitle": "Aún no hay productos",
    "emptyMessage": "Aquí verás las existencias de lo que se dé de alta en Productos.",
    "addProduct": "Agregar producto"
  },
  "product": {
    "stock": "Existencias",
    "location": "Ubicación",
    "minimum": "Mínimo",
    "lastCount": "Último conteo",
    "neverCounted": "Nunca",
    "cost": {
      "piece": "Costo por pieza",
      "kg": "Costo por kilo"
    },
    "negativeHint": "Se vendió más de lo que había registrado. Cuéntalo para corregirlo.",
    "movements": "Movimientos",
    "noMovements": "Sin movimientos recientes",
    "loadOlder": "Ver anteriores",
    "counted": "Había {{quantity}}",
    "count": "Contar",
    "countHint": "¿Cuánto hay en toda la tienda?",
    "adjust": "Ajustar"
  },
  "movementReasons": {
    "initial": "Existencia inicial",
    "sale": "Venta",
    "void": "Venta cancelada",
    "return": "Devolución",
    "count": "Conteo",
    "receive": "Compra",
    "adjust": "Ajuste"
  },
  "adjustmentReasons": {
    "waste": "Merma",
    "expiry": "Caducidad",
    "theft": "Robo",
    "ownUse": "Consumo propio",
    "correction": "Corrección"
  },
  "adjustment": {
    "title": "Ajustar existencias",
    "reason": "Motivo",
    "decrease": "Restar",
    "increase": "Sumar",
    "before": "Hay",
    "after": "Quedarán",
    "save": "Guardar ajuste",
    "saved": "Ajuste guardado"
  },
  "templates": {
    "table": {
      "name": "Mesa o puesto",
      "description": "Para el tianguis, el mercado o la banqueta."
    },
    "shop": {
      "name": "Tiendita",
      "description": "Estantes, refris, un pasillo y el mostrador."
    },
    "shop_storeroom": {
      "name": "Tienda con bodega",
      "description": "Con un cuarto aparte para guardar mercancía."
    }
  },
  "templateZones": {
    "tableLeft": "Izquierda",
    "tableCenter": "Centro",
    "tableRight": "Derecha",
    "crates": "Huacales",
    "storeroom": "Bodega",
    "backShelf": "Estante del fondo",
    "fridges": "Refris",
    "aisle": "Pasillo 1",
    "sideShelf": "Estante",
    "counter": "Mostrador"
  },
  "plan": {
    "templateHint": "Elige el que más se parezca a tu tienda. Después puedes mover y renombrar las zonas.",
    "useTemplate": "Usar este plano",
    "search": "¿Dónde está…?",
    "here": "Aquí",
    "noZone": "Sin zona",
    "zones": "Zonas",
    "productCountShort": "{{total}} prod.",
    "unassigned_one": "{{count}} producto aún no tiene zona. Toca una zona para agregarlo.",
    "unassigned_other": "{{count}} productos aún no tienen zona. Toca una zona para agregarlos."
  },
  "editor": {
    "title": "Editar plano",
    "save": "Guardar plano",
    "hint": "Arrastra una zona para moverla, o tócala para cambiar su tamaño y su nombre.",
    "newZone": "Nueva zona",
    "zoneName": "Nombre de la zona",
    "zoneNameExample": "Pasillo 2",
    "isStoreroom": "Es bodega",
    "isStoreroomHint": "Aquí llega la mercancía y los clientes no toman nada.",
    "rename": "Cambiar nombre",
    "deleteZone": "Eliminar zona",
    "deleteZoneTitle": "¿Eliminar {{name}}?",
    "deleteZoneMessage": "Sus productos conservan las existencias. Un conteo sin aplicar en esta zona se pierde.",
    "overlap": "Las zonas no pueden encimarse.",
    "full": "Ya no cabe otra zona. Achica o elimina alguna.",
    "reset": "Empezar con otro plano",
    "resetTitle": "¿Eliminar este plano?",
    "resetMessage": "Se borran las zonas y la ubicación de los productos. Las existencias no cambian.",
    "move": {
      "label": "Mover",
      "left": "Mover a la izquierda",
      "right": "Mover a la derecha",
      "up": "Mover arriba",
      "down": "Mover abajo"
    },
    "resize": {
      "label": "Tamaño",
      "left": "Más angosta",
      "right": "Más ancha",
      "up": "Más corta",
      "down": "Más larga"
    }
  },
  "zone": {
    "emptyTitle": "Aún no hay productos aquí",
    "emptyMessage": "Búscalos, escanéalos o agrega una categoría completa.",
    "addCategory": "Categoría",
    "addTo": "Agregar a {{name}}",
    "remove": "Quitar {{name}} de la zona",
    "added_one": "Se agregó {{name}}",
    "added_other": "Se agregaron {{count}} productos",
    "removed": "Se quitó {{name}}",
    "alreadyAdded_one": "Ya está en esta zona",
    "alreadyAdded_other": "Ya están en esta zona"
  },
  "count": {
    "pickZone": "Toca la zona que vas a contar",
    "openPlan": "Plano",
    "noPlanTitle": "Cuenta zona por zona",
    "noPlanMessage": "Dibuja tu tienda y cuenta un estante a la vez, sin dejar de vender.",
    "drawPlan": "Dibujar plano",
    "wholeStore": "Toda la tienda",
    "wholeStoreHint": "Anota el total de cada producto",
    "deletedZone": "Zona eliminada",
    "status": {
      "counting": "Contando",
      "counted": "Contado"
    },
    "progress": "{{name}} · {{counted}} de {{total}}",
    "closeCamera": "Cerrar cámara",
    "changeZone": "Cambiar de zona",
    "searchTitle": "Contar un producto",
    "emptyMessage": "Escanea o busca lo que encuentres y quedará en esta zona.",
    "system": "Sistema: {{quantity}}",
    "equal": "Igual",
    "missingZones": "Falta contar {{zoneNames}}",
    "totalWith": "Con {{zoneNames}}: {{quantity}}",
    "superseded": "Ya hay un conteo más nuevo",
    "keypadHint": "¿Cuánto hay aquí?",
    "soFar": "Llevas {{quantity}}. Escribe el nuevo total.",
    "record": "Anotar",
    "leaveUncounted": "Dejar sin contar",
    "reviewDifferences_one": "Revisar {{count}} diferencia",
    "reviewDifferences_other": "Revisar {{count}} diferencias",
    "discard": "Descartar conteo",
    "discardTitle": "¿Descartar el conteo de {{name}}?",
    "discardMessage": "Se borra lo que anotaste. Las existencias no cambian.",
    "discardConfirm": "Descartar"
  },
  "review": {
    "title": "Revisar conteo",
    "counted": "Contados",
    "differences": "Diferencias",
    "shortage": "Faltan, a costo",
    "surplus": "Sobran, a costo",
    "noDifferences": "Sin diferencias",
    "systemAndCounted": "Sistema: {{system}} · Contado: {{counted}}",
    "uncounted_one": "{{count}} producto quedó sin contar. Sus existencias no cambian.",
    "uncounted_other": "{{count}} productos quedaron sin contar. Sus existencias no cambian.",
    "pending_one": "{{count}} producto también está en {{zoneNames}}. Se ajustará si lo cuentas ahí en menos de 24 horas.",
    "pending_other": "{{count}} productos también están en {{zoneNames}}. Se ajustarán si los cuentas ahí en menos de 24 horas.",
    "superseded_one": "{{count}} producto ya tiene un conteo más nuevo y no cambia.",
    "superseded_other": "{{count}} productos ya tienen un conteo más nuevo y no cambian.",
    "apply": "Aplicar conteo",
    "applied": "Conteo aplicado"
  },
  "history": {
    "title": "Conteos anteriores",
    "emptyTitle": "Sin conteos recientes",
    "emptyMessage": "Cuando apliques uno, aquí verás sus diferencias."
  },
  "errors": {
    "floor_plan_exists": "Alguien más ya creó el plano de la tienda.",
    "zones_overlap": "Alguien más cambió el plano y dos zonas quedarían encimadas. Ábrelo de nuevo.",
    "zone_deleted": "Esa zona ya no está en el plano.",
    "count_expired": "Este conteo tiene más de 7 días. Cuenta de nuevo.",
    "count_too_long": "Llevas 5,000 productos sin aplicar. Aplica el conteo y sigue.",
    "count_quantity_too_large": "Un conteo no puede pasar de 999,999.",
    "reason_required": "Elige el motivo.",
    "quantity_not_positive": "Escribe una cantidad mayor que 0.",
    "quantity_not_whole": "Escribe un número entero, sin decimales."
  },
  "itemTypes": {
    "stockAdjustment.create": "Ajuste de existencias",
    "count.create": "Conteo",
    "floorPlan.create": "Plano nuevo",
    "floorPlan.update": "Cambio del plano",
    "floorPlan.delete": "Plano eliminado",
    "zoneAssignment.update": "Productos de una zona"
  }
};
