import { useReviewFlagUpdate } from '@/hooks/team/useReviewFlags';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

/** Resolving offers Undo. `onResolved` runs only when it succeeds. */
export function useFlagResolution(onResolved?: () => void) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const updateFlags = useReviewFlagUpdate();

  const reopen = useAction((flagIds: string[]) => updateFlags(flagIds, false));
  const resolve = useAction(async (flagIds: string[]) => {
    await updateFlags(flagIds, true);
    onResolved?.();
    showToast({
      message: t('team.review.resolvedToast', { count: flagIds.length }),
      action: { label: t('common.undo'), onPress: () => reopen.run(flagIds) },
    });
  });
  return {
    resolveFlags: resolve.run,
    reopenFlags: reopen.run,
    isRunning: resolve.isRunning || reopen.isRunning,
  };
}
