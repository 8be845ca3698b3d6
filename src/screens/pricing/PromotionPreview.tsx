import {
  describeSaleLine,
  formatMoney,
  previewPromotion,
  promotionRuleFormSchema,
} from '@marchante/domain';
import { useWatch } from 'react-hook-form';

import { Notice } from '@/components/molecules/Notice';
import { useWorkspace } from '@/hooks/appContext';
import { formatPromotionLabel } from '@/hooks/pricing/promotionLabel';
import type { PromotionForm } from '@/hooks/pricing/usePromotionForm';
import { useTranslation } from '@/i18n/useTranslation';

import { BelowCostCountWarning } from '../shared/BelowCostWarning';

/** What the typed rule does to today's prices. Renders nothing until the rule is complete. */
export function PromotionPreview({ form: { control, presentations } }: { form: PromotionForm }) {
  const { t } = useTranslation();
  const { documents } = useWorkspace();
  const [target, ruleValues, selectedUnit] = useWatch({
    control,
    name: ['target', 'rule', 'unit'],
  });
  const rule = promotionRuleFormSchema.safeParse(ruleValues).data;
  if (!rule || !target) return null;

  const unit = rule.type === 'percentage' ? null : selectedUnit;
  const { example, productCount, belowCostCount } = previewPromotion(
    { rule, unit },
    presentations,
    documents,
  );
  if (!example) return <Notice tone="warning" message={t('pricing.preview.noSaving')} />;

  const sentences = [
    t('pricing.preview.example', {
      line: describeSaleLine(example),
      total: formatMoney(example.totalCents),
      subtotal: formatMoney(example.subtotalCents),
    }),
    productCount > 1 && t(`pricing.preview.${unit ? 'mixed' : 'each'}`, { count: productCount }),
  ];
  return (
    <>
      <Notice
        tone="success"
        icon="tag-heart-outline"
        title={formatPromotionLabel(t, rule, example.presentationKind)}
        message={sentences.filter(Boolean).join(' ')}
      />
      <BelowCostCountWarning productCount={belowCostCount} />
    </>
  );
}
