import { zodResolver } from '@hookform/resolvers/zod';
import { storeProfileDetailsSchema, type StoreProfileDetails } from '@marchante/domain';
import { useForm } from 'react-hook-form';

import { useTranslation } from '@/i18n/useTranslation';

import { useWorkspace } from '../appContext';
import { useAction } from '../useAction';
import { useDiscardGuard } from '../useDiscardGuard';
import { useFeedback } from '../useFeedback';
import { useScreenExit } from '../useScreenExit';

/** A form over the store's profile. Saving submits only the edited fields, and leaves the screen. */
export function useProfileForm() {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const workspace = useWorkspace();
  const { showToast } = useFeedback();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(storeProfileDetailsSchema),
    mode: 'onTouched',
    defaultValues: storeProfileDetailsSchema.parse(workspace.getProfile()),
  });
  const { isDirty, dirtyFields } = formState;
  const { allowLeaving } = useDiscardGuard(isDirty);

  const save = useAction(async (details: StoreProfileDetails) => {
    const changes = Object.entries(details).filter(([name]) => name in dirtyFields);
    if (changes.length > 0) {
      await workspace.submit('profile.update', workspace.storeId, Object.fromEntries(changes));
      showToast({ message: t('settings.saved') });
    }
    allowLeaving();
    closeScreen();
  });
  return { control, save: handleSubmit(save.run), isSaving: save.isRunning };
}
