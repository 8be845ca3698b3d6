import { zodResolver } from '@hookform/resolvers/zod';
import {
  getPromotionFormValues,
  listPromotionUnits,
  listTargetPresentations,
  promotionFormSchema,
  type PromotionTarget,
  type PromotionTerms,
} from '@marchante/domain';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useWorkspace } from '../appContext';

export type PromotionForm = ReturnType<typeof usePromotionForm>;

/** The editor's form, with the presentations that its target includes. */
export function usePromotionForm(initialTerms: Partial<PromotionTerms>) {
  const { documents } = useWorkspace();
  // A download during the edit does not change the choices.
  const [products] = useState(() => documents.getDocuments('products'));
  const findCommonestUnit = (target: PromotionTarget) =>
    listPromotionUnits(listTargetPresentations(target, products))[0]?.unit ?? null;

  const [defaultValues] = useState(() => {
    const { target, unit } = initialTerms;
    return getPromotionFormValues({
      ...initialTerms,
      unit: unit ?? (target && findCommonestUnit(target)),
    });
  });
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(promotionFormSchema),
    mode: 'onTouched',
    defaultValues,
  });
  const target = useWatch({ control, name: 'target' });
  const presentations = useMemo(
    () => (target ? listTargetPresentations(target, products) : []),
    [target, products],
  );

  function selectTarget(selectedTarget: PromotionTarget): void {
    setValue('unit', findCommonestUnit(selectedTarget), { shouldDirty: true });
    setValue('target', selectedTarget, { shouldDirty: true, shouldValidate: true });
  }

  return { control, handleSubmit, isDirty: formState.isDirty, presentations, selectTarget };
}
