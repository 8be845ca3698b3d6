import { setUpImportStore } from '@test/importFixture';

const { previewProducts, getSkipReasons } = setUpImportStore();

describe('other programs', () => {
  test('eleventa', async () => {
    const products = await previewProducts(
      'Codigo,Descripcion,Precio Costo,Precio Venta,Precio Mayoreo,Inventario,Inv. Minimo,Departamento,Tipo de Venta\n' +
        '90,Nopal,$11.00,$19.00,$17.00,3.125,1,Verduras,Granel\n91,Recarga,$0.00,$50.00,,N/A,N/A,Servicios,Unidad',
    );

    expect(products).toMatchObject([
      {
        name: 'Nopal',
        baseUnit: 'kg',
        costCents: 1100,
        priceCents: 1900,
        stockMilli: 3125,
        lowStockMilli: 1000,
      },
      { name: 'Recarga', category: 'Servicios', tracksStock: false },
    ]);
  });

  test('Loyverse variants take the shared fields from their first row', async () => {
    const products = await previewProducts(
      'Handle,SKU,Name,Category,Sold by weight,Option 1 name,Option 1 value,Option 2 name,Option 2 value,Track stock,Price [Centro],In stock [Centro]\n' +
        'polo,1,Polo,Ropa,N,Color,Azul,Size,M,Y,199.00,4.000\npolo,2,,,,,Rojo,,G,Y,209.00,1.000',
    );

    const { groupId } = products[0].variant;
    expect(products).toMatchObject([
      { name: 'Polo M Azul', stockMilli: 4000 },
      {
        name: 'Polo G Rojo',
        category: 'Ropa',
        priceCents: 20_900,
        variant: { groupId, size: 'G', color: 'Rojo' },
      },
    ]);
  });

  test('Loyverse in Spanish, with an open price and no tracking', async () => {
    const products = await previewProducts(
      'REF,Nombre,Seguir el Inventario,Precio [Centro]\n7,Copias,N,variable',
    );

    expect(products).toMatchObject([{ sku: '7', isOpenPrice: true, tracksStock: false }]);
  });

  test("Loyverse's tax column sets the IVA of a model's variants", async () => {
    const products = await previewProducts(
      'Handle,Nombre,Opción 1 valor,Precio [Centro],"Impuesto - ""IVA"" (16%)"\n' +
        'polo,Polo,M,199.00,Y\npolo,,G,199.00,\npan,Pan,,3.00,N',
    );

    expect(products.map(({ taxRate }) => taxRate)).toEqual(['iva16', 'iva16', 'iva0']);
  });

  test('Square', async () => {
    const products = await previewProducts(
      'Token,Item Name,Variation Name,SKU,Description,Price,Online Sale Price,Current Quantity Main\n' +
        'A,Flan,Regular,036000291452,Casero,35.00,30.00,6\nB,Pastel,Rebanada,P1,,55.00,,2',
    );

    expect(products).toMatchObject([
      {
        name: 'Flan',
        variant: null,
        barcodes: ['0036000291452'],
        priceCents: 3500,
        stockMilli: 6000,
      },
      { name: 'Pastel Rebanada', sku: 'P1' },
    ]);
  });
});

describe('Shopify', () => {
  const FILE = [
    'Handle,Title,Type,Option1 Name,Option1 Value,Variant SKU,Variant Inventory Qty,Variant Price,Variant Barcode,Image Src,Cost per item,Status',
    "gorra,Gorra,Ropa,Color,Azul,G-A,4,150.00,'036000291452,,80.00,active",
    'gorra,,,,Roja,G-R,1,150.00,,,80.00,',
    'gorra,,,,,,,,,https://example.com/gorra.jpg,,',
    'cinto,Cinto,Ropa,Title,Default Title,C-1,9,210.00,,,,archived',
  ].join('\n');

  test('options make variants, and Default Title makes none', async () => {
    expect(await previewProducts(FILE)).toMatchObject([
      { name: 'Gorra Azul', barcodes: ['0036000291452'], costCents: 8000, stockMilli: 4000 },
      { name: 'Gorra Roja', category: 'Ropa', variant: { color: 'Roja' }, priceCents: 15_000 },
      { name: 'Cinto', variant: null, sku: 'C-1', isArchived: true },
    ]);
  });

  test('an image row is no product', async () => {
    expect(await getSkipReasons(FILE)).toEqual([[4, 'image_row']]);
  });
});
