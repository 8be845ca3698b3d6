import type { PromotionTarget, PromotionTerms, StoreDocument } from '@marchante/domain';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { Screen } from '@/components/templates/Screen';
import { usePromotionActions } from '@/hooks/pricing/usePromotionActions';
import { usePromotionForm } from '@/hooks/pricing/usePromotionForm';
import { useAction } from '@/hooks/useAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDocument } from '@/hooks/useDocuments';
import { useFeedback } from '@/hooks/useFeedback';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { PromotionPreview } from './PromotionPreview';
import { RuleSection } from './RuleSection';
import { ScheduleSection } from './ScheduleSection';
import { TargetField } from './TargetField';

export function PromotionEditorScreen() {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { showToast } = useFeedback();
  const { savePromotion, removePromotion, restorePromotion } = usePromotionActions();
  const params: { promotionId?: string; target?: PromotionTarget } =
    useScreenParams<'PromotionEditor'>() ?? {};
  // Saving replaces the document, and the form keeps showing the one that it opened with.
  const [promotion] = useState(useDocument('promotions', params.promotionId));
  const form = usePromotionForm(promotion ?? { target: params.target });
  const { allowLeaving } = useDiscardGuard(form.isDirty);

  function leaveScreen(): void {
    allowLeaving();
    closeScreen();
  }

  const save = useAction(async (terms: PromotionTerms) => {
    await savePromotion(terms, promotion);
    leaveScreen();
    showToast({ message: t('pricing.editor.saved') });
  });
  const restore = useAction(restorePromotion);
  const remove = useAction(async (removed: StoreDocument<'promotions'>) => {
    await removePromotion(removed);
    leaveScreen();
    showToast({
      message: t('pricing.editor.removed'),
      action: { label: t('common.undo'), onPress: () => void restore.run(removed) },
    });
  });

  return (
    <Screen
      title={t(promotion ? 'pricing.editor.editTitle' : 'pricing.editor.newTitle')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={save.isRunning}
          onPress={form.handleSubmit(save.run)}
        />
      }
    >
      <TargetField form={form} />
      <RuleSection form={form} />
      <PromotionPreview form={form} />
      <ScheduleSection form={form} />
      {promotion && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label={t('pricing.editor.remove')}
          isLoading={remove.isRunning}
          onPress={() => remove.run(promotion)}
        />
      )}
    </Screen>
  );
}
