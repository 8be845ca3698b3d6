import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTheme } from 'react-native-paper';

import { useTranslation } from '@/i18n/useTranslation';

import { useStorefront } from './useStorefront';
import { useWorkspace } from '../appContext';

/**
 * The storefront's address in the app's theme and language. It is undefined until this phone's queued
 * changes have reached the public catalog.
 */
export function usePreviewUrl() {
  const { language } = useTranslation();
  const workspace = useWorkspace();
  const theme = useTheme().dark ? 'dark' : 'light';
  const { url } = useStorefront();
  const { mutate, data, error } = useMutation({
    async mutationFn() {
      await workspace.syncNow();
      return workspace.callFunction('refreshStorefront', {});
    },
  });
  useEffect(() => mutate(), [mutate]);

  return {
    url: url && data && `${url}?theme=${theme}&lang=${language}&preview=${data.refreshedAtMs}`,
    error,
    reload: () => mutate(),
  };
}
