import { toCents, type PlanPrices } from '@marchante/domain';

import { readSetting } from '../mercadoPago/settings';

export function readPlanPrices(): PlanPrices {
  const basic = toCents(readSetting('PLAN_BASIC_PRICE_CENTS'));
  const pro = toCents(readSetting('PLAN_PRO_PRICE_CENTS'));
  // A payment's amount identifies its plan.
  if (basic >= pro)
    throw new Error(
      `PLAN_PRO_PRICE_CENTS (${pro}) must be greater than PLAN_BASIC_PRICE_CENTS (${basic})`,
    );
  return { basic, pro };
}
