export * from './deposits';
export * from './featuredPromotion';
export * from './priceCart';
export * from './promotionCoverage';
export * from './promotionForm';
export * from './promotionItems';
export * from './promotionLookup';
export { calculatePromotionTotal } from './promotionSavings';
export * from './promotionTargets';
