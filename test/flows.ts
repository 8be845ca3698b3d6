import { createPickedFile } from './pickedFile';
import { fillField, openMenuEntry, openTab, press, pressKeys, scanBarcode } from './renderApp';
import { MILK_BARCODE } from './sharedPhoneShop';

const OPENING_TITLE = 'Fondo inicial';
const SHIFT_CLOSED = 'Esa caja ya tiene corte.';
const DRAWER_CLOSED = 'Tu caja ya no está abierta';

export async function openPayment() {
  await scanBarcode(MILK_BARCODE);
  await press(/^Cobrar \$/);
}

async function openSale() {
  await openMenuEntry('Historial de ventas');
  await press(/^Z-0001/);
}

async function openCustomer(name) {
  await openTab('Clientes');
  await press(name);
}

async function openLayaway(customerName) {
  await openMenuEntry(/^Apartados/);
  await press(customerName);
}

async function openRegisterAction(name) {
  await openTab('Caja');
  await press(name);
}

export async function openCatalogMenuEntry(name) {
  await openTab('Productos');
  await press('Más acciones');
  await press(name);
}

async function pickMilk() {
  await press(/^Agregar/);
  await fillField('Buscar producto', 'Leche');
  await press(/^Leche/);
}

/**
 * The flows that move money or stock, in the store of `renderSharedPhone`. `enter` goes from Vender to the last step,
 * where the button `submitName` saves one item of `itemType`. `closedShiftText` shows instead when the shift has closed.
 */
export const FLOWS = [
  {
    name: 'a cash sale',
    itemType: 'sale.create',
    submitName: 'Terminar venta',
    closedShiftText: OPENING_TITLE,
    async enter() {
      await openPayment();
      await pressKeys('50');
    },
  },
  {
    name: 'a Clip sale',
    itemType: 'sale.create',
    submitName: 'Clip aprobó el pago',
    closedShiftText: OPENING_TITLE,
    async enter() {
      await openPayment();
      await press('Terminal', 'radio');
      await press('Cobrar en terminal');
      await fillField('Referencia', '4F7K2');
    },
  },
  {
    name: 'a return',
    itemType: 'saleReturn.create',
    submitName: 'Sí, devolver',
    closedShiftText: OPENING_TITLE,
    async enter() {
      await openSale();
      await press('Devolver o cambiar');
      await press('Sumar Leche');
      await press(/^Devolver/);
    },
  },
  {
    name: 'an exchange',
    itemType: 'exchange.create',
    submitName: 'Exacto',
    closedShiftText: OPENING_TITLE,
    async enter() {
      await openSale();
      await press('Devolver o cambiar');
      await press('Cambio', 'radio');
      await press('Sumar Leche');
      await press(/^Cambiar por otro/);
      await scanBarcode(MILK_BARCODE);
      await press('Sumar Leche');
      await press(/^Cobrar \$/);
    },
  },
  {
    name: 'a void',
    itemType: 'saleVoid.create',
    submitName: 'Sí, cancelar',
    closedShiftText: OPENING_TITLE,
    async enter() {
      await openSale();
      await press('Cancelar venta');
    },
  },
  {
    name: 'a customer payment',
    itemType: 'customerPayment.create',
    submitName: 'Guardar abono',
    closedShiftText: OPENING_TITLE,
    async enter() {
      await openCustomer(/^Rosa/);
      await press('Registrar abono');
      await pressKeys('120');
    },
  },
  {
    name: 'a store credit payout',
    itemType: 'storeCreditPayout.create',
    submitName: /^Entregar \$/,
    closedShiftText: OPENING_TITLE,
    async enter() {
      await openCustomer(/^Juan/);
      await press('Entregar saldo a favor');
      await pressKeys('10');
    },
  },
  {
    name: 'a new layaway',
    itemType: 'layaway.create',
    submitName: 'Exacto',
    closedShiftText: OPENING_TITLE,
    async enter() {
      await scanBarcode(MILK_BARCODE);
      await press('Opciones de la venta');
      await press(/^Apartar/);
      await press('Elegir cliente');
      await press(/^Rosa/);
      await press('Cobrar anticipo');
      await pressKeys('10');
      await press('Continuar');
    },
  },
  {
    name: 'an instalment',
    itemType: 'layawayPayment.create',
    submitName: 'Exacto',
    closedShiftText: OPENING_TITLE,
    async enter() {
      await openLayaway(/^Marta/);
      await press('Abonar');
      await pressKeys('10');
      await press('Continuar');
    },
  },
  {
    name: "a layaway's cancellation",
    itemType: 'layawayCancellation.create',
    submitName: 'Sí, cancelar',
    closedShiftText: OPENING_TITLE,
    async enter() {
      await openLayaway(/^Marta/);
      await press('Cancelar apartado');
      await press('Confirmar cancelación');
    },
  },
  {
    name: "a layaway's delivery",
    itemType: 'layawayDelivery.create',
    submitName: 'Sí, entregar',
    closedShiftText: SHIFT_CLOSED,
    async enter() {
      await openLayaway(/^Pedro/);
      await press('Entregar');
    },
  },
  {
    name: 'a cash in',
    itemType: 'cashMovement.create',
    submitName: 'Registrar entrada',
    closedShiftText: SHIFT_CLOSED,
    async enter() {
      await openRegisterAction('Entrada');
      await fillField('Importe', '100');
      await fillField('Motivo', 'Monedas');
    },
  },
  {
    name: 'a cash out',
    itemType: 'cashMovement.create',
    submitName: 'Registrar salida',
    closedShiftText: SHIFT_CLOSED,
    async enter() {
      await openRegisterAction('Salida');
      await fillField('Importe', '100');
      await press('Retiro del dueño');
    },
  },
  {
    name: 'a container return',
    itemType: 'cashMovement.create',
    submitName: /^Entregar/,
    closedShiftText: OPENING_TITLE,
    async enter() {
      await openRegisterAction('Devolver envases');
      await press('Sumar Envase de $10.00');
    },
  },
  {
    name: 'an expense',
    itemType: 'expense.create',
    submitName: 'Guardar gasto',
    async enter() {
      await openMenuEntry('Reportes');
      await press(/^Gastos/);
      await press(/^Anotar gasto/);
      await fillField('Importe', '120');
      await press('Renta');
    },
  },
  {
    name: "a shift's opening",
    itemType: 'shift.create',
    submitName: 'Abrir caja',
    hasOpenShift: false,
    async enter() {
      await openRegisterAction('Abrir caja');
      await pressKeys('500');
    },
  },
  {
    name: "a shift's close",
    itemType: 'shiftClose.create',
    submitName: 'Sí, cerrar',
    async enter() {
      await openRegisterAction('Hacer corte');
      await pressKeys('500');
      await press(/^Cerrar caja/);
    },
  },
  {
    name: 'a purchase order',
    itemType: 'purchaseOrder.create',
    submitName: /^Guardar pedido/,
    async enter() {
      await openMenuEntry(/^Compras/);
      await press(/^Pedido$|^Nuevo pedido/);
      await pickMilk();
      await press(/^Listo/);
    },
  },
  {
    name: 'a goods receipt',
    itemType: 'goodsReceipt.create',
    submitName: /^Recibir \$/,
    closedShiftText: DRAWER_CLOSED,
    async enter() {
      await openMenuEntry(/^Compras/);
      await press(/^Recibir/);
      await pickMilk();
      await press(/^Listo/);
      await press('De la caja', 'radio');
    },
  },
  {
    name: 'a supplier payment',
    itemType: 'supplierPayment.create',
    submitName: 'Registrar pago',
    closedShiftText: DRAWER_CLOSED,
    async enter() {
      await openMenuEntry(/^Compras/);
      await press(/Se debe$/);
      await press('Pagar o abonar');
      await pressKeys('40');
    },
  },
  {
    name: 'a stock adjustment',
    itemType: 'stockAdjustment.create',
    submitName: 'Guardar ajuste',
    async enter() {
      await openMenuEntry(/^Inventario/);
      await press(/^Leche/);
      await press('Ajustar');
      await press('Merma');
      await fillField('Cantidad', '2');
    },
  },
  {
    name: 'a count',
    itemType: 'count.create',
    submitName: /^Aplicar/,
    async enter() {
      await openMenuEntry(/^Conteo/);
      await press(/Toda la tienda/i);
      await press('Sumar Leche');
      await press(/^Revisar/);
    },
  },
  {
    name: 'a price change',
    itemType: 'product.update',
    submitName: 'Cambiar 1 precio',
    async enter() {
      await openCatalogMenuEntry(/^Subir o bajar precios/);
      await press(/^Productos de/);
      await press(/^Lácteos/);
      await fillField('Porcentaje', '10');
    },
  },
  {
    name: 'an import',
    itemType: 'productBatch.create',
    submitName: 'Importar 1 producto',
    async enter({ phone }) {
      phone.pickedFile = createPickedFile('Nombre,Precio\nSal,9');
      await openCatalogMenuEntry(/^Importar archivo/);
      await press('Elegir archivo');
    },
  },
  {
    name: 'an invoice',
    itemType: 'invoice.create',
    submitName: /^Timbrar/,
    async enter() {
      await openSale();
      await press(/^Facturar/);
    },
  },
];

export const getFlow = (name) => FLOWS.find((flow) => flow.name === name);
