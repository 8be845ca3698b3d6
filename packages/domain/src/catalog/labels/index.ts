export * from './barcodeItem';
export * from './inStoreBarcode';
export * from './labelSelection';
export * from './labelSheet';
