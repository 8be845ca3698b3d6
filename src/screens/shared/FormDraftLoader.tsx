import type { ReactElement } from 'react';

import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { Screen } from '@/components/templates/Screen';
import { useRestoredDraft, type FormDraftType } from '@/hooks/useFormDraft';

interface FormDraftLoaderProps<Draft> {
  name: string;
  type: FormDraftType<Draft>;
  title: string;
  children(draft: Draft | undefined): ReactElement;
}

/** Renders a form once its stored draft, if any, has been read. */
export function FormDraftLoader<Draft>({
  name,
  type,
  title,
  children,
}: FormDraftLoaderProps<Draft>) {
  const { isLoading, draft } = useRestoredDraft(name, type);
  if (!isLoading) return children(draft);
  return (
    <Screen title={title}>
      <SkeletonRows />
    </Screen>
  );
}
