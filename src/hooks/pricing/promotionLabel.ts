import {
  getPromotionLabelValues,
  type PresentationKind,
  type PromotionRule,
} from '@marchante/domain';
import type { TFunction } from 'i18next';

/** `3 por $25`, `$24 desde 5 kg`, `2×1` or `10% menos`. `kind` is what the rule counts. */
export const formatPromotionLabel = (t: TFunction, rule: PromotionRule, kind: PresentationKind) =>
  t(`pricing.labels.${rule.type}`, getPromotionLabelValues(rule, kind));
